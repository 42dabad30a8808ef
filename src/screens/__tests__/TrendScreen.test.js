import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, launchAtCourse, pressControl } from '../../../testing/appDriver.js';
import { createTermGroup } from '../../../testing/courseFixtures.js';
import { createCourse, createSchool } from '../../../testing/fixtures.js';
import { createTestPlatform } from '../../../testing/testPlatform.js';

const GRADE_GROUPS = [
  createTermGroup('Spring 2025', { instructorId: 'Okafor', a: 10 }),
  createTermGroup('Fall 2025', { instructorId: 'Reyes', c: 30 }),
  createTermGroup('Fall 2026', { instructorId: 'Okafor', a: 4, b: 4 }),
  createTermGroup('Fall 2026', { instructorId: 'Reyes', b: 12 }),
];

async function openTrend({ gradeGroups = GRADE_GROUPS, school = createSchool() } = {}) {
  const courses = [createCourse({ gradeGroups })];
  const platform = await launchAtCourse(createTestPlatform({ courses, schools: [school] }));
  await pressControl(/^Terms/, 'tab');
  await pressControl('See the trend');
  return platform;
}

function getChart() {
  return screen.getByRole('adjustable');
}

function expectSelection(text) {
  expect(getChart()).toHaveAccessibilityValue({ text });
}

test('starts on the latest term and names the gap', async () => {
  await openTrend();

  expectSelection('Fall 2026, A rate 20.0%, GPA 3.20, 20 graded');
  expect(screen.getByText('No record for Spring 2026.')).toBeOnTheScreen();
});

test('a drag past the left edge selects the first term and shows its counts', async () => {
  await openTrend();

  act(() =>
    fireGestureHandler(getByGestureTestId('term-chart-pan'), [{ x: 300 }, { x: 200 }, { x: -9 }]),
  );

  expectSelection('Spring 2025, A rate 100.0%, GPA 4.00, 10 graded');
  expect(screen.getByText('A 10 · B 0 · C 0 · D 0 · F 0')).toBeOnTheScreen();
});

test('a screen reader steps to a gap', async () => {
  await openTrend();

  fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expectSelection('Spring 2026, No record');
});

test('stepping past the last term keeps it', async () => {
  await openTrend();

  await pressControl('Next term');

  expectSelection(/^Fall 2026/);
});

test('marks an incomplete year', async () => {
  await openTrend();

  await pressControl('By year');

  expectSelection(/^2026, .*partial year$/);
  expect(screen.getByText('2026 has no letter grades from Spring 2026.')).toBeOnTheScreen();
});

test('shows one professor against the whole course', async () => {
  await openTrend();

  await pressControl('Professor: All professors');
  await pressControl(/^Okafor/, 'radio');

  expectSelection(
    'Fall 2026, A rate 50.0%, GPA 3.50, 8 graded, small sample. Whole course: A rate 20.0%, GPA 3.20, 20 graded',
  );
});

test('a distribution row expands to its counts', async () => {
  await openTrend();
  await pressControl('Distribution', 'tab');

  await pressControl(/^Fall 2025, A rate 0.0%/);

  expect(screen.getByLabelText('C, 100.0%, 30 graded')).toBeOnTheScreen();
});

test('the year bars show the professor who was chosen on the term line', async () => {
  await openTrend();
  await advanceTime();
  await pressControl('Professor: All professors');
  await pressControl(/^Okafor/, 'radio');

  await pressControl('By year');
  await pressControl('Distribution', 'tab');

  expect(screen.getByRole('button', { name: /^2026, A rate 50.0%/ })).toBeOnTheScreen();
});

test('keeps the selected term across a switch to years and back', async () => {
  await openTrend();
  await pressControl('Previous term');

  await pressControl('By year');
  await pressControl('By term');

  expectSelection('Spring 2026, No record');
});

test('has no GPA panel or figure at a school without GPA', async () => {
  await openTrend({ school: createSchool({ hasGpa: false }) });

  expect(screen.getAllByTestId('trend-line')).toHaveLength(1);
  expect(screen.queryByRole('button', { name: /GPA/ })).toBeNull();
});

test('explains a trend in which every term is too small', async () => {
  await openTrend({ gradeGroups: [createTermGroup(['Fall 2025', 'Fall 2026'], { a: 6 })] });

  expect(
    screen.getByText('No single term has enough letter grades to draw a point.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Plus 6 students/)).toBeOnTheScreen();
});

test('shares every term as text', async () => {
  const { share } = await openTrend();

  await pressControl('Share trend');

  expect(share).toHaveBeenCalledWith(
    expect.stringContaining('Fall 2025, A rate 0.0%, GPA 2.00, 30 graded\nSpring 2026, No record'),
  );
});
