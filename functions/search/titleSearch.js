import { INTRODUCTORY_WORDS } from './lexicon.js';
import { listRewrites } from './queryRewrites.js';
import { alignTitle, MINIMUM_TRUNCATED_TITLE_WORDS } from './titleAlignment.js';
import { createTitleIndex, isSequenceNumber, isSubjectWord } from './titleIndex.js';
import { splitWords, startsWithDigit } from './tokenize.js';

const COVERAGE_WEIGHT = 0.3;
const POPULARITY_WEIGHT = 0.07;
const EXACT_TITLE_BONUS = 1;

// A guess at an abbreviation needs support from other query words or from the rest of the title.
const MINIMUM_SUPPORT = 0.9;
const SUPPORT_PER_EXTRA_WORD = 0.06;
const COVERAGE_SUPPORT = 0.14;
// A match whose confidence is further than this below the highest is dropped.
const MAXIMUM_CONFIDENCE_GAP = 0.17;

function hasSupport({ confidence, coverage }, wordCount) {
  const support =
    confidence + SUPPORT_PER_EXTRA_WORD * (wordCount - 1) + COVERAGE_SUPPORT * coverage;
  return support >= MINIMUM_SUPPORT;
}

export function createTitleSearch({ courses, departmentIndex, getPopularity }) {
  const { titlesByWord, vocabulary } = createTitleIndex(courses);

  function countTitles({ similarWords }) {
    let titleCount = 0;
    for (const word of similarWords.keys()) titleCount += titlesByWord.get(word).length;
    return titleCount;
  }

  /** Returns the titles that contain every query word that a match cannot omit. */
  function listCandidateTitles(queryWords, depts) {
    const requiredWords = queryWords.filter(
      ({ text, mayBeTruncated }) =>
        isSubjectWord(text) && !startsWithDigit(text) && !mayBeTruncated,
    );
    const [rarestWord] = requiredWords.toSorted(
      (first, second) => countTitles(first) - countTitles(second),
    );
    const isDepartmentOnly =
      !rarestWord && depts && queryWords.some(({ text }) => INTRODUCTORY_WORDS.has(text));
    const seedWords = isDepartmentOnly
      ? INTRODUCTORY_WORDS
      : (rarestWord ?? queryWords[0]).similarWords.keys();
    const hasRequiredWords = (title) =>
      requiredWords.every(({ similarWords }) => title.words.some((word) => similarWords.has(word)));
    const isInDepartments = (title) => !depts || title.courses.some(({ dept }) => depts.has(dept));
    const titles = new Set();
    for (const word of seedWords) {
      for (const title of titlesByWord.get(word) ?? []) {
        if (isInDepartments(title) && hasRequiredWords(title)) titles.add(title);
      }
    }
    return titles;
  }

  function matchRewrite({ words, factor, depts }, queryText) {
    const queryWords = words.map((text, index) => ({
      text,
      similarWords: vocabulary.findSimilarWords(text),
      mayBeTruncated:
        index >= MINIMUM_TRUNCATED_TITLE_WORDS &&
        index === words.length - 1 &&
        vocabulary.isKnownWord(text),
    }));
    const subjectWordCount = words.filter(isSubjectWord).length;
    const matches = [];
    for (const title of listCandidateTitles(queryWords, depts)) {
      const bonus = title.allWords.join(' ') === queryText ? EXACT_TITLE_BONUS : 0;
      for (const alignment of alignTitle(queryWords, title)) {
        const { course, coverage } = alignment;
        if (depts?.has(course.dept) === false) continue;
        if (subjectWordCount > 0 && !hasSupport(alignment, subjectWordCount)) continue;
        const confidence = factor * alignment.confidence;
        const score =
          confidence +
          COVERAGE_WEIGHT * coverage +
          POPULARITY_WEIGHT * getPopularity(course) +
          bonus;
        matches.push({ course, confidence, coverage, score });
      }
    }
    return matches;
  }

  /** Returns `{ course, confidence, coverage, score }` for each matching course, best first. */
  function matchTitles(query) {
    const words = splitWords(query);
    if (vocabulary.isEmpty || words.every(isSequenceNumber)) return [];
    const matches = listRewrites(words, { vocabulary, departmentIndex })
      .flatMap((rewrite) => matchRewrite(rewrite, words.join(' ')))
      .sort((first, second) => second.score - first.score);
    const bestConfidence = matches.reduce((best, match) => Math.max(best, match.confidence), 0);
    const matchesByCourse = new Map();
    for (const match of matches) {
      const isBelowCutoff = match.confidence < bestConfidence - MAXIMUM_CONFIDENCE_GAP;
      if (!isBelowCutoff && !matchesByCourse.has(match.course))
        matchesByCourse.set(match.course, match);
    }
    return [...matchesByCourse.values()];
  }

  return { matchTitles, vocabulary };
}
