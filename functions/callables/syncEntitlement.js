import { HttpsError } from 'firebase-functions/https';

import { createEntitlement, shouldReplaceEntitlement } from '../entitlements/entitlementRules.js';
import { readInstallRecords, writeEntitlement } from '../entitlements/entitlementStore.js';
import { linkPurchaser } from '../quota/installs.js';
import { InvalidReceiptError, StoreUnavailableError } from '../receipts/receiptErrors.js';
import { verifyReceipt } from '../receipts/verifyReceipt.js';

import { getQuota } from './getQuota.js';

async function verifyClientReceipt(context, receipt) {
  try {
    return await verifyReceipt(context, receipt, context.deadlineMs);
  } catch (error) {
    if (error instanceof InvalidReceiptError) {
      context.logger.warn(`Receipt rejected: ${error.message}`);
      throw new HttpsError('permission-denied', 'receipt is not a Gradeline purchase');
    }
    if (error instanceof StoreUnavailableError) {
      context.logger.warn(`Receipt not verified: ${error.message}`);
      throw new HttpsError('unavailable', 'The store could not verify the receipt');
    }
    throw error;
  }
}

export async function syncEntitlement(context, { installId, receipt }) {
  const checkedAt = context.getNow();
  const purchase = await verifyClientReceipt(context, receipt);
  const verified = createEntitlement({ installId, receipt, purchase, checkedAt });

  await context.firestore.runTransaction(async (transaction) => {
    const { install, entitlement } = await readInstallRecords(context, transaction, installId);
    if (!shouldReplaceEntitlement(entitlement, verified)) return;

    await linkPurchaser(context, transaction, install, purchase);
    writeEntitlement(context, transaction, verified);
  });
  return getQuota(context, { installId });
}
