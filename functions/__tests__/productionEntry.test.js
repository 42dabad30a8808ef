import { randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';
import * as cloudLogger from 'firebase-functions/logger';

import { createChain, signWithChain } from '../../testing/server/certificateChain.js';
import { createFakeReceipt } from '../../testing/server/createFakeReceipt.js';

const logger = { warn: jest.fn(), error: jest.fn() };
jest.unstable_mockModule('firebase-functions/logger', () => ({ ...cloudLogger, ...logger }));
const functions = await import('../index.js');

const PARAMETERS = {
  APP_STORE_ISSUER_ID: 'issuer-id',
  APP_STORE_KEY_ID: 'key-id',
  APP_STORE_PRIVATE_KEY: 'private-key',
  APP_STORE_ROOT_CERTIFICATES: (await createChain()).root.encoded,
};

// The entry holds the real addresses. Every receipt here is refused before one is used.
beforeEach(() => {
  Object.assign(process.env, PARAMETERS);
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));
});

afterEach(() => jest.restoreAllMocks());

function syncReceipt(receipt) {
  return functions.syncEntitlement.run({ data: { installId: randomUUID(), receipt } });
}

test('exports only the four callables', () => {
  expect(Object.keys(functions).sort()).toEqual([
    'getQuota',
    'requestDeletion',
    'searchCourses',
    'syncEntitlement',
  ]);
});

test.each(Object.keys(functions))('%s has a bounded instance count', (name) => {
  expect(functions[name].__endpoint).toMatchObject({ region: ['us-central1'], maxInstances: 20 });
});

test.each(['searchCourses', 'getQuota', 'syncEntitlement'])('%s binds the secret', (name) => {
  expect(functions[name].__endpoint.secretEnvironmentVariables).toEqual([
    { key: 'APP_STORE_PRIVATE_KEY' },
  ]);
});

test.each(['fake', 'app_store'])("refuses the fake store's token sent as %s", async (store) => {
  const sync = syncReceipt({ ...createFakeReceipt(), store });

  await expect(sync).rejects.toMatchObject({ code: 'permission-denied' });
});

test('refuses a receipt that does not chain to the configured root', async () => {
  const token = await signWithChain(await createChain(), {});

  await expect(syncReceipt({ store: 'app_store', token })).rejects.toThrow('not a Gradeline');
  expect(logger.warn).toHaveBeenLastCalledWith(expect.stringContaining('configured root'));
});

test.each(Object.keys(PARAMETERS))('logs the name of a missing %s', async (name) => {
  process.env[name] = '';

  await expect(syncReceipt({ store: 'app_store', token: 'token' })).rejects.toThrow('INTERNAL');
  expect(logger.error).toHaveBeenLastCalledWith(expect.stringContaining(`${name} is not set`));
});
