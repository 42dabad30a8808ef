import { isRecheckDue } from '../entitlements/entitlementRules.js';
import { recheckEntitlement } from '../entitlements/recheckEntitlement.js';
import { describeQuota, readQuotaState } from '../quota/quotaState.js';

export async function getQuota(context, { installId }) {
  const deadlineAt = context.getNow() + context.deadlineMs;
  const state = await context.firestore.runTransaction(
    (transaction) => readQuotaState(context, transaction, installId),
    { readOnly: true },
  );
  if (!isRecheckDue(state.entitlement, state.now)) return describeQuota(state);

  const entitlement = await recheckEntitlement(context, state.entitlement, deadlineAt);
  return describeQuota({ ...state, entitlement });
}
