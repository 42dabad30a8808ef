import { Children } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';

export function Card({ style, ...viewProps }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.row, styles.firstRow, styles.lastRow, styles.padding, style]}
      {...viewProps}
    />
  );
}

/** One row of a card. A virtualized list renders these, since it has no wrapper to style. */
export function CardRow({ index, rowCount, children }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.row, index === 0 && styles.firstRow, index === rowCount - 1 && styles.lastRow]}
    >
      {children}
    </View>
  );
}

/** A card whose children are rows with dividers between them. */
export function CardList({ children, ...viewProps }) {
  const rows = Children.toArray(children);
  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <CardRow key={row.key} index={index} rowCount={rows.length}>
          {row}
        </CardRow>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  row: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    borderBottomWidth: 1,
  },
  padding: { padding: spacing.lg },
}));
