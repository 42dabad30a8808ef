import {
  DISCLAIMER_SENTENCES,
  describeCourse,
  describeCoverage,
  describeDistribution,
  describeExcludedStudents,
  describeFigures,
  describeOtherMarks,
  describeRemainder,
  describeSource,
  joinDetails,
} from './summaryText.js';
import { describeUnsupportedFigures } from './supportedFigures.js';
import { hasRecord, trimPeriods } from './trendSeries.js';
import { describeChange, describePeriod } from './trendText.js';

function joinLines(lines) {
  return lines.filter(Boolean).join('\n');
}

/** Each paragraph is a list of lines. Every message ends with the source and the disclaimer. */
function composeMessage(paragraphs, school) {
  const closing = [
    `Source: ${describeSource(school)}`,
    school.source?.url,
    DISCLAIMER_SENTENCES.join(' '),
  ];
  return [...paragraphs, closing].map(joinLines).filter(Boolean).join('\n\n');
}

function listSummaryLines(summary, school) {
  const otherMarks = describeOtherMarks(summary.counts, school.otherMarks);
  return [
    summary.gradedCount > 0 && describeFigures(summary),
    summary.gradedCount > 0 && describeDistribution(summary.counts),
    otherMarks && `${otherMarks}, not in the rates`,
  ];
}

/** `view` is a result of buildCourseView that covers at least one term. */
export function composeCourseMessage(view, { course, school, range }) {
  return composeMessage(
    [
      [describeCourse(course), joinDetails([school.name, describeCoverage(view.terms, range)])],
      [
        ...listSummaryLines(view.summary, school),
        ...describeUnsupportedFigures(view.summary),
        describeExcludedStudents(view.excludedCount),
      ],
    ],
    school,
  );
}

/** `series` are summaries with a `name`. `note` may be null. */
export function composeComparisonMessage({ subtitle, series, note }, school) {
  return composeMessage(
    [
      [`Side by side: ${subtitle}`, school.name],
      ...series.map((summary) => [
        joinDetails([summary.name, summary.title]),
        ...listSummaryLines(summary, school),
      ]),
      [note],
    ],
    school,
  );
}

/** `periods`, `remainder` and `change` are those of buildTrendView. `professor` may be null. */
export function composeTrendMessage(
  { periods, remainder, change },
  { course, school, professor, unit },
) {
  const changeText = change && describeChange(change);
  return composeMessage(
    [
      [`Over time: ${joinDetails([describeCourse(course), professor?.name])}`, school.name],
      [changeText && `A rate ${changeText.headline}: ${changeText.detail}`],
      [
        ...trimPeriods(periods, hasRecord).map((period) => describePeriod(period)),
        describeRemainder(remainder, unit),
      ],
    ],
    school,
  );
}
