import { createHash } from 'node:crypto';

import { findPlanId } from '@gradeline/domain/plans';
import * as v from 'valibot';

import { InvalidReceiptError, StoreUnavailableError } from './receiptErrors.js';
import { parseStoreResponse, requestStore } from './requestStore.js';

// A cancelled subscription is paid until its expiryTime. A revoked one is reported as expired.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const NO_ACCESS = {
  plan: null,
  isEntitled: false,
  expiresAt: null,
  willRenew: false,
  needsAcknowledgement: false,
};

const subscriptionSchema = v.object({
  subscriptionState: v.string(),
  acknowledgementState: v.optional(v.string()),
  linkedPurchaseToken: v.optional(v.string()),
  lineItems: v.array(
    v.object({
      productId: v.string(),
      // Absent while a purchase is pending, and on the plan that a deferred change switches to.
      expiryTime: v.optional(v.pipe(v.string(), v.transform(Date.parse), v.number())),
      autoRenewingPlan: v.optional(v.object({ autoRenewEnabled: v.optional(v.boolean()) })),
    }),
  ),
});

// Play has no id for the customer. A purchase token lasts through renewals and reinstalls.
function derivePurchaserId(token) {
  return `play_store:${createHash('sha256').update(token).digest('base64url')}`;
}

// Play purges a purchase 60 days after it expired.
function isPurgedPurchase({ status, body }) {
  return status === 410 || (status === 400 && /expired for too long/.test(body?.error?.message));
}

function isUnknownToken({ status, body }) {
  const isMisconfigured = body?.error?.errors?.[0]?.reason === 'applicationNotFound';
  return (status === 400 || status === 404) && Boolean(body?.error) && !isMisconfigured;
}

function findCurrentItem(lineItems) {
  const [item] = lineItems
    .filter(({ productId }) => findPlanId(productId))
    .sort((first, second) => (second.expiryTime ?? 0) - (first.expiryTime ?? 0));
  if (!item) throw new InvalidReceiptError('lineItems holds no productId of a plan');
  return item;
}

/** Returns whether Play accepted the acknowledgement. A failure must not withhold a paid plan. */
async function acknowledgePurchase(url, request, logger) {
  try {
    const { status } = await requestStore(url, { ...request, method: 'POST', json: {} });
    if (status >= 300) throw new StoreUnavailableError(`Google Play returned HTTP ${status}`);
    return true;
  } catch (error) {
    logger.error(`Purchase not acknowledged, Play refunds it after 3 days: ${error.message}`);
    return false;
  }
}

/** Returns the verifier for Play purchase tokens. It also acknowledges a new, paid purchase. */
export function createPlayStoreVerifier({ packageName, apiUrl, getAccessToken }) {
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

  return async function verifyPlayStoreReceipt(token, { signal, logger }) {
    const accessToken = await getAccessToken().catch((error) => {
      throw new StoreUnavailableError(`Google Play access token is unavailable: ${error.message}`);
    });
    const request = { accessToken, signal };
    const tokenPath = `tokens/${encodeURIComponent(token)}`;
    const purchaserId = derivePurchaserId(token);

    const response = await requestStore(`${purchasesUrl}/subscriptionsv2/${tokenPath}`, request);
    if (isPurgedPurchase(response)) return { ...NO_ACCESS, purchaserId };
    if (isUnknownToken(response)) {
      throw new InvalidReceiptError(`token is not a purchase of ${packageName}`);
    }

    const subscription = parseStoreResponse('Google Play', subscriptionSchema, response);
    const { subscriptionState, acknowledgementState, linkedPurchaseToken } = subscription;
    const item = findCurrentItem(subscription.lineItems);
    if (!ENTITLED_STATES.includes(subscriptionState)) return { ...NO_ACCESS, purchaserId };

    const acknowledgeUrl = `${purchasesUrl}/subscriptions/${item.productId}/${tokenPath}:acknowledge`;
    const isAcknowledged =
      acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING' ||
      (await acknowledgePurchase(acknowledgeUrl, request, logger));

    return {
      purchaserId,
      replacedPurchaserId: linkedPurchaseToken && derivePurchaserId(linkedPurchaseToken),
      plan: findPlanId(item.productId),
      isEntitled: true,
      expiresAt: item.expiryTime ?? null,
      willRenew: subscription.lineItems.some((line) => line.autoRenewingPlan?.autoRenewEnabled),
      needsAcknowledgement: !isAcknowledged,
    };
  };
}
