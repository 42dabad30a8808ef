import { formatDecimal } from './formatting.js';
import { sumCounts } from './gradeCounts.js';
import { hasLetterGrades, summarizeCounts } from './gradeSummary.js';
import { createCustomRange, isGroupWithin, listTerms } from './termRanges.js';
import { SEASONS, getTermOrdinal } from './terms.js';

// Each window spans every season twice. Calendar years would not: the latest is often only a spring.
const WINDOW_SEASON_COUNT = 2 * SEASONS.length;
const MINIMUM_WINDOW_TERM_COUNT = 2;
const MINIMUM_WINDOW_GRADED_COUNT = 30;
const MINIMUM_CHANGE_POINTS = 1;

function listTermsNear(terms, endTerm) {
  const endOrdinal = getTermOrdinal(endTerm);
  return terms.filter((term) => Math.abs(getTermOrdinal(term) - endOrdinal) < WINDOW_SEASON_COUNT);
}

function summarizeWindow(allGroups, terms) {
  const range = createCustomRange(terms[0], terms.at(-1));
  const termSet = new Set(terms);
  const groups = allGroups.filter((group) => isGroupWithin(group, termSet));
  return { terms, range, ...summarizeCounts(sumCounts(groups)) };
}

function hasEnoughData({ terms, gradedCount }) {
  return terms.length >= MINIMUM_WINDOW_TERM_COUNT && gradedCount >= MINIMUM_WINDOW_GRADED_COUNT;
}

// The change is taken between the rounded rates, so that the sentence's arithmetic is exact.
function roundToTenthsOfPoint(share) {
  return Math.round(Number(formatDecimal(share * 100, 1)) * 10);
}

/**
 * Compares the A rate of the groups' first two years with that of their last two. Returns
 * `{ direction: 'up' | 'down' | 'level', points, earlier, later }`, where a window has a `range`
 * and an `aRate`. Returns null when the windows overlap or either has too little data.
 */
export function calculateARateChange(groups) {
  const terms = listTerms(groups.filter(hasLetterGrades));
  if (terms.length === 0) return null;

  const [earlier, later] = [terms[0], terms.at(-1)].map((endTerm) =>
    summarizeWindow(groups, listTermsNear(terms, endTerm)),
  );
  const isOverlapping = earlier.terms.includes(later.terms[0]);
  if (isOverlapping || !hasEnoughData(earlier) || !hasEnoughData(later)) return null;

  const change = (roundToTenthsOfPoint(later.aRate) - roundToTenthsOfPoint(earlier.aRate)) / 10;
  const points = Math.abs(change);
  if (points < MINIMUM_CHANGE_POINTS) return { direction: 'level', points, earlier, later };
  return { direction: change > 0 ? 'up' : 'down', points, earlier, later };
}
