import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import * as v from 'valibot';

import { CACHE_BUDGET_BYTES, MAXIMUM_ENTRY_BYTES, createDocumentCache } from '../documentCache.js';

// Three of these fit the budget and four do not.
const LARGE_TEXT = 'x'.repeat(CACHE_BUDGET_BYTES * 0.3);

function createCache(savedKey) {
  return createDocumentCache({ getRetentionPriority: (key) => (key === savedKey ? 1 : 0) });
}

async function writeLargeEntries(cache, names) {
  for (const name of names) await cache.write(`cache/${name}`, LARGE_TEXT);
}

async function listCachedKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache/'));
}

test('reads a document that an earlier launch wrote', async () => {
  await createCache().write('cache/a', 'text');

  expect(await createCache().read('cache/a', v.string())).toBe('text');
});

test.each([
  ['truncated JSON', '{"version":1,"val'],
  ['another shape', '{"version":1,"value":7}'],
  ['an unknown format version', '{"version":99,"value":"text"}'],
])('treats an entry with %s as absent', async (_, storedText) => {
  await AsyncStorage.setItem('cache/a', storedText);

  expect(await createCache().read('cache/a', v.string())).toBeNull();
});

test('evicts the least recently written entry', async () => {
  await writeLargeEntries(createCache(), ['a', 'b', 'c', 'a', 'd']);

  expect((await listCachedKeys()).sort()).toEqual(['cache/a', 'cache/c', 'cache/d']);
});

test('evicts a high-priority entry last', async () => {
  await writeLargeEntries(createCache('cache/a'), ['a', 'b', 'c', 'd', 'e']);

  expect((await listCachedKeys()).sort()).toEqual(['cache/a', 'cache/d', 'cache/e']);
});

test('refuses an entry that Android could not read back', async () => {
  const threeByteText = '語'.repeat(MAXIMUM_ENTRY_BYTES / 3);

  expect(await createCache().write('cache/a', threeByteText)).toBe(false);
});

test('keeps existing entries when the manifest is corrupt', async () => {
  await createCache().write('cache/a', 'text');
  await AsyncStorage.setItem('cacheManifest', 'not JSON');

  await createCache().write('cache/b', 'text');

  expect(await listCachedKeys()).toEqual(['cache/a', 'cache/b']);
});

test('writes again after a write failed on a full disk', async () => {
  const cache = createCache();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  const outcomes = [await cache.write('cache/a', 'text'), await cache.write('cache/a', 'text')];

  expect(outcomes).toEqual([false, true]);
});

test('stays within the budget for any concurrent writes', async () => {
  const writesArbitrary = fc.array(
    fc.record({ name: fc.nat(9), length: fc.nat(MAXIMUM_ENTRY_BYTES) }),
    { minLength: 8, maxLength: 10 },
  );
  await fc.assert(
    fc.asyncProperty(writesArbitrary, async (writes) => {
      const cache = createCache();
      await Promise.all(
        writes.map(({ name, length }) => cache.write(`cache/${name}`, 'x'.repeat(length))),
      );

      const entries = await AsyncStorage.multiGet(await listCachedKeys());
      expect(entries.reduce((total, [, text]) => total + text.length, 0)).toBeLessThanOrEqual(
        CACHE_BUDGET_BYTES,
      );
    }),
    { numRuns: 10 },
  );
});
