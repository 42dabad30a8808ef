import { Pressable, View } from 'react-native';

/**
 * The behavior of a set of tabs, each `{ value, label }`. `getTabStyle({ isSelected, isPressed })`
 * styles a tab, and `renderLabel(label, isSelected)` draws its content.
 */
export function TabList({ tabs, selectedValue, onSelect, style, getTabStyle, renderLabel }) {
  return (
    <View role="tablist" style={style}>
      {tabs.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={({ pressed }) => getTabStyle({ isSelected, isPressed: pressed })}
          >
            {renderLabel(label, isSelected)}
          </Pressable>
        );
      })}
    </View>
  );
}
