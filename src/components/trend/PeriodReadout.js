import { formatQuantity } from '@gradeline/domain/formatting';
import { describeGradedCount, joinDetails } from '@gradeline/domain/summaryText';
import { hasFigures } from '@gradeline/domain/trendSeries';
import { GAP_TEXT, describePeriodFigures } from '@gradeline/domain/trendText';
import { useState } from 'react';
import { View } from 'react-native';

import { createStylesHook, useTheme } from '../../theme/useTheme.js';
import { AppText, Caption } from '../common/AppText.js';
import { CompactFigures } from '../course/CompactFigures.js';

/** The selected period's figures, above the chart. `coursePeriod` adds the whole course's. */
export function PeriodReadout({ period, coursePeriod, figureColors }) {
  const styles = useStyles();
  const { sizes } = useTheme();
  // It never shrinks, so that the chart does not move up and down under a dragging finger.
  const [minHeight, setMinHeight] = useState(sizes.touchTarget);
  return (
    <View
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(Math.max(minHeight, nativeEvent.layout.height))}
    >
      <View style={styles.line}>
        <View style={styles.text}>
          <AppText variant="heading">{period.label}</AppText>
          <Caption>
            {hasFigures(period)
              ? joinDetails([
                  describeGradedCount(period),
                  formatQuantity(period.sectionCount, 'section'),
                ])
              : GAP_TEXT[period.gapReason]}
          </Caption>
        </View>
        <CompactFigures summary={period} variant="heading" figureColors={figureColors} />
      </View>
      {coursePeriod && (
        <Caption style={styles.course}>Whole course: {describePeriodFigures(coursePeriod)}</Caption>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  line: { flexDirection: 'row', gap: spacing.xs },
  text: { flex: 1 },
  course: { marginTop: spacing.xs },
}));
