import { DAY_MS } from '@gradeline/domain/quota';

import { seedSearchUsage } from '../../testing/seedSearchUsage.js';
import { startAppStoreMock } from '../../testing/server/appStoreMock.js';
import { startPlayStoreMock } from '../../testing/server/playStoreMock.js';
import {
  createTestServer,
  NO_ENTITLEMENT,
  setUpTestFirestore,
  START_TIME,
} from '../../testing/server/testServer.js';

const firestore = setUpTestFirestore('demo-store-entitlements');
const stores = { app_store: await startAppStoreMock(), play_store: await startPlayStoreMock() };
const verifiers = { app_store: stores.app_store.verify, play_store: stores.play_store.verify };

const EXPIRES_AT = START_TIME + 10 * DAY_MS;
const RENEWED_UNTIL = EXPIRES_AT + 30 * DAY_MS;
const RETRY_INTERVAL_MS = 5 * 60 * 1000;
const PRO = { active: true, plan: 'monthly', expiresAt: EXPIRES_AT };
const OUTAGE = { status: 503 };

let server;
let install;

beforeEach(() => {
  for (const store of Object.values(stores)) store.reset();
  server = createTestServer(firestore, { verifiers });
  install = server.createInstall();
});

afterAll(() => {
  for (const store of Object.values(stores)) store.close();
});

async function subscribe(store, fields) {
  const { subscription, receipt } = await store.purchase({ expiresAt: EXPIRES_AT, ...fields });
  const { entitlement } = await install.sync(receipt);
  return { subscription, receipt, entitlement };
}

function exhaustQuota() {
  return seedSearchUsage(firestore, install.installId, Array(3).fill(START_TIME));
}

async function getEntitlementAt(now) {
  server.clock.now = now;
  return (await install.getQuota()).entitlement;
}

