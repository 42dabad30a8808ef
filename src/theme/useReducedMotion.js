import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(false);

/** Reads the system's setting once for the whole app, since the read is asynchronous. */
export function ReducedMotionProvider({ children }) {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isInitiallyEnabled) => {
      if (isInitiallyEnabled) setIsEnabled(true);
    });
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return <ReducedMotionContext value={isEnabled}>{children}</ReducedMotionContext>;
}

/** Returns whether the system's Reduce Motion setting is on. */
export function useReducedMotion() {
  return useContext(ReducedMotionContext);
}
