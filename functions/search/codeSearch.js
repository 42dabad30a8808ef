import SearchableMap from 'minisearch/SearchableMap';

import { findNearKeys } from './nearStrings.js';
import { splitTokens, startsWithDigit } from './tokenize.js';

const MAXIMUM_NUMBER_TOKENS = 4;
const MAXIMUM_AFFIX_LENGTH = 3;

/** Splits the tokens of "R01B" into `{ prefix: 'r', digits: '01', value: '1', suffix: 'b' }`. */
function parseNumber(tokens) {
  const digitIndex = tokens.findIndex(startsWithDigit);
  const valueIndex = digitIndex === -1 ? tokens.length : digitIndex;
  const prefix = tokens.slice(0, valueIndex).join('');
  const digits = tokens[valueIndex] ?? '';
  const value = digits.replace(/^0+(?=\d)/, '');
  const suffix = tokens.slice(valueIndex + 1).join('');
  return { prefix, digits, value, suffix, key: prefix + value + suffix, text: tokens.join(' ') };
}

function isNumberShaped(tokens) {
  const isAffix = (token) => startsWithDigit(token) || token.length <= MAXIMUM_AFFIX_LENGTH;
  return (
    tokens.length <= MAXIMUM_NUMBER_TOKENS &&
    tokens.slice(0, 2).some(startsWithDigit) &&
    tokens.every(isAffix)
  );
}

/** Returns every way to read tokens as `{ departmentTokens, number }`, in either order. */
export function listCodeReadings(tokens) {
  const splits = [];
  for (let length = 1; length <= Math.min(MAXIMUM_NUMBER_TOKENS, tokens.length - 1); length += 1) {
    splits.push([tokens.slice(0, -length), tokens.slice(-length)]);
    splits.push([tokens.slice(length), tokens.slice(0, length)]);
  }
  return splits
    .filter(([, numberTokens]) => isNumberShaped(numberTokens))
    .filter(([departmentTokens]) => !departmentTokens.some(startsWithDigit))
    .map(([departmentTokens, numberTokens]) => ({
      departmentTokens,
      number: parseNumber(numberTokens),
    }));
}

/** Returns tokens with a leading number moved to the end: "4b bio" gives "bio 4b". */
function listRotations(tokens) {
  return tokens
    .map((_, length) => length)
    .filter((length) => isNumberShaped(tokens.slice(0, length)))
    .map((length) => [...tokens.slice(length), ...tokens.slice(0, length)]);
}

function allowsPrefix(queryNumber, number) {
  return queryNumber.prefix === '' || queryNumber.prefix === number.prefix;
}

/** True when number adds only a prefix or a suffix to queryNumber, as "R1B" and "1BL" do to "1B". */
function isVariant(queryNumber, number) {
  return (
    number.value === queryNumber.value &&
    number.suffix.startsWith(queryNumber.suffix) &&
    allowsPrefix(queryNumber, number)
  );
}

function isLongerNumber(queryNumber, number) {
  return (
    queryNumber.suffix === '' &&
    number.digits.startsWith(queryNumber.digits) &&
    number.value !== queryNumber.value &&
    allowsPrefix(queryNumber, number)
  );
}

function rankVariant(queryNumber, number) {
  if (number.text === queryNumber.text) return 0;
  if (number.key === queryNumber.key) return 1;
  return number.suffix === queryNumber.suffix ? 2 : 3;
}

/** Searches the courses of allDepartments by code. Results keep catalog order within a rank. */
export function createCodeSearch({ departments: allDepartments, getPopularity }) {
  const numbersByText = new Map();
  function createEntry(course) {
    if (!numbersByText.has(course.number)) {
      numbersByText.set(course.number, parseNumber(splitTokens(course.number)));
    }
    return { course, number: numbersByText.get(course.number) };
  }
  const entriesByDept = new Map(
    allDepartments.map(({ dept, courses }) => [dept, courses.map(createEntry)]),
  );
  const numberTree = SearchableMap.from([...numbersByText.values()].map(({ key }) => [key, true]));

  function listEntries(departments) {
    return [].concat(...departments.map(({ dept }) => entriesByDept.get(dept)));
  }

  function selectVariants(entries, queryNumber) {
    return entries
      .filter(({ number }) => isVariant(queryNumber, number) || number.key === queryNumber.key)
      .sort(
        (first, second) =>
          rankVariant(queryNumber, first.number) - rankVariant(queryNumber, second.number),
      )
      .map(({ course }) => course);
  }

  // Codes can differ only in spacing (ED S and EDS) or leading zeros. The one as typed ranks first.
  function matchWholeCode(tokens) {
    const { key } = parseNumber(tokens);
    const typedCode = tokens.join(' ');
    const matches = [];
    for (const { dept, codeKey, spacedCode } of allDepartments) {
      if (!key.startsWith(codeKey)) continue;
      const numberKey = key.slice(codeKey.length);
      for (const { course, number } of entriesByDept.get(dept)) {
        if (number.key !== numberKey) continue;
        const rank =
          Number(typedCode !== `${spacedCode} ${number.text}`) +
          Number(!typedCode.endsWith(number.text));
        matches.push({ course, rank });
      }
    }
    return matches;
  }

  function sortByPopularity(entries) {
    return entries.toSorted(
      (first, second) => getPopularity(second.course) - getPopularity(first.course),
    );
  }

  return {
    /** Returns the courses whose whole code equals tokens, whatever the spacing and order. */
    findExactCourses: (tokens) =>
      [tokens, ...listRotations(tokens)]
        .flatMap(matchWholeCode)
        .sort((first, second) => first.rank - second.rank)
        .map(({ course }) => course),

    /** Returns the courses with that number, then those that add a prefix or suffix to it. */
    findByNumber: (departments, number) => selectVariants(listEntries(departments), number),

    /** Returns the courses whose digits continue number: "2" finds 241. */
    findByPartialNumber: (departments, queryNumber) =>
      listEntries(departments)
        .filter(({ number }) => isLongerNumber(queryNumber, number))
        .map(({ course }) => course),

    /** Like findByNumber over all departments, or empty when tokens are not a course number. */
    findByBareNumber(tokens) {
      if (!isNumberShaped(tokens)) return [];
      const number = parseNumber(tokens);
      const entries = listEntries(allDepartments).filter(
        (entry) => entry.number.value === number.value,
      );
      return selectVariants(sortByPopularity(entries), number);
    },

    /** Returns the courses with the same digits as queryNumber, then those one edit from it. */
    findNearNumbers(departments, queryNumber) {
      const nearKeys = new Set(findNearKeys(numberTree, queryNumber.key));
      const entries = listEntries(departments);
      const sameValueEntries = entries.filter(({ number }) => number.value === queryNumber.value);
      const nearEntries = entries.filter(({ number }) => nearKeys.has(number.key));
      return [sameValueEntries, nearEntries].flatMap(sortByPopularity).map(({ course }) => course);
    },
  };
}
