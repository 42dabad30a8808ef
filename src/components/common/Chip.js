import { View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { createStylesHook, useTheme } from '../../theme/useTheme.js';

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  isSelected = false,
  isLink = false,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <PaperChip
      mode="outlined"
      selected={isSelected}
      showSelectedCheck={false}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={2}
      onPress={onPress}
      rippleColor={isSelected ? colors.accentPressedOverlay : colors.pressedOverlay}
      style={[styles.chip, isSelected && styles.selectedChip]}
      textStyle={[styles.label, isLink && styles.linkLabel, isSelected && styles.selectedLabel]}
    >
      {label}
    </PaperChip>
  );
}

/** Lays chips out in wrapping rows. */
export function ChipGroup({ children }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStylesHook(({ colors, radii, sizes, spacing, typography }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    maxWidth: '100%',
    borderRadius: radii.full,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: {
    ...typography.captionStrong,
    color: colors.text,
    flexShrink: 1,
    minHeight: typography.captionStrong.lineHeight,
    marginVertical: (sizes.touchTarget - typography.captionStrong.lineHeight) / 2,
    marginLeft: spacing.lg - 2,
    marginRight: spacing.lg - 2,
  },
  linkLabel: { color: colors.link },
  selectedLabel: { color: colors.onAccent },
}));
