import { SMALL_SAMPLE_TEXT } from '@gradeline/domain/summaryText';
import { formatFigure } from '@gradeline/domain/supportedFigures';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { StackedBar } from '../charts/StackedBar.js';
import { AdaptiveRow } from '../common/AdaptiveRow.js';
import { AppText, Caption } from '../common/AppText.js';
import { Touchable } from '../common/Touchable.js';
import { NameWithTags } from '../course/NameWithTags.js';

import { SeriesCheckbox } from './SeriesCheckbox.js';

/**
 * A professor or course that has an A rate. `details` are lines of text. It is a checkbox when
 * `selection`, a result of useSeriesSelection, is given.
 */
export function SelectableRow({ id, name, details, summary, selection }) {
  const styles = useStyles();
  const aRateText = formatFigure('aRate', summary);
  const label = [
    name,
    `A rate ${aRateText}`,
    summary.isSmallSample && SMALL_SAMPLE_TEXT,
    ...details,
  ]
    .filter(Boolean)
    .join(', ');
  const content = (
    <View style={styles.content}>
      <AdaptiveRow
        alignItems="baseline"
        trailing={<AppText variant="heading">{aRateText}</AppText>}
      >
        <NameWithTags name={name} summary={summary} />
      </AdaptiveRow>
      <Caption style={styles.details}>{details.join('\n')}</Caption>
      <StackedBar counts={summary.counts} />
    </View>
  );
  if (!selection) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  const seriesIndex = selection.selectedIds.indexOf(id);
  return (
    <Touchable
      role="checkbox"
      aria-checked={seriesIndex !== -1}
      aria-label={label}
      onPress={() => selection.toggleId(id)}
    >
      <View style={styles.row}>
        <SeriesCheckbox seriesIndex={seriesIndex} />
        {content}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm + 2,
    paddingBottom: spacing.md,
  },
  content: { flex: 1 },
  details: { marginBottom: spacing.sm },
}));
