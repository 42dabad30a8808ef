import { COURSE_KEY_PREFIX, SEARCH_KEY_PREFIX } from '../storage/cacheKeys.js';
import { clearCourseLists } from '../stores/courseListStore.js';
import { clearSearchHistory } from '../stores/searchHistoryStore.js';

function removeDocuments({ documentCache, queryClient }, keyPrefix) {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0].startsWith(keyPrefix) });
  return documentCache.removeWhere((key) => key.startsWith(keyPrefix));
}

/** Erases recent searches and their stored results. Resolves to whether storage was updated. */
export async function eraseSearches(services) {
  const outcomes = [await removeDocuments(services, SEARCH_KEY_PREFIX), await clearSearchHistory()];
  return outcomes.every(Boolean);
}

/** Erases searches, and saved and opened courses. Resolves to whether storage was updated. */
export async function eraseLocalHistory(services) {
  const outcomes = [
    await eraseSearches(services),
    await removeDocuments(services, COURSE_KEY_PREFIX),
    await clearCourseLists(),
  ];
  return outcomes.every(Boolean);
}
