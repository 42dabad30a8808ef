import { DAY_MS } from '@gradeline/domain/quota';
import * as v from 'valibot';

import { createPersistedStore } from './createPersistedStore.js';

const UNCHECKED_ENTITLEMENT_LIFETIME_MS = 7 * DAY_MS;

const quotaSchema = v.object({ used: v.number(), nextResetAt: v.nullable(v.number()) });
const entitlementSchema = v.object({
  active: v.boolean(),
  plan: v.nullable(v.string()),
  expiresAt: v.nullable(v.number()),
  lastCheckedAt: v.number(),
});
const receiptSchema = v.object({ store: v.string(), token: v.string(), purchaserId: v.string() });

const { useStore, loadState, updateState } = createPersistedStore(
  'account',
  v.object({
    quota: v.fallback(quotaSchema, { used: 0, nextResetAt: null }),
    entitlement: v.fallback(v.nullable(entitlementSchema), null),
    // A purchase that the store has charged for and the server has not yet accepted.
    unsyncedReceipt: v.fallback(v.nullable(receiptSchema), null),
  }),
);

export { useStore as useAccountStore, loadState as loadAccount };

/** Stores the quota and entitlement of any function response. */
export function storeAccountStatus({ used, nextResetAt, entitlement }) {
  return updateState({
    quota: { used, nextResetAt },
    entitlement: { ...entitlement, lastCheckedAt: Date.now() },
  });
}

/** Stores the status that `fetchStatus` resolves to, unless another one was stored meanwhile. */
export async function refreshAccountStatus(fetchStatus) {
  const { quota: quotaAtStart } = useStore.getState();
  const status = await fetchStatus();
  if (useStore.getState().quota === quotaAtStart) await storeAccountStatus(status);
}

/** Drops an entitlement that the server has not confirmed for over 7 days. */
export async function dropOutdatedEntitlement() {
  const { entitlement } = useStore.getState();
  if (entitlement && Date.now() - entitlement.lastCheckedAt > UNCHECKED_ENTITLEMENT_LIFETIME_MS) {
    await updateState({ entitlement: null });
  }
}

export function storeUnsyncedReceipt(receipt) {
  return updateState({ unsyncedReceipt: receipt });
}

/** Keeps the unsynced receipt if a different one has replaced `receipt`. */
export async function removeUnsyncedReceipt(receipt) {
  if (useStore.getState().unsyncedReceipt?.token === receipt.token) {
    await updateState({ unsyncedReceipt: null });
  }
}

export function selectIsPro({ entitlement }) {
  return entitlement?.active === true;
}

export function useIsPro() {
  return useStore(selectIsPro);
}

/** Returns whether the store has charged for a plan that is not active yet. */
export function useIsAwaitingActivation() {
  return useStore((state) => state.unsyncedReceipt !== null && !selectIsPro(state));
}
