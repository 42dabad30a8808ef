/** Subscription product ids by plan. App Store Connect and Play Console use the same ids. */
export const PRODUCT_IDS = {
  monthly: 'gradeline_pro_monthly',
  annual: 'gradeline_pro_annual',
};

/** Returns 'monthly' or 'annual', or null when productId is not a Gradeline product. */
export function findPlanId(productId) {
  return Object.keys(PRODUCT_IDS).find((planId) => PRODUCT_IDS[planId] === productId) ?? null;
}
