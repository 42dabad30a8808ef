import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext.js';
import { storeAccountStatus } from '../stores/accountStore.js';

/** Checks the quota and entitlement at launch, on return to the foreground and on reconnection. */
export function useAccountRefresh() {
  const { backend } = useServices();
  useQuery({
    queryKey: ['account'],
    queryFn: async () => storeAccountStatus(await backend.getQuota()),
    staleTime: 0,
  });
}
