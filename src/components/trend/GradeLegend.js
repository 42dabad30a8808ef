import { LETTERS } from '@gradeline/domain/gradeCounts';
import { View } from 'react-native';

import { createStylesHook, useTheme } from '../../theme/useTheme.js';
import { Legend } from '../charts/Legend.js';
import { Caption } from '../common/AppText.js';

/** Heads a list of PeriodRows. Each row's own label says the same to a screen reader. */
export function GradeLegend() {
  const styles = useStyles();
  const { colors } = useTheme();
  const items = LETTERS.map((letter) => ({
    label: letter.toUpperCase(),
    color: colors.grades[letter],
  }));
  return (
    <View aria-hidden style={styles.line}>
      <Legend items={items} />
      <Caption style={styles.rateHeading}>A rate</Caption>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  rateHeading: { marginLeft: 'auto' },
}));
