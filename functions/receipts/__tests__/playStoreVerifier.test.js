import { PRODUCT_IDS } from '@gradeline/domain/plans';

import { createPlayError, startPlayStoreMock } from '../../../testing/server/playStoreMock.js';
import { createTestLogger, START_TIME } from '../../../testing/server/testServer.js';
import { createPlayStoreVerifier } from '../playStoreVerifier.js';
import { InvalidReceiptError, StoreUnavailableError } from '../receiptErrors.js';

const store = await startPlayStoreMock();
const EXPIRES_AT = START_TIME + 1000;

beforeEach(store.reset);
afterAll(store.close);

async function verifyPurchase(fields, logger = createTestLogger()) {
  const { subscription, receipt } = store.purchase({ expiresAt: EXPIRES_AT, ...fields });
  return { subscription, receipt, purchase: await store.verify(receipt.token, { logger }) };
}

test.each(['active', 'grace', 'cancelled'])('entitles and acknowledges state %s', async (state) => {
  const { subscription, purchase } = await verifyPurchase({ state });

  expect(purchase).toMatchObject({ isEntitled: true, needsAcknowledgement: false });
  expect(subscription.isAcknowledged).toBe(true);
});

test.each(['awaitingPayment', 'pendingCancelled', 'onHold', 'paused', 'expired'])(
  'neither entitles nor acknowledges state %s',
  async (state) => {
    const { subscription, purchase } = await verifyPurchase({ state });

    expect(purchase.isEntitled).toBe(false);
    expect(subscription.isAcknowledged).toBe(false);
  },
);

test('does not acknowledge a purchase twice', async () => {
  await verifyPurchase({ isAcknowledged: true });

  expect(store.requests).toEqual([expect.stringMatching(/^GET /)]);
});

test('logs a failed acknowledgement as an error', async () => {
  const logger = createTestLogger();

  await verifyPurchase({ isAcknowledgementFailing: true }, logger);

  expect(logger.error).toHaveBeenCalledWith(expect.stringContaining('HTTP 503'));
});

test('reports the current plan during a deferred change', async () => {
  const lineItems = [
    { productId: PRODUCT_IDS.annual, autoRenewingPlan: { autoRenewEnabled: true } },
    { productId: PRODUCT_IDS.monthly, expiryTime: new Date(EXPIRES_AT).toISOString() },
  ];

  const { purchase } = await verifyPurchase({ resourceOverrides: { lineItems } });

  expect(purchase).toMatchObject({ plan: 'monthly', expiresAt: EXPIRES_AT, willRenew: true });
});

test('refuses a product that is not a plan', async () => {
  const resourceOverrides = { lineItems: [{ productId: 'other_product' }] };

  await expect(verifyPurchase({ resourceOverrides })).rejects.toThrow(InvalidReceiptError);
});

test.each([
  createPlayError(410, 'subscriptionNoLongerAvailable'),
  createPlayError(400, 'failedPrecondition', 'It has been expired for too long.'),
])('treats a long-expired purchase (HTTP $status) as not entitled', async (response) => {
  store.override = response;

  expect((await verifyPurchase()).purchase.isEntitled).toBe(false);
});

test.each([createPlayError(404, 'applicationNotFound'), createPlayError(403, 'forbidden')])(
  'treats a configuration fault (HTTP $status) as an outage',
  async (response) => {
    store.override = response;

    await expect(verifyPurchase()).rejects.toThrow(StoreUnavailableError);
  },
);

test('is unavailable without an access token', async () => {
  const getAccessToken = () => Promise.reject(new Error('no credentials'));
  const verify = createPlayStoreVerifier({ packageName: 'app', apiUrl: store.url, getAccessToken });

  await expect(verify('token', {})).rejects.toThrow(StoreUnavailableError);
});

test('sends the token as one path segment', async () => {
  await expect(store.verify('../a?b#c', {})).rejects.toThrow(InvalidReceiptError);

  expect(store.requests).toEqual([expect.stringMatching(/\/tokens\/\.\.%2Fa%3Fb%23c$/)]);
});

test('keeps the token out of the purchaser id', async () => {
  const { receipt, purchase } = await verifyPurchase();

  expect(purchase.purchaserId).not.toContain(receipt.token);
});
