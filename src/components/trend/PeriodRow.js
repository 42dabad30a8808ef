import { formatQuantity } from '@gradeline/domain/formatting';
import { describeGradedCount, describeOtherMarks } from '@gradeline/domain/summaryText';
import { formatFigure } from '@gradeline/domain/supportedFigures';
import { hasFigures } from '@gradeline/domain/trendSeries';
import { GAP_TEXT, describePeriod } from '@gradeline/domain/trendText';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { StackedBar } from '../charts/StackedBar.js';
import { AppText, Caption } from '../common/AppText.js';
import { Touchable } from '../common/Touchable.js';
import { CompactFigures } from '../course/CompactFigures.js';
import { NameWithTags } from '../course/NameWithTags.js';

import { PeriodDetails } from './PeriodDetails.js';

const BAR_HEIGHT = 16;

function GapRow({ period }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={describePeriod(period)} style={styles.row}>
      <View style={styles.name}>
        <AppText variant="captionStrong">{period.label}</AppText>
        {period.counts.other > 0 && <Caption>{describeOtherMarks(period.counts, {})}</Caption>}
      </View>
      <Caption style={styles.bars}>{GAP_TEXT[period.gapReason]}</Caption>
    </View>
  );
}

/** A term's or year's bar, which expands to its counts. `coursePeriod` adds the whole course's. */
export const PeriodRow = memo(function PeriodRow({ period, coursePeriod }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!hasFigures(period)) return <GapRow period={period} />;
  return (
    <>
      <Touchable
        aria-label={describePeriod(period, coursePeriod)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View style={styles.row}>
          <View style={styles.name}>
            <NameWithTags name={period.label} summary={period} variant="captionStrong" />
            <Caption>{describeGradedCount(period)}</Caption>
          </View>
          <View style={styles.bars}>
            <View style={styles.barLine}>
              <View style={styles.bar}>
                <StackedBar counts={period.counts} height={BAR_HEIGHT} />
              </View>
              <AppText variant="figure" style={styles.rate}>
                {formatFigure('aRate', period)}
              </AppText>
            </View>
            {coursePeriod && (
              <View style={styles.barLine}>
                <View style={styles.bar}>
                  <StackedBar counts={coursePeriod.counts} />
                </View>
                <Caption style={styles.rate}>{formatFigure('aRate', coursePeriod)}</Caption>
              </View>
            )}
          </View>
        </View>
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          <View style={styles.detailsHeading}>
            <Caption>{formatQuantity(period.sectionCount, 'section')}</Caption>
            <CompactFigures summary={period} />
          </View>
          <PeriodDetails period={period} />
        </View>
      )}
    </>
  );
});

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  name: { minWidth: 92, maxWidth: '55%' },
  bars: { flex: 1 },
  barLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { flex: 1 },
  rate: { minWidth: 62, textAlign: 'right' },
  details: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  detailsHeading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
