import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

/**
 * Runs one async action at a time among all screens that share `groupName`, so that a double tap
 * acts once. `runAction(name, action)` starts `action` unless one is running. `runningName` is the
 * name of that one or null, and `result` is what this screen's last action resolved to.
 */
export function useExclusiveAction(groupName) {
  const queryClient = useQueryClient();
  const mutationKey = [groupName];
  const { mutate, data: result } = useMutation({
    mutationKey,
    mutationFn: ({ action }) => action(),
    networkMode: 'always',
  });
  const [runningName = null] = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables.name,
  });

  function runAction(name, action) {
    if (queryClient.isMutating({ mutationKey }) === 0) mutate({ name, action });
  }

  return { runAction, runningName, result };
}
