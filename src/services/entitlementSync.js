import { storeAccountStatus } from '../stores/accountStore.js';

/** Resolves to whether Pro is active after checking again. Never rejects. */
export async function resyncEntitlement({ backend }) {
  try {
    const status = await backend.getQuota();
    storeAccountStatus(status);
    return status.entitlement.active;
  } catch {
    return false;
  }
}
