import { createHash } from 'node:crypto';

import { compareCourseCodes } from '@gradeline/domain/courseCodes';
import { createCounts } from '@gradeline/domain/gradeCounts';

/** Half of Firestore's 1 MiB document limit. */
export const MAXIMUM_SHARD_BYTES = 512 * 1024;

function createSearchResult(course) {
  const { id, dept, number, title, hasVaryingTopics, hasTooFewGraded, totalGraded, lastTerm } =
    course;
  return {
    id,
    dept,
    number,
    title,
    hasVaryingTopics,
    hasTooFewGraded,
    totalGraded,
    lastTerm,
    ...createCounts(course),
  };
}

function packShards(entries) {
  const shardLines = [[]];
  let shardBytes = 0;
  for (const entry of entries) {
    const line = JSON.stringify(entry);
    const lineBytes = Buffer.byteLength(line) + 1;
    if (shardBytes + lineBytes > MAXIMUM_SHARD_BYTES) {
      shardLines.push([]);
      shardBytes = 0;
    }
    shardLines.at(-1).push(line);
    shardBytes += lineBytes;
  }
  return shardLines.map((lines) => lines.join(','));
}

/**
 * Returns `{ version, shards: string[] }`, where version is a hash of the shards. Shards hold no
 * tokens, so the matching rules can change without a new import.
 */
export function buildSearchIndex({ departments, courses }) {
  const shards = packShards([
    ...departments.map(({ dept, name }) => ({ department: { dept, name } })),
    ...courses.toSorted(compareCourseCodes).map(createSearchResult),
  ]);
  const version = createHash('sha256').update(shards.join('\n')).digest('hex').slice(0, 20);
  return { version, shards };
}

/** Inverse of buildSearchIndex: returns `{ departments, courses }` with courses in catalog order. */
export function parseShards(shards) {
  const entries = shards.flatMap((shard) => JSON.parse(`[${shard}]`));
  return {
    departments: entries.filter((entry) => entry.department).map((entry) => entry.department),
    courses: entries.filter((entry) => !entry.department),
  };
}
