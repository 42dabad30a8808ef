import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Returns whether the system's text size leaves no room for text beside a pair of figures. */
export function useIsTextLarge() {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
