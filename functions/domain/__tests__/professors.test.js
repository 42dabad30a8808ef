import { createCourseByProfessor, createTermGroup } from '../../../testing/courseFixtures.js';
import { createCourse, createSchool } from '../../../testing/fixtures.js';
import { filterProfessors, sortProfessors, summarizeProfessors } from '../professors.js';

function summarize(course) {
  return summarizeProfessors(course.gradeGroups, course, createSchool());
}

function listNames(rows) {
  return rows.map((row) => row.name);
}

describe('summarizeProfessors', () => {
  test('keeps the professors of one course apart', () => {
    const course = createCourseByProfessor({ Okafor: { a: 8, b: 2 }, Reyes: { b: 5, c: 5 } });

    expect(summarize(course).professors.map((row) => row.gpa)).toEqual([3.8, 2.5]);
  });

  test("uses only the open course's grades for a professor of two courses", () => {
    const courses = [{ a: 10 }, { c: 10 }].map((counts) =>
      createCourseByProfessor({ Tarn: counts }),
    );

    expect(courses.map((course) => summarize(course).professors[0])).toMatchObject([
      { gradedCount: 10, gpa: 4 },
      { gradedCount: 10, gpa: 2 },
    ]);
  });

  test('adds groups that span terms to the sections and the last term', () => {
    const gradeGroups = [
      createTermGroup('Spring 2025', { instructorId: 'Okafor', a: 20 }),
      createTermGroup(['Fall 2023', 'Fall 2025'], {
        instructorId: 'Okafor',
        b: 6,
        sectionCount: 2,
      }),
    ];

    expect(summarize(createCourse({ gradeGroups })).professors).toMatchObject([
      { sectionCount: 3, gradedCount: 26, lastTerm: 'Fall 2025' },
    ]);
  });

  test('gives the last term taught even when the groups end earlier', () => {
    const gradeGroups = ['Fall 2026', 'Fall 2020'].map((termLabel) =>
      createTermGroup(termLabel, { instructorId: 'Okafor', a: 10 }),
    );

    const { professors } = summarizeProfessors(
      [gradeGroups[1]],
      createCourse({ gradeGroups }),
      createSchool(),
    );

    expect(professors).toMatchObject([{ gradedCount: 10, lastTerm: 'Fall 2026' }]);
  });

  test('separates an unlisted instructor from mixed instructors', () => {
    const gradeGroups = [
      createTermGroup('Fall 2025', { a: 12 }),
      createTermGroup('Fall 2025', { b: 7, hasMixedInstructors: true }),
    ];

    expect(summarize(createCourse({ gradeGroups }))).toMatchObject({
      professors: [],
      unlisted: { name: 'Instructor not listed', gradedCount: 12 },
      remainder: { gradedCount: 7 },
    });
  });

  test('has no row for an instructor who gave no letter grade', () => {
    const course = createCourseByProfessor({ Okafor: { a: 10 }, Reyes: { other: 30 } });

    expect(listNames(summarize(course).professors)).toEqual(['Okafor']);
  });
});

describe('sorting and filtering', () => {
  const { professors } = summarize(
    createCourseByProfessor({
      'Varga, Tomas': { a: 8 },
      'Álvarez, Inés': { a: 10, b: 90, coveredTerms: ['Spring 2026'] },
      'de Luca, Gia': { a: 15, b: 5 },
    }),
  );

  test.each([
    ['recent', ['de Luca, Gia', 'Varga, Tomas', 'Álvarez, Inés']],
    ['aRate', ['de Luca, Gia', 'Álvarez, Inés', 'Varga, Tomas']],
    ['students', ['Álvarez, Inés', 'de Luca, Gia', 'Varga, Tomas']],
    ['name', ['Álvarez, Inés', 'de Luca, Gia', 'Varga, Tomas']],
  ])('sorts by %s', (sortOrder, expectedNames) => {
    expect(listNames(sortProfessors(professors, sortOrder))).toEqual(expectedNames);
  });

  test.each([
    ['ines alv', ['Álvarez, Inés']],
    ['VARGA,', ['Varga, Tomas']],
    ['(*', []],
  ])('filters by "%s"', (text, expectedNames) => {
    expect(listNames(filterProfessors(professors, text))).toEqual(expectedNames);
  });
});
