import { DAY_MS } from '@gradeline/domain/quota';
import { jest } from '@jest/globals';

import { verifyFakeReceipt } from '../../dev/functions/verifyFakeReceipt.js';
import { createFakeReceipt } from '../../testing/server/createFakeReceipt.js';
import {
  createTestServer,
  setUpTestFirestore,
  START_TIME,
} from '../../testing/server/testServer.js';

const firestore = setUpTestFirestore('demo-recheck-timing');
const EXPIRES_AT = START_TIME + 10 * DAY_MS;

/** Returns a subscriber whose entitlement is due for its daily recheck. */
async function createOutdatedSubscriber(options) {
  const server = createTestServer(firestore, options);
  const install = server.createInstall();
  const receipt = createFakeReceipt({ expiresAt: EXPIRES_AT });
  await install.sync(receipt);
  server.clock.now += DAY_MS;
  return { server, install, receipt };
}

afterEach(() => jest.restoreAllMocks());

test('a store that never answers is aborted and the search still succeeds', async () => {
  const { server, install } = await createOutdatedSubscriber();
  server.verify.mockReturnValue(new Promise(() => {}));
  // Matching leaves 100 ms of the deadline.
  const searchSchool = server.searchSchool.getMockImplementation();
  server.searchSchool.mockImplementation((...searchArguments) => {
    server.clock.now += 49_900;
    return searchSchool(...searchArguments);
  });

  const response = await install.search();

  expect(response).toMatchObject({ status: 'ok', entitlement: { active: true } });
  expect(server.verify.mock.lastCall[1].signal.aborted).toBe(true);
  expect(server.logger.warn).toHaveBeenCalledWith(expect.stringContaining('within 50 ms'));
});

test.each(['search', 'getQuota', 'sync'])(
  '%s asks the store outside a transaction',
  async (name) => {
    const { server, install, receipt } = await createOutdatedSubscriber();
    const events = [];
    const runTransaction = firestore.runTransaction.bind(firestore);
    jest.spyOn(firestore, 'runTransaction').mockImplementation((...transactionArguments) => {
      events.push('begin');
      return runTransaction(...transactionArguments).finally(() => events.push('end'));
    });
    server.verify.mockImplementation((token) => {
      events.push('store');
      return verifyFakeReceipt(token);
    });

    await install[name](name === 'sync' ? receipt : undefined);

    expect(events.join(' ')).toMatch(/^(begin end )*store( begin end)+$/);
  },
);

test('a slow recheck does not overwrite a purchase that was synced meanwhile', async () => {
  const { server, install } = await createOutdatedSubscriber();
  server.verify.mockImplementationOnce(async (token) => {
    await install.sync(createFakeReceipt({ plan: 'annual', expiresAt: EXPIRES_AT }));
    return { ...(await verifyFakeReceipt(token)), isEntitled: false };
  });

  expect((await install.getQuota()).entitlement.plan).toBe('annual');
  expect(await install.readDocuments('entitlements')).toMatchObject([{ plan: 'annual' }]);
});

test('a slow sync does not overwrite a refund that was verified meanwhile', async () => {
  const { server, install, receipt } = await createOutdatedSubscriber();
  const purchase = await verifyFakeReceipt(receipt.token);
  server.verify.mockResolvedValue({ ...purchase, isEntitled: false });
  server.verify.mockImplementationOnce(async () => {
    server.clock.now += 1;
    await install.sync(receipt);
    return purchase;
  });

  expect((await install.sync(receipt)).entitlement.active).toBe(false);
});
