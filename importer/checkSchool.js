import { formatCourseCode } from '@gradeline/domain/courseCodes';
import { formatPercentage } from '@gradeline/domain/formatting';
import { countGraded, MINIMUM_GROUP_SIZE } from '@gradeline/domain/gradeCounts';

import { findCatalogViolations, formatCounts } from './catalog/findCatalogViolations.js';

const MINIMUM_KEPT_SHARE = 0.975;

/** Returns the counts that the app should show for a source total, or null for an omitted course. */
function getPublishableCounts(counts) {
  if (countGraded(counts) >= MINIMUM_GROUP_SIZE) return counts;
  return counts.other >= MINIMUM_GROUP_SIZE ? { other: counts.other } : null;
}

function findMismatches(courses, expectedCourses) {
  const indexByCode = (items) => new Map(items.map((item) => [formatCourseCode(item), item]));
  const actualByCode = indexByCode(courses);
  const expectedByCode = indexByCode(expectedCourses);
  const formatCourseCounts = (counts) => (counts ? formatCounts(counts) : 'no course');
  return [...new Set([...expectedByCode.keys(), ...actualByCode.keys()])].flatMap((code) => {
    const expectedCourse = expectedByCode.get(code);
    const expectedText = formatCourseCounts(expectedCourse && getPublishableCounts(expectedCourse));
    const actualText = formatCourseCounts(actualByCode.get(code));
    return actualText === expectedText
      ? []
      : `${code}: expected ${expectedText}, got ${actualText}`;
  });
}

/**
 * Compares the result of importSchool with independently computed totals, `{ courses }`.
 * The kept shares are of all graded students in the source, so withheld students count as lost.
 */
export function checkSchool({ catalog, summary }, expected) {
  const sourceGradedCount = summary.gradedCount + summary.withheldCount;
  const keptShares = {
    term: (summary.gradedCount - summary.withoutTermCount) / sourceGradedCount,
    instructor: (summary.gradedCount - summary.withoutInstructorCount) / sourceGradedCount,
  };
  const mismatches = findMismatches(catalog.courses, expected.courses);
  const violations = findCatalogViolations(catalog);
  const shareProblems = Object.entries(keptShares)
    .filter(([, share]) => share < MINIMUM_KEPT_SHARE)
    .map(
      ([attribute, share]) =>
        `${formatPercentage(share)} of graded students keep their ${attribute}; ` +
        `the minimum is ${formatPercentage(MINIMUM_KEPT_SHARE)}`,
    );
  return {
    mismatchCount: mismatches.length,
    violationCount: violations.length,
    keptShares,
    problems: [...shareProblems, ...violations, ...mismatches],
  };
}
