import { LRUCache } from 'lru-cache';
import SearchableMap from 'minisearch/SearchableMap';

import { isEnglishWord } from './englishWords.js';
import { appendToGroup } from './groups.js';
import { FILLER_WORDS } from './lexicon.js';
import { LETTERS, listSingleEdits } from './singleEdits.js';
import { analyzeWord, calculateSimilarity } from './wordSimilarity.js';

const MINIMUM_TYPO_LENGTH = 5;
const MINIMUM_TWO_EDIT_LENGTH = 7;
// One query looks up each word many times, in its rewrites and suggestions.
const MAXIMUM_CACHED_WORDS = 64;

/** Indexes the distinct words of a school's titles. */
export function createVocabulary(titleWords) {
  const words = new SearchableMap();
  const wordsByInitial = new Map();
  for (const text of titleWords) {
    const word = analyzeWord(text);
    words.set(text, word);
    appendToGroup(wordsByInitial, text[0], word);
  }

  function isKnownWord(text) {
    return titleWords.has(text) || !analyzeWord(text).mayBeAbbreviation;
  }

  function hasPrefix(prefix) {
    return !words.atPrefix(prefix).keys().next().done;
  }

  /** Returns the title words and English words one edit from text, title words first. */
  function listNeighbors(text) {
    const neighbors = new Set(
      listSingleEdits(text, LETTERS).filter((edit) => titleWords.has(edit) || isEnglishWord(edit)),
    );
    const isInTitles = (word) => Number(titleWords.has(word) || FILLER_WORDS.has(word));
    return [...neighbors].sort((first, second) => isInTitles(second) - isInTitles(first));
  }

  /** Like listNeighbors, but falls back to title words two edits from a long text. */
  function listCorrections(text) {
    const neighbors = neighborCache.memo(text);
    if (neighbors.length > 0 || text.length < MINIMUM_TWO_EDIT_LENGTH) return neighbors;
    const nearWords = words.atPrefix(text[0]).fuzzyGet(text.slice(1), 2).keys();
    return [...nearWords].map((rest) => text[0] + rest).filter((word) => word !== text);
  }

  function isTypo(text) {
    return (
      text.length >= MINIMUM_TYPO_LENGTH &&
      !isKnownWord(text) &&
      !hasPrefix(text) &&
      neighborCache.memo(text).some((neighbor) => `${neighbor}s` !== text)
    );
  }

  function listSimilarWords(text) {
    const similarities = new Map();
    // "introuctory" begins with the abbreviation "Intro", but must lead to a suggestion instead.
    if (isTypo(text)) return similarities;
    const queryWord = analyzeWord(text);
    for (const titleWord of wordsByInitial.get(text[0]) ?? []) {
      const similarity = calculateSimilarity(queryWord, titleWord);
      if (similarity > 0) similarities.set(titleWord.text, similarity);
    }
    return similarities;
  }

  const neighborCache = new LRUCache({ max: MAXIMUM_CACHED_WORDS, memoMethod: listNeighbors });
  const similarityCache = new LRUCache({ max: MAXIMUM_CACHED_WORDS, memoMethod: listSimilarWords });

  return {
    hasWord: (text) => titleWords.has(text),
    hasPrefix,
    isKnownWord,
    isTypo,
    listCorrections,
    /** Returns a Map from each title word that text may mean to its similarity. */
    findSimilarWords: (text) => similarityCache.memo(text),
  };
}
