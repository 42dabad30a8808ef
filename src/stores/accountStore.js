import * as v from 'valibot';

import { createPersistedStore } from './createPersistedStore.js';

const quotaSchema = v.object({ used: v.number(), nextResetAt: v.nullable(v.number()) });
const entitlementSchema = v.object({
  active: v.boolean(),
  plan: v.nullable(v.string()),
  expiresAt: v.nullable(v.number()),
  lastCheckedAt: v.number(),
});

const { useStore, loadState, updateState } = createPersistedStore(
  'account',
  v.object({
    quota: v.fallback(quotaSchema, { used: 0, nextResetAt: null }),
    entitlement: v.fallback(v.nullable(entitlementSchema), null),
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

export function useIsPro() {
  return useStore((state) => state.entitlement?.active === true);
}
