import SearchableMap from 'minisearch/SearchableMap';

import { isEnglishWord } from './englishWords.js';
import { appendToGroup } from './groups.js';
import { FILLER_WORDS, SLANG_GROUPS } from './lexicon.js';
import { findNearKeys } from './nearStrings.js';
import { createNameKey, findSubject, SUBJECT_KEYS } from './subjects.js';
import { removeFillerWords, splitTokens } from './tokenize.js';
import {
  analyzeWord,
  calculateSimilarity,
  DERIVED_SIMILARITY,
  isAbbreviation,
  removeVowels,
} from './wordSimilarity.js';

const MAXIMUM_NAME_TOKENS = 8;
const MINIMUM_FREE_CODE_LENGTH = 4;
const MINIMUM_GUESSED_CODE_LENGTH = 3;
const SLANG_WORDS = new Set(SLANG_GROUPS.flat());

/** Returns the subject that codeKey usually means, unless the department's name contradicts it. */
function findCodeSubject(codeKey, analyzedNameWords) {
  const subject = findSubject(codeKey);
  if (!subject || analyzedNameWords.length === 0) return subject;
  const isInName = (word) =>
    analyzedNameWords.some((nameWord) => calculateSimilarity(analyzeWord(word), nameWord) > 0);
  return subject.names.some(([firstWord]) => isInName(firstWord)) ? subject : undefined;
}

function createDepartment(dept, name) {
  const codeTokens = splitTokens(dept);
  // Some registrars use a name ("Computer Science") in place of a code.
  const fullName = name ?? (/\p{Ll}/u.test(dept) ? dept : '');
  const nameWords = removeFillerWords(splitTokens(fullName));
  const codeKey = codeTokens.join('');
  const nameKey = nameWords.join('');
  const analyzedNameWords = nameWords.map(analyzeWord);
  return {
    dept,
    spacedCode: codeTokens.join(' '),
    codeKey,
    nameKey,
    nameWords,
    analyzedNameWords,
    subject: findSubject(nameKey) ?? findCodeSubject(codeKey, analyzedNameWords),
    courses: [],
  };
}

/** True when text is one abbreviation of each of words, joined: "polisci", "mcb", "cmpsc". */
function abbreviatesWords(text, words) {
  if (words.length === 0) return text === '';
  if (text[0] !== words[0][0]) return false;
  for (let length = 1; length <= Math.min(text.length, words[0].length); length += 1) {
    const isHeadAbbreviation = isAbbreviation(text.slice(0, length), words[0]);
    if (isHeadAbbreviation && abbreviatesWords(text.slice(length), words.slice(1))) return true;
  }
  return false;
}

function isSameWord(queryWord, nameWord) {
  return calculateSimilarity(queryWord, nameWord) > DERIVED_SIMILARITY;
}

/** True when the name begins with the first of queryWords and contains the others. */
function hasNameWords({ analyzedNameWords }, queryWords) {
  return (
    analyzedNameWords.length >= queryWords.length &&
    isSameWord(queryWords[0], analyzedNameWords[0]) &&
    queryWords.every((word) => analyzedNameWords.some((nameWord) => isSameWord(word, nameWord)))
  );
}

function isCodeOfName({ codeKey }, nameWords) {
  if (codeKey.length < 2 || !abbreviatesWords(codeKey, nameWords)) return false;
  if (codeKey.length >= MINIMUM_FREE_CODE_LENGTH || nameWords.length > 1) return true;
  // A short code that skips consonants fits too many names: CMN would be "criminology".
  const [word] = nameWords;
  const consonants = word[0] + removeVowels(word.slice(1)).replace(/(.)\1/g, '$1');
  return word.startsWith(codeKey) || consonants.startsWith(codeKey);
}

/**
 * Returns the departments of unknown name and subject whose code abbreviates one of names. Only the
 * longest codes count, so that "environmental studies" means ENV S rather than ES.
 */
function findByInferredCode(departments, names) {
  const candidates = departments.filter(
    (department) =>
      department.nameKey === '' &&
      !department.subject &&
      names.some((nameWords) => isCodeOfName(department, nameWords)),
  );
  const longestLength = Math.max(...candidates.map(({ codeKey }) => codeKey.length));
  return candidates.filter(({ codeKey }) => codeKey.length === longestLength);
}

function findBySubject(departments, subject) {
  const subjectDepartments = departments.filter((department) => department.subject === subject);
  if (subjectDepartments.length > 0) return subjectDepartments;

  const analyzedNames = subject.names.map((nameWords) => nameWords.map(analyzeWord));
  const namedDepartments = departments.filter((department) =>
    analyzedNames.some((words) => !department.subject && hasNameWords(department, words)),
  );
  if (namedDepartments.length > 0) return namedDepartments;

  return findByInferredCode(departments, subject.names);
}

