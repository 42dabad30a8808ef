import { describeGradedCount, describeOtherMarks } from '@gradeline/domain/summaryText';
import { formatFigure } from '@gradeline/domain/supportedFigures';
import { hasFigures } from '@gradeline/domain/trendSeries';
import { GAP_TEXT, describePeriod, listPeriodNotes } from '@gradeline/domain/trendText';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { useSchool } from '../../navigation/SchoolContext.js';
import { useIsTextLarge } from '../../theme/useFontScale.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { LetterBreakdown } from '../charts/LetterBreakdown.js';
import { StackedBar } from '../charts/StackedBar.js';
import { AppText, Caption } from '../common/AppText.js';
import { Touchable } from '../common/Touchable.js';
import { CaveatTags } from '../course/CaveatTags.js';
import { Notes } from '../course/Notes.js';

const BAR_HEIGHT = 16;

function GapRow({ period }) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View accessible aria-label={describePeriod(period)} style={styles.row}>
      <View style={styles.name}>
        <AppText variant="captionStrong">{period.label}</AppText>
        {period.counts.other > 0 && <Caption>{describeOtherMarks(period.counts)}</Caption>}
      </View>
      <Caption style={isTextLarge ? styles.belowName : styles.gapText}>
        {GAP_TEXT[period.gapReason]}
      </Caption>
    </View>
  );
}

/** A term's or year's bar, which expands to its counts. `coursePeriod` adds the whole course's. */
export const PeriodRow = memo(function PeriodRow({ period, coursePeriod }) {
  const styles = useStyles();
  const school = useSchool();
  const isTextLarge = useIsTextLarge();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!hasFigures(period)) return <GapRow period={period} />;
  const rateStyle = [styles.rate, isTextLarge && styles.largeRate];
  return (
    <>
      <Touchable
        aria-label={describePeriod(period, coursePeriod)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View style={styles.row}>
          <View style={styles.name}>
            <AppText variant="captionStrong">{period.label}</AppText>
            <Caption>{describeGradedCount(period)}</Caption>
            <CaveatTags summary={period} />
          </View>
          <View style={[styles.bars, isTextLarge && styles.belowName]}>
            <View style={styles.barLine}>
              <View style={styles.bar}>
                <StackedBar counts={period.counts} height={BAR_HEIGHT} />
              </View>
              <AppText variant="figure" style={rateStyle}>
                {formatFigure('aRate', period)}
              </AppText>
            </View>
            {coursePeriod && (
              <View style={styles.barLine}>
                <View style={styles.bar}>
                  <StackedBar counts={coursePeriod.counts} />
                </View>
                <Caption style={rateStyle}>{formatFigure('aRate', coursePeriod)}</Caption>
              </View>
            )}
          </View>
        </View>
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          <LetterBreakdown counts={period.counts} />
          <Notes notes={listPeriodNotes(period, school)} />
        </View>
      )}
    </>
  );
});

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  name: { minWidth: 92, alignItems: 'flex-start' },
  gapText: { flex: 1 },
  bars: { flexGrow: 1 },
  belowName: { width: '100%' },
  barLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { width: 72, flexGrow: 1 },
  rate: { minWidth: 66, textAlign: 'right' },
  largeRate: { minWidth: 106 },
  details: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
