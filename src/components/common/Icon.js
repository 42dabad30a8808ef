import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme.js';

const BOOKMARK_PATH = 'M7 4h10v16l-5-3.8L7 20z';
const CIRCLE_PATH = 'M20 12a8 8 0 1 1-16 0 8 8 0 0 1 16 0z';

// Paths on a 24 x 24 grid.
const ICON_PATHS = {
  back: 'M14.5 6l-6 6 6 6',
  bookmark: BOOKMARK_PATH,
  bookmarkFilled: BOOKMARK_PATH,
  check: 'M6 12.5l4 4 8-9',
  chevronLeft: 'M14.5 6.5L9 12l5.5 5.5',
  chevronRight: 'M9.5 6.5L15 12l-5.5 5.5',
  clock: `${CIRCLE_PATH}M12 7.5V12l3 2`,
  close: 'M7 7l10 10M17 7L7 17',
  external: 'M14 5h5v5M19 5l-8 8M17 14v5H5V7h5',
  info: `${CIRCLE_PATH}M12 11v5M12 8v.1`,
  search: 'M17.5 11a6.5 6.5 0 1 1-13 0 6.5 6.5 0 0 1 13 0zM15.8 15.8L20 20',
  settings: 'M4 8h16M4 16h16M15 5v6M9 13v6',
  share: 'M12 15V4M8 7.5L12 4l4 3.5M5.5 12v8h13v-8',
};

/** `color` is a color value and defaults to the text color. */
export const Icon = memo(function Icon({ name, color, size = 22 }) {
  const { colors } = useTheme();
  const strokeColor = color ?? colors.text;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={ICON_PATHS[name]}
        stroke={strokeColor}
        fill={name === 'bookmarkFilled' ? strokeColor : 'none'}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
