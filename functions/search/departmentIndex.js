import { LRUCache } from 'lru-cache';
import SearchableMap from 'minisearch/SearchableMap';

import { findByAbbreviatedName, findBySubject, guessDepartments } from './departmentNames.js';
import { appendToGroup } from './groups.js';
import { FILLER_WORDS } from './lexicon.js';
import { findNearKeys } from './nearStrings.js';
import { createNameKey, findSubject, SUBJECT_KEYS } from './subjects.js';
import { removeFillerWords, splitTokens } from './tokenize.js';
import { analyzeWord, calculateSimilarity } from './wordSimilarity.js';

const MAXIMUM_NAME_TOKENS = 8;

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

  const subjectCache = new LRUCache({
    max: SUBJECT_KEYS.length,
    memoMethod: (subject) => findBySubject(departments, subject),
  });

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
    if (namedDepartments.length === 0) return subjectCache.memo(subject);
    // A subject can have a second code, such as SOCI beside SOC, that the catalog does not name.
    const isUnnamedSubjectCode = (department) =>
      department.subject === subject && department.nameKey === '';
    return [...namedDepartments, ...departments.filter(isUnnamedSubjectCode)];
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
