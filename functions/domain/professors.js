import { collectTerms, hasLetterGrades, summarizeGroups } from './gradeSummary.js';
import { groupBy } from './groupBy.js';
import { getTermOrdinal } from './terms.js';

const UNLISTED_INSTRUCTOR_NAME = 'Instructor not listed';

/** Lower case without accents, so that "munoz" finds and sorts with "Muñoz". */
function normalizeName(name) {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns a Map from each instructor id, null included, to the last term that they taught. */
function findLastTerms(groups) {
  const ordinals = new Map(
    [...collectTerms(groups)].map((label) => [label, getTermOrdinal(label)]),
  );
  const lastTerms = new Map();
  for (const { instructorId, hasMixedInstructors, coveredTerms } of groups) {
    if (hasMixedInstructors) continue;
    for (const termLabel of coveredTerms) {
      const lastOrdinal = ordinals.get(lastTerms.get(instructorId)) ?? 0;
      if (ordinals.get(termLabel) > lastOrdinal) lastTerms.set(instructorId, termLabel);
    }
  }
  return lastTerms;
}

/**
 * Splits some of a course's groups by professor. A row is a summary with `id`, `name` and
 * `lastTerm`, which is that of the whole course whatever the groups.
 * `unlisted` is the row of sections with no instructor, or null. `remainder` summarizes the rest:
 * groups with mixed instructors, and instructors who gave no letter grade.
 */
export function summarizeProfessors(groups, { instructors, gradeGroups }, school) {
  const lastTerms = findLastTerms(gradeGroups);
  const namesById = new Map(instructors.map(({ id, displayName }) => [id, displayName]));
  const remainingGroups = groups.filter((group) => group.hasMixedInstructors);
  const groupsByInstructor = groupBy(
    groups.filter((group) => !group.hasMixedInstructors),
    (group) => group.instructorId,
  );

  const rows = [];
  for (const [id, ownGroups] of groupsByInstructor) {
    if (ownGroups.some(hasLetterGrades)) {
      rows.push({
        id,
        name: id === null ? UNLISTED_INSTRUCTOR_NAME : namesById.get(id),
        lastTerm: lastTerms.get(id),
        ...summarizeGroups(ownGroups, school),
      });
    } else {
      remainingGroups.push(...ownGroups);
    }
  }
  return {
    professors: rows.filter((row) => row.id !== null),
    unlisted: rows.find((row) => row.id === null) ?? null,
    remainder: summarizeGroups(remainingGroups, school),
  };
}

export const PROFESSOR_SORT_OPTIONS = [
  { value: 'recent', label: 'Most recent' },
  { value: 'aRate', label: 'A rate' },
  { value: 'students', label: 'Most students' },
  { value: 'name', label: 'Name' },
];

// Each function returns the ascending sort keys of a row. The name breaks the remaining ties.
const SORT_KEY_GETTERS = {
  recent: (row) => [-getTermOrdinal(row.lastTerm), -row.gradedCount],
  aRate: (row) => [Number(row.isSmallSample), -row.aRate, -row.gradedCount],
  students: (row) => [-row.gradedCount],
  name: () => [],
};

function compareKeys(firstKeys, secondKeys) {
  const index = firstKeys.findIndex((key, keyIndex) => key !== secondKeys[keyIndex]);
  if (index === -1) return 0;
  return firstKeys[index] < secondKeys[index] ? -1 : 1;
}

/** Returns a sorted copy. `sortOrder` is a value of PROFESSOR_SORT_OPTIONS. */
export function sortProfessors(professors, sortOrder) {
  return professors
    .map((row) => ({ row, keys: [...SORT_KEY_GETTERS[sortOrder](row), normalizeName(row.name)] }))
    .sort((first, second) => compareKeys(first.keys, second.keys))
    .map(({ row }) => row);
}

/** Keeps the professors whose name holds every word of `text`, in any order. */
export function filterProfessors(professors, text) {
  const words = normalizeName(text)
    .split(/[\s,.]+/)
    .filter(Boolean);
  return professors.filter((row) => words.every((word) => normalizeName(row.name).includes(word)));
}
