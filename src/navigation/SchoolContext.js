import { createContext, useContext } from 'react';

export const SchoolContext = createContext(null);

/** Returns the current school's document. Call it only in a screen that SchoolGate wraps. */
export function useSchool() {
  return useContext(SchoolContext);
}
