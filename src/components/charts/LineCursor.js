import { isIncomplete } from '@gradeline/domain/trendSeries';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme.js';

import { drawMarker } from './lineChartLayout.js';

const BAND_WIDTHS = { minimum: 8, maximum: 26 };
const BAND_OVERHANG = 8;
const MARKER_RADIUS = 4.25;

/** Highlights `period`, at `index`, on the emphasized line of a LinePlot that lies under it. */
export function LineCursor({ layout, index, period, figureColors }) {
  const { colors, radii } = useTheme();
  const bandWidth = Math.min(Math.max(layout.pitch, BAND_WIDTHS.minimum), BAND_WIDTHS.maximum);

  function renderMarker({ figureName, lines }) {
    const point = lines.at(-1).points[index];
    if (point === null) return null;
    const path = drawMarker(point, MARKER_RADIUS, isIncomplete(period));
    const color = figureColors[figureName];
    return (
      <G key={figureName}>
        <Path d={path} stroke={colors.surface} strokeWidth={5} fill="none" />
        <Path
          d={path}
          stroke={color}
          strokeWidth={1.75}
          fill={period.isSmallSample ? colors.surface : color}
        />
      </G>
    );
  }

  return (
    <Svg width={layout.width} height={layout.height} style={StyleSheet.absoluteFill}>
      <Rect
        x={layout.getX(index) - bandWidth / 2}
        y={layout.plotTop - BAND_OVERHANG}
        width={bandWidth}
        height={layout.plotBottom - layout.plotTop + 2 * BAND_OVERHANG}
        rx={Math.min(bandWidth / 2, radii.checkbox)}
        fill={colors.pressedOverlay}
      />
      {layout.panels.map(renderMarker)}
    </Svg>
  );
}
