import { compareTermLabels } from '@gradeline/domain/terms';

import { ImportError } from '../ImportError.js';
import { sumBy } from '../collections.js';
import { MAXIMUM_PROBLEM_COUNT, MAXIMUM_ROW_COUNT } from '../limits.js';

import { RowParser } from './RowParser.js';
import { SectionCollector } from './SectionCollector.js';
import { createCellParsers } from './cellParsers.js';
import { PERCENTAGE_REASON } from './cellValues.js';
import { combineGradeRows } from './combineGradeRows.js';
import { listRecordFiles } from './listRecordFiles.js';
import { findGpaRejection, isGpaIgnoredInFile } from './publishedGpas.js';
import { isBlankRow, isDataRow, readHeader } from './readHeader.js';
import { readTables } from './readTables.js';
import { assertLineLimit, assertRowLimit } from './rowLimit.js';
import { arePercentages } from './suspectCounts.js';
import { findFileNameTerm } from './termSpellings.js';

class RecordsReader {
  problems = [];
  skippedTableNames = [];
  rowCount = 0;
  maskedRowCount = 0;
  ignoredGpaCounts = { byProfile: 0, noLetterGrades: 0, implausible: 0 };
  collector;
  #profile;
  #parsers;
  #tableRowCount = 0;

  constructor(profile) {
    this.#profile = profile;
    this.#parsers = createCellParsers(profile);
    this.collector = new SectionCollector(profile);
  }

  get shouldStop() {
    return this.problems.length > MAXIMUM_PROBLEM_COUNT || this.#tableRowCount > MAXIMUM_ROW_COUNT;
  }

  async readFile(file) {
    const tables = await readTables(file, this.#profile);
    this.#tableRowCount += sumBy(tables, (table) => table.rows.length);
    assertRowLimit(this.#tableRowCount, file.name);
    const headers = tables.map((table) => readHeader(table, this.#profile));
    const headerlessName = headers.every((header) => header === null)
      ? file.name
      : tables.find((table, index) => !headers[index] && table.rows.some(isDataRow))?.name;
    if (headerlessName) {
      throw new ImportError(
        `${headerlessName}: no header row with the profile's column names was found. Remove it if ` +
          'it holds no records; otherwise check "columns" and "delimiter" in the profile.',
      );
    }
    tables.forEach((table, index) => {
      if (headers[index]) this.#readTable(file, table, headers[index]);
      else if (!table.rows.every(isBlankRow)) this.skippedTableNames.push(table.name);
    });
  }

  #readFileNameTerm(file) {
    const termLabel = findFileNameTerm(file.name, this.#profile);
    if (termLabel) return termLabel;
    throw new ImportError(
      `${file.name}: the profile maps no term column, so the file name must contain one season ` +
        'and one four-digit year, such as "Fall 2025.csv".',
    );
  }

  #readTable(file, table, header) {
    const reportProblem = (rowNumber, message) => {
      if (!this.shouldStop) this.problems.push(`${table.name} row ${rowNumber}: ${message}`);
    };
    const rowParser = new RowParser({
      header,
      parsers: this.#parsers,
      fileNameTerm: header.fieldColumns.term ? null : this.#readFileNameTerm(file),
      reportProblem,
    });
    const previousProblemCount = this.problems.length;
    const previousRowCount = this.rowCount;
    const previousSectionCount = this.collector.sections.length;
    const parsedRows = this.#parseRows(table, header, rowParser);
    const rows = header.fieldColumns.grade
      ? combineGradeRows(parsedRows, reportProblem)
      : parsedRows;
    for (const row of rows) {
      if (row.isMasked) this.maskedRowCount += row.sourceRowCount;
      else rowParser.checkTotals(row);
      this.collector.addRow(row, table.name, reportProblem);
    }
    if (this.problems.length > previousProblemCount) return;
    if (this.rowCount === previousRowCount) this.skippedTableNames.push(table.name);

    const sections = this.collector.sections.slice(previousSectionCount);
    if (arePercentages(sections)) {
      this.problems.push(`${table.name}: every row sums to 100; ${PERCENTAGE_REASON}`);
    }
    this.#dropInvalidGpas(sections, isGpaIgnoredInFile(file.name, this.#profile));
  }

  *#parseRows(table, header, rowParser) {
    const { transformCell } = this.#profile;
    const headerCells = table.rows[header.rowIndex];
    for (let index = header.rowIndex + 1; index < table.rows.length; index += 1) {
      if (this.shouldStop) return;
      const cells = table.rows[index];
      // Concatenated exports repeat the header.
      const isHeader = cells.every((cell, columnIndex) => cell === headerCells[columnIndex]);
      if (isHeader || isBlankRow(cells)) continue;
      this.rowCount += 1;
      const row = rowParser.parseRow(
        transformCell
          ? cells.map((cell, columnIndex) => transformCell(cell, header.names[columnIndex]))
          : cells,
        index + 1,
      );
      if (row) yield row;
    }
  }

  #dropInvalidGpas(sections, isFileIgnored) {
    for (const section of sections) {
      if (section.publishedGpa === null) continue;
      const rejection = findGpaRejection(section, isFileIgnored, this.#profile);
      if (rejection === null) continue;
      this.ignoredGpaCounts[rejection] += 1;
      section.publishedGpa = null;
    }
  }
}

/**
 * Reads every record file in recordsDirectory into `{ sections, termLabels, statistics }`.
 * Throws an ImportError that lists the first problems across all files.
 */
export async function readRecords(recordsDirectory, profile, onProgress) {
  const { files, skippedNames } = await listRecordFiles(recordsDirectory);
  await assertLineLimit(files);
  const reader = new RecordsReader(profile);
  for (const [index, file] of files.entries()) {
    if (reader.shouldStop) break;
    onProgress({ stage: 'Reading files', completed: index, total: files.length });
    try {
      await reader.readFile(file);
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      reader.problems.push(...error.problems.slice(0, MAXIMUM_PROBLEM_COUNT + 1));
    }
  }
  const { problems, collector } = reader;
  if (problems.length > MAXIMUM_PROBLEM_COUNT) {
    problems.splice(MAXIMUM_PROBLEM_COUNT, Infinity, 'Further problems are not listed.');
  }
  if (problems.length > 0) throw new ImportError(problems);
  if (collector.sections.length === 0) {
    throw new ImportError(`The files in "${recordsDirectory}" contain no row with counts`);
  }
  return {
    sections: collector.sections,
    termLabels: collector.termLabels.sort(compareTermLabels),
    statistics: {
      fileCount: files.length,
      skippedNames: [...skippedNames, ...reader.skippedTableNames],
      rowCount: reader.rowCount,
      maskedRowCount: reader.maskedRowCount,
      repeatedRowCount: collector.repeatedRowCount,
      identicalRowCount: collector.identicalRowCount,
      sectionCount: collector.sections.length,
      ignoredGpaCounts: reader.ignoredGpaCounts,
    },
  };
}
