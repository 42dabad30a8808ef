import { chooseLineTicks } from '@gradeline/domain/chartScales';
import { formatDecimal } from '@gradeline/domain/formatting';
import { hasFigures, isIncomplete } from '@gradeline/domain/trendSeries';

const PLOT_LEFT = 38;
const PLOT_RIGHT = 4;
const PANEL_TITLE_HEIGHT = 28;
const PANEL_GAP = 20;
const TIME_AXIS_HEIGHT = 28;
const PLOT_HEIGHTS = { onePanel: 170, twoPanels: 96 };
const YEAR_LABEL_WIDTH = 32;
const TERM_LABEL_WIDTH = 80;
const DIAMOND_SCALE = 1.8;

const TICK_FORMATTERS = {
  aRate: (tick) => `${formatDecimal(tick * 100, 0)}%`,
  gpa: (tick) => formatDecimal(tick, 1),
};

function clamp(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the path of a period's marker: a diamond for an incomplete year, otherwise a circle. */
export function drawMarker({ x, y }, radius, isDiamond) {
  if (isDiamond) {
    const reach = radius * DIAMOND_SCALE;
    return `M${x - reach} ${y}L${x} ${y - reach}L${x + reach} ${y}L${x} ${y + reach}Z`;
  }
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** A line of any length is three paths. `points` has null for each gap. */
function drawLine(periods, points, pitch) {
  const radius = clamp(pitch / 2 - 1, 2.25, 3.25);
  const isDense = pitch < 3 * radius;
  const line = { points, strokePath: '', solidMarkerPath: '', hollowMarkerPath: '' };
  points.forEach((point, index) => {
    if (point === null) return;
    const period = periods[index];
    line.strokePath += `${points[index - 1] ? 'L' : 'M'}${point.x} ${point.y}`;
    const marker = drawMarker(point, radius, isIncomplete(period));
    // Markers would merge on a dense line, so only those that carry meaning are drawn.
    const isInsideRun = Boolean(points[index - 1] && points[index + 1]);
    if (period.isSmallSample) line.hollowMarkerPath += marker;
    else if (!isDense || !isInsideRun || isIncomplete(period)) line.solidMarkerPath += marker;
  });
  return line;
}

/** Labels every period if there is room, and otherwise years at an even interval. */
function layOutTimeLabels(periods, getX, { pitch, width }) {
  if (pitch >= TERM_LABEL_WIDTH) {
    return periods.map(({ label }, index) => ({ text: label, x: getX(index) }));
  }
  const years = periods.map((period) => period.year);
  const yearLabels = [...new Set(years)].map((year) => ({
    text: String(year),
    x: Math.min(
      getX((years.indexOf(year) + years.lastIndexOf(year)) / 2),
      width - YEAR_LABEL_WIDTH / 2,
    ),
  }));
  for (let interval = 1; ; interval += 1) {
    const labels = yearLabels.filter(
      (_, index) => (yearLabels.length - 1 - index) % interval === 0,
    );
    const hasRoom = labels
      .slice(1)
      .every(({ x }, index) => x - labels[index].x >= YEAR_LABEL_WIDTH);
    if (hasRoom) return labels;
  }
}

/**
 * Lays out one panel per figure on a shared time axis. `periodLists` holds one list of periods per
 * line, all on the same axis.
 */
export function layOutLineChart({ periodLists, figureNames, width }) {
  const [periods] = periodLists;
  const pitch = (width - PLOT_LEFT - PLOT_RIGHT) / periods.length;
  const getX = (index) => PLOT_LEFT + (index + 0.5) * pitch;
  const plotHeight = figureNames.length === 1 ? PLOT_HEIGHTS.onePanel : PLOT_HEIGHTS.twoPanels;
  const panelHeight = PANEL_TITLE_HEIGHT + plotHeight + PANEL_GAP;
  const plottedPeriods = periodLists.flat().filter(hasFigures);

  function layOutPanel(figureName, panelIndex) {
    const top = panelIndex * panelHeight + PANEL_TITLE_HEIGHT;
    const ticks = chooseLineTicks(
      figureName,
      plottedPeriods.map((period) => period[figureName]),
    );
    const getY = (value) => top + (plotHeight * (ticks.at(-1) - value)) / (ticks.at(-1) - ticks[0]);
    const getPoint = (period, index) =>
      hasFigures(period) ? { x: getX(index), y: getY(period[figureName]) } : null;
    return {
      figureName,
      titleY: top - 20,
      gridPath: ticks.map((tick) => `M${PLOT_LEFT} ${getY(tick)}H${width}`).join(''),
      tickLabels: ticks.map((tick) => ({
        text: TICK_FORMATTERS[figureName](tick),
        x: PLOT_LEFT - 5,
        y: getY(tick),
        anchor: 'end',
      })),
      lines: periodLists.map((list) => drawLine(list, list.map(getPoint), pitch)),
    };
  }

  const plotBottom = figureNames.length * panelHeight - PANEL_GAP;
  return {
    width,
    height: plotBottom + TIME_AXIS_HEIGHT,
    plotTop: PANEL_TITLE_HEIGHT,
    plotBottom,
    pitch,
    panels: figureNames.map(layOutPanel),
    timeLabels: layOutTimeLabels(periods, getX, { pitch, width }),
    getX,
    findNearestIndex: (x) => clamp(Math.floor((x - PLOT_LEFT) / pitch), 0, periods.length - 1),
  };
}
