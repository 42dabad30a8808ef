import { isEnglishWord } from './englishWords.js';
import { ABBREVIATIONS, INTRODUCTORY_WORDS, SLANG_GROUPS } from './lexicon.js';
import { isSubjectWord } from './titleIndex.js';
import { removeFillerWords, startsWithDigit } from './tokenize.js';

const MAXIMUM_PHRASINGS = 6;
const MAXIMUM_REWRITES = 12;
const MAXIMUM_SLANG_WORDS = 3;
const MAXIMUM_DEPARTMENT_WORDS = 3;
const SLANG_FACTOR = 0.98;
const COMPOUND_FACTOR = 0.95;
const DEPARTMENT_FACTOR = 0.9;
const DEPARTMENT_ONLY_FACTOR = 0.72;

// Slang leads to the full phrase, and the full phrase to the slang that a registrar might also use.
const SLANG_REPLACEMENTS = new Map(
  SLANG_GROUPS.flatMap(([fullPhrase, ...slangPhrases]) => [
    [fullPhrase, slangPhrases[0]],
    ...slangPhrases.map((slangPhrase) => [slangPhrase, fullPhrase]),
  ]),
);

function splitCompound(word, vocabulary) {
  const minimumLength = isEnglishWord(word) ? 4 : 3;
  const isPart = (text) => vocabulary.hasWord(text) || ABBREVIATIONS.has(text);
  for (let length = minimumLength; length <= word.length - minimumLength; length += 1) {
    const parts = [word.slice(0, length), word.slice(length)];
    if (parts.every(isPart)) return parts;
  }
  return null;
}

/** Returns the replacements `{ length, words, factor }` for phrases that begin at words[0]. */
function listReplacements(words, vocabulary) {
  const replacements = [];
  for (let length = 1; length <= Math.min(MAXIMUM_SLANG_WORDS, words.length); length += 1) {
    const phrase = SLANG_REPLACEMENTS.get(words.slice(0, length).join(' '));
    if (phrase) replacements.push({ length, words: phrase.split(' '), factor: SLANG_FACTOR });
  }
  if (startsWithDigit(words[0])) return replacements;

  const joinedWord = words[0] + words[1];
  if (words.length > 1 && words[1].length > 2 && vocabulary.hasPrefix(joinedWord)) {
    replacements.push({ length: 2, words: [joinedWord], factor: COMPOUND_FACTOR });
  }
  const parts = vocabulary.isTypo(words[0]) ? null : splitCompound(words[0], vocabulary);
  if (parts) replacements.push({ length: 1, words: parts, factor: COMPOUND_FACTOR });
  return replacements;
}

function listPhrasings(words, vocabulary) {
  // phrasingsFrom[index] holds the phrasings of words.slice(index).
  const phrasingsFrom = [];
  phrasingsFrom[words.length] = [{ words: [], factor: 1 }];
  for (let index = words.length - 1; index >= 0; index -= 1) {
    const unchanged = { length: 1, words: [words[index]], factor: 1 };
    phrasingsFrom[index] = [unchanged, ...listReplacements(words.slice(index), vocabulary)]
      .flatMap((head) =>
        phrasingsFrom[index + head.length].map((tail) => ({
          words: [...head.words, ...tail.words],
          factor: head.factor * tail.factor,
        })),
      )
      .slice(0, MAXIMUM_PHRASINGS);
  }
  return phrasingsFrom[0].map(({ words, factor }) => ({
    words: [...new Set(removeFillerWords(words))],
    factor,
  }));
}

/** Reads some of the subject words as a department: "cs data structures". */
function listDepartmentRewrites({ words, factor }, departmentIndex) {
  const subjectWords = words.filter(isSubjectWord);
  // "intro to econ" may mean any introductory course of ECON, if no title says so.
  const minimumRemainingCount = words.some((word) => INTRODUCTORY_WORDS.has(word)) ? 0 : 1;
  const maximumLength = Math.min(
    MAXIMUM_DEPARTMENT_WORDS,
    subjectWords.length - minimumRemainingCount,
  );
  const rewrites = [];
  for (let length = 1; length <= maximumLength; length += 1) {
    for (let start = 0; start + length <= subjectWords.length; start += 1) {
      const nameWords = subjectWords.slice(start, start + length);
      const departments = departmentIndex.findByCodeOrName(nameWords);
      if (departments.length === 0) continue;
      rewrites.push({
        words: words.filter((word) => !nameWords.includes(word)),
        factor:
          factor * (length < subjectWords.length ? DEPARTMENT_FACTOR : DEPARTMENT_ONLY_FACTOR),
        depts: new Set(departments.map(({ dept }) => dept)),
      });
    }
  }
  return rewrites;
}

/**
 * Returns the readings `{ words, factor, depts? }` of a title query. factor discounts the reading's
 * matches, and depts restricts them.
 */
export function listRewrites(words, { vocabulary, departmentIndex }) {
  const phrasings = listPhrasings(
    words.filter((word) => word !== 'and'),
    vocabulary,
  );
  const departmentRewrites = phrasings.flatMap((phrasing) =>
    listDepartmentRewrites(phrasing, departmentIndex),
  );
  return [...phrasings, ...departmentRewrites]
    .filter((rewrite) => rewrite.words.length > 0)
    .slice(0, MAXIMUM_REWRITES);
}
