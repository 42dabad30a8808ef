import { readLinkedInstallIds } from '../../functions/quota/installs.js';
import { describeQuota, readQuotaState } from '../../functions/quota/quotaState.js';
import { getUsageCollection } from '../../functions/quota/searchUsage.js';

/** Deletes every usage row that counts against installId and returns the resulting quota. */
export function deleteSearchUsage(context, { installId }) {
  return context.firestore.runTransaction(async (transaction) => {
    const state = await readQuotaState(context, transaction, installId);
    const linkedIds = await readLinkedInstallIds(context, transaction, state.install);
    for (const id of [installId, ...linkedIds]) {
      const rows = await getUsageCollection(context).where('installId', '==', id).get();
      for (const row of rows.docs) transaction.delete(row.ref);
    }
    return describeQuota({ ...state, usageRows: [] });
  });
}
