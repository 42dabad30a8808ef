import { Keyboard } from 'react-native';
import { create } from 'zustand';

export const useToastStore = create(() => ({ id: 0, message: '', isVisible: false }));

/** Shows a brief message, replacing the current one. */
export function showToast(message) {
  // The toast appears at the bottom of the screen, where the keyboard would cover it.
  Keyboard.dismiss();
  useToastStore.setState(({ id }) => ({ id: id + 1, message, isVisible: true }));
}

export function hideToast() {
  useToastStore.setState({ isVisible: false });
}
