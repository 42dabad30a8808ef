import { compareStrings, formatCourseCode } from '@gradeline/domain/courseCodes';
import { countGraded, LETTERS } from '@gradeline/domain/gradeCounts';
import { groupBy } from '@gradeline/domain/groupBy';
import { compareTermLabels } from '@gradeline/domain/terms';

import { countStudents, getCourseKey } from '../sections.js';

const COUNT_FIELDS = [...LETTERS, 'other'];
// Twelve independent counts are all even about once in 4,000 times.
const MINIMUM_SHARED_FACTOR_COUNT = 12;
const MINIMUM_PERCENTAGE_ROW_COUNT = 10;
const PERCENTAGE_ROUNDING_TOLERANCE = 3;

function calculateGcd(first, second) {
  return second === 0 ? first : calculateGcd(second, first % second);
}

function findSharedFactor(sections) {
  if (sections.length * COUNT_FIELDS.length < MINIMUM_SHARED_FACTOR_COUNT) return null;
  let factor = 0;
  let nonzeroCount = 0;
  for (const section of sections) {
    for (const countField of COUNT_FIELDS) {
      factor = calculateGcd(factor, section[countField]);
      if (section[countField] > 0) nonzeroCount += 1;
    }
    if (factor === 1) return null;
  }
  return nonzeroCount >= MINIMUM_SHARED_FACTOR_COUNT ? factor : null;
}

/** Returns `{ code, termLabel, factor }` for each course-term whose counts look multiplied. */
export function findSharedFactors(sections) {
  const results = [];
  for (const [termLabel, termSections] of groupBy(sections, (section) => section.termLabel)) {
    for (const courseSections of groupBy(termSections, getCourseKey).values()) {
      const factor = findSharedFactor(courseSections);
      if (factor) results.push({ code: formatCourseCode(courseSections[0]), termLabel, factor });
    }
  }
  return results.sort(
    (first, second) =>
      compareStrings(first.code, second.code) ||
      compareTermLabels(first.termLabel, second.termLabel),
  );
}

function isNearHundred(total) {
  return Math.abs(total - 100) <= PERCENTAGE_ROUNDING_TOLERANCE;
}

/** Returns true when many different rows all sum to 100, as whole-number percentages do. */
export function arePercentages(sections) {
  const gradedSections = sections.filter((section) => countGraded(section) > 0);
  return (
    gradedSections.every(
      (section) => isNearHundred(countGraded(section)) || isNearHundred(countStudents(section)),
    ) &&
    new Set(gradedSections.map((section) => LETTERS.map((letter) => section[letter]).join()))
      .size >= MINIMUM_PERCENTAGE_ROW_COUNT
  );
}
