import * as fc from 'fast-check';

import { calculateQuota, countRemainingSearches, DAY_MS } from '../quota.js';

const NOW = Date.UTC(2027, 0, 10);
const searchTimesArbitrary = fc.array(fc.integer({ min: NOW - 40 * DAY_MS, max: NOW }));

function subtractDays(dayCount) {
  return NOW - dayCount * DAY_MS;
}

test('has no reset time without a counted search', () => {
  expect(calculateQuota([], NOW)).toEqual({ used: 0, nextResetAt: null });
});

test('resets 30 days after the oldest search in the window', () => {
  expect(calculateQuota([5, 31, 10].map(subtractDays), NOW)).toEqual({
    used: 2,
    nextResetAt: NOW + 20 * DAY_MS,
  });
});

test('counts a search until exactly 30 days have passed', () => {
  expect(calculateQuota([subtractDays(30) + 1], NOW).used).toBe(1);
  expect(calculateQuota([subtractDays(30)], NOW).used).toBe(0);
});

test('leaves 0 searches when used is above the limit', () => {
  expect(countRemainingSearches({ used: 5 })).toBe(0);
});

test('nextResetAt is the first instant at which more searches remain', () => {
  fc.assert(
    fc.property(searchTimesArbitrary, (searchTimes) => {
      const { used, nextResetAt } = calculateQuota(searchTimes, NOW);
      fc.pre(used > 0);
      const countRemainingAt = (time) => countRemainingSearches(calculateQuota(searchTimes, time));

      expect(countRemainingAt(nextResetAt - 1)).toBe(countRemainingAt(NOW));
      expect(countRemainingAt(nextResetAt)).toBeGreaterThan(countRemainingAt(NOW));
    }),
  );
});
