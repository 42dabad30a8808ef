import { countGraded } from '@gradeline/domain/gradeCounts';

// A section is { dept, number, title, termLabel, instructor, publishedGpa, a, b, c, d, f, other }.
// title, instructor (as spelled in the file) and publishedGpa may be null.

export function countStudents(counts) {
  return countGraded(counts) + counts.other;
}

/** Identifies a course. Leading zeros are ignored because spreadsheets drop them on saving. */
export function getCourseKey({ dept, number }) {
  return `${dept}\t${number[0] === '0' ? number.replace(/^0+(?=\d)/, '') : number}`;
}
