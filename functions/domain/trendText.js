import { formatDecimal, formatPercentage, formatQuantity } from './formatting.js';
import { SMALL_SAMPLE_LIMIT } from './gradeSummary.js';
import {
  NO_RECORD_TEXT,
  describeFigures,
  describeGradedCount,
  describeOtherMarks,
  joinDetails,
  joinWithAnd,
} from './summaryText.js';
import {
  FIGURE_LABELS,
  NO_LETTER_GRADES_TEXT,
  TOO_FEW_STUDENTS_TEXT,
  formatFigure,
  listSupportedFigures,
} from './supportedFigures.js';
import { hasFigures, isIncomplete } from './trendSeries.js';

export const GAP_TEXT = {
  noRecord: NO_RECORD_TEXT,
  tooFewStudents: TOO_FEW_STUDENTS_TEXT,
  noLetterGrades: NO_LETTER_GRADES_TEXT,
};

export const INCOMPLETE_YEAR_TEXT = 'partial year';

const MAXIMUM_NAMED_RUN_COUNT = 4;
const MINIMUM_SPAN_LENGTH = 3;

/** Returns the labels of the periods with `gapReason`, in runs of consecutive periods. */
function listGapRuns(periods, gapReason) {
  const runs = [];
  periods.forEach((period, index) => {
    if (period.gapReason !== gapReason) return;
    if (periods[index - 1]?.gapReason === gapReason) runs.at(-1).push(period.label);
    else runs.push([period.label]);
  });
  return runs;
}

function nameRuns(runs, unit) {
  const names = runs
    .slice(-MAXIMUM_NAMED_RUN_COUNT)
    .flatMap((run) => (run.length < MINIMUM_SPAN_LENGTH ? run : [`${run[0]} to ${run.at(-1)}`]));
  const unnamedCount = runs.slice(0, -MAXIMUM_NAMED_RUN_COUNT).flat().length;
  if (unnamedCount > 0) names.push(formatQuantity(unnamedCount, `earlier ${unit}`));
  return joinWithAnd(names);
}

/** Names the gaps, such as "No record for Spring 2024.", or returns null when there are none. */
export function describeGaps(periods, unit) {
  const sentences = Object.entries(GAP_TEXT).flatMap(([gapReason, text]) => {
    const runs = listGapRuns(periods, gapReason);
    return runs.length === 0 ? [] : [`${text} for ${nameRuns(runs, unit)}.`];
  });
  return sentences.length === 0 ? null : sentences.join(' ');
}

/** Explains the special markers among `periods`, or returns null when there are none. */
export function describeMarkers(periods) {
  const sentences = [
    periods.some((period) => period.isSmallSample) &&
      `Hollow points have fewer than ${SMALL_SAMPLE_LIMIT} graded.`,
    periods.some(isIncomplete) && 'Diamonds are partial years.',
  ].filter(Boolean);
  return sentences.length === 0 ? null : sentences.join(' ');
}

/** Says what an incomplete year lacks, or returns null for any other period. */
export function describeMissingTerms(period) {
  if (!isIncomplete(period)) return null;
  return `${period.label} has no letter grades from ${joinWithAnd(period.missingTerms)}.`;
}

/** Returns text such as "310 graded · 3 sections", or the reason for the period's gap. */
export function describePeriodSize(period, { hasSections }) {
  if (!hasFigures(period)) return GAP_TEXT[period.gapReason];
  return joinDetails([
    describeGradedCount(period),
    hasSections && formatQuantity(period.sectionCount, 'section'),
  ]);
}

/** Returns what a period's A rate and letter counts do not say. An item may be null. */
export function listPeriodNotes(period, school) {
  const gpaText = period.gpa !== null && `${FIGURE_LABELS.gpa} ${formatFigure('gpa', period)}`;
  return [
    joinDetails([gpaText, formatQuantity(period.sectionCount, 'section')]),
    describeOtherMarks(period.counts, school.otherMarks),
    describeMissingTerms(period),
  ];
}

/** Returns the period's figures, or the reason for its gap. */
export function describePeriodFigures(period) {
  if (!hasFigures(period)) return GAP_TEXT[period.gapReason];
  return describeFigures(period) + (isIncomplete(period) ? `, ${INCOMPLETE_YEAR_TEXT}` : '');
}

/** Describes a period and, unless it is null, the whole course's period beside it. */
export function describePeriod(period, coursePeriod = null) {
  const text = `${period.label}, ${describePeriodFigures(period)}`;
  return coursePeriod ? `${text}. Whole course: ${describePeriodFigures(coursePeriod)}` : text;
}

/** Returns `{ headline, detail }` for a result of calculateARateChange. The subject is "A rate". */
export function describeChange({ direction, points, earlier, later }) {
  const describeWindow = ({ aRate, range }) => `${formatPercentage(aRate)} from ${range.label}`;
  return {
    headline:
      direction === 'level' ? 'about the same' : `${direction} ${formatDecimal(points, 1)} points`,
    detail: `${describeWindow(later)}, against ${describeWindow(earlier)}.`,
  };
}

function describeExtremes(figureName, periods) {
  const sortedPeriods = [...periods].sort(
    (first, second) => first[figureName] - second[figureName],
  );
  const [lowest, highest] = [sortedPeriods[0], sortedPeriods.at(-1)].map(
    (period) => `${formatFigure(figureName, period)} in ${period.label}`,
  );
  return `${FIGURE_LABELS[figureName]} ranges from ${lowest} to ${highest}.`;
}

/** Returns the spoken summary of a trend chart. At least one period must have figures. */
export function describeTrend(periods, unit) {
  const plottedPeriods = periods.filter(hasFigures);
  const [firstPeriod] = plottedPeriods;
  if (plottedPeriods.length === 1) return `Trend by ${unit}. ${describePeriod(firstPeriod)}.`;
  return [
    `Trend by ${unit}, ${firstPeriod.label} to ${plottedPeriods.at(-1).label}.`,
    ...listSupportedFigures(firstPeriod).map((name) => describeExtremes(name, plottedPeriods)),
  ].join(' ');
}