describe.each(Object.entries(stores))('%s', (_storeId, store) => {
  test.each([
    ['a valid receipt', { plan: 'annual' }, { ...PRO, plan: 'annual' }],
    ['a grace period', { state: 'grace' }, PRO],
    ['an expired receipt', { state: 'expired', expiresAt: START_TIME - 1 }, NO_ENTITLEMENT],
    ['a refunded receipt', { state: 'refunded' }, NO_ENTITLEMENT],
    ['a pending payment', { state: 'awaitingPayment' }, NO_ENTITLEMENT],
    ['an active status past its expiry', { expiresAt: START_TIME }, NO_ENTITLEMENT],
  ])('syncs %s', async (_, fields, expectedEntitlement) => {
    expect((await subscribe(store, fields)).entitlement).toEqual(expectedEntitlement);
  });

  test.each([
    ['a forged receipt', store.forgePurchase],
    ["another app's receipt", store.purchaseInOtherApp],
  ])('refuses %s and stores nothing', async (_, createPurchase) => {
    const { receipt } = await createPurchase({ expiresAt: EXPIRES_AT });

    await expect(install.sync(receipt)).rejects.toMatchObject({ code: 'permission-denied' });
    expect(await install.readDocuments('entitlements')).toEqual([]);
  });

  test.each([OUTAGE, { status: 429 }, { status: 401 }, { status: 200, body: {} }, 'reset'])(
    'a sync is unavailable when the store answers %j',
    async (override) => {
      store.override = override;

      await expect(subscribe(store)).rejects.toMatchObject({ code: 'unavailable' });
    },
  );

  test('a sync is unavailable when the store does not answer in time', async () => {
    install = createTestServer(firestore, { verifiers, deadlineMs: 50 }).createInstall();
    store.override = 'hang';

    await expect(subscribe(store)).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('a receipt restores Pro and the usage on a new install', async () => {
    await exhaustQuota();
    const { receipt } = await subscribe(store);

    expect(await server.createInstall().sync(receipt)).toMatchObject({ used: 3, entitlement: PRO });
  });

  test('the store is not asked again within a day', async () => {
    await subscribe(store);
    store.reset();

    expect(await getEntitlementAt(START_TIME + DAY_MS - 1)).toEqual(PRO);
    expect(store.requests).toEqual([]);
  });

  test.each(['getQuota', 'search'])('a refund ends Pro after a day in %s', async (method) => {
    const { subscription } = await subscribe(store);
    subscription.state = 'refunded';
    server.clock.now += DAY_MS;

    expect((await install[method]()).entitlement).toEqual(NO_ENTITLEMENT);
  });

  test('a renewed subscriber is verified again rather than blocked', async () => {
    await exhaustQuota();
    const { subscription } = await subscribe(store);
    await getEntitlementAt(EXPIRES_AT - 1);
    subscription.expiresAt = RENEWED_UNTIL;
    server.clock.now = EXPIRES_AT;

    const response = await install.search();

    expect(response).toMatchObject({ status: 'ok', entitlement: { expiresAt: RENEWED_UNTIL } });
  });

  test('a late payment is found before a search is blocked', async () => {
    await exhaustQuota();
    const { subscription } = await subscribe(store, { state: 'awaitingPayment' });
    subscription.state = 'active';
    server.clock.now += RETRY_INTERVAL_MS;

    expect(await install.search()).toMatchObject({ status: 'ok', entitlement: PRO });
  });

  test('a subscriber whose plan lapsed is counted again', async () => {
    const { subscription } = await subscribe(store);
    subscription.state = 'expired';
    server.clock.now = EXPIRES_AT;

    expect(await install.search()).toMatchObject({ used: 1, entitlement: NO_ENTITLEMENT });
  });

  test.each([OUTAGE, { status: 404, body: { error: {} } }])(
    'a paid period survives a store that answers %j',
    async (override) => {
      await subscribe(store);
      store.override = override;

      expect(await getEntitlementAt(EXPIRES_AT - 1)).toEqual(PRO);
    },
  );

  test('a failed sync keeps the stored entitlement', async () => {
    const { receipt } = await subscribe(store);
    store.override = OUTAGE;

    await expect(install.sync(receipt)).rejects.toMatchObject({ code: 'unavailable' });
    expect(await getEntitlementAt(START_TIME)).toEqual(PRO);
  });

  test('a failed recheck is repeated only after the retry interval', async () => {
    const { subscription } = await subscribe(store);
    store.override = OUTAGE;
    const failedAt = START_TIME + DAY_MS;
    await getEntitlementAt(failedAt);
    store.reset();
    subscription.state = 'refunded';

    expect(await getEntitlementAt(failedAt + RETRY_INTERVAL_MS - 1)).toEqual(PRO);
    expect(await getEntitlementAt(failedAt + RETRY_INTERVAL_MS)).toEqual(NO_ENTITLEMENT);
  });

  test('a renewal that an outage hides is assumed for one day', async () => {
    await subscribe(store);
    store.override = OUTAGE;

    expect(await getEntitlementAt(EXPIRES_AT)).toEqual({ ...PRO, expiresAt: EXPIRES_AT + DAY_MS });
    expect(await getEntitlementAt(EXPIRES_AT + DAY_MS)).toEqual(NO_ENTITLEMENT);
  });

  test('an outage does not extend a plan that was not set to renew', async () => {
    await subscribe(store, { willRenew: false });
    store.override = OUTAGE;

    expect(await getEntitlementAt(EXPIRES_AT)).toEqual(NO_ENTITLEMENT);
  });

  test('an expired receipt of another purchase does not replace an active one', async () => {
    await subscribe(store);

    const { entitlement } = await subscribe(store, { state: 'expired', expiresAt: START_TIME - 1 });

    expect(entitlement).toEqual(PRO);
  });

  test('a new purchase replaces a refunded one', async () => {
    await subscribe(store, { plan: 'annual', state: 'refunded', expiresAt: RENEWED_UNTIL });

    expect((await subscribe(store)).entitlement).toEqual(PRO);
  });

  test('the log of an outage holds neither the installId nor the receipt', async () => {
    const { receipt } = await subscribe(store);
    store.override = 'reset';

    await getEntitlementAt(START_TIME + DAY_MS);

    const [[message]] = server.logger.warn.mock.calls;
    expect(message).not.toContain(install.installId);
    expect(message).not.toContain(receipt.token);
  });
});

describe('play_store only', () => {
  const store = stores.play_store;

  test('a failed acknowledgement grants Pro and is retried without the app', async () => {
    const { subscription, entitlement } = await subscribe(store, {
      isAcknowledgementFailing: true,
    });
    subscription.isAcknowledgementFailing = false;

    await getEntitlementAt(START_TIME + RETRY_INTERVAL_MS);

    expect(entitlement).toEqual(PRO);
    expect(subscription.isAcknowledged).toBe(true);
  });

  test('usage follows a change of plan to a new purchase token', async () => {
    await exhaustQuota();
    const { receipt } = await subscribe(store);
    const resourceOverrides = { linkedPurchaseToken: receipt.token };
    const change = store.purchase({ plan: 'annual', expiresAt: EXPIRES_AT, resourceOverrides });

    expect((await server.createInstall().sync(change.receipt)).used).toBe(3);
  });
});
