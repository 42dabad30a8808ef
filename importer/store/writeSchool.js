import { isDeepStrictEqual } from 'node:util';

import { buildSearchIndex } from '../../functions/search/buildSearchIndex.js';
import {
  deleteStaleSearchIndexes,
  writeSearchIndex,
} from '../../functions/search/searchIndexStore.js';
import { MEBIBYTE } from '../limits.js';

import { calculateStorageSize } from './documentSize.js';

const BATCH_WRITE_COUNT = 400;
const BATCH_BYTES = 2 * MEBIBYTE;

function listUpserts(collection, { added, changed }) {
  return [...added, ...changed].map((data) => ({ path: `${collection}/${data.id}`, data }));
}

function listDeletes(collection, { removed }) {
  return removed.map(({ id }) => ({ path: `${collection}/${id}`, data: null }));
}

function splitIntoBatches(writes) {
  const batches = [];
  let byteCount = Infinity;
  for (const write of writes) {
    if (byteCount >= BATCH_BYTES || batches.at(-1).length >= BATCH_WRITE_COUNT) {
      batches.push([]);
      byteCount = 0;
    }
    batches.at(-1).push(write);
    byteCount += calculateStorageSize(write.data);
  }
  return batches;
}

// Committing one batch at a time paces the writes to what the database accepts.
async function commitBatches(firestore, batches, stage, onProgress) {
  for (const [index, writes] of batches.entries()) {
    if (writes.length === 0) continue;
    onProgress({ stage, completed: index, total: batches.length });
    const batch = firestore.batch();
    for (const { path, data } of writes) {
      if (data === null) batch.delete(firestore.doc(path));
      else batch.set(firestore.doc(path), data);
    }
    await batch.commit();
  }
}

/**
 * Applies the planned changes and returns the school document. The order keeps the app working
 * if the process is killed: each term is replaced atomically, a course exists before a search index
 * names it, and it is deleted only after the school points at an index without it.
 */
export async function writeSchool({ firestore, stored, catalog, changes, onProgress }) {
  const schoolId = catalog.school.id;
  const searchIndex = buildSearchIndex(catalog);
  const commitStage = (stage, batches) => commitBatches(firestore, batches, stage, onProgress);

  if (stored.isNew) {
    await firestore.doc(`importState/${schoolId}`).create({ courseIdKey: stored.courseIdKey });
  }
  await commitStage(
    'Writing sections',
    changes.terms.map((term) => [
      ...listUpserts('sections', term),
      ...listDeletes('sections', term),
    ]),
  );
  // Instructors are never deleted, so one who returns in a later import keeps the same id.
  await commitStage(
    'Writing instructors',
    splitIntoBatches(listUpserts('instructors', changes.instructors)),
  );
  await commitStage('Writing courses', splitIntoBatches(listUpserts('courses', changes.courses)));

  onProgress({ stage: 'Writing search index', completed: 0, total: 1 });
  const school = {
    ...catalog.school,
    searchIndex: await writeSearchIndex(firestore, schoolId, searchIndex),
  };
  const popularSubjects = { schoolId, departments: catalog.departments };
  const schoolWrites = [
    { path: `popularSubjects/${schoolId}`, data: popularSubjects, before: stored.popularSubjects },
    { path: `schools/${schoolId}`, data: school, before: stored.school },
  ].filter(({ data, before }) => !isDeepStrictEqual(data, before));
  await commitStage('Publishing school', [schoolWrites]);

  await deleteStaleSearchIndexes(firestore, schoolId, school.searchIndex.version);
  await commitStage('Removing courses', splitIntoBatches(listDeletes('courses', changes.courses)));
  return school;
}
