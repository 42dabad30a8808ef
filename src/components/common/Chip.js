import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';

import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/**
 * A pill that selects a filter or opens a screen. It is not Paper's Chip because that truncates its
 * label and runs an elevation animation on the JavaScript thread during every press.
 */
export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  isSelected = false,
  isLink = false,
}) {
  const styles = useStyles();
  const unselectedColor = isLink ? 'link' : 'text';
  return (
    <Touchable
      borderless
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      overlayColor={isSelected ? 'accentPressedOverlay' : 'pressedOverlay'}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <AppText variant="captionStrong" color={isSelected ? 'onAccent' : unselectedColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays chips out in wrapping rows. */
export function ChipGroup({ children }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.sheet,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
