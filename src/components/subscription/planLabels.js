/** The name and billing period that the user sees, by plan id. */
export const PLAN_LABELS = {
  annual: { name: 'Annual', period: 'year' },
  monthly: { name: 'Monthly', period: 'month' },
};
