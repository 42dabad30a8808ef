import { listSupportedFigures } from '@gradeline/domain/supportedFigures';
import { hasFigures } from '@gradeline/domain/trendSeries';
import {
  describeGaps,
  describeMarkers,
  describeMissingTerms,
  describePeriod,
  describeTrend,
} from '@gradeline/domain/trendText';
import { memo, useCallback, useMemo, useState } from 'react';

import { useCardWidth } from '../../hooks/useCardWidth.js';
import { useSelectedPeriod } from '../../hooks/useSelectedPeriod.js';
import { createStylesHook, useTheme } from '../../theme/useTheme.js';
import { Legend } from '../charts/Legend.js';
import { LineCursor } from '../charts/LineCursor.js';
import { LinePlot } from '../charts/LinePlot.js';
import { Scrubber } from '../charts/Scrubber.js';
import { layOutLineChart } from '../charts/lineChartLayout.js';
import { Card } from '../common/Card.js';
import { Notes } from '../course/Notes.js';

import { PeriodReadout } from './PeriodReadout.js';
import { PeriodStepper } from './PeriodStepper.js';

function chooseLineColors(colors, hasProfessor) {
  if (!hasProfessor) return [{ aRate: colors.grades.a, gpa: colors.link }];
  return [colors.secondaryText, colors.series[1]].map((color) => ({ aRate: color, gpa: color }));
}

/** Prepares everything that does not depend on the selected period. */
function useChartModel({ periods, coursePeriods }, unit) {
  const { colors } = useTheme();
  const width = useCardWidth();
  return useMemo(() => {
    const periodLists = coursePeriods ? [coursePeriods, periods] : [periods];
    const figureNames = listSupportedFigures(periods.find(hasFigures));
    return {
      layout: layOutLineChart({ periodLists, figureNames, width }),
      lineColors: chooseLineColors(colors, coursePeriods !== null),
      spokenSummary: describeTrend(periods, unit),
      notes: [
        describeGaps(coursePeriods ?? periods, unit),
        coursePeriods &&
          periods.some(
            (period, index) => hasFigures(coursePeriods[index]) && !hasFigures(period),
          ) &&
          `The professor's line breaks where a ${unit} has no figures under their name.`,
        describeMarkers(periodLists.flat()),
      ],
    };
  }, [periods, coursePeriods, unit, colors, width]);
}

/** The line chart of a buildTrendView result in which at least one period has figures. */
export const TrendChart = memo(function TrendChart({ view, unit, professor }) {
  const styles = useStyles();
  const { layout, lineColors, spokenSummary, notes } = useChartModel(view, unit);
  const { selectedIndex, selectIndex, moveSelection } = useSelectedPeriod(view.periods);
  const [isDragging, setIsDragging] = useState(false);
  const scrubTo = useCallback(
    (x) => selectIndex(layout.findNearestIndex(x)),
    [layout, selectIndex],
  );
  const period = view.periods[selectedIndex];
  const coursePeriod = view.coursePeriods?.[selectedIndex];
  const figureColors = lineColors.at(-1);

  return (
    <Card style={styles.card}>
      {professor && (
        <Legend
          items={[
            { label: professor.name, color: figureColors.aRate },
            { label: 'Whole course', color: lineColors[0].aRate },
          ]}
        />
      )}
      <PeriodReadout
        period={period}
        coursePeriod={coursePeriod}
        figureColors={figureColors}
        isDragging={isDragging}
      />
      <Scrubber
        testID={`${unit}-chart`}
        label={spokenSummary}
        valueText={describePeriod(period, coursePeriod)}
        onScrub={scrubTo}
        onDragChange={setIsDragging}
        onStep={moveSelection}
      >
        <LinePlot layout={layout} lineColors={lineColors} />
        <LineCursor
          layout={layout}
          index={selectedIndex}
          period={period}
          figureColors={figureColors}
        />
      </Scrubber>
      {view.periods.length > 1 && <PeriodStepper unit={unit} onStep={moveSelection} />}
      <Notes notes={[...notes, describeMissingTerms(period)]} hasDivider />
    </Card>
  );
});

const useStyles = createStylesHook(({ spacing }) => ({ card: { gap: spacing.md } }));
