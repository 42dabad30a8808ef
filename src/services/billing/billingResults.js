/**
 * A BillingService has these functions. createStoreBilling and the development fake implement it.
 *
 * - getPlans(): `[{ id, priceText, priceAmount }]`, annual first. Rejects when there is none.
 * - purchase(planId): a result with status 'success', 'cancelled', 'pending' or 'error'.
 * - restore(): a result with status 'success', 'cancelled', 'empty' or 'error'. May prompt.
 * - getReceipt(): the receipt of the current subscription, or null. Never prompts.
 * - getPurchaserId(): the purchaserId of that receipt, or null. Never prompts.
 * - finishPurchase(receipt): tells the store that the server has processed the purchase.
 * - subscribeToReceipts(listener): reports late approvals, renewals and refunds. Returns unsubscribe.
 * - getManagementUrl(planId): the store's subscription page. planId may be null.
 *
 * All but the last two are async. purchase and restore never reject. A receipt is
 * `{ store, token, purchaserId }`. A result is one of the values below; `message` is for the user.
 */

export const CANCELLED_RESULT = { status: 'cancelled' };
export const PENDING_RESULT = { status: 'pending' };
export const EMPTY_RESULT = { status: 'empty', message: 'No active subscription found' };

export function createSuccessResult(receipt) {
  return { status: 'success', receipt };
}

export function createErrorResult(message) {
  return { status: 'error', message: message || "The store couldn't finish that. Try again." };
}
