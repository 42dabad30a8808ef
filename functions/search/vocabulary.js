import { LRUCache } from 'lru-cache';
import SearchableMap from 'minisearch/SearchableMap';

import { isEnglishWord } from './englishWords.js';
import { appendToGroup } from './groups.js';
import { FILLER_WORDS } from './lexicon.js';
import { findNearKeys, listSingleEdits } from './nearStrings.js';
import { analyzeWord, calculateSimilarity, isSubsequence } from './wordSimilarity.js';

const MINIMUM_TYPO_LENGTH = 5;
const MINIMUM_TWO_EDIT_LENGTH = 7;
const SHARED_PREFIX_LENGTH = 3;
// One query looks up each word many times, in its rewrites and suggestions.
const MAXIMUM_CACHED_WORDS = 64;

function memoize(memoMethod) {
  const cache = new LRUCache({ max: MAXIMUM_CACHED_WORDS, memoMethod });
  return (text) => cache.memo(text);
}

/** The word list lacks names, so "american" beside "america" would otherwise look like a typo. */
function isInflection(text, word) {
  return text === `${word}s` || (word.endsWith('a') && text === `${word}n`);
}

/** Indexes titleWords, the Set of distinct words in a school's titles. */
export function createVocabulary(titleWords) {
  const wordTree = new SearchableMap();
  const abbreviationsByInitial = new Map();
  for (const text of [...titleWords, ...FILLER_WORDS]) {
    const word = analyzeWord(text);
    wordTree.set(text, word);
    if (word.mayBeAbbreviation || word.meanings.length > 0) {
      appendToGroup(abbreviationsByInitial, text[0], word);
    }
  }

  function isKnownWord(text) {
    return titleWords.has(text) || !analyzeWord(text).mayBeAbbreviation;
  }

  function hasPrefix(prefix) {
    return !wordTree.atPrefix(prefix).keys().next().done;
  }

  const listTitleNeighbors = memoize((text) => findNearKeys(wordTree, text));

  // The titles may hold only an abbreviation of the word meant: "algoritms" and "Algs".
  const listNeighbors = memoize((text) => {
    const titleNeighbors = listTitleNeighbors(text);
    return titleNeighbors.length > 0 ? titleNeighbors : listSingleEdits(text).filter(isEnglishWord);
  });

  function listCorrections(text) {
    const neighbors = listNeighbors(text);
    if (neighbors.length > 0 || text.length < MINIMUM_TWO_EDIT_LENGTH) return neighbors;
    return findNearKeys(wordTree, text, 2).filter((word) => word[0] === text[0]);
  }

  function isTypo(text) {
    return (
      text.length >= MINIMUM_TYPO_LENGTH &&
      !isKnownWord(text) &&
      !hasPrefix(text) &&
      listNeighbors(text).some((neighbor) => !isInflection(text, neighbor))
    );
  }

  /** Returns a superset of the title words similar to word: those that begin alike or shorten it. */
  function listCandidateWords({ text, singular, isContraction }) {
    const prefix = singular.slice(0, isContraction ? 1 : SHARED_PREFIX_LENGTH);
    const abbreviations = (abbreviationsByInitial.get(text[0]) ?? []).filter(
      (word) => word.meanings.length > 0 || isSubsequence(word.singular, text),
    );
    return [...wordTree.atPrefix(prefix).values(), ...abbreviations];
  }

  function findSimilarWords(text) {
    const similarities = new Map();
    // "introuctory" begins with the abbreviation "Intr", but must lead to a suggestion instead.
    if (isTypo(text)) return similarities;
    const queryWord = analyzeWord(text);
    for (const spelling of [queryWord, ...queryWord.meanings]) {
      for (const titleWord of listCandidateWords(spelling)) {
        const similarity = calculateSimilarity(queryWord, titleWord);
        if (similarity > 0 && titleWords.has(titleWord.text)) {
          similarities.set(titleWord.text, similarity);
        }
      }
    }
    return similarities;
  }

  return {
    isEmpty: titleWords.size === 0,
    hasWord: (text) => titleWords.has(text),
    hasPrefix,
    isKnownWord,
    isTypo,
    listCorrections,
    listTitleNeighbors,
    /** Returns a Map from each title word that text may mean to its similarity. */
    findSimilarWords: memoize(findSimilarWords),
  };
}
