import { countGraded } from '@gradeline/domain/gradeCounts';
import { getTermOrdinal, SEASONS } from '@gradeline/domain/terms';

// A course that runs once a year is as current as one that runs every term.
const GRACE_YEARS = 1;
const PENALTY_PER_YEAR = 0.3;

/**
 * Returns `getPopularity(course)`: log10 of its student count, less a penalty that halves the count
 * for each further year since it was last taught.
 */
export function createPopularityGetter(courses) {
  const termLabels = new Set(courses.map((course) => course.lastTerm));
  const ordinals = new Map([...termLabels].map((label) => [label, getTermOrdinal(label)]));
  const latestOrdinal = Math.max(...ordinals.values());

  return function getPopularity(course) {
    const ageYears = (latestOrdinal - ordinals.get(course.lastTerm)) / SEASONS.length;
    const studentCount = countGraded(course) + course.other;
    return Math.log10(1 + studentCount) - PENALTY_PER_YEAR * Math.max(0, ageYears - GRACE_YEARS);
  };
}
