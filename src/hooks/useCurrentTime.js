import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Returns the time in epoch milliseconds, as of mounting or the last return to the foreground. */
export function useCurrentTime() {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => focusManager.subscribe(() => setCurrentTime(Date.now())), []);
  return currentTime;
}
