import { compareStrings } from '@gradeline/domain/courseCodes';
import { groupBy } from '@gradeline/domain/groupBy';

import { maxBy } from '../collections.js';

import { chooseSpelling } from './chooseSpelling.js';
import { hashText } from './ids.js';
import { isAbbreviationOf, parseInstructorName, splitWords } from './instructorNames.js';

const PLACEHOLDER_NAMES = [
  'Staff',
  'The Staff',
  'Faculty',
  'Instructor',
  'TBA',
  'TBD',
  'To Be Announced',
  'To Be Determined',
  'Unassigned',
  'Unknown',
  'None',
  'Null',
  'N/A',
  'Not Listed',
  'Instructor Not Listed',
];

// Word order and repetition are ignored, so "Staff, The" and "TBA, TBA" match too.
function getPlaceholderKey(spelling) {
  return [...new Set(splitWords(spelling))].sort().join(' ');
}

/** Returns one name per key, each with all of its spellings. */
function parseNames(spellings) {
  const parsedNames = spellings.map((spelling) => ({
    spelling,
    ...parseInstructorName(spelling),
  }));
  return [...groupBy(parsedNames, (name) => name.key).values()].map((variants) => ({
    // "Wei-Lun" shows that "Lun" in "Wei Lun" is not a middle name.
    ...maxBy(variants, (variant) => -variant.middleNames.length),
    spellings: variants.map((variant) => variant.spelling),
  }));
}

/** Groups names by person. A name that abbreviates two different names stays separate. */
function clusterNames(names) {
  const findFullerNames = (name) =>
    names.filter((other) => other !== name && isAbbreviationOf(name, other));
  return groupBy(names, (name) => {
    const fullestNames = findFullerNames(name).filter(
      (fullerName) => findFullerNames(fullerName).length === 0,
    );
    return fullestNames.length === 1 ? fullestNames[0] : name;
  });
}

/**
 * Returns the stored instructor that a cluster continues: the one first stored under one of its
 * names or, when a corrected file dropped that name, under a longer or shorter form of it.
 */
function findStoredInstructor({ fullestName, cluster, sameBaseKeyNames, storedNames }) {
  const isCompatible = (stored, name) =>
    isAbbreviationOf(stored, name) || isAbbreviationOf(name, stored);
  return (
    storedNames.byKey.get(fullestName.key) ??
    cluster.map((name) => storedNames.byKey.get(name.key)).find(Boolean) ??
    (storedNames.droppedByBaseKey.get(fullestName.baseKey) ?? []).find((stored) =>
      sameBaseKeyNames.every((name) => isCompatible(stored, name) === cluster.includes(name)),
    )
  );
}

function indexStoredNames(storedInstructors, currentNames) {
  const currentKeys = new Set(currentNames.map((name) => name.key));
  const names = storedInstructors.map(({ id, originalName }) => ({
    id,
    originalName,
    ...parseInstructorName(originalName),
  }));
  return {
    byKey: new Map(names.map((name) => [name.key, name])),
    droppedByBaseKey: groupBy(
      names.filter((name) => !currentKeys.has(name.key)),
      (name) => name.baseKey,
    ),
  };
}

/**
 * Merges the instructor spellings of one department. Returns a Map from spelling to
 * `{ id, schoolId, dept, displayName, originalName }`; placeholder names are absent from it.
 * originalName is the spelling from which the id was derived, and never changes.
 */
export function resolveInstructors({ dept, spellings, storedInstructors, profile }) {
  const placeholderKeys = new Set(
    ['', ...PLACEHOLDER_NAMES, ...profile.placeholderInstructors].map(getPlaceholderKey),
  );
  const realSpellings = [...spellings]
    .filter((spelling) => !placeholderKeys.has(getPlaceholderKey(spelling)))
    .sort(compareStrings);
  const names = parseNames(realSpellings);
  const storedNames = indexStoredNames(storedInstructors, names);
  const instructorsBySpelling = new Map();
  for (const sameBaseKeyNames of groupBy(names, (name) => name.baseKey).values()) {
    for (const [fullestName, cluster] of clusterNames(sameBaseKeyNames)) {
      const stored = findStoredInstructor({ fullestName, cluster, sameBaseKeyNames, storedNames });
      const instructor = {
        id: stored?.id ?? hashText(`${profile.id}\t${dept}\t${fullestName.key}`),
        schoolId: profile.id,
        dept,
        displayName: chooseSpelling(fullestName.spellings),
        originalName: stored?.originalName ?? fullestName.spelling,
      };
      for (const spelling of cluster.flatMap((name) => name.spellings)) {
        instructorsBySpelling.set(spelling, instructor);
      }
    }
  }
  return instructorsBySpelling;
}
