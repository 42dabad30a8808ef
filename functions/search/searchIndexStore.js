const COLLECTION_ID = 'searchIndexes';

function getShardReferences(firestore, schoolId, { version, shardCount }) {
  return Array.from({ length: shardCount }, (_, shardIndex) =>
    firestore.collection(COLLECTION_ID).doc(`${schoolId}_${version}_${shardIndex}`),
  );
}

/** Writes the shards that are not stored yet and returns `{ version, shardCount }`. */
export async function writeSearchIndex(firestore, schoolId, { version, shards }) {
  const searchIndex = { version, shardCount: shards.length };
  const references = getShardReferences(firestore, schoolId, searchIndex);
  const snapshots = await firestore.getAll(...references, { fieldMask: ['version'] });
  for (const [shardIndex, snapshot] of snapshots.entries()) {
    if (!snapshot.exists) await snapshot.ref.set({ schoolId, version, data: shards[shardIndex] });
  }
  return searchIndex;
}

/** Returns the shards of searchIndex in order, or null when any of them is missing. */
export async function readSearchIndex(firestore, schoolId, searchIndex) {
  const snapshots = await firestore.getAll(...getShardReferences(firestore, schoolId, searchIndex));
  const isComplete = snapshots.every((snapshot) => snapshot.exists);
  return isComplete ? snapshots.map((snapshot) => snapshot.get('data')) : null;
}

/** Call after the school document points at currentVersion. */
export async function deleteStaleSearchIndexes(firestore, schoolId, currentVersion) {
  const { docs } = await firestore
    .collection(COLLECTION_ID)
    .where('schoolId', '==', schoolId)
    .select('version')
    .get();
  const staleShards = docs.filter((snapshot) => snapshot.get('version') !== currentVersion);
  await Promise.all(staleShards.map((snapshot) => snapshot.ref.delete()));
}
