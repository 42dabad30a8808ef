import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

function getEmulatorHost() {
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  if (!emulatorHost) throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run "npm test".');
  return emulatorHost;
}

/** Returns an Admin SDK client for projectId. Throws rather than connect to a real project. */
export function createEmulatorFirestore(projectId) {
  getEmulatorHost();
  const existingApp = getApps().find((app) => app.name === projectId);
  return getFirestore(existingApp ?? initializeApp({ projectId }, projectId));
}

export async function clearEmulatorFirestore(projectId) {
  const url = `http://${getEmulatorHost()}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok)
    throw new Error(`Clearing project ${projectId} returned HTTP ${response.status}`);
}
