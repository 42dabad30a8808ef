import { SEASONS } from '@gradeline/domain/terms';
import * as fc from 'fast-check';

import { createCourse, createGradeGroup } from './fixtures.js';

/** Returns a group of `termLabels`, one label or a list. `fields` are counts and other overrides. */
export function createTermGroup(termLabels, fields = { a: 10, b: 10 }) {
  return createGradeGroup({ coveredTerms: [termLabels].flat(), ...fields });
}

/** Returns a course with one group per entry of `fieldsByTerm`, such as `{ 'Fall 2025': { a: 5 } }`. */
export function createCourseByTerm(fieldsByTerm, overrides = {}) {
  const gradeGroups = Object.entries(fieldsByTerm).map(([termLabel, fields]) =>
    createTermGroup(termLabel, fields),
  );
  return createCourse({ gradeGroups, ...overrides });
}

/** Returns a course with one Fall 2026 group per entry of `fieldsByName`. */
export function createCourseByProfessor(fieldsByName, overrides = {}) {
  const gradeGroups = Object.entries(fieldsByName).map(([instructorId, fields]) =>
    createGradeGroup({ instructorId, ...fields }),
  );
  return createCourse({ gradeGroups, ...overrides });
}

export const ARBITRARY_TERM_LABELS = [2021, 2022, 2023, 2024, 2025, 2026].flatMap((year) =>
  SEASONS.map((season) => `${season} ${year}`),
);

const arbitraryCount = fc.nat(40);

const arbitraryGroup = fc
  .tuple(
    fc.oneof(
      fc.subarray(ARBITRARY_TERM_LABELS, { minLength: 1, maxLength: 1 }),
      fc.subarray(ARBITRARY_TERM_LABELS, { minLength: 1, maxLength: 3 }),
    ),
    fc.constantFrom(
      { instructorId: 'Okafor' },
      { instructorId: 'Reyes' },
      { instructorId: 'Varga' },
      { instructorId: null },
      { hasMixedInstructors: true },
    ),
    fc.oneof(
      fc.record({
        a: arbitraryCount,
        b: fc.integer({ min: 5, max: 40 }),
        c: arbitraryCount,
        d: arbitraryCount,
        f: arbitraryCount,
        other: arbitraryCount,
      }),
      fc.record({ other: fc.integer({ min: 1, max: 40 }) }),
    ),
  )
  .map(([termLabels, instructor, counts]) =>
    createTermGroup(termLabels, { ...instructor, ...counts }),
  );

/** Courses with groups that span terms, mix instructors, lack one or have no letter grades. */
export const arbitraryCourse = fc
  .array(arbitraryGroup, { minLength: 1, maxLength: 25 })
  .map((gradeGroups) => createCourse({ gradeGroups }));
