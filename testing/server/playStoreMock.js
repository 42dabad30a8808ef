import { randomUUID } from 'node:crypto';

import { PRODUCT_IDS } from '@gradeline/domain/plans';

import { createPlayStoreVerifier } from '../../functions/receipts/playStoreVerifier.js';

import { startStoreMock } from './startStoreMock.js';

const PACKAGE_NAME = 'app.gradeline.mobile';
const PURCHASE_PATH =
  /^\/androidpublisher\/v3\/applications\/([\w.]+)\/purchases\/(.+)\/tokens\/([^/:]+)(:acknowledge)?$/;
const STATES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  grace: 'IN_GRACE_PERIOD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
  awaitingPayment: 'PENDING',
  pendingCancelled: 'PENDING_PURCHASE_CANCELED',
  onHold: 'ON_HOLD',
  paused: 'PAUSED',
};

export function createPlayError(status, reason, message = reason) {
  return { status, body: { error: { code: status, message, errors: [{ reason }] } } };
}

function createResource(subscription) {
  const { state, plan, expiresAt, willRenew, isAcknowledged, resourceOverrides } = subscription;
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${STATES[state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    lineItems: [
      {
        productId: PRODUCT_IDS[plan],
        expiryTime: state === 'awaitingPayment' ? undefined : new Date(expiresAt).toISOString(),
        autoRenewingPlan: willRenew ? { autoRenewEnabled: true } : {},
      },
    ],
    ...resourceOverrides,
  };
}

function acknowledgeSubscription(subscription, resourcePath) {
  if (subscription.isAcknowledgementFailing) return createPlayError(503, 'backendError');
  if (resourcePath !== `subscriptions/${PRODUCT_IDS[subscription.plan]}`) return { status: 404 };

  subscription.isAcknowledged = true;
  return { status: 204 };
}

/** Starts a mock Google Play Developer API, and a verifier that is pointed at it. */
export async function startPlayStoreMock() {
  const accessToken = randomUUID();
  const subscriptions = new Map();

  const mock = await startStoreMock(({ method, url, headers }) => {
    if (headers.authorization !== `Bearer ${accessToken}`) return createPlayError(401, 'authError');

    const [, packageName, resourcePath, token, action] = PURCHASE_PATH.exec(url) ?? [];
    const subscription = subscriptions.get(token);
    if (!subscription) return createPlayError(400, 'invalidValue');
    if (subscription.packageName !== packageName) {
      return createPlayError(400, 'purchaseTokenMismatch');
    }
    if (method === 'POST' && action) return acknowledgeSubscription(subscription, resourcePath);
    if (resourcePath !== 'subscriptionsv2') return { status: 404 };
    return { status: 200, body: createResource(subscription) };
  });

  /** Returns { subscription, receipt }. Change subscription to change what the store reports. */
  function purchase(fields) {
    const defaults = { packageName: PACKAGE_NAME, plan: 'monthly', state: 'active' };
    const subscription = { ...defaults, willRenew: true, isAcknowledged: false, ...fields };
    const token = randomUUID();
    subscriptions.set(token, subscription);
    return { subscription, receipt: { store: 'play_store', token } };
  }

  return Object.assign(mock, {
    purchase,
    forgePurchase: () => ({ receipt: { store: 'play_store', token: randomUUID() } }),
    purchaseInOtherApp: (fields) => purchase({ ...fields, packageName: 'app.other' }),
    verify: createPlayStoreVerifier({
      packageName: PACKAGE_NAME,
      apiUrl: mock.url,
      getAccessToken: async () => accessToken,
    }),
  });
}
