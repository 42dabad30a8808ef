import { registerRootComponent } from 'expo';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { App } from '../src/App.js';
import { createAppServices } from '../src/services/createAppServices.js';
import { shareText } from '../src/services/shareText.js';

import { browserSecureStore, copyToClipboard } from './app/browserStandIns.js';
import { createEmulatorTransport } from './app/emulatorTransport.js';

const isBrowser = Platform.OS === 'web';

const services = createAppServices({
  transport: createEmulatorTransport(),
  secureStore: isBrowser ? browserSecureStore : SecureStore,
  share: isBrowser ? copyToClipboard : shareText,
});

registerRootComponent(function DevRoot() {
  return <App services={services} />;
});
