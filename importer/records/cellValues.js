import { MAXIMUM_CELL_COUNT_VALUE, MAXIMUM_CODE_LENGTH, MAXIMUM_TEXT_LENGTH } from '../limits.js';

export const PERCENTAGE_REASON = 'percentages cannot give A to F counts';

const COUNT_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)(?:[.,]0{1,2})?$/;
const PLAIN_TEXT_PATTERN = /^[!-~]+( [!-~]+)*$/;
const ABSENT_GPA_PATTERN = /^(|n\/?a|nan|null|-+)$/i;

/** A cell that cannot be read. The message continues the phrase `column "name" ...`. */
export class CellError extends Error {}

/** Normalizes a column name or grade symbol: case, white space and word separators are ignored. */
export function normalizeName(name) {
  return name
    .toLowerCase()
    .replace(/[\s_.\p{Cf}]/gu, '')
    .replace(/[−–]/g, '-')
    .replace(/-(?=\p{L})/gu, '');
}

export function quoteValue(value) {
  return JSON.stringify(value.length > 60 ? `${value.slice(0, 60)}…` : value);
}

function cleanText(value) {
  if (PLAIN_TEXT_PATTERN.test(value)) return value;
  return value
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFKC');
}

export function parseText(value, maximumLength = MAXIMUM_TEXT_LENGTH) {
  const text = cleanText(value);
  if (text.length > maximumLength) {
    throw new CellError(`must have at most ${maximumLength} characters, got ${quoteValue(text)}`);
  }
  return text;
}

/** Parses an identifier that may be numeric. Data frame exports write 140 as "140.0". */
export function parseCode(value) {
  return parseText(value, MAXIMUM_CODE_LENGTH).replace(/\.0?$/, '');
}

function explainInvalidCount(text) {
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text)) return 'ambiguous; remove any thousands separator';
  if (/%|^\d*[.,]\d+$/.test(text)) return PERCENTAGE_REASON;
  return 'if it marks a withheld row, add it to "maskValues"';
}

/** Parses "14", "14.0" or "1,436". Returns null for a blank cell. */
export function parseCount(value) {
  const text = cleanText(value);
  if (text === '') return null;
  const match = COUNT_PATTERN.exec(text);
  if (!match) {
    const hint = explainInvalidCount(text);
    throw new CellError(`must be a non-negative integer, got ${quoteValue(text)} (${hint})`);
  }
  const count = Number(match[1].replace(/\D/g, ''));
  if (count > MAXIMUM_CELL_COUNT_VALUE) {
    throw new CellError(`must be at most ${MAXIMUM_CELL_COUNT_VALUE}, got ${quoteValue(text)}`);
  }
  return count;
}

/** Parses "3.21" or "3,21". Returns null when the cell publishes no value. */
export function parseGpa(value) {
  const text = cleanText(value);
  if (ABSENT_GPA_PATTERN.test(text)) return null;
  if (!/^(\d+|\d*[.,]\d+)(e[+-]?\d+)?$/i.test(text)) {
    throw new CellError(`must be a non-negative number, got ${quoteValue(text)}`);
  }
  return Number(text.replace(',', '.'));
}

export function parseDepartment(value, { keepDepartmentCase }) {
  // "Math." and "MATH" are one department.
  const text = parseText(value, MAXIMUM_CODE_LENGTH).replace(/[\s.-]+$/, '');
  if (!/^[\p{L}\d]/u.test(text)) {
    throw new CellError(`must be a department, got ${quoteValue(text)}`);
  }
  return keepDepartmentCase ? text : text.toUpperCase();
}

export function parseCourseNumber(value) {
  const text = parseCode(value);
  const number = text.replaceAll(' ', '').toUpperCase();
  if (!/^[A-Z\d][A-Z\d./&-]*$/.test(number)) {
    throw new CellError(`must be a course number, got ${quoteValue(text)}`);
  }
  return number;
}

/** Splits a cell such as "AM 11A" into `{ dept, number }` with the profile's courseCodePattern. */
export function parseCourseCode(value, profile) {
  const text = parseText(value);
  const groups = new RegExp(profile.courseCodePattern).exec(text)?.groups;
  if (!groups) {
    throw new CellError(`must be a department and a course number, got ${quoteValue(text)}`);
  }
  return {
    dept: parseDepartment(groups.dept, profile),
    number: parseCourseNumber(groups.number),
  };
}

/** Returns the first name in a list separated by semicolons. */
export function parseFirstInstructor(value) {
  return parseText(value.split(';')[0]);
}
