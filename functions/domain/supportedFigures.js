import { calculateARate } from './gradeCounts.js';

export const UNSUPPORTED_FIGURE_TEXT = 'Not reported by this school';

/** Returns the A rate (0 to 1), or null when the counts do not support one. */
export function getSupportedARate(counts) {
  return calculateARate(counts);
}
