import { readFile } from 'node:fs/promises';

import { formatCount } from '@gradeline/domain/formatting';

import { ImportError } from '../ImportError.js';
import { MAXIMUM_ROW_COUNT } from '../limits.js';

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

function countByte(bytes, byte) {
  let count = 0;
  let index = bytes.indexOf(byte);
  while (index !== -1 && count <= MAXIMUM_ROW_COUNT) {
    count += 1;
    index = bytes.indexOf(byte, index + 1);
  }
  return count;
}

export function assertRowLimit(rowCount, fileName) {
  if (rowCount <= MAXIMUM_ROW_COUNT) return;
  throw new ImportError(
    `${fileName}: the import has more than the limit of ${formatCount(MAXIMUM_ROW_COUNT)} rows. ` +
      'Import fewer terms at a time.',
  );
}

/** Counts the line ends of the text files, so that too many rows are refused before any parsing. */
export async function assertLineLimit(files) {
  let lineCount = 0;
  for (const file of files.filter(({ extension }) => extension !== '.xlsx')) {
    const bytes = await readFile(file.filePath);
    lineCount += Math.max(countByte(bytes, LINE_FEED), countByte(bytes, CARRIAGE_RETURN));
    assertRowLimit(lineCount, file.name);
  }
}
