import { createContext, useContext } from 'react';

const LARGE_FONT_SCALE = 1.3;

export const FontScaleContext = createContext(1);

/** Returns the system's text size as a multiple of the default size. */
export function useFontScale() {
  return useContext(FontScaleContext);
}

/** Returns whether the system's text size is so large that side-by-side content should stack. */
export function useIsTextLarge() {
  return useFontScale() > LARGE_FONT_SCALE;
}
