import * as v from 'valibot';

import { cacheKeys } from '../storage/cacheKeys.js';

import { createPersistedStore } from './createPersistedStore.js';

const MAXIMUM_SEARCH_COUNT = 10;

const searchFields = { schoolId: v.string(), query: v.string() };

const { useStore, loadState, updateState } = createPersistedStore(
  'searchHistory',
  v.object({
    recentSearches: v.fallback(v.array(v.object({ ...searchFields, at: v.number() })), []),
    // Searches that the server may have counted although no response arrived.
    unansweredSearches: v.fallback(
      v.array(v.object({ ...searchFields, requestId: v.string() })),
      [],
    ),
  }),
);

export { useStore as useSearchHistoryStore, loadState as loadSearchHistory };

function isSameSearch(first, second) {
  return cacheKeys.forSearch(first) === cacheKeys.forSearch(second);
}

function excludeSearch(searches, search) {
  return searches.filter((candidate) => !isSameSearch(candidate, search));
}

function prependSearch(searches, search) {
  return [search, ...excludeSearch(searches, search)].slice(0, MAXIMUM_SEARCH_COUNT);
}

export function addRecentSearch({ schoolId, query }) {
  return updateState(({ recentSearches }) => ({
    recentSearches: prependSearch(recentSearches, { schoolId, query, at: Date.now() }),
  }));
}

export function findUnansweredSearch(search) {
  return useStore
    .getState()
    .unansweredSearches.find((candidate) => isSameSearch(candidate, search));
}

export function addUnansweredSearch(search) {
  return updateState(({ unansweredSearches }) => ({
    unansweredSearches: prependSearch(unansweredSearches, search),
  }));
}

export function removeUnansweredSearch(search) {
  return updateState(({ unansweredSearches }) => ({
    unansweredSearches: excludeSearch(unansweredSearches, search),
  }));
}

export function clearSearchHistory() {
  return updateState({ recentSearches: [], unansweredSearches: [] });
}
