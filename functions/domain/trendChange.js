import { formatDecimal } from './formatting.js';
import { calculateARate, countGraded, sumCounts } from './gradeCounts.js';
import { hasFigures } from './trendSeries.js';

const WINDOW_YEAR_COUNT = 2;
const MINIMUM_WINDOW_GRADED_COUNT = 30;
const MINIMUM_CHANGE_POINTS = 1;

function summarizeWindow(yearPeriods) {
  const counts = sumCounts(yearPeriods.map((period) => period.counts));
  return {
    years: yearPeriods.map((period) => period.year),
    gradedCount: countGraded(counts),
    aRate: calculateARate(counts),
  };
}

// The change is taken between the rounded rates, so that the sentence's arithmetic is exact.
function roundToTenthsOfPoint(share) {
  return Math.round(Number(formatDecimal(share * 100, 1)) * 10);
}

/**
 * Compares the A rate of the first two and the last two years that have letter grades.
 * Returns `{ direction: 'up' | 'down' | 'level', points, earlier, later }`, or null when the
 * windows would overlap or either has too few graded students.
 */
export function calculateARateChange(yearPeriods) {
  const gradedYears = yearPeriods.filter(hasFigures);
  if (gradedYears.length < 2 * WINDOW_YEAR_COUNT) return null;

  const earlier = summarizeWindow(gradedYears.slice(0, WINDOW_YEAR_COUNT));
  const later = summarizeWindow(gradedYears.slice(-WINDOW_YEAR_COUNT));
  if (Math.min(earlier.gradedCount, later.gradedCount) < MINIMUM_WINDOW_GRADED_COUNT) return null;

  const change = (roundToTenthsOfPoint(later.aRate) - roundToTenthsOfPoint(earlier.aRate)) / 10;
  const points = Math.abs(change);
  if (points < MINIMUM_CHANGE_POINTS) return { direction: 'level', points, earlier, later };
  return { direction: change > 0 ? 'up' : 'down', points, earlier, later };
}
