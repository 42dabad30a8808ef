import { Pressable, View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { AppText } from '../common/AppText.js';

/** Underlined tabs, each `{ value, label }`. */
export function TabBar({ tabs, selectedValue, onSelect, onLayout }) {
  const styles = useStyles();
  return (
    <View style={styles.bar} onLayout={onLayout}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ value, label }) => {
          const isSelected = value === selectedValue;
          return (
            <Pressable
              key={value}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => onSelect(value)}
              style={({ pressed }) => [
                styles.tab,
                isSelected && styles.selectedTab,
                pressed && styles.pressed,
              ]}
            >
              <AppText variant="bodyStrong" color={isSelected ? 'text' : 'secondaryText'}>
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, opacities, sizes, spacing }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.border },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, marginBottom: -1 },
  tab: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.accent },
  pressed: { opacity: opacities.pressed },
}));
