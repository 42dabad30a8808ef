import { seedSearchUsage } from '../../testing/seedSearchUsage.js';
import { createFakeReceipt } from '../../testing/server/createFakeReceipt.js';
import {
  createTestServer,
  setUpTestFirestore,
  START_TIME,
} from '../../testing/server/testServer.js';

const firestore = setUpTestFirestore('demo-concurrency');
const server = createTestServer(firestore);

function countAdmitted(responses) {
  return responses.filter(({ status }) => status === 'ok').length;
}

test('20 concurrent searches from one install count exactly 3', async () => {
  const install = server.createInstall();

  const responses = await Promise.all(Array.from({ length: 20 }, () => install.search()));

  expect(countAdmitted(responses)).toBe(3);
  expect(await install.readDocuments('searchUsage')).toHaveLength(3);
});

test('concurrent retries of one request count once', async () => {
  const install = server.createInstall();
  const request = { requestId: 'request-1' };

  const responses = await Promise.all(Array.from({ length: 3 }, () => install.search(request)));

  expect(countAdmitted(responses)).toBe(3);
  expect(await install.readDocuments('searchUsage')).toHaveLength(1);
});

test('linked installs that search at once share the last free search', async () => {
  const installs = Array.from({ length: 3 }, server.createInstall);
  const receipt = createFakeReceipt({ expiresAt: START_TIME - 1 });
  for (const install of installs) await install.sync(receipt);
  await seedSearchUsage(firestore, installs[0].installId, [START_TIME, START_TIME]);

  const responses = await Promise.all(installs.map((install) => install.search()));

  expect(countAdmitted(responses)).toBe(1);
  expect((await installs[0].getQuota()).used).toBe(3);
});
