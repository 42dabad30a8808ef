import { listLetterFigures } from '@gradeline/domain/summaryText';
import { View } from 'react-native';

import { useIsTextLarge } from '../../theme/useFontScale.js';
import { createStylesHook, useTheme } from '../../theme/useTheme.js';
import { AppText, Caption } from '../common/AppText.js';

import { LegendItem } from './Legend.js';

/** The text form of a distribution: each letter with its percentage and count. Large text gets one row per letter. */
export function LetterBreakdown({ counts }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={isTextLarge ? styles.rows : styles.columns}>
      {listLetterFigures(counts).map(({ letter, label, percentage, count }) => (
        <View
          key={letter}
          accessible
          aria-label={`${label}, ${percentage}, ${count} graded`}
          style={isTextLarge ? styles.row : styles.column}
        >
          <LegendItem label={label} color={colors.grades[letter]} variant="captionStrong" />
          <AppText variant="caption" style={isTextLarge && styles.percentageCell}>
            {percentage}
          </AppText>
          <Caption style={isTextLarge && styles.countCell}>{count}</Caption>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  // The minimum width aligns the columns of stacked breakdowns.
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  column: { minWidth: '15%', gap: spacing.xs / 2 },
  rows: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  percentageCell: { flex: 1, textAlign: 'right' },
  countCell: { minWidth: '36%', textAlign: 'right' },
}));
