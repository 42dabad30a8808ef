import { parseCourseNumber } from '@gradeline/domain/courseCodes';

import { appendToGroup } from './groups.js';
import { GENERIC_WORDS, OPTIONAL_WORDS } from './lexicon.js';
import { removeFillerWords, splitWords } from './tokenize.js';
import { createVocabulary } from './vocabulary.js';

const SEQUENCE_SUFFIXES = ['A', 'B', 'C', 'D'];

export function isSequenceNumber(word) {
  return /^\d$/.test(word);
}

/** True for a word that can identify a subject, unlike "intro" and "2". */
export function isSubjectWord(word) {
  return !GENERIC_WORDS.has(word) && !OPTIONAL_WORDS.has(word) && !isSequenceNumber(word);
}

/** Returns the title and, when words are joined as in "GameDesign", a copy with them apart. */
function listSpellings(title) {
  const spacedTitle = title.replace(/(?<=[a-z])(?=[A-Z])/g, ' ');
  return spacedTitle === title ? [title] : [title, spacedTitle];
}

/** Returns the position in a sequence of a course whose title has none: "Calculus" 1B is "2". */
export function inferSequenceNumber(course, title) {
  if (title.words.some(isSequenceNumber)) return null;
  const { value, suffix } = parseCourseNumber(course.number);
  const suffixIndex = SEQUENCE_SUFFIXES.indexOf(suffix[0]);
  const isFirstPart = (other) => other.dept === course.dept && other.number.includes(`${value}A`);
  return suffixIndex > 0 && title.courses.some(isFirstPart) ? `${suffixIndex + 1}` : '1';
}

function createTitle(spelling, courses) {
  const allWords = splitWords(spelling);
  return { allWords, words: removeFillerWords(allWords), courses };
}

/** Builds an inverted index from words to titles. Courses with one title share an entry. */
export function createTitleIndex(courses) {
  const coursesByTitle = new Map();
  for (const course of courses) {
    if (course.title) appendToGroup(coursesByTitle, course.title, course);
  }
  const titlesByWord = new Map();
  for (const [titleText, sameTitleCourses] of coursesByTitle) {
    for (const spelling of listSpellings(titleText)) {
      const title = createTitle(spelling, sameTitleCourses);
      for (const word of title.words) appendToGroup(titlesByWord, word, title);
    }
  }
  return { titlesByWord, vocabulary: createVocabulary(new Set(titlesByWord.keys())) };
}
