import { randomUUID } from 'node:crypto';

import { PRODUCT_IDS } from '@gradeline/domain/plans';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';

import { createAppStoreVerifier } from '../../functions/receipts/appStoreVerifier.js';

import { createChain, signWithChain } from './certificateChain.js';
import { startStoreMock } from './startStoreMock.js';
import { START_TIME } from './testServer.js';

const BUNDLE_ID = 'app.gradeline.mobile';
const STATUS_PATH = /^\/(Production|Sandbox)\/inApps\/v1\/subscriptions\/([\w-]+)$/;
const STATUSES = { active: 1, expired: 2, awaitingPayment: 3, grace: 4, refunded: 5 };

async function isAuthorized({ headers }, publicKey) {
  const token = headers.authorization.replace('Bearer ', '');
  const claims = { issuer: 'issuer-id', audience: 'appstoreconnect-v1', typ: 'JWT' };
  // The tests move their clock, so the lifetime is checked in place of the time.
  return jwtVerify(token, publicKey, { ...claims, currentDate: new Date(0) }).then(
    ({ payload, protectedHeader }) =>
      protectedHeader.kid === 'key-id' &&
      payload.bid === BUNDLE_ID &&
      payload.exp - payload.iat <= 3600,
    () => false,
  );
}

function createTransaction({ id, plan, state, expiresAt, transactionOverrides }) {
  return {
    bundleId: BUNDLE_ID,
    environment: 'Production',
    productId: PRODUCT_IDS[plan],
    originalTransactionId: id,
    appTransactionId: `account-${id}`,
    signedDate: START_TIME,
    expiresDate: state === 'grace' ? START_TIME - 1 : expiresAt,
    revocationDate: state === 'refunded' ? START_TIME : undefined,
    ...transactionOverrides,
  };
}

async function createStatusItem(chain, subscription) {
  const { state, expiresAt, willRenew } = subscription;
  const renewal = {
    signedDate: START_TIME,
    autoRenewStatus: willRenew ? 1 : 0,
    gracePeriodExpiresDate: state === 'grace' ? expiresAt : undefined,
  };
  return {
    status: STATUSES[state],
    signedTransactionInfo: await signWithChain(chain, createTransaction(subscription)),
    signedRenewalInfo: await signWithChain(chain, renewal),
  };
}

/** Starts a mock App Store Server API with generated keys, and a verifier that is pointed at it. */
export async function startAppStoreMock() {
  const chain = await createChain();
  const apiKeys = await generateKeyPair('ES256', { extractable: true });
  const subscriptions = new Map();

  const mock = await startStoreMock(async (request) => {
    if (!(await isAuthorized(request, apiKeys.publicKey))) return { status: 401 };

    const subscription = subscriptions.get(STATUS_PATH.exec(request.url)?.[2]);
    if (!subscription) return { status: 404, body: { errorCode: 4040010 } };

    const items = [subscription, ...(subscription.others ?? [])];
    const lastTransactions = await Promise.all(items.map((item) => createStatusItem(chain, item)));
    return { status: 200, body: { data: [{ lastTransactions }] } };
  });

  /** Returns { subscription, receipt }. Change subscription to change what the store reports. */
  async function purchase(fields, signingChain = chain) {
    const defaults = { id: randomUUID(), plan: 'monthly', state: 'active', willRenew: true };
    const subscription = { ...defaults, ...fields };
    subscriptions.set(subscription.id, subscription);
    const transaction = createTransaction({ ...subscription, state: 'active' });
    const token = await signWithChain(signingChain, transaction);
    return { subscription, receipt: { store: 'app_store', token } };
  }

  return Object.assign(mock, {
    chain,
    purchase,
    forgePurchase: async (fields) => purchase(fields, await createChain()),
    purchaseInOtherApp: (fields) =>
      purchase({ ...fields, transactionOverrides: { bundleId: 'app.other' } }),
    verify: createAppStoreVerifier({
      bundleId: BUNDLE_ID,
      rootCertificates: [chain.root.encoded],
      apiUrls: { Production: `${mock.url}/Production`, Sandbox: `${mock.url}/Sandbox` },
      issuerId: 'issuer-id',
      keyId: 'key-id',
      privateKey: await exportPKCS8(apiKeys.privateKey),
    }),
  });
}
