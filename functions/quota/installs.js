// Firestore's limit for the values of an "in" filter.
const MAXIMUM_LINKED_INSTALLS = 30;

export function getInstallReference({ firestore }, installId) {
  return firestore.collection('installs').doc(installId);
}

/** Returns { installId, exists, purchaserId } for an installs snapshot. */
export function parseInstall(snapshot) {
  return {
    installId: snapshot.id,
    exists: snapshot.exists,
    purchaserId: snapshot.get('purchaserId') ?? null,
  };
}

export function writeInstall(context, transaction, install, fields) {
  const { installId, exists } = install;
  const initialFields = exists ? {} : { installId, createdAt: new Date(context.getNow()) };
  const reference = getInstallReference(context, installId);
  transaction.set(reference, { ...initialFields, ...fields }, { merge: true });
}

async function readPurchaserInstalls({ firestore }, transaction, purchaserId) {
  const query = firestore
    .collection('installs')
    .where('purchaserId', '==', purchaserId)
    .orderBy('linkedAt', 'desc')
    .limit(MAXIMUM_LINKED_INSTALLS);
  return (await transaction.get(query)).docs.map(parseInstall);
}

/** Returns the ids of the other installs that were most recently linked to install's purchaser. */
export async function readLinkedInstallIds(context, transaction, { installId, purchaserId }) {
  if (purchaserId === null) return [];

  const installs = await readPurchaserInstalls(context, transaction, purchaserId);
  return installs.map((linked) => linked.installId).filter((linkedId) => linkedId !== installId);
}

/** Links install, and the installs of the purchase that this one replaced, to the purchaser. */
export async function linkPurchaser(context, transaction, install, purchase) {
  const { purchaserId, replacedPurchaserId } = purchase;
  if (install.purchaserId === purchaserId) return;

  const formerInstalls = replacedPurchaserId
    ? await readPurchaserInstalls(context, transaction, replacedPurchaserId)
    : [];
  const otherInstalls = formerInstalls.filter(({ installId }) => installId !== install.installId);
  const linkedAt = new Date(context.getNow());
  for (const linkedInstall of [install, ...otherInstalls]) {
    writeInstall(context, transaction, linkedInstall, { purchaserId, linkedAt });
  }
}
