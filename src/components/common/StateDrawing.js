import { LETTERS } from '@gradeline/domain/gradeCounts';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme.js';

const HEIGHT = 56;
const BAR_HEIGHTS = [52, 40, 28, 18, 10];
const BAR_WIDTH = 20;
const BAR_STEP = 26;

// Paths on a 24 x 24 grid, drawn in a badge above the shortest bars.
const BADGE_PATHS = {
  offline: 'M5 10.5a10 10 0 0 1 14 0M8.2 13.8a5.5 5.5 0 0 1 7.6 0M12 17.2v.1M6 5.5l12 13',
  error: 'M12 7v6.5M12 17v.1',
  locked: 'M7.5 11h9v7h-9zM9.3 11V8.7a2.7 2.7 0 0 1 5.4 0V11',
};

/** `name` is 'bars' (in the grade colors), or 'empty', 'offline', 'error' or 'locked' (outlined). */
export function StateDrawing({ name }) {
  const { colors, radii } = useTheme();
  const outlineProps = {
    fill: 'none',
    stroke: colors.secondaryText,
    strokeOpacity: 0.7,
    strokeDasharray: '3 3',
  };
  return (
    <Svg width={BAR_STEP * (LETTERS.length - 1) + BAR_WIDTH + 2} height={HEIGHT} aria-hidden>
      {LETTERS.map((letter, index) => (
        <Rect
          key={letter}
          x={1 + index * BAR_STEP}
          y={HEIGHT - 1 - BAR_HEIGHTS[index]}
          width={BAR_WIDTH}
          height={BAR_HEIGHTS[index]}
          rx={radii.mark}
          {...(name === 'bars' ? { fill: colors.grades[letter] } : outlineProps)}
        />
      ))}
      {name in BADGE_PATHS && (
        <G transform="translate(95 4)">
          <Circle cx={12} cy={12} r={16} fill={colors.warningBackground} />
          <Path
            d={BADGE_PATHS[name]}
            fill="none"
            stroke={colors.warningText}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      )}
    </Svg>
  );
}
