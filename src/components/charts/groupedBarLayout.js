import { chooseBarTicks } from '@gradeline/domain/chartScales';
import { formatDecimal } from '@gradeline/domain/formatting';
import { listLetterFigures } from '@gradeline/domain/summaryText';

const DIGIT_WIDTH = 7;
const BAR_GAP = 2;
const LABEL_OFFSET = 9;
const COLUMNS = { left: 38, top: 18, plotHeight: 186, bottom: 26, groupGap: 8, maximumPitch: 22 };
const ROWS = { left: 20, right: 26, bottom: 18, groupGap: 12, pitch: 15 };

function formatShare(share) {
  return formatDecimal(share * 100, 0);
}

function listBars(countsList) {
  return countsList.flatMap((counts, seriesIndex) =>
    listLetterFigures(counts).map(({ label, share }, groupIndex) => ({
      letterLabel: label,
      seriesIndex,
      groupIndex,
      share,
      text: formatShare(share),
    })),
  );
}

function layOutColumns({ bars, letterLabels, ticks, seriesCount, width }) {
  const { left, top, plotHeight, bottom, groupGap, maximumPitch } = COLUMNS;
  const groupWidth = (width - left) / letterLabels.length;
  const pitch = Math.min((groupWidth - groupGap) / seriesCount, maximumPitch);
  const baseline = top + plotHeight;
  const getY = (share) => baseline - (share / ticks.at(-1)) * plotHeight;
  const getGroupCenter = (groupIndex) => left + (groupIndex + 0.5) * groupWidth;
  return {
    pitch,
    height: baseline + bottom,
    gridPath: ticks.map((tick) => `M${left} ${getY(tick)}H${width}`).join(''),
    tickLabels: ticks.map((tick) => ({
      text: `${formatShare(tick)}%`,
      x: left - 5,
      y: getY(tick),
      anchor: 'end',
    })),
    groupLabels: letterLabels.map((text, index) => ({
      text,
      x: getGroupCenter(index),
      y: baseline + 16,
    })),
    bars: bars.map(({ seriesIndex, groupIndex, share, text }) => {
      const x = getGroupCenter(groupIndex) + (seriesIndex - (seriesCount - 1) / 2) * pitch;
      const y = getY(share);
      return {
        seriesIndex,
        rectangle: {
          x: x - (pitch - BAR_GAP) / 2,
          y,
          width: pitch - BAR_GAP,
          height: baseline - y,
        },
        label: { text, x, y: y - LABEL_OFFSET },
      };
    }),
  };
}

function layOutRows({ bars, letterLabels, ticks, seriesCount, width }) {
  const { left, right, bottom, groupGap, pitch } = ROWS;
  const groupHeight = seriesCount * pitch + groupGap;
  const plotHeight = letterLabels.length * groupHeight;
  const getX = (share) => left + (share / ticks.at(-1)) * (width - left - right);
  return {
    height: plotHeight + bottom,
    gridPath: ticks.map((tick) => `M${getX(tick)} 0V${plotHeight}`).join(''),
    tickLabels: ticks.map((tick) => ({
      text: `${formatShare(tick)}%`,
      x: getX(tick),
      y: plotHeight + LABEL_OFFSET,
    })),
    groupLabels: letterLabels.map((text, index) => ({
      text,
      x: 6,
      y: (index + 0.5) * groupHeight,
    })),
    bars: bars.map(({ seriesIndex, groupIndex, share, text }) => {
      const y = groupIndex * groupHeight + groupGap / 2 + (seriesIndex + 0.5) * pitch;
      const height = pitch - BAR_GAP;
      return {
        seriesIndex,
        rectangle: { x: left, y: y - height / 2, width: getX(share) - left, height },
        label: { text, x: getX(share) + 4, y, anchor: 'start' },
      };
    }),
  };
}

/**
 * Returns `{ height, gridPath, tickLabels, groupLabels, bars }` for one counts object per series.
 * Bars are upright where each has room for its label, and horizontal otherwise.
 */
export function layOutGroupedBars(countsList, width) {
  const bars = listBars(countsList);
  const chart = {
    bars,
    width,
    seriesCount: countsList.length,
    letterLabels: [...new Set(bars.map((bar) => bar.letterLabel))],
    ticks: chooseBarTicks(bars.map((bar) => bar.share)),
  };
  const labelWidth = Math.max(...bars.map((bar) => bar.text.length)) * DIGIT_WIDTH;
  const { pitch, ...columns } = layOutColumns(chart);
  return pitch > labelWidth ? columns : layOutRows(chart);
}
