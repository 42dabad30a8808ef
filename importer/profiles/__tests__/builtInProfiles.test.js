import {
  createWorkbook,
  getProblems,
  importFiles,
} from '../../__tests__/support/recordsFixtures.js';
import { BUILT_IN_PROFILE_IDS, loadProfile } from '../index.js';

function importLines(profile, fileName, lines) {
  return importFiles({ [fileName]: lines.join('\n') }, { profile });
}

test.each(BUILT_IN_PROFILE_IDS)(
  '%s is named after its directory and credits its source',
  async (id) => {
    expect(await loadProfile(id)).toMatchObject({
      id,
      source: { url: expect.stringMatching(/^https:/), credit: expect.any(String) },
    });
  },
);

describe('uiuc', () => {
  const header = 'Subject,Course,CRN,Term,A Range,A+,A,A-,B,C,D,F,W,Average Grade';

  test('reads term codes and adds plus and minus to their letter', async () => {
    const { courses } = await importLines('uiuc', 'wi2023_2024.csv', [
      header,
      'CS,101,1,120240,,1,2,3,4,0,0,0,1,3.5',
    ]);

    expect(courses['CS 101']).toMatchObject({
      deptName: 'Computer Science',
      lastTerm: 'Winter 2024',
      a: 6,
      b: 4,
      other: 1,
      gpa: 3.5,
    });
  });

  test('skips rows masked in their counts or in a column of their own', async () => {
    const { courses, summary } = await importLines('uiuc', 'sp2026.csv', [
      `${header},Data Suppression,Data Suppression`,
      'CS,101,1,Spring 2026,,0,30,0,0,0,0,0,0,4,,',
      `CS,101,2,Spring 2026,${',N/A'.repeat(9)},,`,
      `CS,102,3,Spring 2026,${','.repeat(9)},Data Suppressed,Data Suppressed`,
    ]);

    expect(Object.keys(courses)).toEqual(['CS 101']);
    expect(summary).toMatchObject({ rowCount: 3, maskedRowCount: 2, sectionCount: 1 });
  });

  test('stops when a column that has always been empty has a value', async () => {
    const problems = await getProblems(
      importLines('uiuc', 'fa2026.csv', [header, 'CS,101,1,120268,9,0,0,0,4,0,0,0,1,3.5']),
    );

    expect(problems).toEqual([expect.stringContaining('column "A Range" is not mapped')]);
  });
});

describe('houston', () => {
  const header =
    'TERM,SUBJECT,CATALOG NBR,CLASS NUMBER,INSTR LAST NAME,INSTR FIRST NAME,A,B,C,D,F,TOTAL DROPPED,AVG GPA';

  test('joins the name columns and counts a class number once', async () => {
    const { courses } = await importLines('houston', 'fall.csv', [
      header,
      'Fall 2024,ART,  7A97,100,Vale,Ines,12,8,0,0,0,1,3.55',
      'Fall 2024,ART,  7A97,100,Tarn,Weilun,12,8,0,0,0,1,3.55',
    ]);

    expect(courses['ART 7A97']).toMatchObject({
      totalGraded: 20,
      gpa: 3.55,
      instructors: [{ displayName: 'Vale, Ines' }],
    });
  });

  test.each([
    ['IR11488.csv', 'Fall 2026'],
    ['renamed.csv', 'Fall 2025'],
  ])('ignores a GPA that scores drops as 0 in %s for %s', async (fileName, termLabel) => {
    const { courses } = await importLines('houston', fileName, [
      header,
      `${termLabel},ART,1301,100,Vale,Ines,12,8,0,0,,1,3.43`,
    ]);

    expect(courses['ART 1301']).toMatchObject({ gpa: 3.6, gpaSource: 'computed' });
  });
});

describe('ut-dallas', () => {
  const lines = [
    'Subject,Catalog Number,Section,A,B,C,D,F,CR,W,Instructor 1,Instructor 2',
    'CS,4V98,001,14.0,,,,1.0,2,1,"Vale, Ines","Tarn, Weilun"',
  ];

  test('takes the term from the file name', async () => {
    const { courses } = await importLines('ut-dallas', 'Spring 2022.csv', lines);

    expect(courses['CS 4V98']).toMatchObject({ lastTerm: 'Spring 2022', title: null, other: 3 });
  });

  test('stops when the file name has no term', async () => {
    const problems = await getProblems(importLines('ut-dallas', 'grades.csv', lines));

    expect(problems).toEqual([expect.stringContaining('file name must contain one season')]);
  });
});

