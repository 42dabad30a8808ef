import { verifyReceipt } from '../receipts/verifyReceipt.js';

import { createEntitlement } from './entitlementRules.js';
import { readEntitlement, writeEntitlement } from './entitlementStore.js';

// The store gets only part of the time left, so that the caller can still finish without it.
const STORE_TIMEOUT_SHARE = 0.5;

async function fetchCurrentEntitlement(context, entitlement, deadlineAt) {
  const { installId, receipt } = entitlement;
  const checkedAt = context.getNow();
  try {
    const timeoutMs = (deadlineAt - checkedAt) * STORE_TIMEOUT_SHARE;
    const purchase = await verifyReceipt(context, receipt, timeoutMs);
    return createEntitlement({ installId, receipt, purchase, checkedAt });
  } catch (error) {
    // This receipt was genuine once, and a store reports a refund as a status. So even a rejection
    // means a fault at the store or in the configuration, which must not revoke a paid period.
    context.logger.warn(`Entitlement not rechecked: ${error.message}`);
    return { ...entitlement, lastFailedAt: checkedAt };
  }
}

/** Asks the store about a stored entitlement and returns the current one. Call outside a transaction. */
export async function recheckEntitlement(context, entitlement, deadlineAt) {
  const rechecked = await fetchCurrentEntitlement(context, entitlement, deadlineAt);

  return context.firestore.runTransaction(async (transaction) => {
    const stored = await readEntitlement(context, transaction, entitlement.installId);
    const wasUpdatedConcurrently = stored.lastCheckedAt !== entitlement.lastCheckedAt;
    if (wasUpdatedConcurrently) return stored;

    writeEntitlement(context, transaction, rechecked);
    return rechecked;
  });
}
