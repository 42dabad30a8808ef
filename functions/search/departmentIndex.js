import { isEnglishWord } from './englishWords.js';
import { appendToGroup } from './groups.js';
import { SLANG_GROUPS } from './lexicon.js';
import { createNameKey, findSubject } from './subjects.js';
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

function createDepartment(dept, name) {
  const codeTokens = splitTokens(dept);
  // Some registrars use a name ("Computer Science") in place of a code.
  const fullName = name ?? (/\p{Ll}/u.test(dept) ? dept : '');
  const nameWords = removeFillerWords(splitTokens(fullName));
  const codeKey = codeTokens.join('');
  const nameKey = nameWords.join('');
  return {
    dept,
    spacedCode: codeTokens.join(' '),
    codeKey,
    nameKey,
    nameWords,
    analyzedNameWords: nameWords.map(analyzeWord),
    subject: findSubject(nameKey) ?? findSubject(codeKey),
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

/** Keeps the longest codes, so that "english" means ENGL rather than ENG. */
function keepLongestCodes(departments) {
  const longestLength = Math.max(...departments.map(({ codeKey }) => codeKey.length));
  return departments.filter(({ codeKey }) => codeKey.length === longestLength);
}

function findBySubject(departments, subject) {
  const subjectDepartments = departments.filter((department) => department.subject === subject);
  if (subjectDepartments.length > 0) return subjectDepartments;

  const analyzedNames = subject.names.map((nameWords) => nameWords.map(analyzeWord));
  const namedDepartments = departments.filter((department) =>
    analyzedNames.some((words) => !department.subject && hasNameWords(department, words)),
  );
  if (namedDepartments.length > 0) return namedDepartments;

  return keepLongestCodes(
    departments
      .filter(isUnidentified)
      .filter((department) => subject.names.some((name) => isCodeOfName(department, name))),
  );
}

function isUnidentified({ nameKey, subject }) {
  return nameKey === '' && !subject;
}

function findByAbbreviatedName(departments, words) {
  const key = words.join('');
  const queryWords = words.map(analyzeWord);
  const mayBeAbbreviation = !SLANG_WORDS.has(key) && !words.every(isEnglishWord);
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

  return keepLongestCodes(
    departments.filter(
      (department) =>
        isUnidentified(department) &&
        department.codeKey.length >= MINIMUM_GUESSED_CODE_LENGTH &&
        isCodeOfName(department, words),
    ),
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

  /** Returns the departments whose code equals tokens, those with the same spacing first. */
  function findByCode(tokens) {
    const hasSameSpacing = ({ spacedCode }) => Number(spacedCode === tokens.join(' '));
    return (departmentsByCodeKey.get(tokens.join('')) ?? []).toSorted(
      (first, second) => hasSameSpacing(second) - hasSameSpacing(first),
    );
  }

  /** Returns the departments that a full name or a usual nickname denotes. */
  function findByName(tokens) {
    const key = createNameKey(tokens);
    if (key === '') return [];
    const subject = findSubject(key);
    return departmentsByNameKey.get(key) ?? (subject ? findBySubject(departments, subject) : []);
  }

  function createWordFinder(findByWords) {
    return (tokens) => {
      const words = removeFillerWords(tokens);
      const isPlausibleName = words.join('').length > 1 && words.length <= MAXIMUM_NAME_TOKENS;
      return isPlausibleName ? findByWords(departments, words) : [];
    };
  }
  const findByAbbreviation = createWordFinder(findByAbbreviatedName);

  function findByCodeOrName(tokens) {
    const codeDepartments = findByCode(tokens);
    return codeDepartments.length > 0 ? codeDepartments : findByName(tokens);
  }

  return {
    findByName,
    findByCodeOrName,

    /** Returns the departments that tokens denote with confidence. */
    findDepartments(tokens) {
      const foundDepartments = findByCodeOrName(tokens);
      return foundDepartments.length > 0 ? foundDepartments : findByAbbreviation(tokens);
    },

    /** Returns the departments that tokens might denote. Callers need further evidence. */
    guessDepartments: createWordFinder(guessDepartments),

    /** True when key is a department's code or name, or a subject. */
    isDepartmentKey: (key) =>
      departmentsByCodeKey.has(key) || departmentsByNameKey.has(key) || Boolean(findSubject(key)),
  };
}
