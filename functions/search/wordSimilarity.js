import { isEnglishWord } from './englishWords.js';
import { ABBREVIATIONS, AMBIGUOUS_ABBREVIATIONS } from './lexicon.js';
import { startsWithDigit } from './tokenize.js';

export const PLURAL_SIMILARITY = 0.98;
const CONVENTIONAL_FACTOR = 0.97;
const AMBIGUOUS_FACTOR = 0.82;
const QUERY_PREFIX_SIMILARITY = 0.9;
const QUERY_CONTRACTION_SIMILARITY = 0.8;
const TITLE_PREFIX_SIMILARITIES = { minimum: 0.7, maximum: 1 };
const TITLE_CONTRACTION_SIMILARITIES = { minimum: 0.62, maximum: 0.97 };
// Too low to match alone: the query's other words must cover most of the title.
const GUESS_SIMILARITY = 0.5;
const MINIMUM_CLIPPED_LENGTH = 4;
export const DERIVED_SIMILARITY = 0.8;

const MINIMUM_ROOT_LENGTH = 5;
const DERIVATION_SUFFIX =
  /^(e|y|al|ial|ural|ure|ic|ical|ically|ing|[lmnt]ing|ed|er|or|ory|ism|ist|ion|ional|ation|ational|ive|ivity|ment|mental|ity|ce|t|n|an|ian|ese|ship)?$/;

function singularize(word) {
  if (word.length <= 3 || /(ss|us|is|[^aeiou]ys)$/.test(word)) return word;
  return word.replace(/(?<=..)ies$/, 'y').replace(/(?<=ss|sh|x)es$|s$/, '');
}

export function removeVowels(word) {
  return word.replace(/[aeiou]/g, '');
}

function countCommonPrefix(first, second) {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length += 1;
  return length;
}

export function isSubsequence(text, word) {
  let matchedCount = 0;
  for (let index = 0; index < word.length && matchedCount < text.length; index += 1) {
    if (word[index] === text[matchedCount]) matchedCount += 1;
  }
  return matchedCount === text.length;
}

/** True when text is a prefix of word, a prefix plus later consonants ("engrg"), or lacks only vowels. */
export function isAbbreviation(text, word) {
  if (text[0] !== word[0] || !isSubsequence(text, word)) return false;
  const tail = text.slice(countCommonPrefix(text, word));
  if (!/[aeiou]/.test(tail)) return true;
  return text.length >= MINIMUM_ROOT_LENGTH && removeVowels(word).startsWith(removeVowels(text));
}

/** True for forms of one root, such as "history" and "historical". */
function isDerived(first, second) {
  const prefixLength = countCommonPrefix(first, second);
  for (let rootLength = MINIMUM_ROOT_LENGTH; rootLength <= prefixLength; rootLength += 1) {
    const suffixes = [first.slice(rootLength), second.slice(rootLength)];
    if (suffixes.every((suffix) => DERIVATION_SUFFIX.test(suffix))) return true;
  }
  return false;
}

function createWholeWord(text) {
  return {
    text,
    singular: singularize(text),
    mayBeAbbreviation: false,
    isContraction: false,
    isAmbiguous: false,
    meanings: [],
  };
}

/** Returns the properties of text that calculateSimilarity compares. */
export function analyzeWord(text) {
  const singular = singularize(text);
  const tableKey = ABBREVIATIONS.has(text) ? text : singular;
  const meanings = ABBREVIATIONS.get(tableKey) ?? [];
  // The word list lacks many names of fields, such as "statics".
  const isWholeWord = isEnglishWord(text) || (text.endsWith('ics') && isEnglishWord(singular));
  const mayBeAbbreviation =
    meanings.length === 0 && text.length > 1 && !isWholeWord && !startsWithDigit(text);
  const isAmbiguous = AMBIGUOUS_ABBREVIATIONS.has(tableKey);
  const isContraction = mayBeAbbreviation && /^.[^aeiou]{2,}$/.test(text);
  return {
    text,
    singular,
    mayBeAbbreviation,
    isContraction,
    isAmbiguous,
    meanings: meanings.map(createWholeWord),
  };
}

function interpolate({ minimum, maximum }, ratio) {
  return minimum + (maximum - minimum) * ratio;
}

/** The more of the query word an abbreviation keeps, the fewer other words it can stand for. */
function scoreTitleAbbreviation(titleWord, queryWord) {
  const lengthRatio = titleWord.singular.length / queryWord.text.length;
  const isPrefix = queryWord.text.startsWith(titleWord.singular);
  if (titleWord.text.length === 2) {
    const isFirstAndLast = titleWord.text[1] === queryWord.singular.at(-1);
    return isPrefix || isFirstAndLast ? GUESS_SIMILARITY : 0;
  }
  if (isPrefix) return interpolate(TITLE_PREFIX_SIMILARITIES, lengthRatio);
  const isContraction = isAbbreviation(titleWord.singular, queryWord.text);
  return isContraction ? interpolate(TITLE_CONTRACTION_SIMILARITIES, lengthRatio) : 0;
}

/** A clipped word can spell another word, as "Gram" does for "grammar". */
function scoreClippedWord(titleWord, queryWord) {
  const isClipped =
    titleWord.meanings.length === 0 &&
    titleWord.text.length >= MINIMUM_CLIPPED_LENGTH &&
    queryWord.text.startsWith(titleWord.text);
  return isClipped ? GUESS_SIMILARITY : 0;
}

function scoreQueryAbbreviation(queryWord, titleWord) {
  if (titleWord.text.startsWith(queryWord.singular)) return QUERY_PREFIX_SIMILARITY;
  const isContraction =
    queryWord.isContraction && isAbbreviation(queryWord.singular, titleWord.text);
  return isContraction ? QUERY_CONTRACTION_SIMILARITY : 0;
}

function compareSpellings(queryWord, titleWord) {
  if (queryWord.text === titleWord.text) return 1;
  if (queryWord.singular === titleWord.singular) return PLURAL_SIMILARITY;
  return Math.max(
    titleWord.mayBeAbbreviation
      ? scoreTitleAbbreviation(titleWord, queryWord)
      : scoreClippedWord(titleWord, queryWord),
    queryWord.mayBeAbbreviation ? scoreQueryAbbreviation(queryWord, titleWord) : 0,
    isDerived(queryWord.singular, titleWord.singular) ? DERIVED_SIMILARITY : 0,
  );
}

function compareWithMeanings(queryWord, titleWord) {
  const factor = titleWord.isAmbiguous ? AMBIGUOUS_FACTOR : CONVENTIONAL_FACTOR;
  let similarity = compareSpellings(queryWord, titleWord);
  for (const meaning of titleWord.meanings) {
    similarity = Math.max(similarity, factor * compareSpellings(queryWord, meaning));
  }
  return similarity;
}

/**
 * Returns 1 for equal words, 0 for unrelated words, and between them the confidence that one is an
 * inflection or abbreviation of the other. Both arguments come from analyzeWord.
 */
export function calculateSimilarity(queryWord, titleWord) {
  if (queryWord.text[0] !== titleWord.text[0]) return 0;
  let similarity = compareWithMeanings(queryWord, titleWord);
  for (const meaning of queryWord.meanings) {
    similarity = Math.max(
      similarity,
      CONVENTIONAL_FACTOR * compareWithMeanings(meaning, titleWord),
    );
  }
  return similarity;
}
