import { createHash } from 'node:crypto';

import { compareCourseCodes } from '@gradeline/domain/courseCodes';

/** Half of Firestore's 1 MiB document limit. */
export const MAXIMUM_SHARD_BYTES = 512 * 1024;

/** The fields of a search result. A course is stored as an array in this order, at half the size. */
const RESULT_FIELDS = [
  'id',
  'dept',
  'number',
  'title',
  'hasVaryingTopics',
  'hasTooFewGraded',
  'totalGraded',
  'lastTerm',
  'a',
  'b',
  'c',
  'd',
  'f',
  'other',
];

function encodeCourse(course) {
  return RESULT_FIELDS.map((field) => course[field]);
}

function decodeCourse(row) {
  const course = {};
  RESULT_FIELDS.forEach((field, index) => {
    course[field] = row[index];
  });
  return course;
}

/** Returns JSON arrays of consecutive entries, each of at most MAXIMUM_SHARD_BYTES. */
function packShards(entries) {
  const bracketBytes = '[]'.length;
  const shardEntries = [[]];
  let shardBytes = bracketBytes;
  for (const entry of entries) {
    const entryBytes = Buffer.byteLength(`${JSON.stringify(entry)},`);
    if (shardBytes + entryBytes > MAXIMUM_SHARD_BYTES) {
      shardEntries.push([]);
      shardBytes = bracketBytes;
    }
    shardEntries.at(-1).push(entry);
    shardBytes += entryBytes;
  }
  return shardEntries.map((shard) => JSON.stringify(shard));
}

/**
 * Returns `{ version, shards: string[] }`, where version is a hash of the shards. Shards hold no
 * tokens, so the matching rules can change without a new import.
 */
export function buildSearchIndex({ departments, courses }) {
  const shards = packShards([
    ...departments.map(({ dept, name }) => ({ dept, name })),
    ...courses.toSorted(compareCourseCodes).map(encodeCourse),
  ]);
  const version = createHash('sha256').update(shards.join('')).digest('hex').slice(0, 20);
  return { version, shards };
}

/** Inverse of buildSearchIndex: returns `{ departments, courses }` with courses in catalog order. */
export function parseShards(shards) {
  const entries = [].concat(...shards.map((shard) => JSON.parse(shard)));
  return {
    departments: entries.filter((entry) => !Array.isArray(entry)),
    courses: entries.filter(Array.isArray).map(decodeCourse),
  };
}
