import { sumCounts } from '@gradeline/domain/gradeCounts';
import { groupBy } from '@gradeline/domain/groupBy';

import { getCourseKey } from '../sections.js';

function getSectionKey({ section, sectionId }) {
  return `${getCourseKey(section)}\t${section.termLabel}\t${sectionId}\t${section.instructor}`;
}

function reportRepeatedGrades(rows, reportProblem) {
  for (const [first, second] of groupBy(rows, (row) => row.gradeSymbol).values()) {
    if (second) {
      reportProblem(
        second.rowNumber,
        `repeats the section, instructor and grade of row ${first.rowNumber}`,
      );
    }
  }
}

/** Combines the row-per-grade layout into one row per section. A masked count masks its section. */
export function combineGradeRows(gradeRows, reportProblem) {
  return [...groupBy(gradeRows, getSectionKey).values()].map((rows) => {
    const [firstRow] = rows;
    if (firstRow.sectionId !== '') reportRepeatedGrades(rows, reportProblem);
    const counts = sumCounts(rows.map((row) => row.section));
    const hasOneGpa = rows.every(
      (row) => row.section.publishedGpa === firstRow.section.publishedGpa,
    );
    return {
      ...firstRow,
      section: {
        ...firstRow.section,
        ...counts,
        publishedGpa: hasOneGpa ? firstRow.section.publishedGpa : null,
      },
      symbolCounts: Object.values(counts),
      isMasked: rows.some((row) => row.isMasked),
      sourceRowCount: rows.length,
    };
  });
}
