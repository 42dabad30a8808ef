import { describeEnrollment, describeOtherMarks } from '@gradeline/domain/summaryText';
import { View } from 'react-native';

import { useIsCardNarrow } from '../../hooks/useCardWidth.js';
import { useIsTextLarge } from '../../theme/useFontScale.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { LetterBreakdown } from '../charts/LetterBreakdown.js';
import { Caption } from '../common/AppText.js';
import { FigureHeading } from '../course/FigureHeading.js';
import { NameWithTags } from '../course/NameWithTags.js';

/** One series of a comparison as text: its figures, and each letter's percentage and count. */
export function SeriesRow({ summary, color }) {
  const styles = useStyles();
  const otherMarks = describeOtherMarks(summary.counts);
  const isNarrow = useIsCardNarrow();
  const isTextLarge = useIsTextLarge();
  // Large text already has the full width, because the figures move below it.
  const areDetailsBelow = isNarrow && !isTextLarge;
  const details = (
    <Caption>{[summary.title, describeEnrollment(summary)].filter(Boolean).join('\n')}</Caption>
  );
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <View style={[styles.mark, { backgroundColor: color }]} />
        <FigureHeading summary={summary}>
          <NameWithTags name={summary.name} summary={summary} />
          {!areDetailsBelow && details}
        </FigureHeading>
        {areDetailsBelow && details}
      </View>
      <LetterBreakdown counts={summary.counts} />
      {otherMarks && <Caption>{otherMarks}, not in the rates</Caption>}
    </View>
  );
}

const useStyles = createStylesHook(({ radii, spacing }) => ({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { paddingLeft: spacing.md },
  mark: { position: 'absolute', top: 2, bottom: 2, left: 0, width: 4, borderRadius: radii.full },
}));
