import { TOO_FEW_STUDENTS_TEXT } from '@gradeline/domain/supportedFigures';
import { hasFigures } from '@gradeline/domain/trendSeries';
import { View } from 'react-native';

import { useTheme } from '../../theme/useTheme.js';
import { PrerenderedPanel } from '../common/PrerenderedPanel.js';
import { StateCard } from '../common/StateCard.js';

import { PeriodList } from './PeriodList.js';
import { TrendChart } from './TrendChart.js';

const PANELS = [
  { mode: 'line', unit: 'term' },
  { mode: 'bars', unit: 'term' },
  { mode: 'line', unit: 'year' },
  { mode: 'bars', unit: 'year' },
];
// Hidden panels mount one at a time after the screen's transition, to keep each commit short.
const PRERENDER_INTERVAL_MS = 150;

function LineContent({ view, unit, professor }) {
  if (!view.periods.some(hasFigures)) {
    return (
      <StateCard
        title={TOO_FEW_STUDENTS_TEXT}
        message={`No single ${unit} has enough letter grades to draw a point.`}
      />
    );
  }
  return <TrendChart key={professor?.id} view={view} unit={unit} professor={professor} />;
}

/** Shows the line or bars for `mode` and `unit`, and holds the other three ready. */
export function TrendPanels({ viewsByUnit, professor, mode, unit, rowLimit, initialRowLimit }) {
  const { motionDurationMs } = useTheme();

  function renderPanel(panel, index) {
    const isVisible = panel.mode === mode && panel.unit === unit;
    const view = viewsByUnit[panel.unit];
    return (
      <PrerenderedPanel
        key={index}
        isVisible={isVisible}
        prerenderDelayMs={motionDurationMs + index * PRERENDER_INTERVAL_MS}
      >
        {panel.mode === 'line' ? (
          <LineContent view={view} unit={panel.unit} professor={professor} />
        ) : (
          <PeriodList view={view} rowLimit={isVisible ? rowLimit : initialRowLimit} />
        )}
      </PrerenderedPanel>
    );
  }

  return <View>{PANELS.map(renderPanel)}</View>;
}
