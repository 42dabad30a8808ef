import { Pressable, View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';

import { AppText } from './AppText.js';

/** Switches between views. `options` are `{ value, label }`. */
export function SegmentedControl({ options, selectedValue, onSelect }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onAccent' : 'secondaryText'}
                isCentered
              >
                {label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.sheet,
    backgroundColor: colors.inset,
  },
  segment: { flexGrow: 1, minWidth: '45%', minHeight: sizes.touchTarget, borderRadius: radii.full },
  pressed: { backgroundColor: colors.pressedOverlay },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    margin: spacing.xs - 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  selectedPill: { backgroundColor: colors.accent },
}));
