import { createUsageDocument, getUsageCollection } from '../functions/quota/searchUsage.js';

/** Stores one counted search of installId for each of searchTimes (ms). */
export async function seedSearchUsage(firestore, installId, searchTimes) {
  const search = { installId, schoolId: 'lakemont-state', query: 'earlier search', resultCount: 1 };
  const batch = firestore.batch();
  for (const searchedAt of searchTimes) {
    batch.create(getUsageCollection({ firestore }).doc(), createUsageDocument(search, searchedAt));
  }
  await batch.commit();
}
