import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';

import firebaseConfig from '../../firebase.dev.json';
import { createFirebaseTransport } from '../../src/services/firebaseTransport.js';

/** The emulators run on the computer that served this bundle. */
function getEmulatorHost() {
  const host =
    Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
  // "localhost" can resolve to ::1, where the emulators do not listen.
  return host === 'localhost' ? '127.0.0.1' : host;
}

export function createEmulatorTransport() {
  const firebaseApp = initializeApp({ projectId: 'demo-gradeline' });
  const firestore = getFirestore(firebaseApp);
  const functions = getFunctions(firebaseApp);
  connectFirestoreEmulator(firestore, getEmulatorHost(), firebaseConfig.emulators.firestore.port);
  connectFunctionsEmulator(functions, getEmulatorHost(), firebaseConfig.emulators.functions.port);
  return createFirebaseTransport({ firestore, functions });
}
