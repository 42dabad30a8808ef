import { DAY_MS } from '@gradeline/domain/quota';

import {
  CANCELLED_RESULT,
  EMPTY_RESULT,
  PENDING_RESULT,
  createErrorResult,
  createSuccessResult,
} from '../src/services/billing/billingResults.js';
import { STORE_PROFILES } from '../src/services/billing/storeProfiles.js';

export const DECLINED_MESSAGE = 'Your payment method was declined.';

const PLANS = [
  { id: 'annual', priceText: '$14.99', priceAmount: 14.99 },
  { id: 'monthly', priceText: '$2.99', priceAmount: 2.99 },
];
const PERIOD_DAYS = { annual: 365, monthly: 30 };

/**
 * Creates a BillingService (see billingResults.js) with an in-memory store. Its `controls` set what
 * the store does. `getAccountId()` resolves to the id of the store account that buys.
 */
export function createFakeBilling({ getAccountId = async () => 'fake-account' } = {}) {
  const listeners = new Set();
  let behavior = 'succeed';
  let pendingPlanId = null;
  // As with StoreKit, a purchase from another device reaches this one through restore().
  let accountReceipt = null;
  let deviceReceipt = null;

  async function createReceipt(plan, expiresAt = Date.now() + PERIOD_DAYS[plan] * DAY_MS) {
    const purchaserId = await getAccountId();
    return { store: 'fake', token: JSON.stringify({ purchaserId, plan, expiresAt }), purchaserId };
  }

  function storeReceipt(receipt) {
    accountReceipt = receipt;
    deviceReceipt = receipt;
    pendingPlanId = null;
    return receipt;
  }

  function emitReceipt(receipt) {
    listeners.forEach((listener) => listener(receipt));
  }

  const controls = {
    getBehavior: () => behavior,
    /** `nextBehavior` is 'succeed', 'cancel', 'fail', 'pending' or 'unavailable' (no plans load). */
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    hasPendingPurchase: () => pendingPlanId !== null,
    async approvePendingPurchase() {
      emitReceipt(storeReceipt(await createReceipt(pendingPlanId)));
    },
    /** Gives the account a purchase from another device: `receipt`, or else a new annual one. */
    async addRemotePurchase(receipt) {
      accountReceipt = receipt ?? (await createReceipt('annual'));
    },
    async expireSubscription() {
      storeReceipt(null);
      emitReceipt(await createReceipt('monthly', Date.now() - DAY_MS));
    },
  };

  return {
    controls,
    async getPlans() {
      if (behavior === 'unavailable')
        throw new Error('The fake store\'s behavior is "unavailable"');
      return PLANS;
    },
    async purchase(planId) {
      if (deviceReceipt) return createSuccessResult(deviceReceipt);
      if (behavior === 'succeed') {
        return createSuccessResult(storeReceipt(await createReceipt(planId)));
      }
      if (behavior === 'pending') {
        pendingPlanId = planId;
        return PENDING_RESULT;
      }
      return behavior === 'cancel' ? CANCELLED_RESULT : createErrorResult(DECLINED_MESSAGE);
    },
    async restore() {
      if (behavior === 'unavailable') return createErrorResult('Cannot connect to the store.');
      deviceReceipt = accountReceipt;
      return deviceReceipt ? createSuccessResult(deviceReceipt) : EMPTY_RESULT;
    },
    getReceipt: async () => deviceReceipt,
    getPurchaserId: async () => deviceReceipt?.purchaserId ?? null,
    finishPurchase: async () => {},
    subscribeToReceipts(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getManagementUrl: STORE_PROFILES.ios.getManagementUrl,
  };
}
