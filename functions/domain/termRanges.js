import { countGraded } from './gradeCounts.js';
import { collectTerms } from './gradeSummary.js';
import { SEASONS, compareTermLabels, formatTermLabel, getTermOrdinal } from './terms.js';

// A range is `{ kind, label, firstTerm, lastTerm }`. Both terms are inclusive.

export const ALL_TERMS = { kind: 'all', label: 'All terms', firstTerm: null, lastTerm: null };

const PRESET_YEAR_COUNTS = [2, 5];

function createRecentRange(latestTerm, yearCount) {
  const firstOrdinal = getTermOrdinal(latestTerm) - yearCount * SEASONS.length + 1;
  return {
    kind: `last${yearCount}Years`,
    label: `Last ${yearCount} years`,
    firstTerm: formatTermLabel({
      term: SEASONS[firstOrdinal % SEASONS.length],
      year: Math.floor(firstOrdinal / SEASONS.length),
    }),
    lastTerm: latestTerm,
  };
}

/** Recent ranges end at the school's latest term, because records lag the calendar. */
export function listPresetRanges(school) {
  return [
    ALL_TERMS,
    ...PRESET_YEAR_COUNTS.map((yearCount) => createRecentRange(school.latestTerm, yearCount)),
  ];
}

export function formatTermSpan(firstTerm, lastTerm) {
  return firstTerm === lastTerm ? firstTerm : `${firstTerm} to ${lastTerm}`;
}

export function createCustomRange(firstTerm, lastTerm) {
  return { kind: 'custom', label: formatTermSpan(firstTerm, lastTerm), firstTerm, lastTerm };
}

export function isTermInRange(termLabel, range) {
  return (
    range.kind === 'all' ||
    (compareTermLabels(range.firstTerm, termLabel) <= 0 &&
      compareTermLabels(termLabel, range.lastTerm) <= 0)
  );
}

/** Returns the labels of the terms that the groups cover, in chronological order. */
export function listTerms(groups) {
  return [...collectTerms(groups)]
    .map((termLabel) => ({ termLabel, ordinal: getTermOrdinal(termLabel) }))
    .sort((first, second) => first.ordinal - second.ordinal)
    .map(({ termLabel }) => termLabel);
}

export function isGroupWithin(group, termSet) {
  return group.coveredTerms.every((termLabel) => termSet.has(termLabel));
}

/**
 * Returns the `groups` whose terms are all inside the range. `excludedCount` is the number of
 * graded students in groups that lie partly inside it: splitting one would reveal a small section.
 */
export function selectGroupsInRange(allGroups, range) {
  if (range.kind === 'all') return { groups: allGroups, excludedCount: 0 };

  const termsInRange = new Set(
    [...collectTerms(allGroups)].filter((termLabel) => isTermInRange(termLabel, range)),
  );
  const groups = [];
  let excludedCount = 0;
  for (const group of allGroups) {
    if (isGroupWithin(group, termsInRange)) groups.push(group);
    else if (group.coveredTerms.some((label) => termsInRange.has(label)))
      excludedCount += countGraded(group);
  }
  return { groups, excludedCount };
}
