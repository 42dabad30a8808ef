import { DAY_MS } from '@gradeline/domain/quota';

import { createFakeReceipt } from '../../testing/server/createFakeReceipt.js';
import {
  createTestServer,
  setUpTestFirestore,
  START_TIME,
} from '../../testing/server/testServer.js';

const firestore = setUpTestFirestore('demo-request-deletion');
const server = createTestServer(firestore);

async function readQueries(install) {
  return (await install.readDocuments('searchUsage')).map((row) => row.query);
}

test('records the request', async () => {
  const install = server.createInstall();

  expect(await install.requestDeletion()).toEqual({ requestedAt: START_TIME });

  const [request] = await install.readDocuments('deletionRequests');
  expect(request.requestedAt.toMillis()).toBe(START_TIME);
});

test('keeps one record for repeated requests', async () => {
  const install = server.createInstall();

  await install.requestDeletion();
  await install.requestDeletion();

  expect(await install.readDocuments('deletionRequests')).toHaveLength(1);
});

test('erases the text of every search, also of one that no longer counts', async () => {
  const laterServer = createTestServer(firestore);
  const install = laterServer.createInstall();
  await install.search();
  laterServer.clock.now += 31 * DAY_MS;
  await install.search();

  await install.requestDeletion();

  expect(await readQueries(install)).toEqual([null, null]);
});

test("keeps another install's search text", async () => {
  const otherInstall = server.createInstall();
  await otherInstall.search();

  await server.createInstall().requestDeletion();

  expect(await readQueries(otherInstall)).toEqual(['math 140']);
});

test('does not reset the quota', async () => {
  const install = server.createInstall();
  const { nextResetAt } = await install.search();

  await install.requestDeletion();

  expect(await install.getQuota()).toMatchObject({ used: 1, nextResetAt });
});

test('does not end a subscription', async () => {
  const install = server.createInstall();
  await install.sync(createFakeReceipt({ expiresAt: START_TIME + DAY_MS }));

  await install.requestDeletion();

  expect((await install.getQuota()).entitlement.active).toBe(true);
});
