const listeners = new Set();
let state = { isConnected: true };

export const mockNetInfo = {
  configure() {},
  fetch: async () => state,
  refresh: async () => state,
  addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};

export function setMockConnection(isConnected) {
  state = { isConnected };
  listeners.forEach((listener) => listener(state));
}
