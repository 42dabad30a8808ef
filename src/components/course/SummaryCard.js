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
import { memo } from 'react';
import { View } from 'react-native';

import { useDepartments } from '../../hooks/useDocuments.js';
import { useSchool } from '../../navigation/SchoolContext.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { LetterBreakdown } from '../charts/LetterBreakdown.js';
import { StackedBar } from '../charts/StackedBar.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';

import { HeadlineFigures } from './HeadlineFigures.js';
import { NameWithTags } from './NameWithTags.js';
import { Notes } from './Notes.js';
import { RangeButton } from './RangeButton.js';

const BAR_HEIGHT = 22;

/** The figures and distribution of `view`, a result of buildCourseView with at least one term. */
export const SummaryCard = memo(function SummaryCard({ course, view, range, onChangeRange }) {
  const styles = useStyles();
  const school = useSchool();
  const department = useDepartments().data?.find(({ dept }) => dept === course.dept);
  const { summary, terms, excludedCount } = view;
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
          <RangeButton course={course} range={range} onChange={onChangeRange} />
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
          <LetterBreakdown counts={summary.counts} />
        </>
      ) : (
        <AppText color="secondaryText">
          {UNSUPPORTED_FIGURE_EXPLANATIONS[unsupportedReason]}
        </AppText>
      )}
      <Notes notes={notes} hasDivider />
    </Card>
  );
});

const useStyles = createStylesHook(({ spacing }) => ({
  card: { gap: spacing.md, paddingTop: spacing.xs },
  scope: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  coverage: { flex: 1, paddingVertical: spacing.xs },
}));
