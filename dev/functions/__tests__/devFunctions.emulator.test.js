import { randomUUID } from 'node:crypto';

import { createEmulatorFirestore } from '../../../testing/emulatorFirestore.js';
import { seedSearchUsage } from '../../../testing/seedSearchUsage.js';
import { callEmulatedFunction } from '../../../testing/server/callEmulatedFunction.js';
import { createFakeReceipt } from '../../../testing/server/createFakeReceipt.js';

const firestore = createEmulatorFirestore('demo-gradeline');

afterAll(() => firestore.terminate());

function syncReceipt(installId, receipt) {
  return callEmulatedFunction('syncEntitlement', { installId, receipt });
}

test('a receipt of the fake store grants Pro', async () => {
  const expiresAt = Date.UTC(2100, 0);

  const { entitlement } = await syncReceipt(randomUUID(), createFakeReceipt({ expiresAt }));

  expect(entitlement).toEqual({ active: true, plan: 'monthly', expiresAt });
});

test.each([
  ['text that is not JSON', { store: 'fake', token: 'token' }],
  ['an unknown plan', createFakeReceipt({ plan: 'lifetime' })],
])('the fake store refuses %s', async (_, receipt) => {
  const sync = syncReceipt(randomUUID(), receipt);

  await expect(sync).rejects.toMatchObject({ status: 'PERMISSION_DENIED' });
});

test('searchCourses reports a school that is not in the database', async () => {
  const data = { installId: randomUUID(), schoolId: 'unknown-school', query: 'math 140' };

  const search = callEmulatedFunction('searchCourses', data);

  await expect(search).rejects.toMatchObject({ status: 'NOT_FOUND' });
});

test('resetFreeSearches clears the usage of linked installs too', async () => {
  const [installId, linkedInstallId] = [randomUUID(), randomUUID()];
  const receipt = createFakeReceipt();
  await seedSearchUsage(firestore, installId, [Date.now()]);
  await seedSearchUsage(firestore, linkedInstallId, [Date.now()]);
  await syncReceipt(linkedInstallId, receipt);
  expect((await syncReceipt(installId, receipt)).used).toBe(2);

  await callEmulatedFunction('resetFreeSearches', { installId });

  expect((await syncReceipt(installId, receipt)).used).toBe(0);
});
