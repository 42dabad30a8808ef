import { formatCourseCode } from './courseCodes.js';
import { hasLetterGrades, summarizeGroups } from './gradeSummary.js';
import { memoizePerCourse } from './memoizePerCourse.js';
import { summarizeProfessors } from './professors.js';
import { getCourseTitle } from './summaryText.js';
import { isTermInRange, listTerms, selectGroupsInRange } from './termRanges.js';
import { buildTrendAxis } from './trendAxis.js';
import { calculateARateChange } from './trendChange.js';
import { buildTrendSeries, hasRecord, trimPeriods } from './trendSeries.js';

/**
 * Returns the course within `range`: its `summary`, the chronological `terms` that it covers, and
 * `groups` and `excludedCount` as in selectGroupsInRange.
 */
export function buildRangeSummary(course, school, range) {
  const { groups, excludedCount } = selectGroupsInRange(course.gradeGroups, range);
  return {
    groups,
    excludedCount,
    summary: summarizeGroups(groups, school),
    terms: listTerms(groups),
  };
}

/** Returns the fields of buildRangeSummary and of summarizeProfessors. */
export function buildCourseView(course, school, range) {
  const rangeSummary = buildRangeSummary(course, school, range);
  return { ...rangeSummary, ...summarizeProfessors(rangeSummary.groups, course, school) };
}

/** Returns the rows of `professorIds` within `range` as `series`, and their own `excludedCount`. */
export function buildProfessorComparison(course, school, { professorIds, range }) {
  const gradeGroups = course.gradeGroups.filter((group) =>
    professorIds.includes(group.instructorId),
  );
  const { professors, excludedCount } = buildCourseView({ ...course, gradeGroups }, school, range);
  const series = professorIds.flatMap((id) => professors.filter((row) => row.id === id));
  return { series, excludedCount };
}

/** Returns a summary with `id`, `name` and `title` for each course that has letter grades. */
export function buildCourseComparison(courses, school) {
  return courses.filter(hasLetterGrades).map((course) => ({
    id: course.id,
    name: formatCourseCode(course),
    title: getCourseTitle(course),
    ...summarizeGroups(course.gradeGroups, school),
  }));
}

/** Returns the whole course's `axis`, A rate `change` and buildTrendSeries results by unit. */
const getCourseTrend = memoizePerCourse((course, school) => {
  const axis = buildTrendAxis(course.gradeGroups);
  const buildSeries = (unit) =>
    buildTrendSeries(course.gradeGroups, { axis, unit, course, school });
  return {
    axis,
    change: calculateARateChange(course.gradeGroups),
    seriesByUnit: { term: buildSeries('term'), year: buildSeries('year') },
  };
});

/** Returns the `periods` in `range`, newest first, and the `remainder` of the range's summary. */
export function buildTermListView(course, school, range) {
  const { groups } = selectGroupsInRange(course.gradeGroups, range);
  // All groups are placed, so that a term pooled with one outside the range is not "No record".
  const { periods } = getCourseTrend(course, school).seriesByUnit.term;
  const hasRecordInRange = (period) => hasRecord(period) && isTermInRange(period.label, range);
  return {
    periods: trimPeriods(periods, hasRecordInRange).reverse(),
    remainder: summarizeGroups(
      groups.filter((group) => group.coveredTerms.length > 1),
      school,
    ),
  };
}

/**
 * Returns the trend by `unit`, 'term' or 'year': `periods`, `remainder` and `change` of the course,
 * or of one professor. With a professorId, `coursePeriods` are the whole course's on the same axis;
 * otherwise it is null.
 */
export function buildTrendView(course, school, { unit, professorId = null }) {
  const { axis, change, seriesByUnit } = getCourseTrend(course, school);
  if (professorId === null) return { ...seriesByUnit[unit], change, coursePeriods: null };

  const groups = course.gradeGroups.filter((group) => group.instructorId === professorId);
  return {
    ...buildTrendSeries(groups, { axis, unit, course, school }),
    change: calculateARateChange(groups),
    coursePeriods: seriesByUnit[unit].periods,
  };
}

/** Returns the rows `{ period, coursePeriod }` of a trend, from its first record to its last. */
export function listTrendRows({ periods, coursePeriods }) {
  return trimPeriods(periods, hasRecord).map((period) => ({
    period,
    coursePeriod: coursePeriods?.[periods.indexOf(period)],
  }));
}
