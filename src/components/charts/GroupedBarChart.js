import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme.js';

import { ChartLabel } from './ChartLabel.js';
import { layOutGroupedBars } from './groupedBarLayout.js';

/** Draws one bar per series for each letter. `label` is the spoken summary. */
export function GroupedBarChart({ countsList, width, label }) {
  const { colors, radii } = useTheme();
  const { height, gridPath, tickLabels, groupLabels, bars } = layOutGroupedBars(countsList, width);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={height}>
        <Path d={gridPath} stroke={colors.border} />
        {tickLabels.map((tickLabel) => (
          <ChartLabel key={tickLabel.text} {...tickLabel} />
        ))}
        {groupLabels.map((groupLabel) => (
          <ChartLabel key={groupLabel.text} {...groupLabel} variant="captionStrong" color="text" />
        ))}
        {bars.map((bar, index) => (
          <G key={index}>
            <Rect {...bar.rectangle} rx={radii.mark - 1} fill={colors.series[bar.seriesIndex]} />
            <ChartLabel {...bar.label} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
