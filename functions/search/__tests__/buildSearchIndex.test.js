import { createSearchCatalog } from '../../../testing/searchFixtures.js';
import { buildSearchIndex, MAXIMUM_SHARD_BYTES, parseShards } from '../buildSearchIndex.js';

const ROWS = [
  ['MATH', '140', 'Calculus I'],
  ['MATH', '141', 'Calculus II'],
];
const getVersion = (rows, names) => buildSearchIndex(createSearchCatalog(rows, names)).version;

test('gives the same version whatever the order of courses', () => {
  expect(getVersion(ROWS.toReversed())).toBe(getVersion(ROWS));
});

test('changes the version when a count changes', () => {
  expect(getVersion([ROWS[0], [...ROWS[1], { a: 11 }]])).not.toBe(getVersion(ROWS));
});

test('changes the version when a department name changes', () => {
  expect(getVersion(ROWS, { MATH: 'Mathematics' })).not.toBe(getVersion(ROWS));
});

describe('a large catalog with multi-byte titles', () => {
  const rows = Array.from({ length: 3000 }, (_, index) => [
    'JAPN',
    `${index}`,
    '日本語😀'.repeat(30),
  ]);
  const { shards } = buildSearchIndex(createSearchCatalog(rows));

  test('has shards within the byte limit', () => {
    expect(Math.max(...shards.map((shard) => Buffer.byteLength(shard)))).toBeLessThanOrEqual(
      MAXIMUM_SHARD_BYTES,
    );
  });

  test('keeps every course across shards', () => {
    expect(
      parseShards(shards).courses.map(({ dept, number, title }) => [dept, number, title]),
    ).toEqual(rows);
  });
});
