import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { CACHE_KEY_PREFIX } from './cacheKeys.js';
import { readEntry, serializeEntry, writeEntry } from './entries.js';

// AsyncStorage on Android holds 6 MB in all and cannot read an entry above about 2 MB.
export const CACHE_BUDGET_BYTES = 4_000_000;
export const MAXIMUM_ENTRY_BYTES = 1_500_000;

const MANIFEST_KEY = 'cacheManifest';
// Ordered from the least to the most recently written entry.
const manifestSchema = v.array(v.object({ key: v.string(), byteCount: v.number() }));

/** Returns an upper bound of the UTF-8 size: a non-ASCII UTF-16 code unit takes at most 3 bytes. */
function estimateByteCount(text) {
  const nonAsciiCount = text.match(/[\u0080-\uffff]/g)?.length ?? 0;
  return text.length + 2 * nonAsciiCount;
}

/** Returns the records that fit the budget, preferring a high priority and then a recent write. */
function selectRetainedRecords(manifest, getRetentionPriority) {
  const evictionOrder = manifest
    .map((record, index) => ({ record, index, priority: getRetentionPriority(record.key) }))
    .sort((first, second) => first.priority - second.priority || first.index - second.index);
  const evictedRecords = new Set();
  let totalByteCount = manifest.reduce((total, record) => total + record.byteCount, 0);
  for (const { record } of evictionOrder) {
    if (totalByteCount <= CACHE_BUDGET_BYTES) break;
    evictedRecords.add(record);
    totalByteCount -= record.byteCount;
  }
  return manifest.filter((record) => !evictedRecords.has(record));
}

async function readManifest() {
  return (await readEntry(MANIFEST_KEY, manifestSchema)) ?? measureStoredEntries();
}

async function listStoredKeys() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX));
}

/** Rebuilds an absent or corrupt manifest, so that its loss does not lose the entries. */
async function measureStoredEntries() {
  const entries = await AsyncStorage.multiGet(await listStoredKeys());
  return entries.map(([key, text]) => ({ key, byteCount: estimateByteCount(text ?? '') }));
}

/** Deletes the entries that `manifest` does not list, then stores it. */
async function applyManifest(manifest) {
  const retainedKeys = new Set(manifest.map((record) => record.key));
  const obsoleteKeys = (await listStoredKeys()).filter((key) => !retainedKeys.has(key));
  if (obsoleteKeys.length > 0) await AsyncStorage.multiRemove(obsoleteKeys);
  return writeEntry(MANIFEST_KEY, serializeEntry(manifest));
}

/**
 * Creates the size-bounded store of server documents. `getRetentionPriority(key)` returns a number;
 * the lowest is evicted first. `write` and `removeWhere` never reject: they resolve to false on failure.
 */
export function createDocumentCache({ getRetentionPriority }) {
  let lastOperation = Promise.resolve();

  // Operations read and rewrite the manifest, so they run one at a time.
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation).catch(() => false);
    return lastOperation;
  }

  async function writeDocument(key, value) {
    const serializedEntry = serializeEntry(value);
    const newRecord = { key, byteCount: estimateByteCount(serializedEntry) };
    if (newRecord.byteCount > MAXIMUM_ENTRY_BYTES) return false;

    const otherRecords = (await readManifest()).filter((record) => record.key !== key);
    const manifest = selectRetainedRecords([...otherRecords, newRecord], getRetentionPriority);
    // The manifest is written first, so that an interrupted write leaves no unlisted entry.
    const isListed = (await applyManifest(manifest)) && manifest.includes(newRecord);
    return isListed && writeEntry(key, serializedEntry);
  }

  async function removeDocuments(shouldRemove) {
    return applyManifest((await readManifest()).filter((record) => !shouldRemove(record.key)));
  }

  return {
    read: readEntry,
    write: (key, value) => enqueueOperation(() => writeDocument(key, value)),
    removeWhere: (shouldRemove) => enqueueOperation(() => removeDocuments(shouldRemove)),
  };
}
