import { compareStrings, normalizeCourseCode } from '@gradeline/domain/courseCodes';
import { calculateWholeLetterGpa, combineGpas } from '@gradeline/domain/gpa';
import { countGraded, MINIMUM_GROUP_SIZE, sumCounts } from '@gradeline/domain/gradeCounts';
import { getTermOrdinal } from '@gradeline/domain/terms';

import { maxBy, memoize } from '../collections.js';

import { chooseTitle } from './chooseTitle.js';
import { mergeSmallSections } from './mergeSmallSections.js';

const getOrdinal = memoize(getTermOrdinal);

// A fixed order makes the groups and their floating-point sums independent of row order.
function compareSections(first, second) {
  return (
    getOrdinal(first.termLabel) - getOrdinal(second.termLabel) ||
    compareStrings(first.instructor ?? '', second.instructor ?? '') ||
    (first.publishedGpa ?? -1) - (second.publishedGpa ?? -1) ||
    first.a - second.a ||
    first.b - second.b ||
    first.c - second.c ||
    first.d - second.d ||
    first.f - second.f
  );
}

function resolveSection(section, instructorsBySpelling, hasGpa) {
  const { termLabel, publishedGpa, a, b, c, d, f, other } = section;
  return {
    termLabel,
    instructorId: instructorsBySpelling.get(section.instructor)?.id ?? null,
    gpa: hasGpa ? (publishedGpa ?? calculateWholeLetterGpa(section)) : null,
    gpaSource: publishedGpa === null ? 'computed' : 'published',
    a,
    b,
    c,
    d,
    f,
    other,
  };
}

// An instructor who appears only in mixed groups is left out: the name would point to a small section.
function listInstructors(sections, gradeGroups, instructorsBySpelling) {
  const publishedIds = new Set(gradeGroups.map((group) => group.instructorId));
  return [...new Set(sections.map((section) => instructorsBySpelling.get(section.instructor)))]
    .filter((instructor) => instructor && publishedIds.has(instructor.id))
    .map(({ id, displayName }) => ({ id, displayName }))
    .sort((first, second) => compareStrings(first.displayName, second.displayName));
}

/** Returns the course document for one course's sections, or null when it is too small to list. */
export function buildCourse({
  id,
  dept,
  deptName,
  sections: unsortedSections,
  instructorsBySpelling,
  profile,
}) {
  const sourceTotal = sumCounts(unsortedSections);
  const sourceGradedCount = countGraded(sourceTotal);
  if (Math.max(sourceGradedCount, sourceTotal.other) < MINIMUM_GROUP_SIZE) return null;

  const sections = unsortedSections.toSorted(compareSections);
  const gradeGroups = mergeSmallSections(
    sections.map((section) => resolveSection(section, instructorsBySpelling, profile.hasGpa)),
  ).sort((first, second) => getOrdinal(first.coveredTerms[0]) - getOrdinal(second.coveredTerms[0]));
  const total = sumCounts(gradeGroups);
  const { number } = maxBy(sections, (section) => section.number.length);
  return {
    id,
    schoolId: profile.id,
    dept,
    deptName,
    number,
    codeNormalized: normalizeCourseCode({ dept, number }),
    ...chooseTitle(sections),
    lastTerm: maxBy(
      gradeGroups.map((group) => group.coveredTerms.at(-1)),
      getOrdinal,
    ),
    popularityRank: null,
    hasTooFewGraded: sourceGradedCount > 0 && sourceGradedCount < MINIMUM_GROUP_SIZE,
    totalGraded: countGraded(total),
    ...total,
    ...combineGpas(gradeGroups),
    instructors: listInstructors(sections, gradeGroups, instructorsBySpelling),
    gradeGroups,
  };
}
