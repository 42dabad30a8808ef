import { PRODUCT_IDS } from '@gradeline/domain/plans';
import * as v from 'valibot';

import { InvalidReceiptError } from '../../functions/receipts/receiptErrors.js';

const tokenSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    purchaserId: v.pipe(v.string(), v.nonEmpty()),
    plan: v.picklist(Object.keys(PRODUCT_IDS)),
    expiresAt: v.pipe(v.number(), v.safeInteger()),
  }),
);

/** The fake store's verifier. It trusts token, the JSON text of { purchaserId, plan, expiresAt }. */
export async function verifyFakeReceipt(token) {
  const { success, output } = v.safeParse(tokenSchema, token);
  if (!success) throw new InvalidReceiptError('token is not a receipt of the fake store');

  return {
    ...output,
    purchaserId: `fake:${output.purchaserId}`,
    isEntitled: true,
    willRenew: false,
    needsAcknowledgement: false,
  };
}
