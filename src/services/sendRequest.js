import { withTimeout } from '@gradeline/domain/withTimeout';

import { checkIsOffline } from './connectivity.js';

export const REQUEST_TIMEOUT_MS = 10_000;

/** `code` is the Firebase error code without its "functions/" prefix, or null. */
class BackendError extends Error {
  constructor({ operationName, isOffline, cause }) {
    super(`${operationName} failed: ${cause?.message ?? 'the device is offline'}`, { cause });
    this.name = 'BackendError';
    this.isOffline = isOffline;
    this.code = typeof cause?.code === 'string' ? cause.code.replace('functions/', '') : null;
  }
}

/** Runs `request` with a timeout. Every failure rejects with a BackendError. */
export async function sendRequest(operationName, request) {
  if (await checkIsOffline()) throw new BackendError({ operationName, isOffline: true });

  try {
    return await withTimeout(request(), REQUEST_TIMEOUT_MS);
  } catch (cause) {
    // Firebase reports a lost connection and a server exception with the same code.
    throw new BackendError({ operationName, isOffline: await checkIsOffline(), cause });
  }
}
