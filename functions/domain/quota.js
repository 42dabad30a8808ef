export const FREE_SEARCH_LIMIT = 3;
export const QUOTA_WINDOW_DAYS = 30;
export const DAY_MS = 24 * 60 * 60 * 1000;
export const QUOTA_WINDOW_MS = QUOTA_WINDOW_DAYS * DAY_MS;

export function countRemainingSearches({ used }) {
  return Math.max(0, FREE_SEARCH_LIMIT - used);
}

/** Returns the time in ms at or before which a search no longer counts. */
export function calculateWindowStart(now) {
  return now - QUOTA_WINDOW_MS;
}

/**
 * Returns { used, nextResetAt } for searchTimes, all in ms. nextResetAt is when the remaining count
 * next rises, or null when used is 0. Linking installs can push used above the limit, and the
 * excess searches then expire without freeing one.
 */
export function calculateQuota(searchTimes, now) {
  const countedTimes = searchTimes
    .filter((searchedAt) => searchedAt > calculateWindowStart(now))
    .sort((first, second) => first - second);
  const used = countedTimes.length;
  if (used === 0) return { used, nextResetAt: null };

  const excessCount = Math.max(0, used - FREE_SEARCH_LIMIT);
  return { used, nextResetAt: countedTimes[excessCount] + QUOTA_WINDOW_MS };
}
