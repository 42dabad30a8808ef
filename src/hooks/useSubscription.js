import { withTimeout } from '@gradeline/domain/withTimeout';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext.js';
import { EMPTY_RESULT, createErrorResult } from '../services/billing/billingResults.js';
import { resyncEntitlement, syncReceipt } from '../services/entitlementSync.js';
import { REQUEST_TIMEOUT_MS } from '../services/sendRequest.js';
import { useIsAwaitingActivation } from '../stores/accountStore.js';
import { showToast } from '../stores/toastStore.js';

import { useExclusiveAction } from './useExclusiveAction.js';

// StoreKit can answer a purchase with an earlier transaction that was never finished.
const ENDED_PURCHASE_RESULT = createErrorResult(
  'The store returned a subscription that has ended. Try again to start a new one.',
);

/** Returns the react-query result of the store's plans. */
export function usePlans() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => withTimeout(billing.getPlans(), REQUEST_TIMEOUT_MS),
  });
}

/** Syncs a successful store result. Resolves to `endedResult` if its subscription has ended. */
async function activatePurchase(services, storeResult, endedResult) {
  if (storeResult.status !== 'success') return storeResult;
  const status = await syncReceipt(services, storeResult.receipt);
  return status === 'ended' ? endedResult : { status };
}

async function purchasePlan(services, planId) {
  return activatePurchase(services, await services.billing.purchase(planId), ENDED_PURCHASE_RESULT);
}

async function restorePurchase(services) {
  const result = await activatePurchase(services, await services.billing.restore(), EMPTY_RESULT);
  if (result.status === 'active') showToast('Your subscription is restored');
  else if (result.message) showToast(result.message);
}

async function retryActivation(services) {
  if (!(await resyncEntitlement(services))) showToast("Pro isn't on yet. We'll keep trying.");
}

/**
 * Returns the store actions, of which one runs at a time. `runningName` is 'purchase', 'restore',
 * 'activation' or null. `purchaseResult` is `{ status, message? }` if the last one was a purchase.
 */
export function useSubscriptionActions() {
  const services = useServices();
  const { runAction, runningName, result } = useExclusiveAction('subscription');
  const isFirstSyncRunning = runningName === 'purchase' || runningName === 'restore';
  return {
    runningName,
    purchaseResult: result,
    hasActivationFailed: useIsAwaitingActivation() && !isFirstSyncRunning,
    purchasePlan: (planId) => runAction('purchase', () => purchasePlan(services, planId)),
    restorePurchase: () => runAction('restore', () => restorePurchase(services)),
    retryActivation: () => runAction('activation', () => retryActivation(services)),
  };
}
