export const FREE_SEARCH_LIMIT = 3;
export const QUOTA_WINDOW_DAYS = 30;
export const DAY_MS = 24 * 60 * 60 * 1000;
export const QUOTA_WINDOW_MS = QUOTA_WINDOW_DAYS * DAY_MS;

export function countRemainingSearches({ used }) {
  return Math.max(0, FREE_SEARCH_LIMIT - used);
}
