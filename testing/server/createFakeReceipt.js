import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@gradeline/domain/quota';

/** Returns a receipt of the fake store, by default for a new purchaser's current monthly plan. */
export function createFakeReceipt({
  purchaserId = randomUUID(),
  plan = 'monthly',
  expiresAt = Date.now() + 30 * DAY_MS,
} = {}) {
  return { store: 'fake', token: JSON.stringify({ purchaserId, plan, expiresAt }) };
}
