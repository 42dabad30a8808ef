import { describeCounts } from '@gradeline/domain/summaryText';
import { describePeriodFigures, describePeriodSize } from '@gradeline/domain/trendText';
import { useState } from 'react';
import { View } from 'react-native';

import { useIsCardNarrow } from '../../hooks/useCardWidth.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { AppText, Caption } from '../common/AppText.js';
import { FigureHeading } from '../course/FigureHeading.js';
import { NameWithTags } from '../course/NameWithTags.js';

/** The selected period's figures and counts. `coursePeriod` adds the whole course's figures. */
export function PeriodReadout({ period, coursePeriod, figureColors, isDragging }) {
  const styles = useStyles();
  const isNarrow = useIsCardNarrow();
  const variant = isNarrow ? 'figure' : 'heading';
  const [height, setHeight] = useState(0);
  return (
    <View
      // It does not shrink during a drag, so that the chart does not bounce under the finger.
      style={[styles.readout, isDragging && { minHeight: height }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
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

const useStyles = createStylesHook(({ sizes, spacing, typography }) => ({
  // The minimum is the height of the figures and one line of counts, which a gap lacks.
  readout: {
    gap: spacing.xs,
    minHeight: sizes.touchTarget + spacing.xs + typography.caption.lineHeight,
  },
}));
