import { describeCounts } from '@gradeline/domain/summaryText';
import { describePeriodFigures, describePeriodSize } from '@gradeline/domain/trendText';
import { useState } from 'react';
import { View } from 'react-native';

import { useChartWidth } from '../../hooks/useChartWidth.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { AppText, Caption } from '../common/AppText.js';
import { FigureHeading } from '../course/FigureHeading.js';
import { NameWithTags } from '../course/NameWithTags.js';

// Below this width, a label such as "Summer 2026" does not fit beside the figures at full size.
const NARROW_WIDTH = 290;

/** The selected period's figures and counts. `coursePeriod` adds the whole course's figures. */
export function PeriodReadout({ period, coursePeriod, figureColors }) {
  const styles = useStyles();
  const isNarrow = useChartWidth() < NARROW_WIDTH;
  const variant = isNarrow ? 'figure' : 'heading';
  // It never shrinks, so that the chart does not move up and down under a dragging finger.
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      style={[styles.readout, { minHeight }]}
      onLayout={({ nativeEvent }) => setMinHeight(Math.max(minHeight, nativeEvent.layout.height))}
    >
      <FigureHeading summary={period} variant={variant} figureColors={figureColors}>
        <AppText variant={variant}>{period.label}</AppText>
        <Caption>{describePeriodSize(period, { hasSections: !isNarrow })}</Caption>
      </FigureHeading>
      <NameWithTags name={describeCounts(period.counts)} summary={period} variant="caption" />
      {coursePeriod && <Caption>Whole course: {describePeriodFigures(coursePeriod)}</Caption>}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({ readout: { gap: spacing.xs } }));
