import { buildRangeSummary } from '@gradeline/domain/courseViews';
import { UNSUPPORTED_FIGURE_EXPLANATIONS } from '@gradeline/domain/figureExplanations';
import {
  describeCoverage,
  describeDistribution,
  describeExcludedStudents,
  describeGradedCount,
  describeOtherMarks,
  joinDetails,
} from '@gradeline/domain/summaryText';
import { findUnsupportedReason } from '@gradeline/domain/supportedFigures';
import { memo, startTransition, useMemo, useOptimistic } from 'react';
import { View } from 'react-native';

import { useDepartments } from '../../hooks/useDocuments.js';
import { useSchool } from '../../navigation/SchoolContext.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { LetterBreakdown } from '../charts/LetterBreakdown.js';
import { StackedBar } from '../charts/StackedBar.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';

import { EmptyRangeCard } from './EmptyRangeCard.js';
import { HeadlineFigures } from './HeadlineFigures.js';
import { NameWithTags } from './NameWithTags.js';
import { Notes } from './Notes.js';
import { RangeButton } from './RangeButton.js';

const BAR_HEIGHT = 22;

function FiguresCard({ course, rangeSummary, range, onChangeRange, isFirstFrame }) {
  const styles = useStyles();
  const school = useSchool();
  const department = useDepartments().data?.find(({ dept }) => dept === course.dept);
  const { summary, terms, excludedCount } = rangeSummary;
  const unsupportedReason = findUnsupportedReason('aRate', summary, { course, school });
  const hasLetters = unsupportedReason === null;
  const otherMarks = describeOtherMarks(summary.counts, school.otherMarks);
  const notes = [
    otherMarks && (hasLetters ? `${otherMarks}, not in the rates` : otherMarks),
    describeExcludedStudents(excludedCount),
  ];

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.scope}>
          <View style={styles.coverage}>
            <NameWithTags
              name={joinDetails([
                hasLetters && describeGradedCount(summary),
                describeCoverage(terms, range),
              ])}
              summary={summary}
              variant="caption"
              color="secondaryText"
            />
          </View>
          {!isFirstFrame && <RangeButton course={course} range={range} onChange={onChangeRange} />}
        </View>
        <HeadlineFigures summary={summary} course={course} department={department} />
      </View>
      {hasLetters ? (
        <>
          <StackedBar
            counts={summary.counts}
            height={BAR_HEIGHT}
            label={`Grade distribution: ${describeDistribution(summary.counts)}`}
          />
          {!isFirstFrame && <LetterBreakdown counts={summary.counts} />}
        </>
      ) : (
        <AppText color="secondaryText">
          {UNSUPPORTED_FIGURE_EXPLANATIONS[unsupportedReason]}
        </AppText>
      )}
      {!isFirstFrame && <Notes notes={notes} hasDivider />}
    </Card>
  );
}

/** The course's figures and distribution within `range`, with the control that changes it. */
export const SummaryCard = memo(function SummaryCard({
  course,
  range,
  onChangeRange,
  isFirstFrame,
}) {
  const school = useSchool();
  // The card shows a new range at once, and the lists below it follow without blocking input.
  const [visibleRange, setVisibleRange] = useOptimistic(range);
  const rangeSummary = useMemo(
    () => buildRangeSummary(course, school, visibleRange),
    [course, school, visibleRange],
  );

  function changeRange(selectedRange) {
    startTransition(() => {
      setVisibleRange(selectedRange);
      onChangeRange(selectedRange);
    });
  }

  const cardProps = { course, range: visibleRange, onChangeRange: changeRange };
  return rangeSummary.terms.length === 0 ? (
    <EmptyRangeCard {...cardProps} excludedCount={rangeSummary.excludedCount} />
  ) : (
    <FiguresCard {...cardProps} rangeSummary={rangeSummary} isFirstFrame={isFirstFrame} />
  );
});

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  card: { gap: spacing.md, paddingTop: spacing.xs },
  scope: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  coverage: { flex: 1, paddingVertical: spacing.xs },
}));
