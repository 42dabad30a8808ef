import { jest } from '@jest/globals';

import { createSearchCatalog } from '../../../testing/searchFixtures.js';
import { setUpTestFirestore } from '../../../testing/server/testServer.js';
import { buildSearchIndex } from '../buildSearchIndex.js';
import { createCourseSearch } from '../courseSearch.js';
import {
  deleteStaleSearchIndexes,
  readSearchIndex,
  writeSearchIndex,
} from '../searchIndexStore.js';

const firestore = setUpTestFirestore('demo-course-search');

async function publishSchool(schoolId, title) {
  const index = buildSearchIndex(createSearchCatalog([['MATH', '140', title]]));
  const searchIndex = await writeSearchIndex(firestore, schoolId, index);
  await firestore.collection('schools').doc(schoolId).set({ searchIndex });
  await deleteStaleSearchIndexes(firestore, schoolId, searchIndex.version);
  return searchIndex;
}

/** Returns a search whose shard reads pass through the mock readShards. */
function createObservedSearch(options) {
  const readShards = jest.fn((...references) => firestore.getAll(...references));
  const searchSchool = createCourseSearch({
    firestore: { collection: (id) => firestore.collection(id), getAll: readShards },
    ...options,
  });
  const findTitle = async (schoolId) => (await searchSchool(schoolId, 'math 140')).results[0].title;
  return { findTitle, readShards };
}

describe('createCourseSearch', () => {
  test('returns null for an unknown school', async () => {
    expect(await createCourseSearch({ firestore })('unknown', 'math 140')).toBeNull();
  });

  test('loads an index once for concurrent and later calls', async () => {
    await publishSchool('concurrent', 'Calculus');
    const { findTitle, readShards } = createObservedSearch();

    await Promise.all(Array.from({ length: 5 }, () => findTitle('concurrent')));
    await findTitle('concurrent');

    expect(readShards).toHaveBeenCalledTimes(1);
  });

  test('serves a new import at the next call', async () => {
    await publishSchool('updated', 'Old title');
    const { findTitle } = createObservedSearch();
    await findTitle('updated');

    await publishSchool('updated', 'New title');

    expect(await findTitle('updated')).toBe('New title');
  });

  test('does not cache a failed load', async () => {
    await publishSchool('failing', 'Calculus');
    const { findTitle, readShards } = createObservedSearch();
    readShards.mockRejectedValueOnce(new Error('Firestore is unavailable'));

    await expect(findTitle('failing')).rejects.toThrow('Firestore is unavailable');
    expect(await findTitle('failing')).toBe('Calculus');
  });

  test('loads the new version when an import deletes the shards during a call', async () => {
    await publishSchool('racing', 'Old title');
    const { findTitle, readShards } = createObservedSearch();
    readShards.mockImplementationOnce(async (...references) => {
      await publishSchool('racing', 'New title');
      return firestore.getAll(...references);
    });

    expect(await findTitle('racing')).toBe('New title');
  });

  test('fails rather than search part of an index', async () => {
    const searchIndex = await publishSchool('partial', 'Calculus');
    await firestore.doc('schools/partial').set({ searchIndex: { ...searchIndex, shardCount: 2 } });

    await expect(createObservedSearch().findTitle('partial')).rejects.toThrow('missing shards');
  });

  test('evicts the least recently used index when the cache is full', async () => {
    await Promise.all([publishSchool('first', 'First'), publishSchool('second', 'Second')]);
    const { findTitle, readShards } = createObservedSearch({ maximumCachedShards: 1 });

    for (const schoolId of ['first', 'second', 'first']) await findTitle(schoolId);

    expect(readShards).toHaveBeenCalledTimes(3);
  });

  test('answers concurrent calls for more schools than the cache holds', async () => {
    const schoolIds = ['north', 'south', 'east'];
    await Promise.all(schoolIds.map((schoolId) => publishSchool(schoolId, schoolId)));
    const { findTitle } = createObservedSearch({ maximumCachedShards: 1 });

    expect(await Promise.all(schoolIds.map(findTitle))).toEqual(schoolIds);
  });
});

describe('searchIndexStore', () => {
  const index = { version: 'v1', shards: ['[1]', '[2]'] };

  test('writes nothing when the version is complete', async () => {
    const getUpdateTime = async () =>
      (await firestore.doc('searchIndexes/complete_v1_0').get()).updateTime;
    await writeSearchIndex(firestore, 'complete', index);
    const updateTime = await getUpdateTime();

    await writeSearchIndex(firestore, 'complete', { ...index, shards: ['[3]', '[4]'] });

    expect(await getUpdateTime()).toEqual(updateTime);
  });

  test('completes an interrupted write', async () => {
    await writeSearchIndex(firestore, 'interrupted', { ...index, shards: ['[1]'] });

    const searchIndex = await writeSearchIndex(firestore, 'interrupted', index);

    expect(await readSearchIndex(firestore, 'interrupted', searchIndex)).toEqual(index.shards);
  });

  test("deletes only the school's own stale versions", async () => {
    const searchIndex = await writeSearchIndex(firestore, 'stale', index);
    await writeSearchIndex(firestore, 'other', index);

    await deleteStaleSearchIndexes(firestore, 'stale', 'v2');

    expect(await readSearchIndex(firestore, 'stale', searchIndex)).toBeNull();
    expect(await readSearchIndex(firestore, 'other', searchIndex)).toEqual(index.shards);
  });
});
