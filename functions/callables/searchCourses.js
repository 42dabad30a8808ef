import { randomUUID } from 'node:crypto';

import { countRemainingSearches } from '@gradeline/domain/quota';
import { withTimeout } from '@gradeline/domain/withTimeout';
import { HttpsError } from 'firebase-functions/https';

import { isRecheckDue } from '../entitlements/entitlementRules.js';
import { recheckEntitlement } from '../entitlements/recheckEntitlement.js';
import { describeQuota, readQuotaState, recordSearch } from '../quota/quotaState.js';
import { isReplay } from '../quota/searchUsage.js';

const NO_MATCHES = { results: [], matchCount: 0, suggestions: [] };

function createDeadlineError() {
  return new HttpsError('deadline-exceeded', 'The search passed its deadline and was not counted');
}

async function findMatches({ searchSchool, deadlineMs }, { schoolId, query }) {
  const matches = await withTimeout(searchSchool(schoolId, query), deadlineMs, createDeadlineError);
  if (!matches) throw new HttpsError('not-found', `schoolId "${schoolId}" does not exist`);
  return matches;
}

/**
 * Checks the quota and counts the search in one transaction. Returns { isBlocked, quota }, or
 * { staleEntitlement } with nothing written when canRecheck is set and the store must be asked first.
 */
function admitSearch(context, search, { canRecheck }) {
  return context.firestore.runTransaction(async (transaction) => {
    const state = await readQuotaState(context, transaction, search.installId);
    const resultCount = await search.pendingResultCount;
    const quota = describeQuota(state);
    const isCountable = resultCount > 0 && !quota.entitlement.active && !isReplay(state, search);
    const isBlocked = isCountable && countRemainingSearches(quota) === 0;

    if (canRecheck && isRecheckDue(state.entitlement, state.now, { isBlocked })) {
      return { staleEntitlement: state.entitlement };
    }
    if (!isCountable || isBlocked) return { isBlocked, quota };

    if (context.getNow() >= search.deadlineAt) throw createDeadlineError();
    const nextState = recordSearch(context, transaction, state, { ...search, resultCount });
    return { isBlocked, quota: describeQuota(nextState) };
  });
}

export async function searchCourses(context, request) {
  const deadlineAt = context.getNow() + context.deadlineMs;
  // Matching overlaps the quota reads. If it fails, nothing is counted and its error is thrown below.
  const pendingMatches = findMatches(context, request);
  const search = {
    ...request,
    // The SDK reruns a transaction whose commit result was lost. An id makes that rerun a replay.
    requestId: request.requestId ?? randomUUID(),
    pendingResultCount: pendingMatches.then(({ results }) => results.length).catch(() => 0),
    deadlineAt,
  };

  let admission = await admitSearch(context, search, { canRecheck: true });
  const matches = await pendingMatches;
  if (admission.staleEntitlement) {
    await recheckEntitlement(context, admission.staleEntitlement, deadlineAt);
    admission = await admitSearch(context, search, { canRecheck: false });
  }

  return admission.isBlocked
    ? { status: 'quota_exhausted', ...NO_MATCHES, ...admission.quota }
    : { status: 'ok', ...matches, ...admission.quota };
}
