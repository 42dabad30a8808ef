import { calculateQuota } from '@gradeline/domain/quota';

import { describeEntitlement } from '../entitlements/entitlementRules.js';
import { readInstallRecords } from '../entitlements/entitlementStore.js';

import { readLinkedInstallIds, writeInstall } from './installs.js';
import { createUsageDocument, getUsageCollection, readUsageRows } from './searchUsage.js';

/** Returns { install, entitlement, usageRows, now }: all that decides whether installId may search. */
export async function readQuotaState(context, transaction, installId) {
  const { install, entitlement } = await readInstallRecords(context, transaction, installId);
  const now = context.getNow();
  // No search of an install can commit once the transaction holds its document, so its rows need
  // no lock of their own. The emulator would lock the whole collection and stall other installs.
  const [ownRows, linkedRows] = await Promise.all([
    readUsageRows(context, [installId], now),
    readLinkedInstallIds(context, transaction, install).then((installIds) =>
      readUsageRows(context, installIds, now),
    ),
  ]);
  return { install, entitlement, usageRows: [...ownRows, ...linkedRows], now };
}

/** Returns { used, nextResetAt, entitlement } as the app receives them. */
export function describeQuota({ entitlement, usageRows, now }) {
  const searchTimes = usageRows.map((row) => row.searchedAt);
  return {
    ...calculateQuota(searchTimes, now),
    entitlement: describeEntitlement(entitlement, now),
  };
}

/** Counts search and returns the state that includes it. */
export function recordSearch(context, transaction, state, search) {
  const { install, usageRows, now } = state;
  transaction.create(getUsageCollection(context).doc(), createUsageDocument(search, now));
  // Every search that shares this quota reads this document, so the write serializes them.
  writeInstall(context, transaction, install, { lastSearchAt: new Date(now) });
  return { ...state, usageRows: [...usageRows, { searchedAt: now }] };
}
