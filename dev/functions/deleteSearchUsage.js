import { readLinkedInstallIds } from '../../functions/quota/installs.js';
import { describeQuota, readQuotaState } from '../../functions/quota/quotaState.js';
import { getUsageCollection } from '../../functions/quota/searchUsage.js';

/** Deletes every usage row that counts against installId and returns the resulting quota. */
export function deleteSearchUsage(context, { installId }) {
  return context.firestore.runTransaction(async (transaction) => {
    const state = await readQuotaState(context, transaction, installId);
    const installIds = await readLinkedInstallIds(context, transaction, state.install);
    const query = getUsageCollection(context).where('installId', 'in', installIds);
    for (const snapshot of (await transaction.get(query)).docs) transaction.delete(snapshot.ref);
    return describeQuota({ ...state, usageRows: [] });
  });
}
