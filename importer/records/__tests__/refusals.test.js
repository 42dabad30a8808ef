import { truncateSync } from 'node:fs';
import path from 'node:path';

import {
  createCsv,
  createWorkbook,
  getProblems,
  HEADER,
  importFiles,
  importRows,
  importText,
  writeRecords,
} from '../../__tests__/support/recordsFixtures.js';
import { importSchool } from '../../importSchool.js';
import { MAXIMUM_ROW_COUNT, MAXIMUM_TEXT_FILE_BYTES } from '../../limits.js';

const TEXT = createCsv([{ instructor: 'Núñez, Ana', a: 10 }]);

test.each([
  [{ a: -1 }, 'column "a" must be a non-negative integer, got "-1"'],
  [{ a: '1.436' }, 'column "a" must be a non-negative integer, got "1.436" (ambiguous'],
  [{ a: '1.000' }, 'column "a" must be a non-negative integer, got "1.000"'],
  [{ a: '<5' }, 'add it to "maskValues"'],
  [{ a: '45.2%' }, 'percentages cannot give A to F counts'],
  [{ a: '0.45' }, 'percentages cannot give A to F counts'],
  [{ a: 100001 }, 'column "a" must be at most 100000'],
  [{ gpa: 'high' }, 'column "gpa" must be a non-negative number'],
  [{ dept: '' }, 'column "dept" must be a department'],
  [{ number: '1.00E+02' }, 'column "number" must be a course number'],
  [{ term: 'S' }, 'column "term" must be a term'],
  [{ term: 'Fall 2023-24' }, 'column "term" must be a term'],
  [{ term: 'Fall 2023' }, 'column "term" gives 2023 but the year is 2024'],
  [{ year: '' }, 'column "term" has no year'],
  [{ year: '2024-25' }, 'column "year" must give one calendar year'],
  [{ title: 'x'.repeat(201) }, 'column "title" must have at most 200 characters'],
])('refuses a row with %j', async (cells, message) => {
  const problems = await getProblems(importRows([{ b: 5, ...cells }]));

  expect(problems).toEqual([expect.stringContaining(message)]);
  expect(problems[0]).toMatch(/^grades\.csv row 2: /);
});

test.each([
  ['an unmapped column', TEXT.replace('other', 'w'), 'row 1: column "w" is not mapped'],
  ['a missing letter', TEXT.replace(',f,', ',,'), 'row 1: required column "f" is missing'],
  ['a missing course number', TEXT.replace('number', ''), 'required column "number" is missing'],
  ['a grade column twice', TEXT.replace('other', 'A'), 'column "A" appears more than once'],
  ['data under no header', TEXT.replace('title', ''), 'row 2: column "#3" is not mapped'],
  ['D, F and W merged', TEXT.replace('d,f', 'DFW,'), '"DFW" merges D, F or W'],
  ['percentage columns', TEXT.replace('a,b,c', '% A,% B,% C'), '"% A" holds percentages'],
  ['an unquoted separator', TEXT.replace('10', '1,436'), 'row 2: has 15 cells but the header has'],
  ['a truncated row', TEXT.slice(0, -4), 'row 2: has 11 cells but the header has 14'],
  ['an unclosed quote', TEXT.replace('Ana"', 'Ana'), 'row 2: Quoted field unterminated'],
  ['data above the header', `${TEXT.split('\n')[1]}\n${TEXT}`, 'data rows above the header'],
  ['a legacy encoding', Buffer.from(TEXT, 'latin1'), 'row 2: the text is not valid utf-8'],
  ['no header', 'one,two\n1,2\n', 'no header row'],
  ['no content', '', 'no header row'],
  ['only a header', HEADER, 'no row with counts'],
])('refuses a file with %s', async (_, content, message) => {
  expect(await getProblems(importText(content))).toContainEqual(expect.stringContaining(message));
});

test.each([
  ['grades.xls', '.xls is not supported'],
  ['grades.xlsx', 'not a readable XLSX workbook'],
  ['grades.pdf', 'contains no .csv'],
])('refuses text saved as %s', async (fileName, message) => {
  const problems = await getProblems(importFiles({ [fileName]: TEXT }));

  expect(problems).toEqual([expect.stringContaining(message)]);
});

test('refuses whole-number percentages under count headers', async () => {
  const rows = Array.from({ length: 10 }, (_, index) => ({ a: 50 + index, b: 40 - index, f: 9 }));

  expect(await getProblems(importRows(rows))).toEqual([expect.stringContaining('sums to 100')]);
});

test('refuses a sheet of counts that has no header', async () => {
  const row = ['ART', 101, 'Fall 2024', 5, 4, 3, 2, 1];
  const workbook = await createWorkbook({
    First: [['dept', 'number', 'term', 'a', 'b', 'c', 'd', 'f'], row],
    Second: [row],
  });

  const problems = await getProblems(importFiles({ 'grades.xlsx': workbook }));

  expect(problems).toEqual([expect.stringMatching(/^grades\.xlsx sheet "Second": no header row/)]);
});

test('refuses a second copy of a file', async () => {
  const problems = await getProblems(importFiles({ 'fall (1).csv': TEXT, 'fall.csv': TEXT }));

  expect(problems).toEqual([expect.stringMatching(/^fall\.csv row 2: .* also in fall \(1\)\.csv/)]);
});

test.each([
  ['first', '', '001'],
  ['second', '001', ''],
])('refuses two copies of a term when the %s has no section ids', async (_, firstId, secondId) => {
  const problems = await getProblems(
    importFiles({
      'a.csv': createCsv([{ section: firstId, a: 10 }]),
      'b.csv': createCsv([{ section: secondId, a: 10 }]),
    }),
  );

  expect(problems).toEqual([expect.stringMatching(/^b\.csv row 2: .* also in a\.csv row 2/)]);
});

test('refuses one section id with two different counts', async () => {
  const problems = await getProblems(
    importRows([
      { section: '001', a: 10 },
      { section: '1', a: 11 },
    ]),
  );

  expect(problems).toEqual([expect.stringMatching(/row 3: .* different counts in row 2/)]);
});

test('lists the problems of several rows and files, counting title and empty rows', async () => {
  const problems = await getProblems(
    importFiles({
      'a.csv': `Report\n\n${createCsv([{ a: 'x', f: 'y' }])}`,
      'b.csv': createCsv([{ a: 5 }, { c: 'z' }]),
    }),
  );

  expect(problems.map((problem) => problem.split(' must')[0])).toEqual([
    'a.csv row 4: column "a"',
    'a.csv row 4: column "f"',
    'b.csv row 3: column "c"',
  ]);
});

test('stops after twenty problems', async () => {
  const problems = await getProblems(importRows(Array.from({ length: 50 }, () => ({ a: 'x' }))));

  expect(problems).toHaveLength(21);
  expect(problems.at(-1)).toBe('Further problems are not listed.');
});

test('refuses a file over the size limit', async () => {
  const recordsDirectory = writeRecords({ 'grades.csv': TEXT });
  truncateSync(path.join(recordsDirectory, 'grades.csv'), MAXIMUM_TEXT_FILE_BYTES + 1);

  const problems = await getProblems(importSchool({ recordsDirectory }));

  expect(problems).toEqual([expect.stringContaining('limit of 100 MiB')]);
});

test('refuses rows over the limit', async () => {
  const problems = await getProblems(importText(`${HEADER}\n${'x\n'.repeat(MAXIMUM_ROW_COUNT)}`));

  expect(problems).toEqual([expect.stringContaining('limit of 1,000,000 rows')]);
});
