import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext.js';
import { refreshAccount, syncReceipt } from '../services/entitlementSync.js';
import { useIsAwaitingActivation } from '../stores/accountStore.js';

export const ACTIVATION_RETRY_INTERVAL_MS = 30_000;

/**
 * Checks the quota and entitlement at launch, on return to the foreground, on reconnection and
 * while a paid plan awaits activation. It also sends the receipts that the store reports later.
 */
export function useAccountRefresh() {
  const services = useServices();
  const isAwaitingActivation = useIsAwaitingActivation();
  useQuery({
    queryKey: ['account'],
    // The result is in the account store, and react-query rejects an undefined one.
    queryFn: () => refreshAccount(services).then(() => null),
    staleTime: 0,
    refetchInterval: isAwaitingActivation && ACTIVATION_RETRY_INTERVAL_MS,
  });
  useEffect(
    () => services.billing.subscribeToReceipts((receipt) => syncReceipt(services, receipt)),
    [services],
  );
}
