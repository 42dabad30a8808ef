import { create } from 'zustand';

export const useToastStore = create(() => ({ id: 0, message: '', isVisible: false }));

/** Shows a brief message, replacing the current one. */
export function showToast(message) {
  useToastStore.setState(({ id }) => ({ id: id + 1, message, isVisible: true }));
}

export function hideToast() {
  useToastStore.setState({ isVisible: false });
}
