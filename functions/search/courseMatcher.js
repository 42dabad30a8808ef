import { createCodeSearch, listCodeReadings } from './codeSearch.js';
import { createDepartmentIndex } from './departmentIndex.js';
import { createPopularityGetter } from './popularity.js';
import { listSuggestions } from './suggestions.js';
import { isSequenceNumber } from './titleIndex.js';
import { createTitleSearch } from './titleSearch.js';
import { splitTokens } from './tokenize.js';

const MAXIMUM_RESULTS = 50;
export const MAXIMUM_DEPARTMENT_RESULTS = 1000;

// No code or title is longer, and the limit bounds the work of one query.
const MAXIMUM_QUERY_TOKENS = 24;
const MINIMUM_SEQUENCE_COVERAGE = 0.75;
// Above any title score but that of an exact title.
const CODE_SCORE = 2;

function createOutcome(courses, { score = CODE_SCORE, limit = MAXIMUM_RESULTS } = {}) {
  return { courses: [...new Set(courses)], score, limit };
}

function createListing(departments) {
  const courses = departments.flatMap((department) => department.courses);
  return createOutcome(courses, { limit: MAXIMUM_DEPARTMENT_RESULTS });
}

function getCourses(matches) {
  return matches.map((match) => match.course);
}

/** "math 140" does not mean ECON 140, even if its title is "Math for Economists". */
function hasReadingNumber(course, readings) {
  return readings.some(({ number }) => course.number.toLowerCase().endsWith(number.key));
}

/** True when most title matches lie in departments, which confirms a guess at their name. */
function isConfirmedByTitles(departments, matches) {
  const isInDepartments = ({ course }) => departments.some(({ dept }) => dept === course.dept);
  return (
    matches.length > 1 &&
    isInDepartments(matches[0]) &&
    matches.filter(isInDepartments).length > matches.length / 2
  );
}

/**
 * Indexes `{ departments, courses }` from parseShards. Returns `matchCourses(query)`, which gives
 * `{ results, matchCount, suggestions }`.
 */
export function createCourseMatcher({ departments, courses }) {
  const getPopularity = createPopularityGetter(courses);
  const departmentIndex = createDepartmentIndex({ departments, courses });
  const codeSearch = createCodeSearch({ departments: departmentIndex.departments, getPopularity });
  const { matchTitles, vocabulary } = createTitleSearch({
    courses,
    departmentIndex,
    getPopularity,
  });

  function readCodes(tokens, findDepartments) {
    return listCodeReadings(tokens)
      .map(({ departmentTokens, number }) => ({
        number,
        departments: findDepartments(departmentTokens),
      }))
      .filter((reading) => reading.departments.length > 0);
  }

  function findNumbers(readings, findByNumber) {
    return readings.flatMap((reading) => findByNumber(reading.departments, reading.number));
  }

  /** "physics 2" may mean PHYS 2, "General Physics II" or PHYS 2xx, in that order. */
  function findByCode(query, readings, exactCourses) {
    const numberCourses = [...exactCourses, ...findNumbers(readings, codeSearch.findByNumber)];
    const partialCourses = findNumbers(readings, codeSearch.findByPartialNumber);
    const hasCodeMatch = numberCourses.length + partialCourses.length > 0;
    const mayBeSequence = readings.some(({ number }) => isSequenceNumber(number.key));
    if (hasCodeMatch && !mayBeSequence) return createOutcome([...numberCourses, ...partialCourses]);

    const titleMatches = matchTitles(query).filter(({ course, coverage }) =>
      hasCodeMatch
        ? coverage >= MINIMUM_SEQUENCE_COVERAGE
        : mayBeSequence || !hasReadingNumber(course, readings),
    );
    return createOutcome([...numberCourses, ...getCourses(titleMatches), ...partialCourses]);
  }

  function findByTitle(query, tokens) {
    const matches = matchTitles(query);
    if (matches.length === 0) {
      const readings = readCodes(tokens, departmentIndex.guessDepartments);
      return createOutcome(findNumbers(readings, codeSearch.findByNumber));
    }
    // "nutrition" may name NUTR, but "computer" is only part of the name "Computer Science".
    const guessedDepartments = (
      tokens.length === 1 ? departmentIndex.guessDepartments(tokens) : []
    ).filter(({ nameWords }) => nameWords.length <= 1);
    return isConfirmedByTitles(guessedDepartments, matches)
      ? createListing(guessedDepartments)
      : createOutcome(getCourses(matches), { score: matches[0].score });
  }

  function findCourses(query) {
    const tokens = splitTokens(query);
    const exactCourses = codeSearch.findExactCourses(tokens);
    const readings = readCodes(tokens, departmentIndex.findDepartments);
    if (exactCourses.length + readings.length > 0) return findByCode(query, readings, exactCourses);

    const namedDepartments = departmentIndex.findDepartments(tokens);
    if (namedDepartments.length > 0) return createListing(namedDepartments);

    const numberCourses = codeSearch.findByBareNumber(tokens);
    return numberCourses.length > 0 ? createOutcome(numberCourses) : findByTitle(query, tokens);
  }

  const indexes = { departmentIndex, codeSearch, vocabulary, getPopularity, findCourses };

  return function matchCourses(query) {
    const tokenCount = splitTokens(query).length;
    if (tokenCount === 0 || tokenCount > MAXIMUM_QUERY_TOKENS) {
      return { results: [], matchCount: 0, suggestions: [] };
    }
    const { courses: matchedCourses, limit } = findCourses(query);
    return {
      results: matchedCourses.slice(0, limit),
      matchCount: matchedCourses.length,
      suggestions: matchedCourses.length === 0 ? listSuggestions(query, indexes) : [],
    };
  };
}
