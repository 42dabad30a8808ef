import { LRUCache } from 'lru-cache';

import { parseShards } from './buildSearchIndex.js';
import { createCourseMatcher } from './courseMatcher.js';
import { readSearchIndex } from './searchIndexStore.js';

const MAXIMUM_CACHED_SHARDS = 32;
const MAXIMUM_LOAD_ATTEMPTS = 3;

/**
 * Returns `async searchSchool(schoolId, query)`, which resolves to
 * `{ results, matchCount, suggestions }`, or to null when the school does not exist.
 */
export function createCourseSearch({ firestore, maximumCachedShards = MAXIMUM_CACHED_SHARDS }) {
  // fetch() shares one load among concurrent callers and stores neither a rejection nor undefined.
  const matcherCache = new LRUCache({
    maxSize: maximumCachedShards,
    // Eviction during a load must not fail the calls that await it.
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleMatcher, { context: { schoolId, searchIndex } }) {
      const shards = await readSearchIndex(firestore, schoolId, searchIndex);
      return shards === null ? undefined : createCourseMatcher(parseShards(shards));
    },
  });

  return async function searchSchool(schoolId, query) {
    // An import can delete the shards between the two reads. The school then names a newer version.
    for (let attempt = 1; attempt <= MAXIMUM_LOAD_ATTEMPTS; attempt += 1) {
      const schoolSnapshot = await firestore.collection('schools').doc(schoolId).get();
      if (!schoolSnapshot.exists) return null;

      const searchIndex = schoolSnapshot.get('searchIndex');
      const matchCourses = await matcherCache.fetch(`${schoolId}/${searchIndex.version}`, {
        context: { schoolId, searchIndex },
        size: Math.min(searchIndex.shardCount, maximumCachedShards),
      });
      if (matchCourses) return matchCourses(query);
    }
    throw new Error(`The search index of school "${schoolId}" has missing shards`);
  };
}
