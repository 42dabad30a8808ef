import { createCounts } from '@gradeline/domain/gradeCounts';

import { findCatalogViolations } from '../findCatalogViolations.js';

function createCatalog({ groups = [{ a: 9 }], course = { a: 9 }, department = course }) {
  const gradeGroups = groups.map((group) => ({ gpa: null, ...group, ...createCounts(group) }));
  return {
    departments: [{ dept: 'ART', ...createCounts(department) }],
    courses: [{ dept: 'ART', number: '101', ...createCounts(course), gradeGroups }],
  };
}

test.each([
  ['has a group with 1 to 4 graded', { groups: [{ a: 5 }, { a: 4 }] }],
  ['has groups that do not sum to its total', { course: { a: 10 } }],
  ['has a GPA on a group with no graded students', { groups: [{ a: 9 }, { gpa: 4 }] }],
  ['has a baseline that is not the sum of its published courses', { department: { a: 11 } }],
])('finds that a catalog %s', (message, figures) => {
  expect(findCatalogViolations(createCatalog(figures))).toEqual([expect.stringContaining(message)]);
});
