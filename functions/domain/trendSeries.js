import { collectTerms, hasLetterGrades, summarizeGroups } from './gradeSummary.js';
import { groupBy } from './groupBy.js';
import { formatTermLabel, parseTermLabel } from './terms.js';

// Each function maps a term label to the label of the axis slot that holds it.
const SLOT_LABEL_GETTERS = {
  term: (termLabel) => termLabel,
  year: (termLabel) => String(parseTermLabel(termLabel).year),
};

/** Returns the label of the group's slot, or null if it spans several slots. */
function findSlot({ coveredTerms }, getSlotLabel) {
  const slotLabel = getSlotLabel(coveredTerms[0]);
  if (coveredTerms.length === 1) return slotLabel;
  return coveredTerms.every((label) => getSlotLabel(label) === slotLabel) ? slotLabel : null;
}

function findGapReason(summary, isPooled, course) {
  if (summary.gradedCount > 0) return null;
  if (isPooled) return 'tooFewStudents';
  if (summary.counts.other === 0) return 'noRecord';
  // Such a course publishes no letter counts, so any of its terms may hold some.
  return course.hasTooFewGraded ? 'tooFewStudents' : 'noLetterGrades';
}

function listMissingTerms(yearGroups, year, regularSeasons) {
  const gradedTerms = collectTerms(yearGroups.filter(hasLetterGrades));
  if (gradedTerms.size === 0) return [];
  return regularSeasons
    .map((term) => formatTermLabel({ term, year }))
    .filter((termLabel) => !gradedTerms.has(termLabel));
}

/**
 * Places `groups` on the axis. `unit` is 'term' or 'year'. Returns `{ periods, remainder }`, where
 * `remainder` summarizes the groups that span several periods. A period is a summary with:
 * - `label` and `year`;
 * - `gapReason`: null, 'noRecord', 'tooFewStudents' or 'noLetterGrades';
 * - `missingTerms`: the regular terms that an incomplete year has no letter grades for.
 */
export function buildTrendSeries(groups, { axis, unit, course, school }) {
  const getSlotLabel = SLOT_LABEL_GETTERS[unit];
  const groupsBySlot = groupBy(groups, (group) => findSlot(group, getSlotLabel));
  const pooledGroups = groupsBySlot.get(null) ?? [];
  const pooledSlots = new Set([...collectTerms(pooledGroups)].map(getSlotLabel));

  const periods = axis[unit].map(({ label, year }) => {
    const ownGroups = groupsBySlot.get(label) ?? [];
    const summary = summarizeGroups(ownGroups, school);
    return {
      label,
      year,
      gapReason: findGapReason(summary, pooledSlots.has(label), course),
      missingTerms: unit === 'year' ? listMissingTerms(ownGroups, year, axis.regularSeasons) : [],
      ...summary,
    };
  });
  return { periods, remainder: summarizeGroups(pooledGroups, school) };
}

export function hasFigures(period) {
  return period.gapReason === null;
}

export function isIncomplete(period) {
  return period.missingTerms.length > 0;
}

export function hasRecord(period) {
  return period.gapReason !== 'noRecord';
}

/** Removes the periods before the first and after the last that satisfies `isKept`. */
export function trimPeriods(periods, isKept) {
  const flags = periods.map(isKept);
  return periods.slice(flags.indexOf(true), flags.lastIndexOf(true) + 1);
}
