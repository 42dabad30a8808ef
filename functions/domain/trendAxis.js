import { collectTerms } from './gradeSummary.js';
import { SEASONS, formatTermLabel, getTermOrdinal, parseTermLabel } from './terms.js';

function listRegularSeasons(terms) {
  const yearCount = new Set(terms.map(({ year }) => year)).size;
  return SEASONS.filter(
    (season) => 2 * terms.filter(({ term }) => term === season).length >= yearCount,
  );
}

/**
 * Returns the time axis of a course with at least one group: `{ regularSeasons, term, year }`.
 * `term` and `year` are chronological lists of slots `{ label, year }`. A season is regular if the
 * course ran in it in at least half of the years in which it ran. Regular seasons have a slot
 * throughout the course's history, and other terms only where they have data.
 */
export function buildTrendAxis(groups) {
  const termLabels = collectTerms(groups);
  const terms = [...termLabels].map(parseTermLabel);
  const regularSeasons = listRegularSeasons(terms);
  const ordinals = [...termLabels].map(getTermOrdinal);
  const [firstOrdinal, lastOrdinal] = [Math.min(...ordinals), Math.max(...ordinals)];
  const years = terms.map(({ year }) => year);
  const [firstYear, lastYear] = [Math.min(...years), Math.max(...years)];

  function hasSlot(label) {
    if (termLabels.has(label)) return true;
    const ordinal = getTermOrdinal(label);
    const isInHistory = firstOrdinal <= ordinal && ordinal <= lastOrdinal;
    return isInHistory && regularSeasons.includes(parseTermLabel(label).term);
  }

  function listTermSlots(yearSlot) {
    const { year } = yearSlot;
    const labels = SEASONS.map((term) => formatTermLabel({ term, year })).filter(hasSlot);
    // With no regular season a skipped year has no term, and the line would cross it unbroken.
    return labels.length === 0 ? [yearSlot] : labels.map((label) => ({ label, year }));
  }

  const yearSlots = Array.from({ length: lastYear - firstYear + 1 }, (_, index) => ({
    label: String(firstYear + index),
    year: firstYear + index,
  }));
  return { regularSeasons, term: yearSlots.flatMap(listTermSlots), year: yearSlots };
}
