import { Text } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme.js';

// The distance from the middle of a digit to its baseline, relative to the font size.
const BASELINE_OFFSET = 0.36;

/** SVG text whose vertical center is `y`. `anchor` is 'start', 'middle' or 'end'. */
export function ChartLabel({
  text,
  x,
  y,
  anchor = 'middle',
  variant = 'small',
  color = 'secondaryText',
}) {
  const { colors, typography } = useTheme();
  const { fontFamily, fontSize } = typography[variant];
  return (
    <Text
      x={x}
      y={y + BASELINE_OFFSET * fontSize}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={colors[color]}
    >
      {text}
    </Text>
  );
}
