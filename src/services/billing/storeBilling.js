import { PRODUCT_IDS, findPlanId } from '@gradeline/domain/plans';

import {
  CANCELLED_RESULT,
  EMPTY_RESULT,
  PENDING_RESULT,
  createErrorResult,
  createSuccessResult,
} from './billingResults.js';
import { STORE_PROFILES } from './storeProfiles.js';

const PLAN_ORDER = ['annual', 'monthly'];

class StoreError extends Error {
  constructor({ code, message }) {
    super(`The store responded with code ${code}: ${message}`);
    this.storeMessage = message;
  }
}

/** Resolves to an error result when `operation` throws. Only a store's own text is shown. */
function catchErrorResult(operation) {
  return operation.catch((error) => createErrorResult(error.storeMessage));
}

// A Play discount has an offerId. The base plan has none, and its price is the one that is shown.
function findBaseOffer(offers, planId) {
  return offers.find(({ productId, offerId }) => productId === PRODUCT_IDS[planId] && !offerId);
}

function selectPlanPurchases({ purchases = [] }) {
  return purchases.filter(({ productId }) => findPlanId(productId) !== null);
}

/**
 * Creates the BillingService (see billingResults.js) of the platform's store. `nativeModule` is
 * modules/store-billing, `platform` is 'ios' or 'android' and `packageName` is the Android app id.
 */
export function createStoreBilling({ nativeModule, platform, packageName }) {
  const profile = STORE_PROFILES[platform];

  function getStatus(response) {
    return profile.statusByCode[response.code] ?? 'error';
  }

  function requireSuccess(response) {
    if (getStatus(response) !== 'success') throw new StoreError(response);
    return response;
  }

  function findReceipt(response) {
    const paid = selectPlanPurchases(response).find(({ isPending }) => !isPending);
    return paid ? { store: profile.store, token: paid.token, purchaserId: paid.id } : null;
  }

  /** Returns the result for the purchases in `response`, or null when it holds none of a plan. */
  function findPurchaseResult(response) {
    const receipt = findReceipt(response);
    if (receipt) return createSuccessResult(receipt);
    return selectPlanPurchases(response).length > 0 ? PENDING_RESULT : null;
  }

  async function queryOffers() {
    return requireSuccess(await nativeModule.queryOffers(Object.values(PRODUCT_IDS))).offers;
  }

  async function queryPurchases() {
    return requireSuccess(await nativeModule.queryPurchases());
  }

  async function getPlans() {
    const offers = await queryOffers();
    const plans = PLAN_ORDER.flatMap((id) => {
      const offer = findBaseOffer(offers, id);
      return offer ? [{ id, priceText: offer.priceText, priceAmount: offer.priceAmount }] : [];
    });
    if (plans.length === 0) throw new Error('The store offers no product of PRODUCT_IDS');
    return plans;
  }

  async function getReceipt() {
    return findReceipt(await queryPurchases());
  }

  async function purchasePlan(planId) {
    // Play would sell the second plan alongside the first.
    const existingResult = findPurchaseResult(await queryPurchases());
    if (existingResult) return existingResult;

    const offer = findBaseOffer(await queryOffers(), planId);
    if (!offer) return createErrorResult("This plan isn't available in your store.");

    const response = await nativeModule.purchase(offer.productId, offer.offerToken ?? null);
    const status = getStatus(response);
    if (status === 'cancelled') return CANCELLED_RESULT;
    if (status === 'pending') return PENDING_RESULT;
    const purchaseResponse = status === 'alreadyOwned' ? await queryPurchases() : response;
    return findPurchaseResult(purchaseResponse) ?? createErrorResult(response.message);
  }

  async function restorePurchase() {
    const response = await profile.syncPurchases(nativeModule);

    // The device can hold the purchase even when the store could not be reached.
    const receipt = await getReceipt();
    if (receipt) return createSuccessResult(receipt);
    if (getStatus(response) === 'cancelled') return CANCELLED_RESULT;
    return getStatus(response) === 'success' ? EMPTY_RESULT : createErrorResult(response.message);
  }

  function subscribeToReceipts(listener) {
    const subscription = nativeModule.addListener('onPurchasesUpdated', (response) => {
      const receipt = findReceipt(response);
      if (receipt) listener(receipt);
    });
    return () => subscription.remove();
  }

  return {
    getPlans,
    purchase: (planId) => catchErrorResult(purchasePlan(planId)),
    restore: () => catchErrorResult(restorePurchase()),
    getReceipt,
    getPurchaserId: async () => (await getReceipt())?.purchaserId ?? null,
    async finishPurchase({ purchaserId }) {
      await profile.finishPurchase(nativeModule, purchaserId);
    },
    subscribeToReceipts,
    getManagementUrl: (planId) =>
      profile.getManagementUrl({ productId: PRODUCT_IDS[planId], packageName }),
  };
}
