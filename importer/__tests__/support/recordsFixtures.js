import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { formatCourseCode } from '@gradeline/domain/courseCodes';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';

import { ImportError } from '../../ImportError.js';
import { importSchool } from '../../importSchool.js';

export const SCHOOL = { id: 'test-school', name: 'Test University', region: 'Ohio', hasGpa: true };
export const HEADER = 'dept,number,title,term,year,section,instructor,a,b,c,d,f,other,gpa';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'gradeline-importer-test-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true, force: true }));

/** Returns standard-format CSV text. A row's omitted fields describe ART 101 in Fall 2024. */
export function createCsv(rows) {
  const records = rows.map((row, index) => ({
    dept: 'ART',
    number: '101',
    title: 'Drawing',
    term: 'Fall',
    year: 2024,
    section: index + 1,
    instructor: 'Tarn, Weilun',
    ...row,
  }));
  return `${Papa.unparse(records, { columns: HEADER.split(','), newline: '\n' })}\n`;
}

/** Returns the bytes of a workbook, given the rows of each sheet by name. */
export function createWorkbook(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data }));
  return writeExcelFile(sheets).toBuffer();
}

/** Writes school.json and the files, given as content by name, to a new directory. */
export function writeRecords(files, school = {}) {
  const recordsDirectory = mkdtempSync(path.join(temporaryDirectory, 'records-'));
  const allFiles = { 'school.json': JSON.stringify({ ...SCHOOL, ...school }), ...files };
  for (const [name, content] of Object.entries(allFiles)) {
    writeFileSync(path.join(recordsDirectory, name), content);
  }
  return recordsDirectory;
}

/** Imports the files. `school` extends school.json; other options go to importSchool. */
export async function importFiles(files, { school, ...options } = {}) {
  const { catalog, summary } = await importSchool({
    recordsDirectory: writeRecords(files, school),
    ...options,
  });
  const courses = Object.fromEntries(
    catalog.courses.map((course) => [formatCourseCode(course), course]),
  );
  return { catalog, summary, courses };
}

export function importText(text, options) {
  return importFiles({ 'grades.csv': text }, options);
}

export function importRows(rows, options) {
  return importText(createCsv(rows), options);
}

/** Resolves to the problems of a refused import, and rejects if the import is accepted. */
export async function getProblems(importPromise) {
  try {
    await importPromise;
  } catch (error) {
    if (error instanceof ImportError) return error.problems;
    throw error;
  }
  throw new Error('Expected the import to be refused');
}
