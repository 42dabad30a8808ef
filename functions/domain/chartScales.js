const MAXIMUM_INTERVAL_COUNT = 4;

// Steps and spans are integers, in percentage points and tenths of a grade point, to stay exact.
const LINE_SCALES = {
  aRate: { unitsPerValue: 100, steps: [10, 20, 25], minimumSpan: 20, limit: 100 },
  gpa: { unitsPerValue: 10, steps: [5, 10, 20], minimumSpan: 8, limit: 40 },
};
const BAR_SCALE = { ...LINE_SCALES.aRate, minimumSpan: 10 };

function listTicks(lowest, highest, step, { minimumSpan, limit }) {
  let first = Math.floor(lowest / step) * step;
  let last = Math.ceil(highest / step) * step;
  while (last - first < minimumSpan) {
    const hasLessRoomBelow = lowest - first <= last - highest;
    if (first > 0 && (hasLessRoomBelow || last >= limit)) first -= step;
    else last += step;
  }
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

function chooseTicks(values, scale) {
  const units = values.map((value) => value * scale.unitsPerValue);
  return scale.steps
    .map((step) => listTicks(Math.min(...units), Math.max(...units), step, scale))
    .find((ticks) => ticks.length <= MAXIMUM_INTERVAL_COUNT + 1)
    .map((tick) => tick / scale.unitsPerValue);
}

/**
 * Returns ascending ticks that enclose `values` of `figureName`, 'aRate' or 'gpa'. They span at
 * least 20 points or 0.8 grade points, so that noise does not look like a trend.
 */
export function chooseLineTicks(figureName, values) {
  return chooseTicks(values, LINE_SCALES[figureName]);
}

/** Returns ascending ticks from 0 that enclose `shares` (0 to 1). */
export function chooseBarTicks(shares) {
  return chooseTicks([0, ...shares], BAR_SCALE);
}
