import { buildRangeSummary } from '@gradeline/domain/courseViews';
import { UNSUPPORTED_FIGURE_EXPLANATIONS } from '@gradeline/domain/figureExplanations';
import {
  describeCoverage,
  describeExcludedStudents,
  describeGradedCount,
  describeOtherMarks,
  joinDetails,
  preventTermWrapping,
} from '@gradeline/domain/summaryText';
import { findUnsupportedReason } from '@gradeline/domain/supportedFigures';
import { memo, startTransition, useMemo, useOptimistic } from 'react';

import { useSchool } from '../../navigation/SchoolContext.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { LetterBreakdown } from '../charts/LetterBreakdown.js';
import { AdaptiveRow } from '../common/AdaptiveRow.js';
import { AppText } from '../common/AppText.js';

import { EmptyRangeCard } from './EmptyRangeCard.js';
import { FiguresCard } from './FiguresCard.js';
import { NameWithTags } from './NameWithTags.js';
import { Notes } from './Notes.js';
import { RangeButton } from './RangeButton.js';

function RangeSummaryCard({ course, rangeSummary, range, onChangeRange }) {
  const styles = useStyles();
  const school = useSchool();
  const { summary, terms, excludedCount } = rangeSummary;
  const unsupportedReason = findUnsupportedReason('aRate', summary, { course, school });
  const hasLetters = unsupportedReason === null;
  const otherMarks = describeOtherMarks(summary.counts, school.otherMarks);
  const notes = [
    otherMarks && (hasLetters ? `${otherMarks}, not in the rates` : otherMarks),
    describeExcludedStudents(excludedCount),
  ];

  const scope = (
    <AdaptiveRow trailing={<RangeButton course={course} range={range} onChange={onChangeRange} />}>
      <NameWithTags
        name={joinDetails([
          hasLetters && describeGradedCount(summary),
          preventTermWrapping(describeCoverage(terms, range)),
        ])}
        summary={summary}
        variant="caption"
        color="secondaryText"
        style={styles.coverage}
      />
    </AdaptiveRow>
  );

  return (
    <FiguresCard course={course} summary={summary} scope={scope}>
      {hasLetters ? (
        <LetterBreakdown counts={summary.counts} />
      ) : (
        <AppText color="secondaryText">
          {UNSUPPORTED_FIGURE_EXPLANATIONS[unsupportedReason]}
        </AppText>
      )}
      <Notes notes={notes} hasDivider />
    </FiguresCard>
  );
}

/** The course's figures and distribution within `range`, with the control that changes it. */
export const SummaryCard = memo(function SummaryCard({ course, range, onChangeRange }) {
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
    <RangeSummaryCard {...cardProps} rangeSummary={rangeSummary} />
  );
});

const useStyles = createStylesHook(({ spacing }) => ({
  coverage: { paddingVertical: spacing.xs },
}));
