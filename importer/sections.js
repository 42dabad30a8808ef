import { countGraded } from '@gradeline/domain/gradeCounts';

// A section is { dept, number, title, termLabel, instructor, publishedGpa, a, b, c, d, f, other }.
// title, instructor (as spelled in the file) and publishedGpa may be null.

export function countStudents(counts) {
  return countGraded(counts) + counts.other;
}

export function getDepartmentKey({ dept }) {
  return dept.toUpperCase();
}

export function removeLeadingZeros(code) {
  return code[0] === '0' ? code.replace(/^0+(?=\d)/, '') : code;
}

/** Identifies a course. Leading zeros are ignored because spreadsheets drop them on saving. */
export function getCourseKey(course) {
  return `${getDepartmentKey(course)}\t${removeLeadingZeros(course.number)}`;
}
