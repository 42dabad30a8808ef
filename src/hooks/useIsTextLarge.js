import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Returns whether the system's text size is so large that side-by-side content should stack. */
export function useIsTextLarge() {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
