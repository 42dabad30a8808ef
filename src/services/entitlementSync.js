import { withTimeout } from '@gradeline/domain/withTimeout';

import {
  dropOutdatedEntitlement,
  refreshAccountStatus,
  removeUnsyncedReceipt,
  selectIsPro,
  storeAccountStatus,
  storeUnsyncedReceipt,
  useAccountStore,
} from '../stores/accountStore.js';

const STORE_QUERY_TIMEOUT_MS = 3_000;

/** Resolves to whether the server granted Pro. Rejects when it gave no decision. */
async function submitReceipt(backend, { store, token }) {
  try {
    const status = await backend.syncEntitlement({ store, token });
    await storeAccountStatus(status);
    return status.entitlement.active;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

async function checkIsListedByStore(billing, receipt) {
  const purchaserId = await withTimeout(billing.getPurchaserId(), STORE_QUERY_TIMEOUT_MS);
  return purchaserId === receipt.purchaserId;
}

/**
 * Sends a store receipt to the server. Resolves to 'active', 'ended' (expired or refunded) or
 * 'unsynced', in which case the receipt stays stored for a retry. Never rejects.
 */
export async function syncReceipt({ backend, billing }, receipt) {
  await storeUnsyncedReceipt(receipt);
  try {
    const isActive = await submitReceipt(backend, receipt);
    // A store's server API can lag behind a new purchase, so both sides must agree that it ended.
    if (!isActive && (await checkIsListedByStore(billing, receipt))) return 'unsynced';

    await removeUnsyncedReceipt(receipt);
    // The store delivers an unfinished purchase again at the next launch, which retries this call.
    billing.finishPurchase(receipt).catch(() => {});
    return isActive ? 'active' : 'ended';
  } catch {
    return 'unsynced';
  }
}

/**
 * Sends the store's current receipt, or else the unsynced one, with no store prompt.
 * Resolves to whether the server granted Pro. Never rejects.
 */
export async function resyncEntitlement(services) {
  const currentReceipt = await withTimeout(
    services.billing.getReceipt(),
    STORE_QUERY_TIMEOUT_MS,
  ).catch(() => null);
  const receipt = currentReceipt ?? useAccountStore.getState().unsyncedReceipt;
  return receipt !== null && (await syncReceipt(services, receipt)) === 'active';
}

/** Updates the quota and entitlement from the server, then sends any purchase that it lacks. */
export async function refreshAccount(services) {
  await refreshAccountStatus(services.backend.getQuota).catch(dropOutdatedEntitlement);

  const account = useAccountStore.getState();
  if (account.unsyncedReceipt !== null || !selectIsPro(account)) await resyncEntitlement(services);
}
