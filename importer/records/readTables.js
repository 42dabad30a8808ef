import { readFile } from 'node:fs/promises';

import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';

import { ImportError } from '../ImportError.js';

// The decoder yields U+FFFD for invalid bytes, and NUL for UTF-16 without a byte order mark.
const UNDECODABLE_PATTERN = /[\uFFFD\0]/;

function parseDelimitedText(file, bytes, profile) {
  const text = legacyHookDecode(bytes, profile.encoding).replace(/\r\n?/g, '\n');
  const undecodableIndex = text.search(UNDECODABLE_PATTERN);
  if (undecodableIndex !== -1) {
    const lineNumber = text.slice(0, undecodableIndex).split('\n').length;
    throw new ImportError(
      `${file.name} row ${lineNumber}: the text is not valid ${profile.encoding}. Save the file ` +
        'as UTF-8, or set "encoding" in the profile, for example to "windows-1252".',
    );
  }
  // Papa Parse would count the final line end as a one-cell row when it guesses the separator.
  const { data, errors } = Papa.parse(text.replace(/(?<!\n)\n+$/, ''), {
    delimiter: profile.delimiter,
    newline: '\n',
  });
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    throw new ImportError(`${file.name} row ${quoteError.row + 1}: ${quoteError.message}`);
  }
  return [{ name: file.name, rows: data }];
}

async function parseWorkbook(file, bytes) {
  let sheets;
  try {
    sheets = await readExcelFile(bytes);
  } catch (error) {
    throw new ImportError(`${file.name}: not a readable XLSX workbook (${error.message})`);
  }
  return sheets.map(({ sheet, data }) => ({
    name: sheets.length === 1 ? file.name : `${file.name} sheet "${sheet}"`,
    rows: data.map((cells) => cells.map((cell) => String(cell ?? ''))),
  }));
}

/**
 * Returns one `{ name, rows: string[][] }` per sheet. Empty rows are kept, so an index plus 1 is
 * the row number that a spreadsheet shows.
 */
export async function readTables(file, profile) {
  const bytes = await readFile(file.filePath);
  return file.extension === '.xlsx'
    ? parseWorkbook(file, bytes)
    : parseDelimitedText(file, bytes, profile);
}
