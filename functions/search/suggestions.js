import { formatCourseCode } from '@gradeline/domain/courseCodes';
import { isSendableQuery } from '@gradeline/domain/searchQuery';

import { listCodeReadings } from './codeSearch.js';
import { ABBREVIATIONS, FILLER_WORDS, NUMERALS } from './lexicon.js';
import { isSubjectWord } from './titleIndex.js';
import { normalizeText, removeFillerWords, splitTokens } from './tokenize.js';

const MAXIMUM_SUGGESTIONS = 3;
const MAXIMUM_CANDIDATES = 8;
const MAXIMUM_MISSPELLED_WORDS = 2;
const MAXIMUM_SUSPECT_WORDS = 3;
const MINIMUM_CORRECTED_LENGTH = 3;
const MINIMUM_SUSPECT_LENGTH = 4;
const MINIMUM_SINGLE_WORD_LENGTH = 6;

function correctDepartment(tokens, { departmentIndex }) {
  const isCorrectable = tokens.join('').length >= MINIMUM_CORRECTED_LENGTH;
  return isCorrectable ? departmentIndex.findNearDepartments(tokens) : [];
}

/** Returns the codes of courses with a near number, or with that number in a near department. */
function listCodeCandidates(tokens, indexes) {
  const { departmentIndex, codeSearch, getPopularity } = indexes;
  const courses = listCodeReadings(tokens).flatMap(({ departmentTokens, number }) => {
    const departments = departmentIndex.findDepartments(departmentTokens);
    const relatedDepartments = [
      ...departmentIndex.findByName(departmentTokens),
      ...departmentIndex.guessDepartments(departmentTokens),
    ];
    const nearDepartments =
      departments.length === 0 ? correctDepartment(departmentTokens, indexes) : [];
    return [
      ...codeSearch.findByNumber(relatedDepartments, number),
      ...codeSearch.findNearNumbers(departments, number),
      ...codeSearch
        .findByNumber(nearDepartments, number)
        .sort((first, second) => getPopularity(second) - getPopularity(first)),
    ];
  });
  return courses.map(formatCourseCode);
}

/** At a school with no titles, the nearest answer to "intro to psych" is the department. */
function guessSubjectDepartments(tokens, departmentIndex) {
  const words = removeFillerWords(tokens).filter(isSubjectWord);
  return [...departmentIndex.findDepartments(words), ...departmentIndex.guessDepartments(words)];
}

function listDepartmentCandidates(tokens, indexes) {
  const { departmentIndex, vocabulary } = indexes;
  const isMisspelled = !tokens.every(vocabulary.isKnownWord);
  return [
    ...(isMisspelled ? correctDepartment(tokens, indexes) : []),
    ...(vocabulary.isEmpty ? guessSubjectDepartments(tokens, departmentIndex) : []),
  ].map(({ dept }) => dept);
}

function replaceWord(text, word, replacement) {
  return text.replace(/\p{L}+/gu, (match) => (match === word ? replacement : match));
}

/** Returns the query with its unknown words corrected or, if it has none, with one word changed. */
function listSpellingCandidates(query, { vocabulary }) {
  const text = normalizeText(query);
  const words = [...new Set(text.match(/\p{L}+/gu))].filter(
    (word) =>
      word.length >= MINIMUM_CORRECTED_LENGTH && !FILLER_WORDS.has(word) && !NUMERALS.has(word),
  );
  const unknownWords = words.filter((word) => !vocabulary.isKnownWord(word));
  const unmatchedWords = unknownWords.filter(
    (word) => vocabulary.findSimilarWords(word).size === 0,
  );
  if (unmatchedWords.length > MAXIMUM_MISSPELLED_WORDS) return [];

  const correctWord = (candidate, word) =>
    vocabulary.listCorrections(word).map((correction) => replaceWord(candidate, word, correction));
  const fullCorrections = unmatchedWords.reduce(
    (candidates, word) =>
      candidates.slice(0, MAXIMUM_SUGGESTIONS).flatMap((candidate) => correctWord(candidate, word)),
    unmatchedWords.length > 0 ? [text] : [],
  );
  if (fullCorrections.length > 0) return fullCorrections;

  // A typo can also spell an English word or another title's abbreviation: "word regions".
  const minimumLength =
    splitTokens(text).length > 1 ? MINIMUM_SUSPECT_LENGTH : MINIMUM_SINGLE_WORD_LENGTH;
  return words
    .filter((word) => word.length >= minimumLength && !ABBREVIATIONS.has(word))
    .sort((first, second) => Number(vocabulary.hasWord(first)) - Number(vocabulary.hasWord(second)))
    .slice(0, MAXIMUM_SUSPECT_WORDS)
    .flatMap((word) =>
      vocabulary
        .listTitleNeighbors(word)
        .filter(vocabulary.hasWord)
        .map((neighbor) => replaceWord(text, word, neighbor)),
    );
}

/** Returns up to three queries near query. findCourses confirms that each one has results. */
export function listSuggestions(query, { findCourses, ...indexes }) {
  const tokens = splitTokens(query);
  const verifyCandidates = (candidates) =>
    [...new Set(candidates)]
      .filter(isSendableQuery)
      .slice(0, MAXIMUM_CANDIDATES)
      .map((text) => ({ text, ...findCourses(text) }))
      .filter(({ courses }) => courses.length > 0);

  const isCode = listCodeReadings(tokens).some(
    ({ departmentTokens }) => indexes.departmentIndex.findDepartments(departmentTokens).length > 0,
  );
  const spellings = verifyCandidates(isCode ? [] : listSpellingCandidates(query, indexes)).sort(
    (first, second) => second.score - first.score,
  );
  const codes = verifyCandidates(
    [...listCodeCandidates(tokens, indexes), ...listDepartmentCandidates(tokens, indexes)].slice(
      0,
      MAXIMUM_SUGGESTIONS,
    ),
  );

  // Suggestions with the same first result are redundant, so only the first is kept.
  const suggestionsByCourse = new Map();
  for (const { text, courses } of [...spellings, ...codes]) {
    if (!suggestionsByCourse.has(courses[0])) suggestionsByCourse.set(courses[0], text);
  }
  return [...suggestionsByCourse.values()].slice(0, MAXIMUM_SUGGESTIONS);
}
