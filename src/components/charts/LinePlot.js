import { FIGURE_LABELS } from '@gradeline/domain/supportedFigures';
import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme.js';

import { ChartLabel } from './ChartLabel.js';

const TIME_LABEL_OFFSET = 19;
const BACKGROUND_LINE_OPACITY = 0.65;

function Line({ line, color, isEmphasized }) {
  const { colors } = useTheme();
  return (
    <G opacity={isEmphasized ? 1 : BACKGROUND_LINE_OPACITY}>
      <Path
        testID="trend-line"
        d={line.strokePath}
        fill="none"
        stroke={color}
        strokeWidth={isEmphasized ? 2 : 1.25}
        strokeLinejoin="round"
      />
      <Path testID="trend-solid-markers" d={line.solidMarkerPath} fill={color} />
      <Path
        testID="trend-hollow-markers"
        d={line.hollowMarkerPath}
        fill={colors.surface}
        stroke={color}
        strokeWidth={1.5}
      />
    </G>
  );
}

/**
 * Draws a result of layOutLineChart. The last line is the emphasized one. `lineColors` has one
 * object per line, from figure name to color value. It is memoized so that scrubbing skips it.
 */
export const LinePlot = memo(function LinePlot({ layout, lineColors }) {
  const { colors } = useTheme();
  return (
    <Svg width={layout.width} height={layout.height}>
      {layout.panels.map(({ figureName, titleY, gridPath, tickLabels, lines }) => (
        <G key={figureName}>
          <ChartLabel
            text={FIGURE_LABELS[figureName]}
            x={0}
            y={titleY}
            anchor="start"
            variant="smallStrong"
          />
          <Path d={gridPath} stroke={colors.border} />
          {tickLabels.map((tickLabel) => (
            <ChartLabel key={tickLabel.text} {...tickLabel} />
          ))}
          {lines.map((line, index) => (
            <Line
              key={index}
              line={line}
              color={lineColors[index][figureName]}
              isEmphasized={index === lines.length - 1}
            />
          ))}
        </G>
      ))}
      {layout.timeLabels.map((timeLabel) => (
        <ChartLabel key={timeLabel.text} {...timeLabel} y={layout.plotBottom + TIME_LABEL_OFFSET} />
      ))}
    </Svg>
  );
});
