import { describeDistribution } from '@gradeline/domain/summaryText';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { StackedBar } from '../charts/StackedBar.js';
import { Card } from '../common/Card.js';

import { HeadlineFigures } from './HeadlineFigures.js';

const BAR_HEIGHT = 22;

/** The figures and bar of `summary`, under the `scope` line and above `children`. */
export function FiguresCard({ course, summary, scope, children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View>
        {scope ?? <View style={styles.emptyScope} />}
        <HeadlineFigures summary={summary} course={course} />
      </View>
      {summary.gradedCount > 0 && (
        <StackedBar
          counts={summary.counts}
          height={BAR_HEIGHT}
          label={`Grade distribution: ${describeDistribution(summary.counts)}`}
        />
      )}
      {children}
    </Card>
  );
}

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  card: { gap: spacing.md, paddingTop: spacing.xs },
  emptyScope: { height: sizes.touchTarget },
}));
