export function getBaselineCollection(firestore) {
  return firestore.collection('benchmarkBaseline');
}

/** The baseline of the latency benchmark: one read, one query and one write in a transaction. */
export function runBareTransaction(firestore, id) {
  const collection = getBaselineCollection(firestore);
  return firestore.runTransaction(async (transaction) => {
    await transaction.get(collection.doc(id));
    await transaction.get(collection.where('id', '==', id));
    transaction.set(collection.doc(id), { id });
    return {};
  });
}
