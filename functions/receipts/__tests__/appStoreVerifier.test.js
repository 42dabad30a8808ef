import { startAppStoreMock } from '../../../testing/server/appStoreMock.js';
import { createChain, signWithChain } from '../../../testing/server/certificateChain.js';
import { START_TIME } from '../../../testing/server/testServer.js';
import { createSignatureVerifier } from '../appStoreSignature.js';
import { InvalidReceiptError, StoreUnavailableError } from '../receiptErrors.js';

const store = await startAppStoreMock();
const { root } = store.chain;
const EXPIRES_AT = START_TIME + 1000;

beforeEach(store.reset);
afterAll(store.close);

async function verifyPurchase(fields) {
  const { receipt } = await store.purchase({ expiresAt: EXPIRES_AT, ...fields });
  return store.verify(receipt.token, { now: START_TIME });
}

function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

describe('signature', () => {
  const verifySignedPayload = createSignatureVerifier([root.encoded]);
  const payload = { signedDate: START_TIME };
  const pastDate = new Date(START_TIME - 1000);

  test('accepts a chain to any configured root', async () => {
    const otherRoot = (await createChain()).root;
    const verify = createSignatureVerifier([otherRoot.encoded, root.encoded]);

    expect(await verify(await signWithChain(store.chain, payload))).toEqual(payload);
  });

  test.each([
    ['its own root of the same name', { root: undefined }, 'configured root'],
    [
      'an intermediate that is no authority',
      { intermediateOverrides: { isAuthority: false } },
      'x5c[1]',
    ],
    ['an intermediate without its marker', { intermediateOverrides: { oid: null } }, 'x5c[1]'],
    ['a leaf without its marker', { leafOverrides: { oid: null } }, 'x5c[0]'],
    ['a leaf that expired before signing', { leafOverrides: { notAfter: pastDate } }, 'signedDate'],
    ['an expired intermediate', { intermediateOverrides: { notAfter: pastDate } }, 'signedDate'],
  ])('refuses a chain with %s', async (_, options, expectedMessage) => {
    const jws = await signWithChain(await createChain({ root, ...options }), payload);

    await expect(verifySignedPayload(jws)).rejects.toThrow(expectedMessage);
  });

  test.each([
    ['root', ['root'], 'configured root'],
    ['root and intermediate', ['root', 'intermediate'], 'x5c[0]'],
  ])('refuses a forged chain that carries the genuine %s', async (_, links, expectedMessage) => {
    const chain = await createChain();
    for (const link of links) chain[link] = store.chain[link];
    const jws = await signWithChain(chain, payload);

    await expect(verifySignedPayload(jws)).rejects.toThrow(expectedMessage);
  });

  test('accepts a leaf that expired after signing', async () => {
    const chain = await createChain({ root, leafOverrides: { notAfter: new Date('2022-01-01') } });
    const oldPayload = { signedDate: Date.UTC(2021, 0) };

    expect(await verifySignedPayload(await signWithChain(chain, oldPayload))).toEqual(oldPayload);
  });

  test('refuses a payload that was changed after signing', async () => {
    const [header, , signature] = (await signWithChain(store.chain, payload)).split('.');
    const jws = [header, encodeSegment({ ...payload, expiresDate: 1 }), signature].join('.');

    await expect(verifySignedPayload(jws)).rejects.toThrow('JWSSignatureVerificationFailed');
  });

  test('refuses an algorithm other than ES256', async () => {
    const chain = await createChain({ root, leafOverrides: { curve: 'P-384' } });
    const jws = await signWithChain(chain, payload, { alg: 'ES384' });

    await expect(verifySignedPayload(jws)).rejects.toThrow('JOSEAlgNotAllowed');
  });

  test.each([[undefined], [[root.encoded]], [['a', 'b', 'c']], [[{}, {}, {}]]])(
    'refuses malformed x5c number %#',
    async (x5c) => {
      const jws = await signWithChain(store.chain, payload, { x5c });

      await expect(verifySignedPayload(jws)).rejects.toThrow(InvalidReceiptError);
    },
  );
});

test.each([{ productId: 'other_product' }, { environment: 'Xcode' }, { bundleId: 'app.other' }])(
  'refuses a transaction with %j before asking the store',
  async (transactionOverrides) => {
    await expect(verifyPurchase({ transactionOverrides })).rejects.toThrow(InvalidReceiptError);
    expect(store.requests).toEqual([]);
  },
);

test.each(['Production', 'Sandbox'])(
  'asks the %s API about its own receipt',
  async (environment) => {
    const purchase = await verifyPurchase({ id: '1001', transactionOverrides: { environment } });

    expect(store.requests).toEqual([`GET /${environment}/inApps/v1/subscriptions/1001`]);
    expect(purchase.purchaserId).toBe(`app_store:${environment}:account-1001`);
  },
);

test('identifies the purchaser by the original transaction without appTransactionId', async () => {
  const transactionOverrides = { appTransactionId: undefined };

  const purchase = await verifyPurchase({ id: '1002', transactionOverrides });

  expect(purchase.purchaserId).toBe('app_store:Production:1002');
});

test("prefers the customer's entitled subscription to a revoked one that ends later", async () => {
  const others = [{ plan: 'annual', state: 'active', expiresAt: EXPIRES_AT - 1 }];

  const purchase = await verifyPurchase({ state: 'refunded', others });

  expect(purchase).toMatchObject({ isEntitled: true, plan: 'annual' });
});

test('does not entitle a revoked transaction whatever its status', async () => {
  const purchase = await verifyPurchase({ transactionOverrides: { revocationDate: START_TIME } });

  expect(purchase.isEntitled).toBe(false);
});

test('treats a genuine transaction that the store does not find yet as an outage', async () => {
  store.override = { status: 404, body: { errorCode: 4040010 } };

  await expect(verifyPurchase()).rejects.toThrow(StoreUnavailableError);
});

test('does not trust a status whose signature does not verify', async () => {
  const jws = (await store.forgePurchase({ expiresAt: EXPIRES_AT })).receipt.token;
  const lastTransactions = [{ status: 1, signedTransactionInfo: jws, signedRenewalInfo: jws }];
  store.override = { status: 200, body: { data: [{ lastTransactions }] } };

  await expect(verifyPurchase()).rejects.toThrow('App Store returned unverifiable data');
});
