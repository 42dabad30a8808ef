import * as fc from 'fast-check';

import { chooseBarTicks, chooseLineTicks } from '../chartScales.js';

const TOLERANCE = 1e-9;

function createArbitraryValues(maximum) {
  const arbitraryValue = fc.nat(1000).map((thousandths) => (thousandths / 1000) * maximum);
  return fc.array(arbitraryValue, { minLength: 1, maxLength: 4 });
}

test.each([
  ['aRate', 1, 0.2],
  ['gpa', 4, 0.8],
])('a %s axis encloses its values within 0 to %d and spans at least %d', (name, limit, span) => {
  fc.assert(
    fc.property(createArbitraryValues(limit), (values) => {
      const ticks = chooseLineTicks(name, values);
      const [first, last] = [ticks[0], ticks.at(-1)];

      expect(first).toBeGreaterThanOrEqual(0);
      expect(first).toBeLessThanOrEqual(Math.min(...values) + TOLERANCE);
      expect(last).toBeGreaterThanOrEqual(Math.max(...values) - TOLERANCE);
      expect(last).toBeLessThanOrEqual(limit);
      expect(last - first).toBeGreaterThanOrEqual(span - TOLERANCE);
    }),
  );
});

test('encloses a published GPA above 4', () => {
  expect(chooseLineTicks('gpa', [3.9, 4.2])).toEqual([3.5, 4, 4.5]);
});

test('starts bars at 0', () => {
  expect(chooseBarTicks([0.48, 0.3])).toEqual([0, 0.2, 0.4, 0.6]);
});
