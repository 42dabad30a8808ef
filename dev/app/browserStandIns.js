import { showToast } from '../../src/stores/toastStore.js';

/** Stands in for expo-secure-store, which has no browser implementation. */
export const browserSecureStore = {
  getItemAsync: async (key) => localStorage.getItem(`secureStore/${key}`),
  setItemAsync: async (key, value) => localStorage.setItem(`secureStore/${key}`, value),
};

/** Stands in for the system share sheet. */
export async function copyToClipboard(text) {
  await navigator.clipboard.writeText(text);
  showToast('Copied. On a phone this opens the share sheet.');
}
