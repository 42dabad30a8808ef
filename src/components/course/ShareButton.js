import { useRef } from 'react';

import { useServices } from '../../services/ServicesContext.js';
import { showToast } from '../../stores/toastStore.js';
import { IconButton } from '../common/IconButton.js';

// Android resolves a share as soon as its sheet is requested, so the promise cannot be the guard.
const DOUBLE_TAP_INTERVAL_MS = 1000;

/** Passes the result of `composeMessage()` to the system share sheet. */
export function ShareButton({ label, composeMessage }) {
  const { share } = useServices();
  const lastPressTime = useRef(0);

  async function shareMessage() {
    if (Math.abs(Date.now() - lastPressTime.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTime.current = Date.now();
    try {
      await share(composeMessage());
    } catch {
      showToast("Couldn't open the share sheet. Try again.");
    }
  }

  return <IconButton icon="share" label={label} onPress={shareMessage} />;
}
