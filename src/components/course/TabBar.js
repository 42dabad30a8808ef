import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { AppText } from '../common/AppText.js';
import { TabList } from '../common/TabList.js';

/** Underlined tabs, each `{ value, label }`. */
export function TabBar({ tabs, selectedValue, onSelect, onLayout }) {
  const styles = useStyles();
  return (
    <View style={styles.bar} onLayout={onLayout}>
      <TabList
        tabs={tabs}
        selectedValue={selectedValue}
        onSelect={onSelect}
        style={styles.tabs}
        getTabStyle={({ isSelected, isPressed }) => [
          styles.tab,
          isSelected && styles.selectedTab,
          isPressed && styles.pressed,
        ]}
        renderLabel={(label, isSelected) => (
          <AppText variant="bodyStrong" color={isSelected ? 'text' : 'secondaryText'}>
            {label}
          </AppText>
        )}
      />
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
