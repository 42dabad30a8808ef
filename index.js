import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';

import { StoreBilling } from './modules/store-billing/index.js';
import { App } from './src/App.js';
import { createStoreBilling } from './src/services/billing/storeBilling.js';
import { createAppServices } from './src/services/createAppServices.js';
import { createFirebaseTransport } from './src/services/firebaseTransport.js';
import { shareText } from './src/services/shareText.js';

// app.config.js fails the build when a value of extra.firebase is missing.
const firebaseApp = initializeApp(Constants.expoConfig.extra.firebase);

const services = createAppServices({
  transport: createFirebaseTransport({
    firestore: getFirestore(firebaseApp),
    functions: getFunctions(firebaseApp),
  }),
  billing: createStoreBilling({
    nativeModule: StoreBilling,
    platform: Platform.OS,
    packageName: Constants.expoConfig.android?.package,
  }),
  secureStore: SecureStore,
  share: shareText,
});

registerRootComponent(function Root() {
  return <App services={services} />;
});
