import { formatGpa, formatPercentage } from './formatting.js';
import { calculateARate } from './gradeCounts.js';

export const UNSUPPORTED_FIGURE_TEXT = 'Not reported by this school';
export const TOO_FEW_STUDENTS_TEXT = 'Too few students to show';
export const NO_LETTER_GRADES_TEXT = 'No letter grades';

// A figure name is 'aRate' or 'gpa'. A summary (see summarizeGroups) has a field of each name.
export const FIGURE_LABELS = { aRate: 'A rate', gpa: 'GPA' };
const FIGURE_NAMES = Object.keys(FIGURE_LABELS);
const FIGURE_FORMATTERS = { aRate: formatPercentage, gpa: formatGpa };

/** Returns the A rate (0 to 1), or null when the counts do not support one. */
export function getSupportedARate(counts) {
  return calculateARate(counts);
}

/** Returns `gpa`, or null when the school's records do not support one. */
export function getSupportedGpa(gpa, school) {
  return school.hasGpa ? gpa : null;
}

/** Returns the names of the figures that get a value, an axis or a column. */
export function listSupportedFigures(summary) {
  return FIGURE_NAMES.filter((figureName) => summary[figureName] !== null);
}

/** Formats a supported figure. */
export function formatFigure(figureName, summary) {
  return FIGURE_FORMATTERS[figureName](summary[figureName]);
}

/** Returns 'noSchoolGpa', 'tooFewStudents' or 'noLetterGrades', or null for a supported figure. */
export function findUnsupportedReason(figureName, summary, { course, school }) {
  if (summary[figureName] !== null) return null;
  if (figureName === 'gpa' && (!school.hasGpa || summary.gradedCount > 0)) return 'noSchoolGpa';
  return course.hasTooFewGraded ? 'tooFewStudents' : 'noLetterGrades';
}

/** Returns the formatted figure, or the text that replaces an unsupported one. */
export function describeFigureValue(figureName, summary) {
  return summary[figureName] === null ? UNSUPPORTED_FIGURE_TEXT : formatFigure(figureName, summary);
}

/** Returns one line per unsupported figure, such as "GPA: Not reported by this school". */
export function describeUnsupportedFigures(summary) {
  return FIGURE_NAMES.filter((figureName) => summary[figureName] === null).map(
    (figureName) => `${FIGURE_LABELS[figureName]}: ${UNSUPPORTED_FIGURE_TEXT}`,
  );
}
