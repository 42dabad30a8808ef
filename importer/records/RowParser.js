import { countGraded } from '@gradeline/domain/gradeCounts';
import { formatTermLabel } from '@gradeline/domain/terms';

import { memoizePair } from '../collections.js';
import { countStudents } from '../sections.js';

import { MASKED, parseEmptyCell } from './cellParsers.js';
import { CellError } from './cellValues.js';

// Reusing one string per term and per name makes the later lookups by them cheap.
const joinNames = memoizePair((lastName, firstName) => [lastName, firstName].join(', '));
const getTermLabel = memoizePair((term, year) => formatTermLabel({ term, year }));

/** Turns the rows of one table into sections and reports every unreadable cell. */
export class RowParser {
  #header;
  #parsers;
  #fileNameTerm;
  #reportProblem;
  #cells = [];
  #rowNumber = 0;
  #isValid = true;

  constructor({ header, parsers, fileNameTerm, reportProblem }) {
    this.#header = header;
    this.#parsers = parsers;
    this.#fileNameTerm = fileNameTerm;
    this.#reportProblem = reportProblem;
  }

  /**
   * Returns null after reporting a problem, else
   * `{ section, sectionId, symbolCounts, gradeSymbol, isMasked, rowNumber, sourceRowCount, total,
   * gradedTotal }`.
   * symbolCounts has one count per grade column; gradeSymbol is set in the row-per-grade layout.
   */
  parseRow(cells, rowNumber) {
    this.#cells = cells;
    this.#rowNumber = rowNumber;
    this.#isValid = true;
    const { names, emptyColumns, fieldColumns } = this.#header;
    if (cells.length !== names.length) {
      this.#report(
        `has ${cells.length} cells but the header has ${names.length}. ` +
          'Check for a missing cell, an unquoted separator or a note below the data.',
      );
      return null;
    }
    for (const column of emptyColumns) this.#readCell(column, parseEmptyCell);

    const { dept, number } = this.#readField('courseCode') ?? {
      dept: this.#readField('dept'),
      number: this.#readField('number'),
    };
    const gpa = this.#readField('gpa');
    const section = {
      dept,
      number,
      title: this.#readField('title') || null,
      termLabel: fieldColumns.term ? this.#readTermLabel() : this.#fileNameTerm,
      instructor: this.#readInstructor(),
      publishedGpa: gpa === MASKED ? null : gpa,
      a: 0,
      b: 0,
      c: 0,
      d: 0,
      f: 0,
      other: 0,
    };
    const row = {
      section,
      sectionId: this.#readSectionId(),
      symbolCounts: [],
      gradeSymbol: null,
      isMasked: this.#readField('mask') === MASKED,
      rowNumber,
      sourceRowCount: 1,
      total: null,
      gradedTotal: null,
    };
    if (fieldColumns.grade) this.#readGradeRow(row);
    else this.#readGradeColumns(row);
    this.#readTotals(row);
    return this.#isValid ? row : null;
  }

  /** Reports a section whose counts differ from the total that its row states. */
  checkTotals(row) {
    this.#rowNumber = row.rowNumber;
    this.#checkTotal('total', row.total, countStudents(row.section));
    this.#checkTotal('gradedTotal', row.gradedTotal, countGraded(row.section));
  }

  #checkTotal(field, statedTotal, actualTotal) {
    if (statedTotal === null || statedTotal === actualTotal) return;
    const [column] = this.#header.fieldColumns[field];
    this.#report(`column "${column.name}" is ${statedTotal} but the counts sum to ${actualTotal}`);
  }

  #report(message) {
    this.#isValid = false;
    this.#reportProblem(this.#rowNumber, message);
  }

  #readCell(column, parse) {
    try {
      return parse(this.#cells[column.index]);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      this.#report(`column "${column.name}" ${error.message}`);
      return null;
    }
  }

  /** Returns null when the table lacks the field. Several columns for one field must agree. */
  #readField(field) {
    const columns = this.#header.fieldColumns[field];
    if (!columns) return null;
    const firstColumn = columns[0];
    for (let index = 1; index < columns.length; index += 1) {
      const column = columns[index];
      if (this.#cells[column.index].trim() !== this.#cells[firstColumn.index].trim()) {
        this.#report(`columns "${firstColumn.name}" and "${column.name}" give different values`);
      }
    }
    return this.#readCell(firstColumn, this.#parsers[field]);
  }

  #readTermLabel() {
    const parsedTerm = this.#readField('term');
    const year = this.#readField('year') ?? parsedTerm?.year;
    if (!parsedTerm || !this.#isValid) return null;
    const column = this.#header.fieldColumns.term[0];
    if (year === null) {
      this.#report(`column "${column.name}" has no year, and no "year" column gives one`);
    } else if (parsedTerm.year !== null && parsedTerm.year !== year) {
      this.#report(`column "${column.name}" gives ${parsedTerm.year} but the year is ${year}`);
    }
    return getTermLabel(parsedTerm.term, year);
  }

  #readInstructor() {
    const name = this.#readField('instructor');
    const firstName = this.#readField('instructorFirstName');
    return name && firstName ? joinNames(name, firstName) : name || firstName || null;
  }

  #readSectionId() {
    const sectionId = this.#readField('section') ?? '';
    const sectionType = this.#readField('sectionType');
    return sectionId && sectionType ? `${sectionId} ${sectionType}` : sectionId;
  }

  #readGradeColumns(row) {
    let hasCount = false;
    for (const column of this.#header.gradeColumns) {
      const count = this.#readCell(column, this.#parsers.count);
      if (count === MASKED) {
        row.isMasked = true;
      } else {
        hasCount ||= count !== null;
        row.section[column.countField] += count ?? 0;
        row.symbolCounts.push(count ?? 0);
      }
    }
    if (!hasCount) row.isMasked = true;
  }

  #readGradeRow(row) {
    const grade = this.#readField('grade');
    const count = this.#readField('count');
    row.gradeSymbol = grade?.symbol ?? null;
    if (count === MASKED) row.isMasked = true;
    else if (grade?.countField) row.section[grade.countField] = count ?? 0;
  }

  #readTotals(row) {
    const total = this.#readField('total');
    const gradedTotal = this.#readField('gradedTotal');
    if (total !== MASKED) row.total = total;
    if (gradedTotal !== MASKED) row.gradedTotal = gradedTotal;
  }
}
