import { DAY_MS } from '@gradeline/domain/quota';

const RECHECK_INTERVAL_MS = DAY_MS;
const RETRY_INTERVAL_MS = 5 * 60 * 1000;
const OUTAGE_GRACE_MS = DAY_MS;

/** Returns the entitlement, with times in ms, for a purchase that the store reported at checkedAt. */
export function createEntitlement({ installId, receipt, purchase, checkedAt }) {
  return {
    installId,
    receipt,
    purchaserId: purchase.purchaserId,
    active: purchase.isEntitled && purchase.expiresAt > checkedAt,
    plan: purchase.plan,
    expiresAt: purchase.expiresAt,
    willRenew: purchase.willRenew,
    needsAcknowledgement: purchase.needsAcknowledgement,
    lastCheckedAt: checkedAt,
    lastFailedAt: null,
  };
}

// A plan that was set to renew has probably been paid again, although the store cannot confirm it.
function calculateAccessEnd({ expiresAt, willRenew, lastFailedAt }) {
  const isRenewalUnconfirmed = willRenew && lastFailedAt !== null && lastFailedAt >= expiresAt;
  return isRenewalUnconfirmed ? expiresAt + OUTAGE_GRACE_MS : expiresAt;
}

/** Returns { active, plan, expiresAt } as the app receives them. entitlement may be null. */
export function describeEntitlement(entitlement, now) {
  const expiresAt = entitlement?.active ? calculateAccessEnd(entitlement) : null;
  return expiresAt !== null && now < expiresAt
    ? { active: true, plan: entitlement.plan, expiresAt }
    : { active: false, plan: null, expiresAt: null };
}

/** Returns whether to ask the store again. isBlocked: the quota would otherwise refuse a search. */
export function isRecheckDue(entitlement, now, { isBlocked = false } = {}) {
  if (entitlement === null) return false;

  const { active, expiresAt, needsAcknowledgement, lastCheckedAt, lastFailedAt } = entitlement;
  const lastAttemptAt = lastFailedAt ?? lastCheckedAt;
  const hasExpired = active && expiresAt <= now;
  if (hasExpired && lastAttemptAt < expiresAt) return true;
  if (now - lastAttemptAt < RETRY_INTERVAL_MS) return false;

  const isOutdated = now - lastCheckedAt >= RECHECK_INTERVAL_MS;
  return isOutdated || hasExpired || isBlocked || needsAcknowledgement;
}

/** Returns whether the verified entitlement supersedes the stored one, which may be null. */
export function shouldReplaceEntitlement(stored, verified) {
  if (stored === null) return true;
  if (stored.purchaserId === verified.purchaserId) {
    return verified.lastCheckedAt >= stored.lastCheckedAt;
  }
  return verified.active || !stored.active;
}
