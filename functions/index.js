import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';
import { GoogleAuth } from 'google-auth-library';

import { createFunctions } from './createFunctions.js';
import { createPlayStoreVerifier } from './receipts/playStoreVerifier.js';
import { createCourseSearch } from './search/courseSearch.js';

const APP_ID = 'app.gradeline.mobile';

const appStoreIssuerId = defineString('APP_STORE_ISSUER_ID', {
  description: 'Issuer ID of the In-App Purchase key in App Store Connect',
});
const appStoreKeyId = defineString('APP_STORE_KEY_ID', {
  description: 'Key ID of the In-App Purchase key',
});
const appStoreRootCertificates = defineString('APP_STORE_ROOT_CERTIFICATES', {
  description: 'Apple Root CA - G3 as base64 DER. Separate several roots with commas',
});
const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');

function readParameter(parameter) {
  const value = parameter.value().trim();
  if (value === '') throw new Error(`Parameter ${parameter.name} is not set`);
  return value;
}

// Parameters have no value while the CLI loads this module to deploy it, so they are read per call.
async function verifyAppStoreReceipt(token, call) {
  // Loaded on demand, because the certificate parser would slow every cold start.
  const { createAppStoreVerifier } = await import('./receipts/appStoreVerifier.js');
  const verify = createAppStoreVerifier({
    bundleId: APP_ID,
    rootCertificates: readParameter(appStoreRootCertificates).split(/\s*,\s*/),
    issuerId: readParameter(appStoreIssuerId),
    keyId: readParameter(appStoreKeyId),
    privateKey: readParameter(appStorePrivateKey),
    apiUrls: {
      Production: 'https://api.storekit.apple.com',
      // App Review buys in the sandbox against the production server.
      Sandbox: 'https://api.storekit-sandbox.apple.com',
    },
  });
  return verify(token, call);
}

const googleAuth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
const verifyPlayStoreReceipt = createPlayStoreVerifier({
  packageName: APP_ID,
  apiUrl: 'https://androidpublisher.googleapis.com',
  getAccessToken: () => googleAuth.getAccessToken(),
});

const firestore = getFirestore(initializeApp());

export const { searchCourses, getQuota, syncEntitlement, requestDeletion } = createFunctions({
  firestore,
  searchSchool: createCourseSearch({ firestore }),
  verifiers: { app_store: verifyAppStoreReceipt, play_store: verifyPlayStoreReceipt },
  secrets: [appStorePrivateKey],
});
