import { DAY_MS } from '@gradeline/domain/quota';

import { setMockConnection } from '../../../testing/mockNetInfo.js';
import {
  createSubscriberPlatform,
  createSubscriptionPlatform,
  failRequests,
} from '../../../testing/subscriptionPlatform.js';
import { FREE_STATUS } from '../../../testing/testPlatform.js';
import { loadAccount, selectIsPro, useAccountStore } from '../../stores/accountStore.js';
import { createAppServices } from '../createAppServices.js';
import { refreshAccount, resyncEntitlement, syncReceipt } from '../entitlementSync.js';

const getIsPro = () => selectIsPro(useAccountStore.getState());
const getUnsyncedReceipt = () => useAccountStore.getState().unsyncedReceipt;

let platform;
let services;

function setPlatform(newPlatform) {
  platform = newPlatform;
  services = createAppServices(platform);
}

async function purchaseReceipt() {
  return (await platform.billing.purchase('monthly')).receipt;
}

beforeEach(async () => {
  await loadAccount();
  setPlatform(createSubscriptionPlatform());
});

describe('syncReceipt', () => {
  test('finishes the purchase only after the server has answered', async () => {
    const finishPurchase = jest.spyOn(platform.billing, 'finishPurchase');
    const receipt = await purchaseReceipt();
    const restoreRequests = failRequests(platform.functions.syncEntitlement);
    await syncReceipt(services, receipt);
    expect(finishPurchase).not.toHaveBeenCalled();

    restoreRequests();
    await syncReceipt(services, receipt);

    expect(finishPurchase).toHaveBeenCalledWith(receipt);
  });

  test('grants Pro even if the purchase cannot be finished', async () => {
    jest.spyOn(platform.billing, 'finishPurchase').mockRejectedValue(new Error('Store error'));

    expect(await syncReceipt(services, await purchaseReceipt())).toBe('active');
    expect(getUnsyncedReceipt()).toBeNull();
  });

  test('keeps an inactive receipt while the store still lists it', async () => {
    const receipt = await purchaseReceipt();
    platform.functions.syncEntitlement.mockResolvedValue(FREE_STATUS);

    expect(await syncReceipt(services, receipt)).toBe('unsynced');
    expect(getUnsyncedReceipt()).toEqual(receipt);
  });

  test('drops a refused receipt that the store does not list', async () => {
    failRequests(platform.functions.syncEntitlement, 'functions/permission-denied');
    const receipt = { store: 'fake', token: 'forged', purchaserId: 'unknown' };

    expect(await syncReceipt(services, receipt)).toBe('ended');
    expect(getUnsyncedReceipt()).toBeNull();
  });
});

describe('resyncEntitlement', () => {
  test('neither prompts nor calls the server when there is no receipt', async () => {
    const restore = jest.spyOn(platform.billing, 'restore');

    expect(await resyncEntitlement(services)).toBe(false);
    expect(restore).not.toHaveBeenCalled();
    expect(platform.functions.syncEntitlement).not.toHaveBeenCalled();
  });

  test('resolves to false when the store rejects', async () => {
    platform.billing.getReceipt = () => Promise.reject(new Error('Store error'));

    expect(await resyncEntitlement(services)).toBe(false);
  });

  test('sends the unsynced receipt when the store never answers', async () => {
    const restoreRequests = failRequests(platform.functions.syncEntitlement);
    await syncReceipt(services, await purchaseReceipt());
    restoreRequests();
    platform.billing.getReceipt = () => new Promise(() => {});

    const resync = resyncEntitlement(services);
    await jest.runAllTimersAsync();

    expect(await resync).toBe(true);
  });

  test('resolves to false when the server never answers', async () => {
    await purchaseReceipt();
    platform.functions.syncEntitlement.mockReturnValue(new Promise(() => {}));

    const resync = resyncEntitlement(services);
    await jest.runAllTimersAsync();

    expect(await resync).toBe(false);
  });
});

describe('refreshAccount', () => {
  test("sends the store's purchase when the server has none", async () => {
    await purchaseReceipt();

    await refreshAccount(services);

    expect(getIsPro()).toBe(true);
  });

  test('does not overwrite a purchase with an older getQuota response', async () => {
    let resolveQuota;
    platform.functions.getQuota.mockReturnValue(new Promise((resolve) => (resolveQuota = resolve)));
    const refresh = refreshAccount(services);
    await syncReceipt(services, await purchaseReceipt());
    failRequests(platform.functions.syncEntitlement);

    resolveQuota(FREE_STATUS);
    await refresh;

    expect(getIsPro()).toBe(true);
  });

  describe('for a subscriber', () => {
    beforeEach(async () => {
      setPlatform(await createSubscriberPlatform());
      await refreshAccount(services);
    });

    async function refreshOfflineAfter(elapsedMs) {
      jest.setSystemTime(Date.now() + elapsedMs);
      setMockConnection(false);
      await loadAccount();
      await refreshAccount(services);
    }

    test('sends no receipt', () => {
      expect(platform.functions.syncEntitlement).not.toHaveBeenCalled();
    });

    test('keeps Pro for exactly 7 days without the server', async () => {
      await refreshOfflineAfter(7 * DAY_MS);
      expect(getIsPro()).toBe(true);

      await refreshOfflineAfter(1);
      expect(getIsPro()).toBe(false);
    });

    test('counts the 7 days from the last successful check', async () => {
      jest.setSystemTime(Date.now() + 6 * DAY_MS);
      await refreshAccount(services);

      await refreshOfflineAfter(6 * DAY_MS);

      expect(getIsPro()).toBe(true);
    });

    test('restores Pro when the server is reachable again', async () => {
      await refreshOfflineAfter(8 * DAY_MS);
      setMockConnection(true);

      await refreshAccount(services);

      expect(getIsPro()).toBe(true);
      expect(getUnsyncedReceipt()).toBeNull();
    });

    test('ends Pro at once when the server and the store report none', async () => {
      await platform.billing.controls.expireSubscription();
      platform.server.status = FREE_STATUS;

      await refreshAccount(services);

      expect(getIsPro()).toBe(false);
    });
  });
});
