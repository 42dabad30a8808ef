import { PRODUCT_IDS } from '@gradeline/domain/plans';

import { DECLINED_MESSAGE } from '../dev/fakeBilling.js';
import { createStoreBilling } from '../src/services/billing/storeBilling.js';

// Product.PurchaseResult cases on iOS; BillingResponseCode OK, USER_CANCELED and ERROR on Android.
const RESPONSE_CODES = {
  ios: { success: 'success', cancelled: 'userCancelled', error: 'error' },
  android: { success: 0, cancelled: 1, error: 6 },
};

export function createNativePurchase(overrides = {}) {
  return { id: 'purchase-1', productId: PRODUCT_IDS.annual, token: 'token-1', ...overrides };
}

export function createNativeOffer(planId, priceAmount, overrides = {}) {
  return {
    productId: PRODUCT_IDS[planId],
    priceText: `$${priceAmount}`,
    priceAmount,
    ...overrides,
  };
}

/**
 * Returns the production BillingService over a stand-in for modules/store-billing. `controls`
 * matches that of dev/fakeBilling.js. A test may also change `state` and `nativeModule`.
 */
export function createStandInBilling(platform) {
  const isApple = platform === 'ios';
  const codes = RESPONSE_CODES[platform];
  const listeners = new Set();
  const state = {
    behavior: 'succeed',
    offers: [createNativeOffer('monthly', 2.99), createNativeOffer('annual', 14.99)],
    purchases: [],
    remotePurchases: [],
    purchaseCalls: [],
    finishedIds: [],
  };

  const createResponse = (fields) => ({ code: codes.success, ...fields });
  const createFailure = (message) => ({ code: codes.error, message });
  const isUnavailable = () => state.behavior === 'unavailable';

  function emitPurchases(purchases) {
    listeners.forEach((listener) => listener(createResponse({ purchases })));
  }

  async function purchase(productId, offerToken) {
    state.purchaseCalls.push({ productId, offerToken });
    const isPending = state.behavior === 'pending';
    if (state.behavior === 'cancel') return { code: codes.cancelled };
    if (state.behavior === 'fail') return createFailure(DECLINED_MESSAGE);
    if (isPending && isApple) return { code: 'pending' };

    state.purchases = [createNativePurchase({ productId, isPending })];
    return createResponse({ purchases: state.purchases });
  }

  const appleFunctions = {
    async syncPurchases() {
      if (isUnavailable()) return createFailure('No connection');
      state.purchases.push(...state.remotePurchases);
      return createResponse();
    },
    async finishTransactions(id) {
      state.finishedIds.push(id);
      return createResponse();
    },
  };

  const nativeModule = {
    ...(isApple && appleFunctions),
    purchase,
    queryOffers: async () =>
      isUnavailable() ? createFailure('No connection') : createResponse({ offers: state.offers }),
    queryPurchases: async () =>
      isUnavailable() && !isApple
        ? createFailure('No connection')
        : createResponse({ purchases: state.purchases }),
    addListener(eventName, listener) {
      if (eventName === 'onPurchasesUpdated') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  const controls = {
    setBehavior(behavior) {
      state.behavior = behavior;
    },
    async approvePendingPurchase() {
      state.purchases = [createNativePurchase()];
      emitPurchases(state.purchases);
    },
    async addRemotePurchase() {
      (isApple ? state.remotePurchases : state.purchases).push(createNativePurchase());
    },
  };

  const billing = createStoreBilling({ nativeModule, platform, packageName: 'app.example' });
  return { billing, controls, state, nativeModule, emitPurchases };
}
