import * as fc from 'fast-check';

import {
  ARBITRARY_TERM_LABELS,
  arbitraryCourse,
  createCourseByTerm,
  createTermGroup,
} from '../../../testing/courseFixtures.js';
import { createCourse, createSchool } from '../../../testing/fixtures.js';
import {
  buildCourseView,
  buildProfessorComparison,
  buildTermListView,
  buildTrendView,
} from '../courseViews.js';
import { createCounts, sumCounts } from '../gradeCounts.js';
import { ALL_TERMS, createCustomRange } from '../termRanges.js';

const school = createSchool();

const arbitraryRange = fc
  .subarray(ARBITRARY_TERM_LABELS, { minLength: 1, maxLength: 2 })
  .map((termLabels) => createCustomRange(termLabels[0], termLabels.at(-1)));

function sumRows(rows) {
  return sumCounts(rows.filter(Boolean).map((row) => row.counts));
}

function listPeriods(course, unit = 'term', professorId = null) {
  return buildTrendView(course, school, { unit, professorId }).periods;
}

describe('rows and their remainder add up', () => {
  test.each(['term', 'year'])('by %s', (unit) => {
    fc.assert(
      fc.property(arbitraryCourse, (course) => {
        const { periods, remainder } = buildTrendView(course, school, { unit });

        expect(sumRows([...periods, remainder])).toEqual(createCounts(course));
      }),
    );
  });

  test('by professor', () => {
    fc.assert(
      fc.property(arbitraryCourse, (course) => {
        const { professors, unlisted, remainder } = buildCourseView(course, school, ALL_TERMS);

        expect(sumRows([...professors, unlisted, remainder])).toEqual(createCounts(course));
      }),
    );
  });

  test('by professor and by term within any range', () => {
    fc.assert(
      fc.property(arbitraryCourse, arbitraryRange, (course, range) => {
        const view = buildCourseView(course, school, range);
        const { periods, remainder } = buildTermListView(course, school, range);

        expect(sumRows([...view.professors, view.unlisted, view.remainder])).toEqual(
          view.summary.counts,
        );
        expect(sumRows([...periods, remainder])).toEqual(view.summary.counts);
      }),
    );
  });
});

describe('terms', () => {
  test('a pass/fail term is a gap, not a zero', () => {
    const course = createCourseByTerm({
      'Fall 2023': { b: 10 },
      'Fall 2024': { other: 10 },
      'Fall 2025': { a: 5, b: 5 },
    });

    expect(listPeriods(course)).toMatchObject([
      { gpa: 3, gapReason: null },
      { gpa: null, aRate: null, gapReason: 'noLetterGrades' },
      { gpa: 3.5, gapReason: null },
    ]);
  });

  test('a skipped term has no record', () => {
    const course = createCourseByTerm({ 'Fall 2023': { b: 10 }, 'Fall 2025': { a: 10 } });

    expect(listPeriods(course)[1]).toMatchObject({ aRate: null, gapReason: 'noRecord' });
  });

  test('a term with data only in a group that spans terms has too few students', () => {
    const gradeGroups = [createTermGroup('Fall 2024'), createTermGroup(['Fall 2024', 'Fall 2025'])];

    expect(listPeriods(createCourse({ gradeGroups }))).toMatchObject([
      { gapReason: null },
      { gapReason: 'tooFewStudents' },
    ]);
  });

  test('the terms of a course too small to show are not called pass/fail', () => {
    const course = createCourseByTerm({ 'Fall 2025': { other: 6 } }, { hasTooFewGraded: true });

    expect(listPeriods(course)[0].gapReason).toBe('tooFewStudents');
  });

  test('a term pooled with one outside the range still has too few students', () => {
    const gradeGroups = [createTermGroup(['Fall 2023', 'Fall 2024']), createTermGroup('Fall 2025')];
    const range = createCustomRange('Fall 2024', 'Fall 2025');

    expect(buildTermListView(createCourse({ gradeGroups }), school, range).periods).toMatchObject([
      { label: 'Fall 2025', gapReason: null },
      { label: 'Fall 2024', gapReason: 'tooFewStudents' },
    ]);
  });
});

describe('years', () => {
  const course = createCourseByTerm({
    'Spring 2024': { a: 5 },
    'Fall 2024': { c: 45 },
    'Spring 2025': { a: 10 },
  });

  test('a year sums its counts', () => {
    expect(listPeriods(course, 'year')[0]).toMatchObject({ gradedCount: 50, aRate: 0.1 });
  });

  test('a year that lacks a regular season names it', () => {
    expect(listPeriods(course, 'year').map((year) => year.missingTerms)).toEqual([
      [],
      ['Fall 2025'],
    ]);
  });

  test('a year holds a group that spans only its own terms', () => {
    const gradeGroups = [createTermGroup(['Spring 2025', 'Fall 2025'], { a: 6 })];

    expect(listPeriods(createCourse({ gradeGroups }), 'year')).toMatchObject([
      { gradedCount: 6, missingTerms: [] },
    ]);
  });
});

describe('one professor', () => {
  const course = createCourse({
    gradeGroups: [
      createTermGroup('Fall 2024', { instructorId: 'Okafor', a: 10 }),
      createTermGroup('Spring 2025', { instructorId: 'Okafor', c: 10 }),
      createTermGroup('Spring 2025', { instructorId: 'Reyes', a: 10 }),
      createTermGroup(['Fall 2024', 'Spring 2025'], { instructorId: 'Varga', b: 6 }),
    ],
  });

  test('has their own grades by term, beside the whole course', () => {
    const view = buildTrendView(course, school, { unit: 'term', professorId: 'Okafor' });

    expect(view.periods.map((period) => period.gpa)).toEqual([4, 2]);
    expect(view.coursePeriods.map((period) => period.gpa)).toEqual([4, 3]);
  });

  test('a comparison applies the range and keeps the selection order', () => {
    const range = createCustomRange('Spring 2025', 'Spring 2025');
    const professorIds = ['Reyes', 'Okafor'];

    expect(buildProfessorComparison(course, school, { professorIds, range })).toMatchObject({
      series: [
        { name: 'Reyes', gpa: 4 },
        { name: 'Okafor', gpa: 2 },
      ],
      excludedCount: 0,
    });
  });
});
