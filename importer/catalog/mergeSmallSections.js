import { combineGpas } from '@gradeline/domain/gpa';
import { countGraded, MINIMUM_GROUP_SIZE, sumCounts } from '@gradeline/domain/gradeCounts';
import { groupBy } from '@gradeline/domain/groupBy';
import { compareTermLabels, parseTermLabel } from '@gradeline/domain/terms';

import { maxBy, memoize, sumBy } from '../collections.js';

const getTerm = (section) => section.termLabel;
const getInstructor = (section) => section.instructorId;
const parseTerm = memoize(parseTermLabel);

const poolByTerm = (sections) => [...groupBy(sections, getTerm).values()];
const poolByInstructor = (sections) => [...groupBy(sections, getInstructor).values()];
const poolByTermAndInstructor = (sections) => poolByTerm(sections).flatMap(poolByInstructor);

function isLargeEnough(sections) {
  return sumBy(sections, countGraded) >= MINIMUM_GROUP_SIZE;
}

function isUniform(sections, getKey) {
  return sections.every((section) => getKey(section) === getKey(sections[0]));
}

/** Counts the graded students whose term is lost, plus those whose instructor is lost. */
function countLostAttributes(sections) {
  const lostAttributeCount = [getTerm, getInstructor].filter(
    (getKey) => !isUniform(sections, getKey),
  ).length;
  return lostAttributeCount * sumBy(sections, countGraded);
}

function partitionGradedSections(sections) {
  const pools = [];
  let remainder = sections;
  for (const createPools of [poolByTermAndInstructor, poolByInstructor, poolByTerm]) {
    const candidates = createPools(remainder);
    remainder = [];
    for (const pool of candidates) {
      if (isLargeEnough(pool)) pools.push(pool);
      else remainder.push(...pool);
    }
  }
  if (isLargeEnough(remainder)) {
    pools.push(remainder);
  } else if (remainder.length > 0) {
    const cheapestPool = maxBy(
      pools,
      (pool) => countLostAttributes(pool) - countLostAttributes([...pool, ...remainder]),
    );
    cheapestPool.push(...remainder);
  }
  return pools;
}

function createGradeGroup(sections) {
  const coveredTerms = isUniform(sections, getTerm)
    ? [sections[0].termLabel]
    : [...new Set(sections.map(getTerm))].sort(compareTermLabels);
  const { term = null, year = null } = coveredTerms.length === 1 ? parseTerm(coveredTerms[0]) : {};
  const hasMixedInstructors = !isUniform(sections, getInstructor);
  const { a, b, c, d, f, other } = sumCounts(sections);
  const { gpa, gpaSource } = combineGpas(sections);
  return {
    term,
    year,
    coveredTerms,
    instructorId: hasMixedInstructors ? null : sections[0].instructorId,
    hasMixedInstructors,
    sectionCount: sections.length,
    a,
    b,
    c,
    d,
    f,
    other,
    gpa,
    gpaSource,
  };
}

/**
 * Partitions one course's sections into grade groups of 0, or at least MINIMUM_GROUP_SIZE, graded
 * students. A section is `{ termLabel, instructorId, gpa, gpaSource, a, b, c, d, f, other }`.
 * When the whole course has too few graded students, only its `other` marks are returned.
 */
export function mergeSmallSections(sections) {
  const publishableSections = isLargeEnough(sections)
    ? sections
    : sections.map((section) => ({ ...section, a: 0, b: 0, c: 0, d: 0, f: 0 }));
  const gradedSections = publishableSections.filter((section) => countGraded(section) > 0);
  const ungradedSections = publishableSections.filter(
    (section) => countGraded(section) === 0 && section.other > 0,
  );
  return [...partitionGradedSections(gradedSections), ...poolByTerm(ungradedSections)].map(
    createGradeGroup,
  );
}
