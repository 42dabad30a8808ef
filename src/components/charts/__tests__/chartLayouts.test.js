import { buildTrendView } from '@gradeline/domain/courseViews';
import { createCounts } from '@gradeline/domain/gradeCounts';
import { SEASONS } from '@gradeline/domain/terms';
import * as fc from 'fast-check';

import { createCourseByTerm } from '../../../../testing/courseFixtures.js';
import { createSchool } from '../../../../testing/fixtures.js';
import { layOutGroupedBars } from '../groupedBarLayout.js';
import { layOutLineChart } from '../lineChartLayout.js';

// The chart widths on 320 pt and 390 pt screens, and the size of a label's characters.
const SMALL_WIDTH = 246;
const REGULAR_WIDTH = 316;
const CHARACTER_WIDTH = 7;
const CHARACTER_HEIGHT = 11;

function measureLabel({ text, x, y = CHARACTER_HEIGHT, anchor = 'middle' }) {
  const width = text.length * CHARACTER_WIDTH;
  const left = x - { start: 0, middle: width / 2, end: width }[anchor];
  return {
    left,
    right: left + width,
    top: y - CHARACTER_HEIGHT / 2,
    bottom: y + CHARACTER_HEIGHT / 2,
  };
}

function expectReadableLabels(labels, width, height) {
  const boxes = labels.map(measureLabel);
  const isClipped = (box) =>
    box.left < 0 || box.right > width || box.top < 0 || box.bottom > height;
  const isOverlapped = (box) =>
    boxes.some(
      (other) =>
        other !== box &&
        box.left < other.right &&
        other.left < box.right &&
        box.top < other.bottom &&
        other.top < box.bottom,
    );
  expect(boxes.filter((box) => isClipped(box) || isOverlapped(box))).toEqual([]);
}

describe('grouped bars', () => {
  function expectReadableBars(countsList, width) {
    const { bars, tickLabels, groupLabels, height } = layOutGroupedBars(countsList, width);
    const labels = [...bars.map((bar) => bar.label), ...tickLabels, ...groupLabels];
    expectReadableLabels(labels, width, height);
  }

  test('show every label at 320 pt for four professors, one at 100% A', () => {
    const countsList = [{ a: 12 }, { a: 9, b: 1 }, { a: 5, c: 5 }, { f: 7 }].map(createCounts);

    expectReadableBars(countsList, SMALL_WIDTH);
  });

  test('never clip or overlap a label', () => {
    const arbitraryCount = fc.oneof(fc.constant(0), fc.nat(50));
    const arbitraryCounts = fc
      .record({ a: fc.integer({ min: 1, max: 50 }), b: arbitraryCount, f: arbitraryCount })
      .map(createCounts);

    fc.assert(
      fc.property(
        fc.array(arbitraryCounts, { minLength: 2, maxLength: 4 }),
        fc.constantFrom(SMALL_WIDTH, REGULAR_WIDTH),
        expectReadableBars,
      ),
    );
  });
});

describe('the line chart', () => {
  function layOutGpa(countsByTerm) {
    const course = createCourseByTerm(countsByTerm);
    const { periods } = buildTrendView(course, createSchool(), { unit: 'term' });
    return layOutLineChart({ periodLists: [periods], figureNames: ['gpa'], width: SMALL_WIDTH });
  }

  function getLine(countsByTerm) {
    return layOutGpa(countsByTerm).panels[0].lines[0];
  }

  function listCommands(path) {
    return path.replace(/[^ML]/g, '');
  }

  test('draws one term as a visible point at its value', () => {
    const [{ lines, tickLabels }] = layOutGpa({ 'Fall 2026': { a: 2, c: 2, f: 1 } }).panels;
    const [lowestTick, nextTick] = tickLabels;
    const unitsPerPoint = (nextTick.text - lowestTick.text) / (lowestTick.y - nextTick.y);

    expect(listCommands(lines[0].hollowMarkerPath)).toBe('M');
    expect(
      Number(lowestTick.text) + (lowestTick.y - lines[0].points[0].y) * unitsPerPoint,
    ).toBeCloseTo(2.4);
  });

  test('connects a fall-only course', () => {
    const line = getLine({
      'Fall 2024': { a: 10 },
      'Fall 2025': { b: 10 },
      'Fall 2026': { a: 10 },
    });

    expect(listCommands(line.strokePath)).toBe('MLL');
    expect(line.hollowMarkerPath).toBe('');
  });

  test('breaks the line at a pass/fail term', () => {
    const line = getLine({
      'Fall 2024': { b: 10 },
      'Fall 2025': { other: 10 },
      'Fall 2026': { a: 10 },
    });

    expect(listCommands(line.strokePath)).toBe('MM');
  });

  test.each([1, 2, 3, 9, 68])('labels %i terms at 320 pt without crowding', (termCount) => {
    const entries = Array.from({ length: termCount }, (_, index) => [
      `${SEASONS[(index + 3) % 4]} ${2009 + Math.floor((index + 3) / 4)}`,
      { a: 10 },
    ]);

    const { timeLabels, height } = layOutGpa(Object.fromEntries(entries));

    expect(timeLabels.length).toBeGreaterThanOrEqual(Math.min(termCount, 2));
    expectReadableLabels(timeLabels, SMALL_WIDTH, height);
  });
});
