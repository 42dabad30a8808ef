import { formatCourseCode } from './courseCodes.js';
import { formatCount, formatPercentage, formatQuantity } from './formatting.js';
import { LETTERS, calculateLetterShare } from './gradeCounts.js';
import { hasLetterGrades } from './gradeSummary.js';
import { FIGURE_LABELS, formatFigure, listSupportedFigures } from './supportedFigures.js';
import { formatTermSpan, isTermInRange } from './termRanges.js';
import { parseTermLabel } from './terms.js';

export const DISCLAIMER_SENTENCES = [
  'Past distributions do not predict future results.',
  'Gradeline has no link to any university.',
];

export const NO_RECORD_TEXT = 'No record';
export const SMALL_SAMPLE_TEXT = 'small sample';

/** Replaces each space with a non-breaking one. */
export function preventWrapping(text) {
  return text.replace(/ /g, '\u00a0');
}

/** Makes the space before each year non-breaking, so that a term such as "Fall 2025" does not wrap. */
export function preventTermWrapping(text) {
  return text.replace(/ (?=\d{4}\b)/g, '\u00a0');
}

/** Joins the truthy parts with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins items as "a, b and c". */
export function joinWithAnd(items) {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Returns the title to show, or null where the school publishes none. */
export function getCourseTitle(course) {
  return course.hasVaryingTopics ? 'Topics vary' : course.title;
}

export function describeCourse(course) {
  return joinDetails([formatCourseCode(course), getCourseTitle(course)]);
}

/** Returns the range as the end of a subtitle, such as "last 2 years". */
export function describeRange(range) {
  return range.kind === 'custom' ? range.label : range.label.toLowerCase();
}

/** Returns the first to the last of the chronological `terms` that lie in `range`. */
export function describeTermsInRange(terms, range) {
  const termsInRange = terms.filter((termLabel) => isTermInRange(termLabel, range));
  return termsInRange.length === 0
    ? NO_RECORD_TEXT
    : formatTermSpan(termsInRange[0], termsInRange.at(-1));
}

/** Like describeTermsInRange, but shortens a whole history of several years to "2019 to 2026". */
export function describeCoverage(terms, range) {
  const [firstYear, lastYear] = [terms[0], terms.at(-1)].map((label) => parseTermLabel(label).year);
  return range.kind === 'all' && firstYear < lastYear
    ? `${firstYear} to ${lastYear}`
    : describeTermsInRange(terms, range);
}

export function describeGradedCount({ gradedCount }) {
  return `${formatCount(gradedCount)} graded`;
}

/** Returns text such as "14 sections · 1,320 students". */
export function describeEnrollment({ sectionCount, gradedCount }) {
  return joinDetails(
    [formatQuantity(sectionCount, 'section'), formatQuantity(gradedCount, 'student')].map(
      preventWrapping,
    ),
  );
}

/** Returns `{ letter, label, share, percentage, count }` for A to F. At least one must be graded. */
export function listLetterFigures(counts) {
  return LETTERS.map((letter) => {
    const share = calculateLetterShare(counts, letter);
    return {
      letter,
      label: letter.toUpperCase(),
      share,
      percentage: formatPercentage(share),
      count: formatCount(counts[letter]),
    };
  });
}

/** Returns text such as "A 50.0% (10), B 25.0% (5), ...". */
export function describeDistribution(counts) {
  return listLetterFigures(counts)
    .map(({ label, percentage, count }) => `${label} ${percentage} (${count})`)
    .join(', ');
}

/** Returns the supported figures, such as "A rate 50.0%, GPA 3.10, 8 graded, small sample". */
export function describeFigures(summary) {
  return [
    ...listSupportedFigures(summary).map(
      (figureName) => `${FIGURE_LABELS[figureName]} ${formatFigure(figureName, summary)}`,
    ),
    describeGradedCount(summary),
    ...(summary.isSmallSample ? [SMALL_SAMPLE_TEXT] : []),
  ].join(', ');
}

/** Returns text such as "311 other (withdrawals)", or null when there are none. */
export function describeOtherMarks({ other }, otherMarks = null) {
  if (other === 0) return null;
  return `${formatCount(other)} other${otherMarks ? ` (${otherMarks})` : ''}`;
}

/** Returns text such as "A 10 · B 5 · C 3 · D 1 · F 1 · 2 other", without letters if none are graded. */
export function describeCounts(counts) {
  const letterFigures = hasLetterGrades(counts) ? listLetterFigures(counts) : [];
  return joinDetails(
    [
      ...letterFigures.map(({ label, count }) => `${label} ${count}`),
      describeOtherMarks(counts) ?? '',
    ].map(preventWrapping),
  );
}

/** Accounts for the graded students that no row holds. `unit` is 'professor', 'term' or 'year'. */
export function describeRemainder({ gradedCount }, unit) {
  if (gradedCount === 0) return null;
  return `Plus ${formatQuantity(gradedCount, 'student')} from small sections, combined across ${unit}s to keep grades private.`;
}

export function describeExcludedStudents(excludedCount) {
  if (excludedCount === 0) return null;
  return (
    `Leaves out ${formatQuantity(excludedCount, 'student')} whose small sections are combined ` +
    'with terms outside this range.'
  );
}

/** Names the data source of `school`. */
export function describeSource({ name, source }) {
  return source?.name ?? `${name} records`;
}

/** Returns the spoken summary of grouped bars. `series` are summaries with a `name`. */
export function describeComparison(series) {
  const sentences = series.map(({ name, counts }) => `${name}: ${describeDistribution(counts)}.`);
  return ['Grouped bars by letter grade.', ...sentences].join(' ');
}
