import { openURL } from 'expo-linking';

import { showToast } from '../stores/toastStore.js';

/** Opens `url` in the browser or in the app that handles it, and reports a failure in a toast. */
export async function openLink(url) {
  try {
    await openURL(url);
  } catch {
    showToast("Couldn't open that page");
  }
}