function findByAbbreviatedName(departments, words) {
  const key = words.join('');
  const queryWords = words.map(analyzeWord);
  const mayBeAbbreviation =
    !SLANG_WORDS.has(key) && words.some((word) => word.length === 1 || !isEnglishWord(word));
  return departments.filter(
    (department) =>
      (department.nameWords.length === words.length && hasNameWords(department, queryWords)) ||
      (mayBeAbbreviation &&
        department.nameWords.length > 1 &&
        abbreviatesWords(key, department.nameWords)),
  );
}

function guessDepartments(departments, words) {
  const key = words.join('');
  const queryWords = words.map(analyzeWord);
  const byNameOrPrefix = departments.filter(
    (department) =>
      hasNameWords(department, queryWords) ||
      (department.codeKey.startsWith(key) && !isEnglishWord(key)) ||
      (department.nameWords.length > 1 && abbreviatesWords(key, department.nameWords)),
  );
  if (byNameOrPrefix.length > 0) return byNameOrPrefix;

  // Codes often leave out "Studies": AS AM is "Asian American Studies".
  const names =
    words.length > 1 && words.at(-1) === 'studies' ? [words, words.slice(0, -1)] : [words];
  return findByInferredCode(departments, names).filter(
    ({ codeKey }) => codeKey.length >= MINIMUM_GUESSED_CODE_LENGTH,
  );
}

function isNameShaped(tokens) {
  return (
    tokens.join('').length > 1 &&
    tokens.length <= MAXIMUM_NAME_TOKENS &&
    !FILLER_WORDS.has(tokens[0]) &&
    !FILLER_WORDS.has(tokens.at(-1))
  );
}

/** Indexes departments by code and name. Each department lists its courses in the order given. */
export function createDepartmentIndex({ departments: catalogDepartments, courses }) {
  const names = new Map(catalogDepartments.map(({ dept, name }) => [dept, name]));
  const departmentsByCode = new Map();
  for (const course of courses) {
    if (!departmentsByCode.has(course.dept)) {
      departmentsByCode.set(course.dept, createDepartment(course.dept, names.get(course.dept)));
    }
    departmentsByCode.get(course.dept).courses.push(course);
  }
  const departments = [...departmentsByCode.values()];
  const departmentsByCodeKey = new Map();
  const departmentsByNameKey = new Map();
  for (const department of departments) {
    appendToGroup(departmentsByCodeKey, department.codeKey, department);
    appendToGroup(departmentsByNameKey, department.nameKey, department);
  }

  const keys = [...departmentsByCodeKey.keys(), ...departmentsByNameKey.keys(), ...SUBJECT_KEYS];
  const keyTree = SearchableMap.from(keys.map((key) => [key, true]));

  /** Returns the departments whose code equals tokens, those with the same spacing first. */
  function findByCode(tokens) {
    const hasSameSpacing = ({ spacedCode }) => Number(spacedCode === tokens.join(' '));
    return (departmentsByCodeKey.get(tokens.join('')) ?? []).toSorted(
      (first, second) => hasSameSpacing(second) - hasSameSpacing(first),
    );
  }

  /** Returns the departments that a full name or a usual nickname denotes. */
  function findByName(tokens) {
    if (!isNameShaped(tokens)) return [];
    const key = createNameKey(tokens);
    const subject = findSubject(key);
    const namedDepartments = departmentsByNameKey.get(key) ?? [];
    if (!subject) return namedDepartments;
    if (namedDepartments.length === 0) return findBySubject(departments, subject);
    // A subject can have a second code, such as SOCI beside SOC, that the catalog does not name.
    const isUnnamedTwin = (department) =>
      department.subject === subject && department.nameKey === '';
    return [...namedDepartments, ...departments.filter(isUnnamedTwin)];
  }

  function createWordFinder(findByWords) {
    return (tokens) =>
      isNameShaped(tokens) ? findByWords(departments, removeFillerWords(tokens)) : [];
  }
  const findByAbbreviation = createWordFinder(findByAbbreviatedName);

  function findByCodeOrName(tokens) {
    const codeDepartments = findByCode(tokens);
    return codeDepartments.length > 0 ? codeDepartments : findByName(tokens);
  }

  return {
    departments,
    findByName,
    findByCodeOrName,

    /** Returns the departments that tokens denote with confidence. */
    findDepartments(tokens) {
      const foundDepartments = findByCodeOrName(tokens);
      return foundDepartments.length > 0 ? foundDepartments : findByAbbreviation(tokens);
    },

    /** Returns the departments that tokens might denote. Callers need further evidence. */
    guessDepartments: createWordFinder(guessDepartments),

    /** Returns the departments whose code, name or nickname is one edit from tokens. */
    findNearDepartments: (tokens) =>
      findNearKeys(keyTree, tokens.join('')).flatMap((key) => findByCodeOrName([key])),
  };
}
