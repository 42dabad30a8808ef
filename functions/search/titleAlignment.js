import { INTRODUCTORY_WORDS, OPTIONAL_WORDS } from './lexicon.js';
import { inferSequenceNumber, isSequenceNumber, isSubjectWord } from './titleIndex.js';
import { startsWithDigit } from './tokenize.js';
import { PLURAL_SIMILARITY } from './wordSimilarity.js';

const GENERIC_WORD_WEIGHT = 0.15;
const INFERRED_SEQUENCE_SIMILARITY = 0.85;
const INTRODUCTORY_SYNONYM_SIMILARITY = 0.85;
const OMITTED_INTRODUCTORY_SIMILARITY = 0.65;
const TRUNCATED_WORD_SIMILARITY = 0.6;
export const MINIMUM_TRUNCATED_TITLE_WORDS = 3;
const MINIMUM_COVERAGE_WITHOUT_INTRODUCTORY = 0.6;

function sumWeights(words) {
  return words.reduce((sum, word) => sum + (isSubjectWord(word) ? 1 : GENERIC_WORD_WEIGHT), 0);
}

/** Pairs each query word with a different title word. An unpaired word has similarity 0. */
function pairWords(queryWords, title) {
  const pairedIndexes = [];
  const similarities = queryWords.map(({ similarWords }) => {
    let bestSimilarity = 0;
    let bestIndex = -1;
    title.words.forEach((titleWord, index) => {
      const similarity = similarWords.get(titleWord) ?? 0;
      if (similarity > bestSimilarity && !pairedIndexes.includes(index)) {
        bestSimilarity = similarity;
        bestIndex = index;
      }
    });
    if (bestIndex !== -1) pairedIndexes.push(bestIndex);
    return bestSimilarity;
  });
  const pairedWeight = sumWeights(pairedIndexes.map((index) => title.words[index]));
  return {
    similarities,
    pairedCount: pairedIndexes.length,
    coverage: pairedWeight / sumWeights(title.words),
  };
}

/** True when a registrar's length limit may have cut the query's last word: "Lin Alg & Diff". */
function isTruncatedTitle(title, { similarities, pairedCount }) {
  const abbreviatedCount = similarities.filter(
    (value) => value > 0 && value < PLURAL_SIMILARITY,
  ).length;
  return (
    pairedCount === title.words.length &&
    title.words.filter(isSubjectWord).length >= MINIMUM_TRUNCATED_TITLE_WORDS &&
    abbreviatedCount >= 2
  );
}

/** Returns the similarity of a query word that the title lacks, or 0 when the title needs it. */
function scoreUnpairedWord({ text, mayBeTruncated }, { title, course, pairing }) {
  if (OPTIONAL_WORDS.has(text)) return 1;
  if (isSequenceNumber(text)) {
    return text === inferSequenceNumber(course, title) ? INFERRED_SEQUENCE_SIMILARITY : 0;
  }
  if (startsWithDigit(text))
    return Number(text === course.number.toLowerCase().replace(/^\D+/, ''));
  if (INTRODUCTORY_WORDS.has(text)) {
    if (title.words.some((word) => INTRODUCTORY_WORDS.has(word))) {
      return INTRODUCTORY_SYNONYM_SIMILARITY;
    }
    const isCovered = pairing.coverage >= MINIMUM_COVERAGE_WITHOUT_INTRODUCTORY;
    return isCovered ? OMITTED_INTRODUCTORY_SIMILARITY : 0;
  }
  return mayBeTruncated && isTruncatedTitle(title, pairing) ? TRUNCATED_WORD_SIMILARITY : 0;
}

/**
 * Returns `{ course, confidence, coverage }` for each course of title that accounts for every query
 * word. confidence is the mean word similarity; coverage is the share of the title in the query.
 */
export function alignTitle(queryWords, title) {
  const pairing = pairWords(queryWords, title);
  const alignments = [];
  for (const course of title.courses) {
    const similarities = queryWords.map(
      (word, index) =>
        pairing.similarities[index] || scoreUnpairedWord(word, { title, course, pairing }),
    );
    if (similarities.includes(0)) continue;
    const confidence = similarities.reduce((sum, value) => sum + value) / similarities.length;
    alignments.push({ course, confidence, coverage: pairing.coverage });
  }
  return alignments;
}
