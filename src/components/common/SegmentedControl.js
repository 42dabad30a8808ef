import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';

import { AppText } from './AppText.js';
import { TabList } from './TabList.js';

/** Switches between views. `options` are `{ value, label }`. */
export function SegmentedControl({ options, selectedValue, onSelect }) {
  const styles = useStyles();
  return (
    <TabList
      tabs={options}
      selectedValue={selectedValue}
      onSelect={onSelect}
      style={styles.track}
      getTabStyle={({ isPressed }) => [styles.segment, isPressed && styles.pressed]}
      renderLabel={(label, isSelected) => (
        <View style={[styles.pill, isSelected && styles.selectedPill]}>
          <AppText
            variant="captionStrong"
            color={isSelected ? 'onAccent' : 'secondaryText'}
            isCentered
          >
            {label}
          </AppText>
        </View>
      )}
    />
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
