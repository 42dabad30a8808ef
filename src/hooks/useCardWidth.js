import { useWindowDimensions } from 'react-native';

import { useTheme } from '../theme/useTheme.js';

const CARD_BORDER_WIDTH = 1;
// Below this width, text such as "Summer 2026" does not fit beside two figures at full size.
const NARROW_WIDTH = 290;

/** Returns the content width of a full-width Card, so that a chart draws in the first frame. */
export function useCardWidth() {
  const { sizes, spacing } = useTheme();
  const screenWidth = Math.min(useWindowDimensions().width, sizes.maximumContentWidth);
  return screenWidth - 2 * (spacing.gutter + CARD_BORDER_WIDTH + spacing.lg);
}

export function useIsCardNarrow() {
  return useCardWidth() < NARROW_WIDTH;
}
