import { formatCourseCode } from '@gradeline/domain/courseCodes';

import { countStudents, getCourseKey } from '../sections.js';

// Two separate classes rarely match in every count when they are this large and this varied.
const MINIMUM_REPEAT_STUDENT_COUNT = 10;
const MINIMUM_REPEAT_NONZERO_COUNT = 2;

function isDistinctive({ section, symbolCounts }) {
  return (
    countStudents(section) >= MINIMUM_REPEAT_STUDENT_COUNT &&
    symbolCounts.filter((count) => count > 0).length >= MINIMUM_REPEAT_NONZERO_COUNT
  );
}

function describeSection({ section, sectionId }) {
  const sectionName = sectionId === '' ? '' : ` section ${sectionId}`;
  return `${formatCourseCode(section)}${sectionName} of ${section.termLabel}`;
}

/** firstRows holds one course-term by section id. A row with no id can be a copy of any of them. */
function findCopyInOtherTable(firstRows, sectionId, tableName) {
  const candidates =
    sectionId === '' ? [...firstRows.values()] : [firstRows.get(sectionId), firstRows.get('')];
  return candidates.find((candidate) => candidate && candidate.tableName !== tableName);
}

/** Collects sections across files. A repeated section counts once, for its first instructor. */
export class SectionCollector {
  sections = [];
  repeatedRowCount = 0;
  /** Rows that look like repeats but have no section id, and were counted as separate classes. */
  identicalRowCount = 0;
  #deduplicateIdenticalRows;
  #firstRowsByTerm = new Map();

  constructor({ deduplicateIdenticalRows }) {
    this.#deduplicateIdenticalRows = deduplicateIdenticalRows;
  }

  /** The terms of all rows, including terms whose rows are all masked. */
  get termLabels() {
    return [...this.#firstRowsByTerm.keys()];
  }

  addRow(row, tableName, reportProblem) {
    const { section, sectionId, symbolCounts, rowNumber } = row;
    if (!this.#firstRowsByTerm.has(section.termLabel)) {
      this.#firstRowsByTerm.set(section.termLabel, new Map());
    }
    if (row.isMasked) return;

    const firstRowsByCourse = this.#firstRowsByTerm.get(section.termLabel);
    const courseKey = getCourseKey(section);
    if (!firstRowsByCourse.has(courseKey)) firstRowsByCourse.set(courseKey, new Map());
    const firstRows = firstRowsByCourse.get(courseKey);
    const firstRow = firstRows.get(sectionId);
    const otherTableRow = findCopyInOtherTable(firstRows, sectionId, tableName);
    if (otherTableRow) {
      reportProblem(
        rowNumber,
        `${describeSection(row)} is also in ${otherTableRow.tableName} row ` +
          `${otherTableRow.rowNumber}. Keep one copy of each term in the records directory.`,
      );
    } else if (!firstRow) {
      firstRows.set(sectionId, { tableName, rowNumber, symbolCounts, signatures: null });
      this.sections.push(section);
    } else if (sectionId === '') {
      this.#addRowWithoutId(row, firstRow);
    } else if (symbolCounts.join() === firstRow.symbolCounts.join()) {
      this.repeatedRowCount += row.sourceRowCount;
    } else {
      reportProblem(
        rowNumber,
        `${describeSection(row)} has different counts in row ${firstRow.rowNumber}. Correct the ` +
          'row or, if different classes share this id, add the column to "ignoredColumns".',
      );
    }
  }

  #addRowWithoutId(row, firstRow) {
    const signature = row.symbolCounts.join();
    firstRow.signatures ??= new Set([firstRow.symbolCounts.join()]);
    const isIdentical = firstRow.signatures.has(signature);
    firstRow.signatures.add(signature);
    if (isIdentical && isDistinctive(row)) {
      if (this.#deduplicateIdenticalRows) {
        this.repeatedRowCount += row.sourceRowCount;
        return;
      }
      this.identicalRowCount += row.sourceRowCount;
    }
    this.sections.push(row.section);
  }
}
