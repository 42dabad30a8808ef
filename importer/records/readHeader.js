import { LETTERS } from '@gradeline/domain/gradeCounts';

import { ImportError } from '../ImportError.js';

import { normalizeName, PERCENTAGE_REASON, quoteValue } from './cellValues.js';
import { describeMergedGrade, isMergedGrade, mapGradeSymbols } from './gradeSymbols.js';

const HEADER_SEARCH_ROW_COUNT = 50;
const MINIMUM_KNOWN_COLUMN_COUNT = 3;
const MINIMUM_NUMERIC_CELL_COUNT = 3;
const PERCENTAGE_PATTERN = /%|pct|percent|rate$/;

export function isBlankRow(cells) {
  return cells.every((cell) => cell.trim() === '');
}

/** Tells a row of counts from a title or a note. */
export function isDataRow(cells) {
  return cells.filter((cell) => /^\d+$/.test(cell.trim())).length >= MINIMUM_NUMERIC_CELL_COUNT;
}

function mapColumnRoles(profile) {
  const roles = new Map();
  const addRole = (names, role) => names.forEach((name) => roles.set(normalizeName(name), role));
  addRole(profile.emptyColumns, { mustBeEmpty: true });
  for (const [field, names = []] of Object.entries(profile.columns)) addRole(names, { field });
  if (!profile.columns.grade) {
    for (const [symbol, countField] of mapGradeSymbols(profile)) roles.set(symbol, { countField });
  }
  addRole(profile.ignoredColumns, {});
  return roles;
}

function findMissingFields(fieldColumns, profile) {
  const courseFields = fieldColumns.courseCode ? [] : ['dept', 'number'];
  const requiredFields = [
    ...(profile.columns.dept ? courseFields : ['courseCode']),
    ...['term', 'grade', 'count'].filter((field) => profile.columns[field]),
  ];
  return requiredFields
    .filter((field) => !fieldColumns[field])
    .map((field) => `required column "${profile.columns[field]?.[0] ?? field}" is missing`);
}

function findGradeColumnProblems(header, profile) {
  const { gradeColumns, names } = header;
  const symbols = gradeColumns.map((column) => normalizeName(column.name));
  const duplicateProblems = gradeColumns
    .filter((column, index) => symbols.indexOf(symbols[index]) !== index)
    .map((column) => `column "${column.name}" appears more than once`);
  const missingLetters = LETTERS.filter(
    (letter) => !gradeColumns.some((column) => column.countField === letter),
  );
  if (missingLetters.length === 0) return duplicateProblems;

  const mergedName = names.find(isMergedGrade);
  const percentageName = names.find((name) => PERCENTAGE_PATTERN.test(normalizeName(name)));
  if (mergedName) return [`column ${describeMergedGrade(mergedName)}`];
  if (percentageName) return [`column "${percentageName}" holds percentages; ${PERCENTAGE_REASON}`];
  return missingLetters.map(
    (letter) => `required column "${profile.grades[letter][0]}" is missing`,
  );
}

function describeColumns(cells, roles) {
  const names = cells.map((cell) => cell.trim().replace(/\s+/g, ' '));
  const header = { names, fieldColumns: {}, gradeColumns: [], emptyColumns: [], unmappedNames: [] };
  names.forEach((name, index) => {
    const role = name === '' ? { mustBeEmpty: true } : roles.get(normalizeName(name));
    const column = { index, name: name || `#${index + 1}` };
    if (!role) header.unmappedNames.push(name);
    else if (role.field) (header.fieldColumns[role.field] ??= []).push(column);
    else if (role.countField) header.gradeColumns.push({ ...column, countField: role.countField });
    else if (role.mustBeEmpty) header.emptyColumns.push(column);
  });
  return header;
}

/**
 * Finds the header below any title rows and maps its columns. Returns null when there is none,
 * else `{ rowIndex, names, fieldColumns, gradeColumns, emptyColumns }`.
 */
export function readHeader(table, profile) {
  const roles = mapColumnRoles(profile);
  const rowIndex = table.rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .findIndex(
      (cells) =>
        cells.filter((cell) => roles.has(normalizeName(cell))).length >= MINIMUM_KNOWN_COLUMN_COUNT,
    );
  if (rowIndex === -1) return null;

  const header = describeColumns(table.rows[rowIndex], roles);
  const problems = [
    ...(profile.columns.grade ? [] : findGradeColumnProblems(header, profile)),
    ...findMissingFields(header.fieldColumns, profile),
    ...header.unmappedNames.map(
      (name) =>
        `column ${quoteValue(name)} is not mapped. Add it to "columns", "grades" or "ignoredColumns" in the profile.`,
    ),
  ];
  // Sorting a sheet together with its header leaves data rows above the header.
  if (table.rows.slice(0, rowIndex).some(isDataRow)) {
    problems.push('there are data rows above the header. Move the header up.');
  }
  if (problems.length > 0) {
    throw new ImportError(
      problems.map((problem) => `${table.name} row ${rowIndex + 1}: ${problem}`),
    );
  }
  return { ...header, rowIndex };
}