describe('uic', () => {
  const header = 'CRS SUBJ CD,CRS NBR,A,AH,B,C,D,F,DFR,Primary Instructor,Grade Regs';
  const row = 'MATH,090,8, ,4,0,0,0,1,Grad Asst,13';

  test('lists a placeholder as no instructor', async () => {
    const { courses } = await importLines('uic', 'Fall-2022.csv', [header, row]);

    expect(courses['MATH 090'].gradeGroups).toMatchObject([
      { instructorId: null, hasMixedInstructors: false, a: 8 },
    ]);
  });

  test('counts identical rows separately and reports them', async () => {
    const { courses, summary } = await importLines('uic', 'Fall-2022.csv', [header, row, row]);

    expect(courses['MATH 090'].totalGraded).toBe(24);
    expect(summary.identicalRowCount).toBe(1);
  });

  test('checks the row total', async () => {
    const problems = await getProblems(importLines('uic', 'Fall-2022.csv', [header, `${row}0`]));

    expect(problems).toEqual([
      'Fall-2022.csv row 2: column "Grade Regs" is 130 but the counts sum to 13',
    ]);
  });
});

describe('uc-santa-barbara', () => {
  function importCounts(...rows) {
    return importLines('uc-santa-barbara', 'courseGrades.csv', [
      'course,instructor,quarter,year,A,Am,B,C,D,F,nLetterStudents,nPNPStudents,P,dept',
      ...rows.map((counts, index) => `ES   1-   4A,VALE ${'IJ'[index]},Fall,2019,${counts},ES`),
    ]);
  }

  test.each([
    ['varied rows of ten once', '6,0,3,0,0,0,9,1,1', '6,0,3,0,0,0,9,1,0', 9],
    ['smaller rows separately', '6,0,3,0,0,0,9,0,0', '6,0,3,0,0,0,9,0,0', 18],
    ['uniform rows separately', '12,0,0,0,0,0,12,0,0', '12,0,0,0,0,0,12,0,0', 24],
    ['rows that differ in a minus separately', '6,1,3,0,0,0,10,0,0', '5,2,3,0,0,0,10,0,0', 20],
  ])('counts %s', async (_, first, second, totalGraded) => {
    const { courses } = await importCounts(first, second);

    expect(courses['ES 1-4A'].totalGraded).toBe(totalGraded);
  });

  test('checks the total of letter grades', async () => {
    const problems = await getProblems(importCounts('6,0,3,0,0,0,10,1,1'));

    expect(problems).toEqual([expect.stringContaining('"nLetterStudents" is 10')]);
  });
});

describe('uc-berkeley', () => {
  function importGrades(...rows) {
    return importLines('uc-berkeley', 'fa2013.csv', [
      'Course Control Nbr,Course Control Nbr,Instructor Name,Average Grade,Course Subject Short Nm,Course Number,Grade Nm,Enrollment Cnt',
      ...rows.map(
        (gradeAndCount) => `7,7,Ines Vale; Omar Tarn,4,Art Practice,R1B,${gradeAndCount}`,
      ),
    ]);
  }

  test('combines one row per grade into a section', async () => {
    const { courses } = await importGrades('A+,2', 'A-,3', 'C,1', 'Credit,4');

    expect(courses['Art Practice R1B']).toMatchObject({
      instructors: [{ displayName: 'Ines Vale' }],
      gradeGroups: [{ sectionCount: 1, a: 5, c: 1, other: 4, gpaSource: 'computed' }],
    });
  });

  test.each([
    ['an unknown grade', 'AB,3', 'row 3: column "Grade Nm" has the unknown grade "AB"'],
    ['a merged grade', 'D/F,3', '"D/F" merges D, F or W'],
    ['a grade listed twice', 'A,3', 'row 3: repeats the section, instructor and grade of row 2'],
  ])('stops at %s', async (_, row, message) => {
    expect(await getProblems(importGrades('A,5', row))).toEqual([expect.stringContaining(message)]);
  });
});

test('uc-santa-cruz splits subject and number in a workbook', async () => {
  const workbook = await createWorkbook({
    Counts: [
      ['Subject Catalog\nNbr', 'Term', 'Cross- listed\n', 'A', 'B', 'C', 'D', 'F', '-', 'Total'],
      ['AM 11A', '2023 Fall Quarter', 'Y', 6, null, 3, null, null, 1, 10],
    ],
  });

  const { courses } = await importFiles({ 'fall.xlsx': workbook }, { profile: 'uc-santa-cruz' });

  expect(courses['AM 11A']).toMatchObject({ lastTerm: 'Fall 2023', a: 6, c: 3, other: 1 });
});

test('ohio-state counts E as F', async () => {
  const { courses } = await importLines('ohio-state', 'grades.csv', [
    'Term,Subject Code,Catalog Number,A,B,C,D,E,PA,Total',
    'AU 2018,MATH,1100.01,20,,,,3,2,25',
  ]);

  expect(courses['MATH 1100.01']).toMatchObject({ lastTerm: 'Fall 2018', f: 3, other: 2 });
});
