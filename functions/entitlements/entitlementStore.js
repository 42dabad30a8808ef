import { getInstallReference, parseInstall } from '../quota/installs.js';

const TIME_FIELDS = ['expiresAt', 'lastCheckedAt', 'lastFailedAt'];

function getEntitlementReference({ firestore }, installId) {
  return firestore.collection('entitlements').doc(installId);
}

function convertTimes(entitlement, convertTime) {
  const setFields = TIME_FIELDS.filter((field) => entitlement[field] !== null);
  const times = setFields.map((field) => [field, convertTime(entitlement[field])]);
  return { ...entitlement, ...Object.fromEntries(times) };
}

function parseEntitlement(snapshot) {
  return snapshot.exists ? convertTimes(snapshot.data(), (time) => time.toMillis()) : null;
}

export async function readEntitlement(context, transaction, installId) {
  return parseEntitlement(await transaction.get(getEntitlementReference(context, installId)));
}

/** Returns { install, entitlement } in one round trip. entitlement is null before a first sync. */
export async function readInstallRecords(context, transaction, installId) {
  const [install, entitlement] = await transaction.getAll(
    getInstallReference(context, installId),
    getEntitlementReference(context, installId),
  );
  return { install: parseInstall(install), entitlement: parseEntitlement(entitlement) };
}

export function writeEntitlement(context, transaction, entitlement) {
  const document = convertTimes(entitlement, (time) => new Date(time));
  transaction.set(getEntitlementReference(context, entitlement.installId), document);
}
