import { sumBy } from '../collections.js';

/** Returns the bytes that Firestore counts for a value against its document size limit. */
export function calculateStorageSize(value) {
  if (typeof value === 'string') return Buffer.byteLength(value) + 1;
  if (typeof value === 'number') return 8;
  if (value === null || typeof value === 'boolean') return 1;
  if (Array.isArray(value)) return sumBy(value, calculateStorageSize);
  return sumBy(
    Object.entries(value),
    ([name, field]) => calculateStorageSize(name) + calculateStorageSize(field),
  );
}
