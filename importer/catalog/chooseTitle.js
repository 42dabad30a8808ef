import { normalizeCourseCode } from '@gradeline/domain/courseCodes';
import { countGraded } from '@gradeline/domain/gradeCounts';

import { compareStrings, groupBy, maxBy, sumBy } from '../collections.js';
import { countStudents } from '../sections.js';

// A special section of an ordinary course, or a renamed course, is not a topics course.
const MINIMUM_OTHER_TITLE_SHARE = 0.2;
const MINIMUM_ROTATING_TITLE_COUNT = 3;

// A final single letter labels a cohort, as in "Auditing A" and "Auditing B".
function normalizeTitle(title) {
  return title
    .toLowerCase()
    .replace(/(?<=\S{2}) [a-h]$/, '')
    .replaceAll('&', 'and')
    .replace(/[^\p{L}\d]/gu, '');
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
  const key = normalizeTitle(title);
  const variants = candidates.filter((candidate) => normalizeTitle(candidate.title) === key);
  return { title, key, studentCount: sumBy(variants, (variant) => variant.studentCount) };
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
  const leadingTitleCount = new Set(leadingTitles.map((leading) => leading.key)).size;
  const rotatesByTerm =
    leadingTitleCount >= MINIMUM_ROTATING_TITLE_COUNT &&
    leadingTitleCount > leadingTitles.length / 2;
  return {
    title: leadingTitles.at(-1).title,
    hasVaryingTopics: rotatesByTerm || 1 - leadingShare >= MINIMUM_OTHER_TITLE_SHARE,
  };
}
