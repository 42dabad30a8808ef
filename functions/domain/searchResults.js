import { compareCourseCodes } from './courseCodes.js';
import { getSupportedARate } from './supportedFigures.js';
import { SEASONS, getTermOrdinal } from './terms.js';

const DORMANT_AFTER_YEARS = 2;

const COMPARATORS = {
  match: () => 0,
  number: compareCourseCodes,
  aRate: (first, second) => (getSupportedARate(second) ?? -1) - (getSupportedARate(first) ?? -1),
  students: (first, second) => second.totalGraded - first.totalGraded,
};

/** Returns the sort orders that `results` support. A rate needs at least one course that has it. */
export function listResultOrders(results) {
  const hasARate = results.some((course) => getSupportedARate(course) !== null);
  return Object.keys(COMPARATORS).filter((order) => order !== 'aRate' || hasARate);
}

/**
 * Returns `{ minimum, label }` of a course number's level, or null when it has no digit.
 * The width of the number sets the step: 241 is in the 100s step, 2413 and 2V13 in the 1000s step.
 */
export function getCourseLevel(number) {
  const digits = /^\d[A-Z]\d\d|\d+/i.exec(number)?.[0].padStart(3, '0');
  if (!digits) return null;
  const step = 10 ** (digits.length - 1);
  const minimum = Number(digits[0]) * step;
  return { minimum, label: minimum === 0 ? `Under ${step}` : `${minimum}s` };
}

/** Returns the labels of the levels that occur in `results`, lowest first. */
export function listCourseLevels(results) {
  const levels = results.map((course) => getCourseLevel(course.number)).filter(Boolean);
  return [
    ...new Set(
      levels.sort((first, second) => first.minimum - second.minimum).map((level) => level.label),
    ),
  ];
}

/** Filters `results` by a level label (null for all) and sorts them. Ties keep the server's order. */
export function arrangeResults(results, { order, level }) {
  return results
    .filter((course) => level === null || getCourseLevel(course.number)?.label === level)
    .sort(COMPARATORS[order]);
}

/** Returns whether the course was last taught over two years before the school's latest term. */
export function isCourseDormant(course, school) {
  return (
    getTermOrdinal(school.latestTerm) - getTermOrdinal(course.lastTerm) >
    DORMANT_AFTER_YEARS * SEASONS.length
  );
}
