import { readFile } from 'node:fs/promises';

import { jest } from '@jest/globals';
import { Query } from 'firebase-admin/firestore';

import { createFakeReceipt } from '../../testing/server/createFakeReceipt.js';
import { createTestServer, setUpTestFirestore } from '../../testing/server/testServer.js';

const firestore = setUpTestFirestore('demo-indexes');
const { indexes, fieldOverrides } = JSON.parse(
  await readFile(new URL('../../firestore.indexes.json', import.meta.url), 'utf8'),
);

/** Returns the index that a structured query needs: its filter fields, then its sort fields. */
function deriveIndex({ from, where, orderBy = [] }) {
  const filters = where.compositeFilter?.filters ?? [where];
  const fields = [
    ...filters.map(({ fieldFilter }) => ({ ...fieldFilter.field, order: 'ASCENDING' })),
    ...orderBy.map(({ field, direction }) => ({ ...field, order: direction })),
  ];
  return { collectionGroup: from[0].collectionId, queryScope: 'COLLECTION', fields };
}

// The emulator runs any query, while production refuses one that has no index.
test('declares exactly the composite indexes that the functions query', async () => {
  const toProto = jest.spyOn(Query.prototype, 'toProto');
  const install = createTestServer(firestore).createInstall();
  await install.search();
  await install.sync(createFakeReceipt());
  await install.requestDeletion();

  const compositeIndexes = toProto.mock.results
    .map(({ value }) => deriveIndex(value.structuredQuery))
    .filter(({ fields }) => fields.length > 1);

  expect(indexes).toEqual(expect.arrayContaining(compositeIndexes));
  expect(compositeIndexes).toEqual(expect.arrayContaining(indexes));
});

test('only usage rows expire by TTL', () => {
  expect(fieldOverrides.filter(({ ttl }) => ttl)).toMatchObject([
    { collectionGroup: 'searchUsage', fieldPath: 'expiresAt' },
  ]);
});

test.each([
  ['courses', 'gradeGroups'],
  ['courses', 'instructors'],
  ['popularSubjects', 'departments'],
  ['searchIndexes', 'data'],
  ['sections', 'sectionsJson'],
  ['entitlements', 'receipt'],
])('exempts the large field %s.%s from indexing', (collectionGroup, fieldPath) => {
  expect(fieldOverrides).toContainEqual({ collectionGroup, fieldPath, indexes: [] });
});
