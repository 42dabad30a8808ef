import { jest } from '@jest/globals';

import { createStandInBilling } from '../../testing/storeModuleStandIn.js';
import { DECLINED_MESSAGE, createFakeBilling } from '../fakeBilling.js';

function createFakeImplementation() {
  const billing = createFakeBilling();
  return { billing, controls: billing.controls };
}

describe.each([
  ['the fake store', 'fake', createFakeImplementation],
  ['the App Store adapter', 'app_store', () => createStandInBilling('ios')],
  ['the Google Play adapter', 'play_store', () => createStandInBilling('android')],
])('BillingService contract: %s', (_, store, createImplementation) => {
  const expectedReceipt = { store, token: expect.any(String), purchaserId: expect.any(String) };
  let billing;
  let controls;

  beforeEach(() => {
    ({ billing, controls } = createImplementation());
  });

  test('lists the annual plan, then the monthly plan, with prices', async () => {
    expect(await billing.getPlans()).toEqual([
      { id: 'annual', priceText: '$14.99', priceAmount: 14.99 },
      { id: 'monthly', priceText: '$2.99', priceAmount: 2.99 },
    ]);
  });

  test('rejects getPlans when the store is unavailable', async () => {
    controls.setBehavior('unavailable');

    await expect(billing.getPlans()).rejects.toThrow();
  });

  test('has no receipt or purchaser id before a purchase', async () => {
    expect(await billing.getReceipt()).toBeNull();
    expect(await billing.getPurchaserId()).toBeNull();
  });

  test('returns a receipt for a successful purchase', async () => {
    expect(await billing.purchase('monthly')).toEqual({
      status: 'success',
      receipt: expectedReceipt,
    });
  });

  test('keeps the receipt and purchaser id of a finished purchase', async () => {
    const { receipt } = await billing.purchase('monthly');
    await billing.finishPurchase(receipt);

    expect(await billing.getReceipt()).toEqual(receipt);
    expect(await billing.getPurchaserId()).toBe(receipt.purchaserId);
  });

  test('returns the current subscription instead of charging for a second plan', async () => {
    const firstResult = await billing.purchase('monthly');
    controls.setBehavior('fail');

    expect(await billing.purchase('annual')).toEqual(firstResult);
  });

  test('reports a cancelled purchase with no message', async () => {
    controls.setBehavior('cancel');

    expect(await billing.purchase('monthly')).toEqual({ status: 'cancelled' });
  });

  test("reports a failed purchase with the store's text", async () => {
    controls.setBehavior('fail');

    expect(await billing.purchase('monthly')).toEqual({
      status: 'error',
      message: DECLINED_MESSAGE,
    });
  });

  test('has no receipt while a purchase is pending', async () => {
    controls.setBehavior('pending');

    expect(await billing.purchase('annual')).toEqual({ status: 'pending' });
    expect(await billing.getReceipt()).toBeNull();
  });

  test('reports an approved purchase to current listeners only', async () => {
    const [currentListener, removedListener] = [jest.fn(), jest.fn()];
    billing.subscribeToReceipts(currentListener);
    billing.subscribeToReceipts(removedListener)();
    controls.setBehavior('pending');
    await billing.purchase('annual');

    await controls.approvePendingPurchase();

    expect(currentListener.mock.calls).toEqual([[expectedReceipt]]);
    expect(removedListener).not.toHaveBeenCalled();
  });

  test('restores a purchase from another device', async () => {
    await controls.addRemotePurchase();

    expect(await billing.restore()).toEqual({ status: 'success', receipt: expectedReceipt });
  });

  test('reports an empty restore', async () => {
    expect(await billing.restore()).toEqual({
      status: 'empty',
      message: 'No active subscription found',
    });
  });

  test('does not report an unavailable store as an empty restore', async () => {
    controls.setBehavior('unavailable');

    expect(await billing.restore()).toEqual({ status: 'error', message: expect.any(String) });
  });

  test('has a management page before any purchase', () => {
    expect(billing.getManagementUrl(null)).toMatch(/^https:\/\/.+\/subscriptions$/);
  });
});
