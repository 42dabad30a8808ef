import { listLetterFigures } from '@gradeline/domain/summaryText';
import { View } from 'react-native';

import { createStylesHook, useTheme } from '../../theme/useTheme.js';
import { AppText, Caption } from '../common/AppText.js';

import { LegendItem } from './Legend.js';

/** The text form of a distribution: each letter with its percentage and count. */
export function LetterBreakdown({ counts }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.columns}>
      {listLetterFigures(counts).map(({ letter, label, percentage, count }) => (
        <View
          key={letter}
          accessible
          aria-label={`${label}, ${percentage}, ${count} graded`}
          style={styles.column}
        >
          <LegendItem label={label} color={colors.grades[letter]} variant="captionStrong" />
          <AppText variant="caption">{percentage}</AppText>
          <Caption>{count}</Caption>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  // The minimum width aligns the columns of stacked breakdowns. Large text wraps them.
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  column: { minWidth: '15%', gap: spacing.xs / 2 },
}));
