import * as fc from 'fast-check';

import { calculateAnnualSavingPercentage } from '../planPricing.js';

function createPlans(annualPrice, monthlyPrice) {
  return [
    { id: 'annual', priceAmount: annualPrice },
    { id: 'monthly', priceAmount: monthlyPrice },
  ];
}

test('compares the annual price with 12 monthly payments', () => {
  expect(calculateAnnualSavingPercentage(createPlans(14.99, 2.99))).toBe(58);
});

test('is null when only one plan is offered', () => {
  expect(calculateAnnualSavingPercentage([{ id: 'annual', priceAmount: 14.99 }])).toBeNull();
});

test('equals the exact saving rounded down, or null when there is none', () => {
  const cents = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(cents, cents, (annualCents, monthlyCents) => {
      const yearCents = 12 * monthlyCents;
      const exactPercentage = Math.floor((100 * (yearCents - annualCents)) / yearCents);
      const plans = createPlans(annualCents / 100, monthlyCents / 100);

      expect(calculateAnnualSavingPercentage(plans)).toBe(
        exactPercentage > 0 ? exactPercentage : null,
      );
    }),
  );
});
