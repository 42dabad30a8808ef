import { calculateARate } from '@gradeline/domain/gradeCounts';

import { getProblems, importRows } from './support/recordsFixtures.js';

function listGroupGpas(course) {
  return course.gradeGroups.map((group) => group.gpa);
}

describe('faults reported in similar products', () => {
  test('counts a co-taught section once, for the first instructor', async () => {
    const { courses, summary } = await importRows([
      { section: '001', instructor: 'Vale, Ines', a: 12, b: 8 },
      { section: '001', instructor: 'Abara, Joon', a: 12, b: 8 },
    ]);

    expect(courses['ART 101']).toMatchObject({
      totalGraded: 20,
      gpa: 3.6,
      instructors: [{ displayName: 'Vale, Ines' }],
    });
    expect(summary.repeatedRowCount).toBe(1);
  });

  test("keeps a professor's other courses out of a course", async () => {
    const { courses } = await importRows([{ a: 10 }, { number: '202', c: 10 }]);

    expect(courses['ART 101'].gradeGroups).toMatchObject([{ a: 10, c: 0, gpa: 4 }]);
  });

  test('separates the professors of one course', async () => {
    const { courses } = await importRows([
      { instructor: 'Abara, Joon', a: 8, b: 2 },
      { instructor: 'Vale, Ines', b: 5, c: 5 },
    ]);

    expect(listGroupGpas(courses['ART 101'])).toEqual([3.8, 2.5]);
  });

  test('names the file, row and column of a shifted cell', async () => {
    const problems = await getProblems(importRows([{ a: 10 }, { a: '3.21 30' }]));

    expect(problems).toEqual([
      expect.stringMatching(/^grades\.csv row 3: column "a" must be .* got "3\.21 30"/),
    ]);
  });

  test('does not score passes as zero', async () => {
    const { courses } = await importRows([{ a: 6, b: 4, other: 7 }]);

    expect(courses['ART 101']).toMatchObject({ gpa: 3.6, other: 7 });
    expect(calculateARate(courses['ART 101'])).toBe(0.6);
  });

  test('gives a pass/fail term no GPA', async () => {
    const { courses } = await importRows([
      { year: 2022, b: 10 },
      { year: 2023, other: 10, gpa: 0 },
      { year: 2024, a: 5, b: 5 },
    ]);

    expect(listGroupGpas(courses['ART 101'])).toEqual([3, null, 3.5]);
  });

  test('publishes a term of exactly five students', async () => {
    const { courses } = await importRows([{ a: 2, c: 2, f: 1 }]);

    expect(courses['ART 101'].gradeGroups).toMatchObject([{ term: 'Fall', year: 2024, gpa: 2.4 }]);
  });

  test('weights sections by their graded students', async () => {
    const { courses } = await importRows([{ a: 5 }, { c: 45 }]);

    expect(calculateARate(courses['ART 101'])).toBe(0.1);
    expect(courses['ART 101'].gpa).toBe(2.2);
  });

  test('orders terms chronologically', async () => {
    const termLabels = ['Fall 2025', 'Spring 2025', 'Summer 2025', 'Spring 2026'];
    const { courses } = await importRows(termLabels.map((term) => ({ term, year: '', a: 5 })));

    expect(courses['ART 101'].gradeGroups.flatMap((group) => group.coveredTerms)).toEqual([
      'Spring 2025',
      'Summer 2025',
      'Fall 2025',
      'Spring 2026',
    ]);
  });

  test("keeps a professor's terms apart", async () => {
    const { courses } = await importRows([{ a: 10 }, { term: 'Spring', year: 2025, c: 10 }]);

    expect(listGroupGpas(courses['ART 101'])).toEqual([4, 2]);
  });

  test('merges two spellings of one professor', async () => {
    const names = ['Tarn, Weilun', 'Tarn, Weilun K.', 'Tarn, Wally'];
    const { courses } = await importRows(names.map((instructor) => ({ instructor, a: 5 })));

    expect(courses['ART 101'].instructors.map(({ displayName }) => displayName)).toEqual([
      'Tarn, Wally',
      'Tarn, Weilun K.',
    ]);
  });

  test('keeps withdrawals apart from the GPA', async () => {
    const { courses } = await importRows([{ a: 10, b: 10, other: 5 }]);

    expect(courses['ART 101']).toMatchObject({ totalGraded: 20, gpa: 3.5, other: 5 });
  });
});

