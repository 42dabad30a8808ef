import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshConnectivity, subscribeToConnectivity } from '../services/connectivity.js';

/** Makes stale queries refetch when the app returns to the foreground or the connection returns. */
export function useQueryTriggers() {
  useEffect(() => subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline)), []);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshConnectivity();
      focusManager.setFocused(state === 'active');
    });
    return () => subscription.remove();
  }, []);
}
