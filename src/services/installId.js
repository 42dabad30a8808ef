import { randomUUID } from 'expo-crypto';

const INSTALL_ID_KEY = 'installId';

/**
 * Returns an async function that resolves to this install's id, creating it on first use.
 * A secure store failure rejects and is retried on the next call: a new id would lose the entitlement.
 */
export function createInstallIdProvider(secureStore) {
  let installIdPromise = null;

  async function loadInstallId() {
    const storedId = await secureStore.getItemAsync(INSTALL_ID_KEY);
    if (storedId) return storedId;
    const newId = randomUUID();
    await secureStore.setItemAsync(INSTALL_ID_KEY, newId);
    return newId;
  }

  return function getInstallId() {
    installIdPromise ??= loadInstallId().catch((error) => {
      installIdPromise = null;
      throw error;
    });
    return installIdPromise;
  };
}
