import { Text } from 'react-native';

import { useFontScale } from '../../theme/useFontScale.js';
import { createStylesHook } from '../../theme/useTheme.js';

export const MAXIMUM_FONT_SCALE = 2;

// Display sizes already exceed body text at 200%, so they scale less and keep words whole.
const DISPLAY_FONT_SCALES = {
  hero: 1,
  compactHero: 1,
  title: 1.3,
  subtitle: 1.3,
  heading: 1.6,
  figure: 1.6,
};

function getMaximumFontScale(variant) {
  return DISPLAY_FONT_SCALES[variant] ?? MAXIMUM_FONT_SCALE;
}

/** `variant` is a key of theme.typography and `color` a key of theme.colors. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  allowFontScaling = true,
  style,
  ...textProps
}) {
  const styles = useStyles();
  const variantStyles = useVariantStyles();
  const maximumSizeStyles = useMaximumSizeStyles();
  const colorStyles = useColorStyles();
  // maxFontSizeMultiplier would leave the line height unlimited on Android.
  const isAboveMaximum = useFontScale() > getMaximumFontScale(variant);
  return (
    <Text
      allowFontScaling={allowFontScaling && !isAboveMaximum}
      style={[
        variantStyles[variant],
        allowFontScaling && isAboveMaximum && maximumSizeStyles[variant],
        colorStyles[color],
        isCentered && styles.centered,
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
  return <Text style={useStyles().emphasis}>{children}</Text>;
}

function createMaximumSizeStyle([variant, { fontSize, lineHeight }]) {
  const scale = getMaximumFontScale(variant);
  return [variant, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}

const useStyles = createStylesHook(({ fontFamilies }) => ({
  centered: { textAlign: 'center' },
  emphasis: { fontFamily: fontFamilies.serifItalic },
}));

// StyleSheet.create writes to its argument in development mode, and the theme is frozen.
const useVariantStyles = createStylesHook(({ typography }) => ({ ...typography }));

const useMaximumSizeStyles = createStylesHook(({ typography }) =>
  Object.fromEntries(Object.entries(typography).map(createMaximumSizeStyle)),
);

const useColorStyles = createStylesHook(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors)
      .filter(([, color]) => typeof color === 'string')
      .map(([name, color]) => [name, { color }]),
  ),
);
