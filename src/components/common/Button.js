import { ActivityIndicator, View } from 'react-native';

import { createStylesHook, useTheme } from '../../theme/useTheme.js';

import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

const LABEL_COLORS = { primary: 'onAccent', secondary: 'text', danger: 'dangerText' };

/**
 * `variant` is 'primary', 'secondary' or 'danger'. `isCompact` draws a pill as wide as its label.
 * It is not Paper's Button because that truncates the label at large text sizes.
 */
export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  isDisabled = false,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      borderless
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      overlayColor={variant === 'primary' ? 'accentPressedOverlay' : 'pressedOverlay'}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && styles.disabled,
      ]}
    >
      <View style={styles.content}>
        {isBusy && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
        <AppText
          variant={isCompact ? 'captionStrong' : 'bodyStrong'}
          color={labelColor}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, opacities, radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, maxWidth: '100%', borderRadius: radii.full },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.inset },
  danger: { backgroundColor: colors.dangerBackground },
  disabled: { opacity: opacities.disabled },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
}));
