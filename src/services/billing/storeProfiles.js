const APP_STORE = {
  store: 'app_store',
  statusByCode: { success: 'success', userCancelled: 'cancelled', pending: 'pending' },
  syncPurchases: (nativeModule) => nativeModule.syncPurchases(),
  finishPurchase: (nativeModule, purchaserId) => nativeModule.finishTransactions(purchaserId),
  getManagementUrl: () => 'https://apps.apple.com/account/subscriptions',
};

const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

const PLAY_STORE = {
  store: 'play_store',
  // BillingResponseCode.OK, USER_CANCELED and ITEM_ALREADY_OWNED.
  statusByCode: { 0: 'success', 1: 'cancelled', 7: 'alreadyOwned' },
  // Play has no separate restore: a query lists the account's purchases from every device.
  syncPurchases: (nativeModule) => nativeModule.queryPurchases(),
  // The server acknowledges a Play purchase when it verifies the receipt.
  finishPurchase: () => {},
  getManagementUrl: ({ productId, packageName }) =>
    productId
      ? `${PLAY_SUBSCRIPTIONS_URL}?sku=${productId}&package=${packageName}`
      : PLAY_SUBSCRIPTIONS_URL,
};

/** What differs between the two stores, by Platform.OS. */
export const STORE_PROFILES = { ios: APP_STORE, android: PLAY_STORE };
