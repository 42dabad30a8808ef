import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';

import { CardList } from './Card.js';

export function SkeletonBlock({ width = '100%', height = 14, style }) {
  return <View style={[useStyles().block, { width, height }, style]} />;
}

/** A card of placeholder rows. `label` says what is loading; `hasBars` matches a course row. */
export function SkeletonList({ label, rowCount = 5, hasBars = false }) {
  const styles = useStyles();
  return (
    <CardList accessible role="progressbar" aria-label={label}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={hasBars ? '30%' : '60%'} />
          <SkeletonBlock width={hasBars ? '60%' : '40%'} height={12} />
          {hasBars && <SkeletonBlock height={6} />}
        </View>
      ))}
    </CardList>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  block: { backgroundColor: colors.inset, borderRadius: radii.checkbox },
  row: { gap: spacing.sm, padding: spacing.lg },
}));
