const MONTHS_PER_YEAR = 12;
// Binary floating point can put an exact percentage just below its integer.
const ROUNDING_TOLERANCE = 1e-9;

/**
 * Returns the whole percentage that the annual plan saves over 12 monthly payments, rounded down.
 * Null when it saves under 1% or a plan is missing. Each plan is `{ id, priceAmount }`.
 */
export function calculateAnnualSavingPercentage(plans) {
  const [annualPrice, monthlyPrice] = ['annual', 'monthly'].map(
    (planId) => plans.find(({ id }) => id === planId)?.priceAmount,
  );
  if (!annualPrice || !monthlyPrice) return null;

  const savedShare = 1 - annualPrice / (monthlyPrice * MONTHS_PER_YEAR);
  const percentage = Math.floor(savedShare * 100 + ROUNDING_TOLERANCE);
  return percentage > 0 ? percentage : null;
}
