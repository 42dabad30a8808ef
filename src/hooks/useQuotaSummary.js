import { FREE_SEARCH_LIMIT, countRemainingSearches } from '@gradeline/domain/quota';
import { format } from 'date-fns/format';

import { useAccountStore } from '../stores/accountStore.js';

/** Describes the last quota that the server reported. `resetDateText` is null when none is used. */
export function useQuotaSummary() {
  const quota = useAccountStore((state) => state.quota);
  const remainingCount = countRemainingSearches(quota);
  return {
    remainingCount,
    remainingText: `${remainingCount} of ${FREE_SEARCH_LIMIT} free searches left`,
    resetDateText: quota.nextResetAt === null ? null : format(quota.nextResetAt, 'd MMM'),
  };
}
