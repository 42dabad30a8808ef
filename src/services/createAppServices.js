import { QueryClient } from '@tanstack/react-query';

import { createDocumentCache } from '../storage/documentCache.js';
import { getRetentionPriority } from '../stores/getRetentionPriority.js';

import { createBackend } from './backend.js';
import { createInstallIdProvider } from './installId.js';

const QUERY_DEFAULTS = {
  // Queries must run while offline, because they read the device's copy first.
  networkMode: 'always',
  refetchOnReconnect: true,
  retry: false,
  staleTime: 15 * 60 * 1000,
};

/**
 * Builds the app's services from the platform's, which an entry point supplies:
 * `transport` (see createFirebaseTransport), `billing` (a BillingService), `secureStore`
 * (expo-secure-store's getItemAsync and setItemAsync) and `share(text)`.
 */
export function createAppServices({ transport, billing, secureStore, share }) {
  return {
    backend: createBackend({ transport, getInstallId: createInstallIdProvider(secureStore) }),
    billing,
    share,
    documentCache: createDocumentCache({ getRetentionPriority }),
    queryClient: new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }),
  };
}
