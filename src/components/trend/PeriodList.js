import { listTrendRows } from '@gradeline/domain/courseViews';
import { memo } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { CardRow } from '../common/Card.js';
import { Notes } from '../course/Notes.js';

import { GradeLegend } from './GradeLegend.js';
import { PeriodRow } from './PeriodRow.js';

/** The bars of a buildTrendView result. Only the first `rowLimit` rows are mounted. */
export const PeriodList = memo(function PeriodList({ view, rowLimit }) {
  const styles = useStyles();
  const rows = listTrendRows(view);
  return (
    <View style={styles.list}>
      <GradeLegend />
      <Notes notes={[view.coursePeriods && 'The thin bar under each is the whole course.']} />
      <View>
        {rows.slice(0, rowLimit).map((row, index) => (
          <CardRow key={row.period.label} index={index} rowCount={rows.length}>
            <PeriodRow {...row} />
          </CardRow>
        ))}
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ spacing }) => ({ list: { gap: spacing.md } }));
