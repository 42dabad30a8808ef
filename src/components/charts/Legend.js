import { memo } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { AppText } from '../common/AppText.js';

export const LegendItem = memo(function LegendItem({ label, color, variant = 'caption' }) {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText variant={variant} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
});

/** `items` are `{ label, color }`, in the order of the bars or lines. */
export function Legend({ items }) {
  return (
    <View style={useStyles().legend}>
      {items.map(({ label, color }) => (
        <LegendItem key={color} label={label} color={color} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ radii, spacing }) => ({
  legend: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  dot: { width: 9, height: 9, borderRadius: radii.full },
  label: { flexShrink: 1 },
}));
