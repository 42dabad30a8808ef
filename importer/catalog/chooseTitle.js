import { compareStrings, normalizeCourseCode } from '@gradeline/domain/courseCodes';
import { countGraded } from '@gradeline/domain/gradeCounts';
import { groupBy } from '@gradeline/domain/groupBy';

import { maxBy, sumBy } from '../collections.js';
import { countStudents } from '../sections.js';

// A special section of an ordinary course, or a renamed course, is not a topics course.
const MINIMUM_OTHER_TITLE_SHARE = 0.2;
const MINIMUM_ROTATING_TITLE_COUNT = 3;
const FILLER_WORDS = ['and', 'for', 'in', 'of', 'the', 'to'];

// A final single letter labels a cohort, as in "Auditing A" and "Auditing B".
function splitTitle(title) {
  const words = title
    .toLowerCase()
    .replace(/(?<=\S{2}) [a-h]$/, '')
    .match(/[\p{L}\d]+/gu);
  return (words ?? []).filter((word) => !FILLER_WORDS.includes(word));
}

/** Returns true when shortWord is word with letters left out, as "actg" is of "accounting". */
function isContractionOf(shortWord, word) {
  let matchCount = 0;
  for (const letter of word) if (letter === shortWord[matchCount]) matchCount += 1;
  return shortWord[0] === word[0] && matchCount === shortWord.length;
}

function isSameTopic(firstWords, secondWords) {
  return (
    firstWords.length === secondWords.length &&
    firstWords.every(
      (word, index) =>
        isContractionOf(word, secondWords[index]) || isContractionOf(secondWords[index], word),
    )
  );
}

/** Returns the term's most-graded title with its number of students. */
function findLeadingTitle(termSections) {
  const candidates = [...groupBy(termSections, (section) => section.title)]
    .map(([title, sections]) => ({
      title,
      gradedCount: sumBy(sections, countGraded),
      studentCount: sumBy(sections, countStudents),
    }))
    .sort(
      (first, second) =>
        second.studentCount - first.studentCount || compareStrings(first.title, second.title),
    );
  const { title } = maxBy(candidates, (candidate) => candidate.gradedCount);
  const words = splitTitle(title);
  const variants = candidates.filter((candidate) =>
    isSameTopic(splitTitle(candidate.title), words),
  );
  return { title, words, studentCount: sumBy(variants, (variant) => variant.studentCount) };
}

/** Returns `{ title, hasVaryingTopics }` for one course's sections in chronological order. */
export function chooseTitle(sections) {
  const code = normalizeCourseCode(sections[0]);
  const titles = [...new Set(sections.map((section) => section.title))].filter(
    (title) => title !== null && title.replaceAll(' ', '').toUpperCase() !== code,
  );
  if (titles.length <= 1) return { title: titles[0] ?? null, hasVaryingTopics: false };

  const titleSet = new Set(titles);
  const titledSections = sections.filter((section) => titleSet.has(section.title));
  const leadingTitles = [...groupBy(titledSections, (section) => section.termLabel).values()].map(
    findLeadingTitle,
  );
  const leadingShare =
    sumBy(leadingTitles, (leading) => leading.studentCount) / sumBy(titledSections, countStudents);
  const leadingTitleCount = leadingTitles.filter(({ words }, index) =>
    leadingTitles.slice(0, index).every((earlier) => !isSameTopic(earlier.words, words)),
  ).length;
  const rotatesByTerm =
    leadingTitleCount >= MINIMUM_ROTATING_TITLE_COUNT &&
    leadingTitleCount > leadingTitles.length / 2;
  return {
    title: leadingTitles.at(-1).title,
    hasVaryingTopics: rotatesByTerm || 1 - leadingShare >= MINIMUM_OTHER_TITLE_SHARE,
  };
}
