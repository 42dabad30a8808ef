import { createContext, useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

// Side-by-side content needs this window width, in points at the default text size.
const MINIMUM_ROW_WIDTH = 310;

const FontScaleContext = createContext({ fontScale: 1, isTextLarge: false });

/** Provides the system's text size, or `fontScale` where that is given. */
export function FontScaleProvider({ fontScale: givenFontScale, children }) {
  const { width, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = givenFontScale ?? systemFontScale;
  const isTextLarge = width / fontScale < MINIMUM_ROW_WIDTH;
  const value = useMemo(() => ({ fontScale, isTextLarge }), [fontScale, isTextLarge]);
  return <FontScaleContext value={value}>{children}</FontScaleContext>;
}

/** Returns the text size as a multiple of the default size. */
export function useFontScale() {
  return useContext(FontScaleContext).fontScale;
}

/** Returns whether the text is so large for the window that side-by-side content should stack. */
export function useIsTextLarge() {
  return useContext(FontScaleContext).isTextLarge;
}
