import { memoize } from '../collections.js';
import { removeLeadingZeros } from '../sections.js';

import {
  CellError,
  normalizeName,
  parseCode,
  parseCount,
  parseCourseCode,
  parseCourseNumber,
  parseDepartment,
  parseFirstInstructor,
  parseGpa,
  parseText,
  quoteValue,
} from './cellValues.js';
import { describeMergedGrade, isMergedGrade, mapGradeSymbols } from './gradeSymbols.js';
import { parseTerm, parseYear } from './termSpellings.js';

const PLAIN_COUNT_PATTERN = /^\d{1,4}$/;
const PLAIN_ID_PATTERN = /^[1-9]\d{0,11}$/;

/** The parsed value of a cell that holds one of the profile's maskValues. */
export const MASKED = Symbol('masked');

export function parseEmptyCell(value) {
  if (value.trim() === '') return null;
  throw new CellError(`is not mapped and must be empty, got ${quoteValue(value)}`);
}

// Punctuation is kept: without it the mask value "." would equal a blank cell.
function normalizeMaskValue(value) {
  return value.toLowerCase().replace(/\s/g, '');
}

function createGradeSymbolParser(profile) {
  const countFields = mapGradeSymbols(profile);
  const ignoredSymbols = profile.ignoredGrades.map(normalizeName);
  return (value) => {
    const symbol = normalizeName(value);
    if (isMergedGrade(symbol)) throw new CellError(`value ${describeMergedGrade(value)}`);
    if (ignoredSymbols.includes(symbol)) return { symbol, countField: null };
    if (countFields.has(symbol)) return { symbol, countField: countFields.get(symbol) };
    throw new CellError(
      `has the unknown grade ${quoteValue(value)}. Add it to "grades" or "ignoredGrades" in the profile.`,
    );
  };
}

/** Returns a parser per field. They are memoized because cell values repeat heavily. */
export function createCellParsers(profile) {
  const maskValues = profile.maskValues.map(normalizeMaskValue);
  const hasNumericMask = maskValues.some((value) => PLAIN_COUNT_PATTERN.test(value));
  const allowMask = (parse) => (value) =>
    maskValues.includes(normalizeMaskValue(value)) ? MASKED : parse(value);
  const parsers = {
    dept: (value) => parseDepartment(value, profile),
    number: parseCourseNumber,
    courseCode: (value) => parseCourseCode(value, profile),
    title: parseText,
    term: (value) => parseTerm(value, profile),
    year: parseYear,
    section: (value) => removeLeadingZeros(parseCode(value).toUpperCase()),
    sectionType: parseText,
    instructor: parseFirstInstructor,
    instructorFirstName: parseFirstInstructor,
    gpa: allowMask(parseGpa),
    grade: createGradeSymbolParser(profile),
    count: allowMask(parseCount),
    total: allowMask(parseCount),
    gradedTotal: allowMask(parseCount),
    mask: allowMask((value) => {
      if (value.trim() === '') return null;
      throw new CellError(`must be empty or one of "maskValues", got ${quoteValue(value)}`);
    }),
  };
  const memoizedParsers = Object.fromEntries(
    Object.entries(parsers).map(([field, parse]) => [field, memoize(parse)]),
  );
  // Most cells are plain digits, which are quicker to test for than to look up.
  return {
    ...memoizedParsers,
    count: (value) =>
      PLAIN_COUNT_PATTERN.test(value) && !hasNumericMask
        ? Number(value)
        : memoizedParsers.count(value),
    section: (value) => (PLAIN_ID_PATTERN.test(value) ? value : memoizedParsers.section(value)),
  };
}
