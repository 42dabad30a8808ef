import { countGraded } from '@gradeline/domain/gradeCounts';

import { memoize, memoizePair } from './collections.js';

// A section is { dept, number, title, termLabel, instructor, publishedGpa, a, b, c, d, f, other }.
// title, instructor (as spelled in the file) and publishedGpa may be null.

export function countStudents(counts) {
  return countGraded(counts) + counts.other;
}

export function removeLeadingZeros(code) {
  return code[0] === '0' ? code.replace(/^0+(?=\d)/, '') : code;
}

// Keys are looked up several times per section. A reused string is hashed only once.
const createDepartmentKey = memoize((dept) => dept.toUpperCase());
const createCourseKey = memoizePair(
  (dept, number) => `${createDepartmentKey(dept)}\t${removeLeadingZeros(number)}`,
);

export function getDepartmentKey({ dept }) {
  return createDepartmentKey(dept);
}

/** Identifies a course. Leading zeros are ignored because spreadsheets drop them on saving. */
export function getCourseKey({ dept, number }) {
  return createCourseKey(dept, number);
}
