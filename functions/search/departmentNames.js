import { isEnglishWord } from './englishWords.js';
import { SLANG_GROUPS } from './lexicon.js';
import {
  analyzeWord,
  calculateSimilarity,
  DERIVED_SIMILARITY,
  isAbbreviation,
  removeVowels,
} from './wordSimilarity.js';

const NAME_ROOT_LENGTH = 4;
const MINIMUM_DISTINCTIVE_CODE_LENGTH = 4;
const MINIMUM_GUESSED_CODE_LENGTH = 3;
const SLANG_WORDS = new Set(SLANG_GROUPS.flat());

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

function containsWords({ analyzedNameWords }, queryWords) {
  return queryWords.every((word) =>
    analyzedNameWords.some((nameWord) => isSameWord(word, nameWord)),
  );
}

/** True when the name begins with the first of queryWords and contains the others. */
function hasNameWords(department, queryWords) {
  const { analyzedNameWords } = department;
  return (
    analyzedNameWords.length >= queryWords.length &&
    isSameWord(queryWords[0], analyzedNameWords[0]) &&
    containsWords(department, queryWords)
  );
}

function isCodeOfName({ codeKey }, nameWords) {
  if (codeKey.length < 2 || !abbreviatesWords(codeKey, nameWords)) return false;
  if (codeKey.length >= MINIMUM_DISTINCTIVE_CODE_LENGTH || nameWords.length > 1) return true;
  // A short code that skips consonants fits too many names: CMN would be "criminology".
  const [word] = nameWords;
  const consonants = word[0] + removeVowels(word.slice(1)).replace(/(.)\1/g, '$1');
  return word.startsWith(codeKey) || consonants.startsWith(codeKey);
}

/** A code that is not a prefix of the name needs the name in a title, where there are titles. */
function fitsTitles({ codeKey, courses }, [firstWord]) {
  const root = firstWord.slice(0, NAME_ROOT_LENGTH);
  return (
    firstWord.startsWith(codeKey) ||
    courses.every(({ title }) => !title) ||
    courses.some(({ title }) => title?.toLowerCase().includes(root))
  );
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
      names.some(
        (nameWords) => isCodeOfName(department, nameWords) && fitsTitles(department, nameWords),
      ),
  );
  const longestLength = Math.max(...candidates.map(({ codeKey }) => codeKey.length));
  return candidates.filter(({ codeKey }) => codeKey.length === longestLength);
}

export function findBySubject(departments, subject) {
  const subjectDepartments = departments.filter((department) => department.subject === subject);
  if (subjectDepartments.length > 0) return subjectDepartments;

  const analyzedNames = subject.names.map((nameWords) => nameWords.map(analyzeWord));
  const namedDepartments = departments.filter((department) =>
    analyzedNames.some((words) => !department.subject && hasNameWords(department, words)),
  );
  if (namedDepartments.length > 0) return namedDepartments;

  return findByInferredCode(departments, subject.names);
}

export function findByAbbreviatedName(departments, words) {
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

/** OCEA may be "oceanography" even where its name is "Ocean Sciences". */
function beginsWithCode(key, { codeKey, subject }) {
  return !subject && codeKey.length >= MINIMUM_DISTINCTIVE_CODE_LENGTH && key.startsWith(codeKey);
}

export function guessDepartments(departments, words) {
  const key = words.join('');
  const queryWords = words.map(analyzeWord);
  const byNameOrPrefix = departments.filter(
    (department) =>
      containsWords(department, queryWords) ||
      (department.codeKey.startsWith(key) && !isEnglishWord(key)) ||
      (words.length === 1 && beginsWithCode(key, department)) ||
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
