import { createHash } from 'node:crypto';

import { calculateWindowStart, DAY_MS, QUOTA_WINDOW_MS } from '@gradeline/domain/quota';

const REPLAY_WINDOW_MS = DAY_MS;

export function getUsageCollection({ firestore }) {
  return firestore.collection('searchUsage');
}

// The random requestId is never stored, so the hash does not reveal a query that was erased.
function hashRequest({ installId, requestId, schoolId, query }) {
  const request = JSON.stringify([installId, requestId, schoolId, query]);
  return createHash('sha256').update(request).digest('base64url');
}

/** Returns the searchUsage document for a search counted at searchedAt (ms). */
export function createUsageDocument(search, searchedAt) {
  const { installId, schoolId, query, resultCount } = search;
  return {
    installId,
    schoolId,
    query,
    resultCount,
    requestHash: hashRequest(search),
    searchedAt: new Date(searchedAt),
    expiresAt: new Date(searchedAt + QUOTA_WINDOW_MS),
  };
}

/** Returns [{ searchedAt (ms), requestHash }] for the searches of installIds that count at now. */
export async function readUsageRows(context, installIds, now) {
  if (installIds.length === 0) return [];

  const query = getUsageCollection(context)
    .where('installId', 'in', installIds)
    .where('searchedAt', '>', new Date(calculateWindowStart(now)));
  return (await query.get()).docs.map((snapshot) => ({
    searchedAt: snapshot.get('searchedAt').toMillis(),
    requestHash: snapshot.get('requestHash'),
  }));
}

/** Returns whether the same install, requestId, school and query were counted in the last day. */
export function isReplay({ usageRows, now }, search) {
  const requestHash = hashRequest(search);
  return usageRows.some(
    (row) => row.requestHash === requestHash && now - row.searchedAt < REPLAY_WINDOW_MS,
  );
}

export async function eraseSearchText(context, transaction, installId) {
  const query = getUsageCollection(context).where('installId', '==', installId);
  for (const snapshot of (await transaction.get(query)).docs) {
    transaction.update(snapshot.ref, { query: null });
  }
}
