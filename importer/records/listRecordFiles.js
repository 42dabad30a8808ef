import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { ImportError } from '../ImportError.js';
import { MAXIMUM_TEXT_FILE_BYTES, MAXIMUM_XLSX_FILE_BYTES, MEBIBYTE } from '../limits.js';
import { PROFILE_FILE_NAME } from '../profiles/index.js';

const SIZE_LIMITS = new Map([
  ['.csv', MAXIMUM_TEXT_FILE_BYTES],
  ['.tsv', MAXIMUM_TEXT_FILE_BYTES],
  ['.txt', MAXIMUM_TEXT_FILE_BYTES],
  ['.xlsx', MAXIMUM_XLSX_FILE_BYTES],
]);
// Skipping one of these would leave out records without the maintainer noticing.
const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.xlsm', '.ods', '.numbers', '.zip', '.gz'];
// Hidden files and the lock file that Excel keeps beside an open workbook.
const SYSTEM_FILE_PATTERN = /^(\.|~\$)/;

async function readEntryNames(recordsDirectory) {
  try {
    return (await readdir(recordsDirectory)).sort();
  } catch (error) {
    throw new ImportError(`Cannot read records directory "${recordsDirectory}": ${error.code}`);
  }
}

/** Returns the record files, sorted by name, and the names of the other entries. */
export async function listRecordFiles(recordsDirectory) {
  const files = [];
  const skippedNames = [];
  const problems = [];
  for (const name of await readEntryNames(recordsDirectory)) {
    if (name === PROFILE_FILE_NAME || SYSTEM_FILE_PATTERN.test(name)) continue;
    const filePath = path.join(recordsDirectory, name);
    const extension = path.extname(name).toLowerCase();
    const sizeLimit = SIZE_LIMITS.get(extension);
    const stats = await stat(filePath);
    if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
      problems.push(`${name}: ${extension} is not supported. Save it as CSV or XLSX.`);
    } else if (!sizeLimit || !stats.isFile()) {
      skippedNames.push(name);
    } else if (stats.size > sizeLimit) {
      problems.push(
        `${name}: the file is larger than the limit of ${sizeLimit / MEBIBYTE} MiB. Split it by term.`,
      );
    } else {
      files.push({ name, filePath, extension });
    }
  }
  if (problems.length > 0) throw new ImportError(problems);
  if (files.length === 0) {
    throw new ImportError(`"${recordsDirectory}" contains no .csv, .tsv, .txt or .xlsx file`);
  }
  return { files, skippedNames };
}