describe('GPA', () => {
  test.each([
    ['uses a published value', 3.3, { gpa: 3.3, gpaSource: 'published' }],
    ['accepts a value exactly 0.35 from the counts', 2.65, { gpa: 2.65, gpaSource: 'published' }],
    ['computes an absent value', '', { gpa: 3, gpaSource: 'computed' }],
    ['ignores a value over 0.35 from the counts', 2.6, { gpa: 3, gpaSource: 'computed' }],
  ])('%s', async (_, gpa, expected) => {
    const { courses } = await importRows([{ b: 10, gpa }]);

    expect(courses['ART 101']).toMatchObject(expected);
  });

  test('labels a combination of published and computed values', async () => {
    const { courses } = await importRows([{ b: 10, gpa: 3.2 }, { a: 10 }]);

    expect(courses['ART 101']).toMatchObject({ gpa: 3.6, gpaSource: 'mixed' });
  });

  test('reports each ignored value by reason', async () => {
    const { summary } = await importRows(
      [
        { b: 10, gpa: 1 },
        { other: 10, gpa: 0 },
        { year: 2023, b: 10, gpa: 3 },
      ],
      { school: { ignoredGpaTerms: ['Fall 2023'] } },
    );

    expect(summary.ignoredGpaCounts).toEqual({ implausible: 1, noLetterGrades: 1, byProfile: 1 });
  });

  test('publishes none when hasGpa is false', async () => {
    const { courses } = await importRows([{ b: 10, gpa: 3 }], { school: { hasGpa: false } });

    const noGpa = { gpa: null, gpaSource: null };
    expect(courses['ART 101']).toMatchObject({ ...noGpa, gradeGroups: [noGpa] });
  });
});

describe('courses with fewer than five graded', () => {
  const rows = [
    { a: 10 },
    { number: '498', a: 3, other: 4 },
    { number: '499', a: 2, f: 1, other: 6, gpa: 2.67 },
    { number: '100', other: 9 },
  ];

  test('omits one that also has fewer than five other marks', async () => {
    const { courses } = await importRows(rows);

    expect(Object.keys(courses)).toEqual(['ART 100', 'ART 101', 'ART 499']);
  });

  test('lists one with five other marks, without letters or GPA', async () => {
    const { courses } = await importRows(rows);

    const figures = { a: 0, f: 0, other: 6, gpa: null };
    expect(courses['ART 499']).toMatchObject({
      ...figures,
      totalGraded: 0,
      hasTooFewGraded: true,
      popularityRank: null,
      gradeGroups: [figures],
    });
  });

  test('does not mark a pass/fail course as having too few graded', async () => {
    const { courses } = await importRows(rows);

    expect(courses['ART 100']).toMatchObject({ totalGraded: 0, hasTooFewGraded: false });
  });

  test('leaves their letters out of the department baseline', async () => {
    const { catalog, summary } = await importRows(rows);

    expect(catalog.departments).toMatchObject([{ courseCount: 3, a: 10, f: 0, other: 15 }]);
    expect(summary.withheldCount).toBe(6);
  });
});

describe('catalog', () => {
  test('describes the school from its profile and records', async () => {
    const { catalog } = await importRows([{ a: 5 }, { term: 'Spring', year: 2026, a: 5 }]);

    expect(catalog.school).toMatchObject({
      id: 'test-school',
      shortName: 'Test University',
      termsCovered: 2,
      firstTerm: 'Fall 2024',
      latestTerm: 'Spring 2026',
      courseCount: 1,
      hasProfessorData: true,
      hasTitles: true,
    });
  });

  test('names and ranks departments', async () => {
    const { catalog } = await importRows([{ a: 5 }, { dept: 'BIO', a: 9 }], {
      school: { departmentNames: { bio: 'Biology' } },
    });

    expect(catalog.departments).toMatchObject([
      { dept: 'ART', name: null, rank: 2 },
      { dept: 'BIO', name: 'Biology', rank: 1 },
    ]);
  });

  test('does not name an instructor who appears only in a mixed group', async () => {
    const { catalog, summary } = await importRows([
      { instructor: 'Abara, Joon', a: 2 },
      { instructor: 'Vale, Ines', b: 3 },
    ]);

    expect(JSON.stringify(catalog)).not.toMatch(/Abara|Vale/);
    expect(summary.foldedCount).toBe(5);
  });

  test('joins a course number that lost its leading zero', async () => {
    const { courses } = await importRows([
      { number: '090', a: 5 },
      { number: '90', year: 2025, a: 5 },
    ]);

    expect(courses['ART 090'].totalGraded).toBe(10);
  });

  test('does not depend on row order', async () => {
    const rows = [1, 2, 3, 4, 5, 6].map((count) => ({
      year: 2020 + (count % 2),
      instructor: `Vale, ${['Ines', 'Omar', 'INES'][count % 3]}`,
      b: count,
      gpa: 3 + count / 30,
    }));

    const { catalog } = await importRows(rows.toReversed());

    expect(catalog).toEqual((await importRows(rows)).catalog);
  });

  test('reports counts that share a factor and keeps them as published', async () => {
    const rows = [2, 4, 6].map((a) => ({ a, b: 10, c: 8, f: 2 }));

    const { courses, summary } = await importRows(rows);

    expect(summary.sharedFactors).toEqual([{ code: 'ART 101', termLabel: 'Fall 2024', factor: 2 }]);
    expect(courses['ART 101'].totalGraded).toBe(72);
  });
});
