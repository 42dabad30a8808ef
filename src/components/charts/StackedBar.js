import { LETTERS, calculateLetterShare } from '@gradeline/domain/gradeCounts';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme.js';

// Percentages of the bar's width. The minimum keeps a letter with one student visible.
const GAP_PERCENT = 0.7;
const MINIMUM_SEGMENT_PERCENT = 0.8;

function layOutSegments(counts) {
  const letters = LETTERS.filter((letter) => counts[letter] > 0);
  const reservedPercent =
    (letters.length - 1) * GAP_PERCENT + letters.length * MINIMUM_SEGMENT_PERCENT;
  const segments = [];
  let x = 0;
  for (const letter of letters) {
    const width =
      MINIMUM_SEGMENT_PERCENT + calculateLetterShare(counts, letter) * (100 - reservedPercent);
    segments.push({ letter, x, width });
    x += width + GAP_PERCENT;
  }
  return segments;
}

/**
 * Draws the A to F shares of `counts` across the available width.
 * Omit `label`, the spoken summary, only inside a control whose own label gives the figures.
 */
export const StackedBar = memo(function StackedBar({ counts, height = 6, label }) {
  const { colors, radii } = useTheme();
  const bar = (
    <Svg width="100%" height={height} aria-hidden>
      {layOutSegments(counts).map(({ letter, x, width }) => (
        <Rect
          key={letter}
          x={`${x}%`}
          width={`${width}%`}
          height={height}
          rx={Math.min(height / 2, radii.mark)}
          fill={colors.grades[letter]}
        />
      ))}
    </Svg>
  );
  if (!label) return bar;
  return (
    <View accessible role="img" aria-label={label}>
      {bar}
    </View>
  );
});
