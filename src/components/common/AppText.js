import { Text } from 'react-native';

import { useTheme } from '../../theme/useTheme.js';

// Display sizes already exceed body text at 200%, so they scale less and keep words whole.
const MAXIMUM_FONT_SCALES = { hero: 1.2, title: 1.3, subtitle: 1.3, heading: 1.6, figure: 1.6 };

/** `variant` is a key of theme.typography and `color` a key of theme.colors. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}) {
  const { typography, colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}

/** Secondary text in the caption size. */
export function Caption(textProps) {
  return <AppText variant="caption" color="secondaryText" {...textProps} />;
}

/** The italic span of a serif heading. Nest it in an AppText. */
export function Emphasis({ children }) {
  const { fontFamilies } = useTheme();
  return <Text style={{ fontFamily: fontFamilies.serifItalic }}>{children}</Text>;
}
