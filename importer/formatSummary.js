import { formatCount, formatPercentage, formatQuantity } from '@gradeline/domain/formatting';
import { groupBy } from '@gradeline/domain/groupBy';

function formatRow([label, value]) {
  return `  ${label.padEnd(18)}${value}`;
}

function formatKeptShare(lostCount, gradedCount) {
  return formatPercentage(gradedCount === 0 ? 1 : 1 - lostCount / gradedCount);
}

function formatIgnoredGpas({ byProfile, noLetterGrades, implausible }) {
  const total = formatCount(byProfile + noLetterGrades + implausible);
  if (total === '0') return total;
  return (
    `${total} (${formatCount(byProfile)} marked by the profile, ` +
    `${formatCount(noLetterGrades)} with no letter grade, ` +
    `${formatCount(implausible)} too far from the counts)`
  );
}

function formatNotices({ skippedNames, identicalRowCount, sharedFactors }) {
  const lines = [];
  if (skippedNames.length > 0) lines.push('', `Not read as records: ${skippedNames.join(', ')}`);
  if (identicalRowCount > 0) {
    lines.push(
      '',
      `Counted separately: ${formatQuantity(identicalRowCount, 'row')} with no section id and the ` +
        'same counts as another row of the course and term. If the source repeats a section per ' +
        'instructor, set "deduplicateIdenticalRows" in the profile.',
    );
  }
  if (sharedFactors.length > 0) {
    lines.push('', 'Counts that share a factor are kept as published. Query them with the school:');
    for (const [code, entries] of groupBy(sharedFactors, (entry) => entry.code)) {
      const terms = entries.map(({ termLabel, factor }) => `${termLabel} (x${factor})`);
      lines.push(`  ${code}: ${terms.join(', ')}`);
    }
  }
  return lines;
}

/** Formats the result of importSchool for the terminal. */
export function formatSummary({ catalog, summary }) {
  const { termLabels, gradedCount } = summary;
  const termRange = [...new Set([termLabels[0], termLabels.at(-1)])].join(' to ');
  const rows = [
    ['Terms', `${termLabels.length} (${termRange})`],
    [
      'Rows read',
      `${formatCount(summary.rowCount)} in ${formatQuantity(summary.fileCount, 'file')}`,
    ],
    ['Rows masked', formatCount(summary.maskedRowCount)],
    ['Rows repeated', formatCount(summary.repeatedRowCount)],
    [
      'Students folded',
      `${formatCount(summary.foldedCount)} of ${formatCount(gradedCount)} graded ` +
        `(${formatKeptShare(summary.withoutTermCount, gradedCount)} keep their term, ` +
        `${formatKeptShare(summary.withoutInstructorCount, gradedCount)} their instructor)`,
    ],
    ['Students withheld', `${formatCount(summary.withheldCount)} in courses with too few graded`],
    ['GPAs ignored', formatIgnoredGpas(summary.ignoredGpaCounts)],
    ['Shared factors', formatQuantity(summary.sharedFactors.length, 'course-term')],
    [
      'Courses',
      `${formatCount(summary.addedCourseCount)} added, ` +
        `${formatCount(summary.changedCourseCount)} changed, ` +
        `${formatCount(summary.removedCourseCount)} removed`,
    ],
  ];
  return [catalog.school.name, ...rows.map(formatRow), ...formatNotices(summary)].join('\n');
}
