import { createTestPlatform } from '../../../testing/testPlatform.js';
import { createInstallIdProvider } from '../installId.js';

test('creates one id for concurrent first calls', async () => {
  const getInstallId = createInstallIdProvider(createTestPlatform().secureStore);

  const [firstId, secondId] = await Promise.all([getInstallId(), getInstallId()]);

  expect(firstId).toBe(secondId);
});

test('keeps the id across launches', async () => {
  const { secureStore } = createTestPlatform();

  const firstLaunchId = await createInstallIdProvider(secureStore)();

  expect(await createInstallIdProvider(secureStore)()).toBe(firstLaunchId);
});

test('reads the stored id again after the secure store failed', async () => {
  const getItemAsync = jest
    .fn()
    .mockRejectedValueOnce(new Error('keychain is locked'))
    .mockResolvedValue('stored-id');
  const getInstallId = createInstallIdProvider({ getItemAsync });

  await expect(getInstallId()).rejects.toThrow('keychain is locked');
  expect(await getInstallId()).toBe('stored-id');
});
