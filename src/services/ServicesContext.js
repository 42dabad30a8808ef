import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns `{ backend, billing, share, documentCache, queryClient }`. See createAppServices. */
export function useServices() {
  return useContext(ServicesContext);
}
