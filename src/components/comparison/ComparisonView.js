import { composeComparisonMessage } from '@gradeline/domain/shareMessages';
import { describeComparison } from '@gradeline/domain/summaryText';

import { useCardWidth } from '../../hooks/useCardWidth.js';
import { MINIMUM_SERIES_COUNT } from '../../hooks/useSeriesSelection.js';
import { useSchool } from '../../navigation/SchoolContext.js';
import { createStylesHook, useTheme } from '../../theme/useTheme.js';
import { GroupedBarChart } from '../charts/GroupedBarChart.js';
import { Legend } from '../charts/Legend.js';
import { Card, CardList } from '../common/Card.js';
import { ScreenTitle } from '../common/Headings.js';
import { Screen, ScreenScrollView } from '../common/Screen.js';
import { StateCard } from '../common/StateCard.js';
import { TopBar } from '../common/TopBar.js';
import { Notes } from '../course/Notes.js';
import { ShareButton } from '../course/ShareButton.js';
import { SourceFooter } from '../course/SourceFooter.js';

import { SeriesRow } from './SeriesRow.js';

function ComparisonFigures({ series }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const chartWidth = useCardWidth();
  return (
    <>
      <Card style={styles.chartCard}>
        <Legend
          items={series.map(({ name }, index) => ({ label: name, color: colors.series[index] }))}
        />
        <GroupedBarChart
          countsList={series.map(({ counts }) => counts)}
          width={chartWidth}
          label={describeComparison(series)}
        />
      </Card>
      <CardList>
        {series.map((summary, index) => (
          <SeriesRow key={summary.id} summary={summary} color={colors.series[index]} />
        ))}
      </CardList>
    </>
  );
}

/**
 * A whole screen that compares `series`: summaries that have letter grades, each with an `id`, a
 * `name` and an optional `title`. `note` may be null.
 */
export function ComparisonView({ subtitle, series, note = null }) {
  const school = useSchool();
  const canCompare = series.length >= MINIMUM_SERIES_COUNT;
  return (
    <Screen>
      <TopBar>
        {canCompare && (
          <ShareButton
            label="Share comparison"
            composeMessage={() => composeComparisonMessage({ subtitle, series, note }, school)}
          />
        )}
      </TopBar>
      <ScreenScrollView>
        <ScreenTitle title="Side by side" subtitle={subtitle} />
        {canCompare ? (
          <ComparisonFigures series={series} />
        ) : (
          <StateCard
            title="Nothing left to compare"
            message="The school's records were updated. Go back and pick again."
          />
        )}
        <Notes notes={[note]} />
        <SourceFooter />
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({ chartCard: { gap: spacing.md } }));
