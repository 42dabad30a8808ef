import { isDeepStrictEqual } from 'node:util';

import { formatCourseCode } from '@gradeline/domain/courseCodes';
import { formatCount } from '@gradeline/domain/formatting';
import { groupBy } from '@gradeline/domain/groupBy';

import { ImportError } from '../ImportError.js';
import { hashText } from '../catalog/ids.js';
import { sumBy } from '../collections.js';
import { MAXIMUM_BATCH_BYTES, MAXIMUM_DOCUMENT_BYTES } from '../limits.js';

import { calculateStorageSize } from './documentSize.js';
import { encodeSectionShards } from './sectionShards.js';

function diffDocuments(storedDocuments, documents, isEqual = isDeepStrictEqual) {
  const storedById = new Map(storedDocuments.map((document) => [document.id, document]));
  const ids = new Set(documents.map((document) => document.id));
  return {
    added: documents.filter((document) => !storedById.has(document.id)),
    changed: documents.filter(
      (document) => storedById.has(document.id) && !isEqual(storedById.get(document.id), document),
    ),
    removed: storedDocuments.filter((document) => !ids.has(document.id)),
  };
}

function findOversizeProblems(name, documents, byteLimit) {
  const byteCount = sumBy(documents, calculateStorageSize);
  return byteCount > byteLimit
    ? [`${name} needs ${formatCount(byteCount)} bytes; the limit is ${formatCount(byteLimit)}`]
    : [];
}

function assertWritable(catalog, terms) {
  const problems = [
    ...terms.flatMap(({ termLabel, added, changed }) =>
      findOversizeProblems(`Term ${termLabel}`, [...added, ...changed], MAXIMUM_BATCH_BYTES),
    ),
    ...catalog.courses.flatMap((course) =>
      findOversizeProblems(`Course ${formatCourseCode(course)}`, [course], MAXIMUM_DOCUMENT_BYTES),
    ),
    ...findOversizeProblems('The department list', catalog.departments, MAXIMUM_DOCUMENT_BYTES),
  ];
  if (catalog.courses.length === 0) problems.push('No course has enough students to be published');
  if (problems.length > 0) throw new ImportError(problems);
}

/**
 * Compares the new state with the stored one, and refuses what Firestore would reject midway.
 * Returns `{ added, changed, removed }` for `courses`, `instructors` and each of `terms`.
 */
export function planChanges({ stored, records, catalog, instructors }) {
  const sectionsByTerm = groupBy(records.sections, (section) => section.termLabel);
  const storedShardsByTerm = groupBy(stored.sectionShards, (shard) => shard.termLabel);
  const terms = records.termLabels.map((termLabel) => ({
    termLabel,
    ...diffDocuments(
      storedShardsByTerm.get(termLabel) ?? [],
      encodeSectionShards(catalog.school.id, termLabel, sectionsByTerm.get(termLabel) ?? []),
    ),
  }));
  assertWritable(catalog, terms);
  return {
    terms,
    instructors: diffDocuments(stored.instructors, instructors),
    courses: diffDocuments(
      stored.courses,
      catalog.courses,
      (storedCourse, course) => storedCourse.contentHash === course.contentHash,
    ),
  };
}

/** Adds contentHash, which lets the next import skip a course without reading all of it. */
export function addContentHash(course) {
  return { ...course, contentHash: hashText(JSON.stringify(course)) };
}
