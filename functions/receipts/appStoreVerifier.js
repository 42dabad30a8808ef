import { findPlanId } from '@gradeline/domain/plans';
import { importPKCS8, SignJWT } from 'jose';
import * as v from 'valibot';

import { createSignatureVerifier } from './appStoreSignature.js';
import { InvalidReceiptError, StoreUnavailableError } from './receiptErrors.js';
import { parseStoreResponse, requestStore } from './requestStore.js';

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;
const AUTO_RENEW_ON = 1;
const API_TOKEN_LIFETIME_SECONDS = 300;

const statusResponseSchema = v.object({
  data: v.array(
    v.object({
      lastTransactions: v.array(
        v.object({
          status: v.number(),
          signedTransactionInfo: v.string(),
          signedRenewalInfo: v.string(),
        }),
      ),
    }),
  ),
});

async function createApiToken({ bundleId, issuerId, keyId, privateKey }, now) {
  const issuedAt = Math.floor(now / 1000);
  return new SignJWT({ bid: bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + API_TOKEN_LIFETIME_SECONDS)
    .sign(await importPKCS8(privateKey, 'ES256'));
}

function checkTransaction({ bundleId, apiUrls }, transaction) {
  if (transaction.bundleId !== bundleId) {
    throw new InvalidReceiptError(`bundleId "${transaction.bundleId}" is another app`);
  }
  if (!findPlanId(transaction.productId)) {
    throw new InvalidReceiptError(`productId "${transaction.productId}" is not a plan`);
  }
  if (!Object.hasOwn(apiUrls, transaction.environment)) {
    throw new InvalidReceiptError(`environment "${transaction.environment}" is not accepted`);
  }
}

// The signature is verified, so even a 404 counts as an outage: a new purchase can be unlisted.
async function fetchStatuses(options, { environment, originalTransactionId }, { signal, now }) {
  const url = `${options.apiUrls[environment]}/inApps/v1/subscriptions/${originalTransactionId}`;
  const accessToken = await createApiToken(options, now);
  const response = await requestStore(url, { accessToken, signal });
  const { data } = parseStoreResponse('App Store', statusResponseSchema, response);
  return data.flatMap((group) => group.lastTransactions);
}

async function readSubscription(verifySignedPayload, statusItem) {
  const { status, signedTransactionInfo, signedRenewalInfo } = statusItem;
  const [transaction, renewal] = await Promise.all(
    [signedTransactionInfo, signedRenewalInfo].map(verifySignedPayload),
  ).catch((error) => {
    throw new StoreUnavailableError(`App Store returned unverifiable data: ${error.message}`);
  });

  const isInGracePeriod = status === STATUS_GRACE_PERIOD;
  return {
    plan: findPlanId(transaction.productId),
    isEntitled: (status === STATUS_ACTIVE || isInGracePeriod) && !transaction.revocationDate,
    expiresAt: (isInGracePeriod ? renewal.gracePeriodExpiresDate : transaction.expiresDate) ?? null,
    willRenew: renewal.autoRenewStatus === AUTO_RENEW_ON,
  };
}

function compareBestFirst(first, second) {
  return second.isEntitled - first.isEntitled || second.expiresAt - first.expiresAt;
}

/**
 * Returns the verifier for StoreKit 2 signed transactions. A transaction that was signed before a
 * renewal or refund still verifies, so it only identifies the customer: the status comes from the
 * App Store Server API.
 *
 * options: { bundleId, rootCertificates (base64 DER), apiUrls (by environment), issuerId, keyId,
 * privateKey (PKCS #8 PEM) }.
 */
export function createAppStoreVerifier(options) {
  const verifySignedPayload = createSignatureVerifier(options.rootCertificates);

  return async function verifyAppStoreReceipt(token, call) {
    const transaction = await verifySignedPayload(token);
    checkTransaction(options, transaction);

    const statusItems = await fetchStatuses(options, transaction, call);
    const subscriptions = await Promise.all(
      statusItems.map((statusItem) => readSubscription(verifySignedPayload, statusItem)),
    );
    const [subscription] = subscriptions.filter(({ plan }) => plan).sort(compareBestFirst);
    if (!subscription) throw new StoreUnavailableError('App Store listed no subscription');

    const { environment, appTransactionId, originalTransactionId } = transaction;
    return {
      ...subscription,
      purchaserId: `app_store:${environment}:${appTransactionId ?? originalTransactionId}`,
      needsAcknowledgement: false,
    };
  };
}
