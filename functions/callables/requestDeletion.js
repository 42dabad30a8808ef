import { eraseSearchText } from '../quota/searchUsage.js';

/** Keeps the usage rows and the entitlement, so that the quota and a subscription are unchanged. */
export async function requestDeletion(context, { installId }) {
  const { firestore, getNow } = context;
  const requestedAt = getNow();

  await firestore.runTransaction(async (transaction) => {
    await eraseSearchText(context, transaction, installId);
    transaction.set(firestore.collection('deletionRequests').doc(installId), {
      installId,
      requestedAt: new Date(requestedAt),
    });
  });
  return { requestedAt };
}
