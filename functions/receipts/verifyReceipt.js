import { withTimeout } from '@gradeline/domain/withTimeout';

import { InvalidReceiptError, StoreUnavailableError } from './receiptErrors.js';

/**
 * Returns the purchase behind receipt, or throws InvalidReceiptError or StoreUnavailableError.
 *
 * A verifier is async (token, { signal, now, logger }) => purchase. A purchase is
 * { purchaserId, replacedPurchaserId?, plan, isEntitled, expiresAt (ms), willRenew,
 * needsAcknowledgement }, where plan and expiresAt may be null unless isEntitled is true.
 */
export async function verifyReceipt({ verifiers, getNow, logger }, { store, token }, timeoutMs) {
  if (!Object.hasOwn(verifiers, store)) {
    throw new InvalidReceiptError('receipt.store is not an accepted store');
  }

  const controller = new AbortController();
  const purchase = verifiers[store](token, { signal: controller.signal, now: getNow(), logger });
  try {
    return await withTimeout(
      purchase,
      timeoutMs,
      () => new StoreUnavailableError(`${store} did not answer within ${timeoutMs} ms`),
    );
  } finally {
    controller.abort();
  }
}
