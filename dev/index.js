import { registerRootComponent } from 'expo';
import * as SecureStore from 'expo-secure-store';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App.js';
import { createAppServices } from '../src/services/createAppServices.js';
import { createInstallIdProvider } from '../src/services/installId.js';
import { shareText } from '../src/services/shareText.js';
import { storeAccountStatus } from '../src/stores/accountStore.js';

import { DevControl } from './app/DevControl.js';
import { browserSecureStore, copyToClipboard } from './app/browserStandIns.js';
import { createEmulatorTransport } from './app/emulatorTransport.js';
import { createFakeBilling } from './fakeBilling.js';

const isBrowser = Platform.OS === 'web';
const transport = createEmulatorTransport();
const secureStore = isBrowser ? browserSecureStore : SecureStore;
const getInstallId = createInstallIdProvider(secureStore);
// Installs that shared a store account would also share their free searches.
const billing = createFakeBilling({ getAccountId: getInstallId });

const services = createAppServices({
  transport,
  billing,
  secureStore,
  share: isBrowser ? copyToClipboard : shareText,
});

// Browser automation sets isDevControlHidden before the app loads and drives the store through this.
globalThis.fakeBilling = billing;

async function resetFreeSearches() {
  const installId = await getInstallId();
  await storeAccountStatus(await transport.callFunction('resetFreeSearches', { installId }));
}

function reloadPlans() {
  services.queryClient.resetQueries({ queryKey: ['plans'] });
}

registerRootComponent(function DevRoot() {
  // A browser has no system text size, so the screenshot command sets one through this.
  const [fontScale, setFontScale] = useState();
  useEffect(() => {
    globalThis.setFontScale = setFontScale;
  }, []);
  return (
    <>
      <App services={services} fontScale={fontScale} />
      {!globalThis.isDevControlHidden && (
        <DevControl
          controls={billing.controls}
          resetFreeSearches={resetFreeSearches}
          onBehaviorChange={reloadPlans}
        />
      )}
    </>
  );
});
