import { calculateWholeLetterGpa } from '@gradeline/domain/gpa';
import { countGraded, createCounts, sumCounts } from '@gradeline/domain/gradeCounts';
import * as fc from 'fast-check';

import { parseProfile } from '../../profiles/profileSchema.js';
import { buildCatalog } from '../buildCatalog.js';
import { findCatalogViolations } from '../findCatalogViolations.js';
import { mergeSmallSections } from '../mergeSmallSections.js';

function createSection(instructorId, year, counts) {
  const fullCounts = createCounts(counts);
  const gpa = calculateWholeLetterGpa(fullCounts);
  return { instructorId, termLabel: `Fall ${year}`, gpa, gpaSource: 'computed', ...fullCounts };
}

test('merges the sections of one instructor and term', () => {
  const groups = mergeSmallSections([
    createSection('x', 2024, { a: 1 }),
    createSection('x', 2024, { b: 4 }),
  ]);

  expect(groups).toMatchObject([{ instructorId: 'x', year: 2024, sectionCount: 2, a: 1, b: 4 }]);
});

test('pools small sections by instructor before term', () => {
  const groups = mergeSmallSections([
    createSection('x', 2023, { a: 3 }),
    createSection('x', 2024, { a: 3 }),
    createSection('y', 2024, { b: 3 }),
    createSection('y', 2025, { b: 3 }),
  ]);

  expect(groups).toMatchObject([
    { instructorId: 'x', term: null, year: null, coveredTerms: ['Fall 2023', 'Fall 2024'] },
    { instructorId: 'y', term: null, year: null, coveredTerms: ['Fall 2024', 'Fall 2025'] },
  ]);
});

test('pools the rest by term, with mixed instructors', () => {
  const groups = mergeSmallSections([
    createSection('x', 2024, { a: 3 }),
    createSection(null, 2024, { b: 2 }),
  ]);

  expect(groups).toMatchObject([{ instructorId: null, hasMixedInstructors: true, year: 2024 }]);
});

test('makes a remainder of five its own group', () => {
  const groups = mergeSmallSections([
    createSection('x', 2022, { a: 20 }),
    createSection('y', 2023, { b: 3 }),
    createSection('z', 2024, { c: 2 }),
  ]);

  expect(groups).toMatchObject([{ a: 20 }, { term: null, hasMixedInstructors: true, b: 3, c: 2 }]);
});

test('joins a smaller remainder to the group where the fewest students lose an attribute', () => {
  const groups = mergeSmallSections([
    createSection('x', 2024, { a: 40 }),
    createSection('y', 2022, { b: 7 }),
    createSection('z', 2021, { c: 9 }),
    createSection('z', 2024, { f: 1 }),
  ]);

  expect(groups).toMatchObject([
    { a: 40, f: 0 },
    { b: 7, f: 0 },
    { instructorId: 'z', term: null, c: 9, f: 1 },
  ]);
});

test('groups sections with no letter grade by term', () => {
  const groups = mergeSmallSections([
    createSection('x', 2024, { a: 5 }),
    createSection('x', 2024, { other: 2 }),
    createSection('y', 2024, { other: 1 }),
  ]);

  expect(groups).toMatchObject([{ other: 0 }, { year: 2024, a: 0, other: 3, gpa: null }]);
});

describe('on generated courses', () => {
  const count = fc.oneof({ weight: 5, arbitrary: fc.constant(0) }, fc.nat(2), fc.nat(9));
  const counts = fc.record({ a: count, b: count, c: count, d: count, f: count, other: count });
  const section = fc
    .tuple(fc.constantFrom('x', 'y', 'z', null), fc.integer({ min: 2021, max: 2025 }), counts)
    .map((fields) => createSection(...fields));
  const sections = fc.array(section, { maxLength: 14 });

  function assertForSections(assertGroups) {
    const property = fc.property(sections, (input) => {
      assertGroups(mergeSmallSections(input), input);
    });
    fc.assert(property, { numRuns: 500 });
  }

  test('no group has 1 to 4 graded', () => {
    assertForSections((groups) => {
      expect(groups.map(countGraded).filter((graded) => graded > 0 && graded < 5)).toEqual([]);
    });
  });

  test('groups sum to the course total, or to its other marks when too few are graded', () => {
    assertForSections((groups, input) => {
      const total = sumCounts(input);
      const expected = countGraded(total) >= 5 ? total : createCounts({ other: total.other });
      expect(sumCounts(groups)).toEqual(expected);
    });
  });

  test("an instructor's groups hold none of another instructor's students", () => {
    assertForSections((groups, input) => {
      const countInstructorStudents = (items) =>
        countGraded(sumCounts(items.filter((item) => item.instructorId === 'x')));
      expect(countInstructorStudents(groups)).toBeLessThanOrEqual(countInstructorStudents(input));
    });
  });

  test('every figure of a catalog is a sum of publishable groups', () => {
    const profile = parseProfile(
      { id: 'test', name: 'Test', region: 'Ohio', hasGpa: true },
      'test',
    );
    const storedSection = fc
      .tuple(section, fc.constantFrom('ART', 'BIO'), fc.constantFrom('1', '2', '3'))
      .map(([{ instructorId, ...fields }, dept, number]) => ({
        ...fields,
        dept,
        number,
        title: null,
        instructor: instructorId,
        publishedGpa: null,
      }));

    fc.assert(
      fc.property(fc.array(storedSection, { maxLength: 30 }), (input) => {
        const options = { profile, sections: input, storedInstructors: [], getCourseId: String };
        expect(findCatalogViolations(buildCatalog(options).catalog)).toEqual([]);
      }),
    );
  });
});
