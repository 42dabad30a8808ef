import * as v from 'valibot';

import { StoreUnavailableError } from './receiptErrors.js';

/** Returns { status, body }. body is the parsed JSON, or null when the response has none. */
export async function requestStore(url, { accessToken, signal, method = 'GET', json }) {
  try {
    const response = await fetch(url, {
      method,
      signal,
      redirect: 'error',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: json && JSON.stringify(json),
    });
    return { status: response.status, body: await response.json().catch(() => null) };
  } catch (error) {
    // The path holds the purchase token, so only the host is named.
    throw new StoreUnavailableError(`${new URL(url).host}: ${error.cause?.code ?? error.name}`);
  }
}

/** Returns the body of a successful response as schema describes it. */
export function parseStoreResponse(storeName, schema, { status, body }) {
  if (status !== 200) throw new StoreUnavailableError(`${storeName} returned HTTP ${status}`);

  const { success, output, issues } = v.safeParse(schema, body);
  if (success) return output;
  throw new StoreUnavailableError(
    `${storeName} returned an invalid ${v.getDotPath(issues[0]) ?? 'body'}`,
  );
}
