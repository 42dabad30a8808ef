import path from 'node:path';

import {
  createCsv,
  getProblems,
  importFiles,
  importRows,
  importText,
  SCHOOL,
  writeRecords,
} from '../../__tests__/support/recordsFixtures.js';

const GRADES = { a: ['A', 'AB'], b: 'B', c: 'C', d: 'D', f: 'F' };

describe('a row-per-grade school described only by data', () => {
  const school = {
    columns: {
      courseCode: 'Course',
      term: 'Session',
      section: 'Class',
      instructor: 'Teacher',
      grade: 'Mark',
      count: 'Students',
    },
    grades: GRADES,
    ignoredGrades: ['Audit'],
    maskValues: ['<5'],
    courseCodePattern: '^(?<dept>[A-Z]+)-(?<number>.+)$',
    termPattern: '^(?<year>\\d\\d)(?<season>\\d\\d)$',
    seasons: { 30: 'Fall' },
  };

  function importMarks(...rows) {
    const lines = rows.map((row) => `ART-C10,2430,${row}`);
    return importText(['Course,Session,Class,Teacher,Mark,Students', ...lines].join('\n'), {
      school,
    });
  }

  test('maps its codes and grades', async () => {
    const { courses } = await importMarks(
      '1,Ines Vale,A,4',
      '1,Ines Vale,AB,2',
      '1,Ines Vale,Audit,9',
    );

    expect(courses['ART C10']).toMatchObject({ lastTerm: 'Fall 2024', a: 6, other: 0 });
  });

  test('counts a section listed per instructor once', async () => {
    const { courses, summary } = await importMarks(
      ...['A,12', 'B,8'].flatMap((mark) => [`1,Ines Vale,${mark}`, `1,Omar Tarn,${mark}`]),
    );

    expect(courses['ART C10'].totalGraded).toBe(20);
    expect(summary.repeatedRowCount).toBe(2);
  });

  test('masks a whole section when one of its counts is masked', async () => {
    const { courses, summary } = await importMarks(
      '1,Ines Vale,B,7',
      '2,Ines Vale,A,20',
      '2,Ines Vale,F,<5',
    );

    expect(courses['ART C10']).toMatchObject({ a: 0, b: 7 });
    expect(summary.maskedRowCount).toBe(2);
  });
});

test('treats a row with every count blank as masked', async () => {
  const { summary } = await importRows([{ a: 5 }, {}]);

  expect(summary).toMatchObject({ maskedRowCount: 1, sectionCount: 1 });
});

test('does not read a blank count as the mask value "."', async () => {
  const { courses } = await importRows([{ a: 5 }, { a: 7, f: '.' }], {
    school: { maskValues: ['.'] },
  });

  expect(courses['ART 101'].a).toBe(5);
});

test('joins department names that differ by case', async () => {
  const { catalog } = await importRows(
    ['ART PRACTICE', 'Art Practice'].map((dept) => ({ dept, a: 5 })),
    { school: { keepDepartmentCase: true } },
  );

  expect(catalog.courses).toMatchObject([{ dept: 'Art Practice', a: 10 }]);
});

test('applies transformCell from a profile module', async () => {
  const profileDirectory = writeRecords({
    'profile.mjs': `export const profile = {
      ...${JSON.stringify(SCHOOL)},
      transformCell: (value, columnName) => (columnName === 'f' && value === '-' ? '0' : value),
    };`,
  });

  const { courses } = await importRows([{ a: 5, f: '-' }], {
    profile: path.join(profileDirectory, 'profile.mjs'),
  });

  expect(courses['ART 101']).toMatchObject({ a: 5, f: 0 });
});

test.each([
  [{ hasGpa: undefined }, '"hasGpa" is required'],
  [{ ignoreColumns: [] }, '"ignoreColumns" is not a profile key'],
  [{ id: 'My/School' }, '"id": must be lower-case'],
  [{ encoding: 'ebcdic' }, '"encoding": must be a WHATWG encoding label'],
  [{ termPattern: '(\\d+)' }, 'must have the named groups season and year'],
  [{ columns: { dept: 'Subject' } }, 'must map courseCode, or both dept and number'],
  [{ grades: { ...GRADES, f: 'DFW' } }, '"DFW" merges D, F or W'],
  [{ grades: { ...GRADES, other: 'F' } }, '"F" is mapped twice'],
  [{ ignoredColumns: ['Other'], grades: { ...GRADES, other: 'other' } }, '"Other" is mapped twice'],
])('refuses a profile with %j', async (school, message) => {
  const problems = await getProblems(importRows([{ a: 5 }], { school }));

  expect(problems).toEqual([expect.stringContaining(message)]);
});

test('lets the standard format ignore its section column', async () => {
  const rows = [5, 6].map((a) => ({ section: 1, a }));

  const { courses } = await importRows(rows, { school: { ignoredColumns: ['section'] } });

  expect(courses['ART 101'].a).toBe(11);
});

test('names the built-in profiles when the profile does not exist', async () => {
  const problems = await getProblems(importRows([{ a: 5 }], { profile: 'huston' }));

  expect(problems).toEqual([expect.stringMatching(/"huston".*houston, ohio-state/)]);
});

test('names a school.json that is not JSON', async () => {
  const files = { 'school.json': '{ id: 1 }', 'grades.csv': createCsv([{ a: 5 }]) };

  expect(await getProblems(importFiles(files))).toEqual([
    expect.stringContaining('school.json: invalid JSON'),
  ]);
});
