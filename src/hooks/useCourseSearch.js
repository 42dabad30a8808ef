import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSchool } from '../navigation/SchoolContext.js';
import { useServices } from '../services/ServicesContext.js';
import { createResultRefreshQuery, reopenSearch, runSearch } from '../services/courseSearch.js';
import { useIsPro } from '../stores/accountStore.js';

function getOutcome({ status, data, error }) {
  if (status === 'success') return data;
  if (status === 'error') return { status: error.isOffline ? 'offline' : 'failed' };
  return { status };
}

/**
 * Runs the Search screen's searches. `outcome` is a SearchOutcome, or has the status 'idle',
 * 'pending', 'offline' or 'failed'. A search is a mutation, so that no refocus, reconnection or
 * retry can repeat it. `initialStoredQuery` is reopened on mount.
 */
export function useCourseSearch(initialStoredQuery) {
  const services = useServices();
  const school = useSchool();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPro = useIsPro();
  const mutation = useMutation({
    mutationFn: ({ loadOutcome, query }) => loadOutcome(services, school, query),
    networkMode: 'always',
  });
  const { mutate } = mutation;
  const outcome = getOutcome(mutation);
  const query = mutation.variables?.query ?? null;

  useEffect(() => {
    if (initialStoredQuery) mutate({ loadOutcome: reopenSearch, query: initialStoredQuery });
  }, [initialStoredQuery, mutate]);

  // The status leaves 'blocked' at once, so the blocked search runs exactly once.
  const shouldResume = outcome.status === 'blocked' && isPro && isFocused;
  useEffect(() => {
    if (shouldResume) mutate({ loadOutcome: runSearch, query });
  }, [shouldResume, query, mutate]);

  function openUpgrade(blockedQuery) {
    navigation.navigate('Upgrade', { blockedQuery });
  }

  function submitQuery(newQuery) {
    mutate(
      { loadOutcome: runSearch, query: newQuery },
      {
        onSuccess: ({ status }) =>
          status === 'blocked' && navigation.isFocused() && openUpgrade(newQuery),
      },
    );
  }

  function reopenQuery(storedQuery) {
    mutate({ loadOutcome: reopenSearch, query: storedQuery });
  }

  return { query, outcome, submitQuery, reopenQuery, openUpgrade };
}

/** Returns `resultSet`, then its refreshed version if the school has had an import since. */
export function useRefreshedResultSet(query, resultSet) {
  const { data } = useQuery(createResultRefreshQuery(useServices(), useSchool(), query, resultSet));
  return data ?? resultSet;
}
