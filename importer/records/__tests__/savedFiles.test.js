import Papa from 'papaparse';

import {
  createCsv,
  createWorkbook,
  HEADER,
  importFiles,
  importRows,
  importText,
} from '../../__tests__/support/recordsFixtures.js';

const ROWS = [
  { instructor: 'Núñez, Ana', a: 1436, b: 14, gpa: 3.96 },
  { number: '202', title: 'Ink, Paper', a: 4, c: 3, other: 2, gpa: 3.1 },
];
const CLEAN_TEXT = createCsv(ROWS);
const CELLS = Papa.parse(CLEAN_TEXT.trimEnd()).data;

function joinCells(delimiter) {
  return `${Papa.unparse(CELLS, { delimiter })}\r\n`;
}

async function expectCleanCatalog(importPromise) {
  const { catalog } = await importPromise;
  expect(catalog).toEqual((await importText(CLEAN_TEXT)).catalog);
}

test('reads the clean file', async () => {
  const { courses } = await importText(CLEAN_TEXT);

  expect(courses).toMatchObject({
    'ART 101': { a: 1436, b: 14, gpa: 3.96, instructors: [{ displayName: 'Núñez, Ana' }] },
    'ART 202': { title: 'Ink, Paper', totalGraded: 7, other: 2 },
  });
});

test.each([
  ['semicolons', joinCells(';')],
  ['semicolons and decimal commas', joinCells(';').replaceAll('.', ',')],
  ['tabs', joinCells('\t')],
  ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
  ['UTF-16LE', Buffer.from(`\uFEFF${joinCells('\t')}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le').swap16()],
  ['CR line ends', CLEAN_TEXT.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN_TEXT.replace('\n', '\r\n')],
  ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
  ['header case and spacing', CLEAN_TEXT.replace('dept,number', ' DEPT ,Number\u00A0')],
  ['a title above the header', `Grade report\n\n${CLEAN_TEXT}`],
  ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n\n,,,\n')],
  ['a repeated header', `${CLEAN_TEXT}${HEADER}\n`],
  ['a trailing separator', CLEAN_TEXT.replaceAll('\n', ',\n')],
])('gives the same catalog with %s', async (_, content) => {
  await expectCleanCatalog(importText(content));
});

test.each([
  { a: '1,436' },
  { a: '1 436' },
  { b: '14.0' },
  { b: ' 14 ' },
  { dept: 'art.' },
  { number: '101.0' },
  { year: '2024.0' },
  { term: '2024 Fall', year: '' },
  { term: 'FA 2024', year: '' },
  { term: 'fa24', year: '' },
  { term: "Autumn '24", year: '' },
  { term: '2024 Fall Quarter' },
  { instructor: 'Núñez, Ana; Vale, Omar' },
])('gives the same catalog with %j', async (cells) => {
  await expectCleanCatalog(importRows([{ ...ROWS[0], ...cells }, ROWS[1]]));
});

test('reads the legacy encoding that the profile names', async () => {
  const school = { encoding: 'windows-1252' };

  await expectCleanCatalog(importText(Buffer.from(CLEAN_TEXT, 'latin1'), { school }));
});

test('reads every sheet of a workbook and reports a sheet of notes', async () => {
  const [header, ...rows] = Papa.parse(CLEAN_TEXT.trimEnd(), { dynamicTyping: true }).data;
  const workbook = await createWorkbook({
    Notes: [['Released on request']],
    First: [['Grade report'], header, rows[0]],
    Second: [header, rows[1]],
  });

  const importPromise = importFiles({ 'grades.xlsx': workbook });

  await expectCleanCatalog(importPromise);
  expect((await importPromise).summary.skippedNames).toEqual(['grades.xlsx sheet "Notes"']);
});

test('skips system files and reports other files that it does not read', async () => {
  const { summary } = await importFiles({
    'grades.CSV': CLEAN_TEXT,
    '._grades.csv': 'x',
    '~$grades.xlsx': 'x',
    'letter.pdf': 'x',
  });

  expect(summary).toMatchObject({ fileCount: 1, skippedNames: ['letter.pdf'] });
});

test('reads a file with only the required columns', async () => {
  const { catalog } = await importText('dept,number,term,year,a,b,c,d,f\nART,1,Fall,2024,5,,,,');

  expect(catalog.school).toMatchObject({
    courseCount: 1,
    hasTitles: false,
    hasProfessorData: false,
  });
});
