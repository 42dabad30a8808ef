import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  launchAtHome,
  pressControl,
  searchCourses,
  typeText,
} from '../../../testing/appDriver.js';
import { createCourse, createGradeGroup, createSchool } from '../../../testing/fixtures.js';
import { createSearchResponse, createTestPlatform } from '../../../testing/testPlatform.js';

const COURSES = [
  createCourse({
    id: 'calculus-3',
    number: '241',
    gradeGroups: [createGradeGroup({ a: 1, b: 9 })],
  }),
  createCourse({ id: 'calculus-1', number: '140' }),
];

async function searchWithResponse(response, platformOptions) {
  const platform = await launchAtHome(createTestPlatform(platformOptions));
  platform.functions.searchCourses.mockResolvedValueOnce(response);
  await searchCourses('calculus');
  return platform;
}

function listResultCodes() {
  return screen.getAllByText(/^MATH \d+$/).map((element) => element.props.children);
}

test('does not search while typing', async () => {
  const platform = await launchAtHome();
  await pressControl('Search courses');

  await typeText('Course search', 'math 140');

  expect(platform.functions.searchCourses).not.toHaveBeenCalled();
});

test('suggests departments while typing', async () => {
  await launchAtHome();
  await pressControl('Search courses');

  await typeText('Course search', 'mathem');

  expect(screen.getByRole('button', { name: 'MATH, Mathematics · 12 courses' })).toBeOnTheScreen();
});

test('lists a typed department on request', async () => {
  const platform = await launchAtHome();
  await pressControl('MATH');

  await pressControl('List 12 courses in Mathematics');

  expect(platform.functions.searchCourses).toHaveBeenCalledWith(
    expect.objectContaining({ query: 'MATH' }),
  );
});

test('has a Search key and no autocorrect', async () => {
  await launchAtHome();

  await pressControl('Search courses');

  expect(screen.getByLabelText('Course search').props).toMatchObject({
    returnKeyType: 'search',
    autoCorrect: false,
  });
});

test.each([
  [' m ', 'Type at least 2 characters to search.'],
  ['m'.repeat(101), "That's too long. Use 100 characters or fewer."],
])('does not send a query outside the length limits (%#)', async (query, expectedMessage) => {
  const platform = await launchAtHome();

  await searchCourses(query);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(platform.functions.searchCourses).not.toHaveBeenCalled();
});

test('announces the number of results', async () => {
  await searchWithResponse(createSearchResponse(COURSES));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    '2 courses at Lakemont State',
  );
});

test('sorts the results on the device', async () => {
  const platform = await searchWithResponse(createSearchResponse(COURSES));

  await pressControl('Sort: Best match');
  await pressControl('A rate', 'radio');

  expect(listResultCodes()).toEqual(['MATH 140', 'MATH 241']);
  expect(platform.functions.searchCourses).toHaveBeenCalledTimes(1);
});

test('filters the results by level', async () => {
  await searchWithResponse(createSearchResponse(COURSES));

  await pressControl('200s');

  expect(listResultCodes()).toEqual(['MATH 241']);
});

test('says when more courses match than are listed', async () => {
  await searchWithResponse(createSearchResponse(COURSES, { matchCount: 73 }));

  expect(screen.getByText(/^Showing the best 2 of 73 matches/)).toBeOnTheScreen();
});

test('says when a dormant course was last taught', async () => {
  await searchWithResponse(createSearchResponse([createCourse({ lastTerm: 'Spring 2021' })]));

  expect(screen.getByText('Last taught Spring 2021')).toBeOnTheScreen();
});

test('shows no A rate for a pass/fail course', async () => {
  await searchWithResponse(
    createSearchResponse([createCourse({ gradeGroups: [createGradeGroup({ other: 40 })] })]),
  );

  expect(screen.getByText('Not reported by this school')).toBeOnTheScreen();
});

test('runs a "Did you mean" query when it is pressed', async () => {
  const platform = await searchWithResponse(
    createSearchResponse([], { suggestions: ['organic chemistry'] }),
  );

  await pressControl('organic chemistry');

  expect(platform.functions.searchCourses).toHaveBeenLastCalledWith(
    expect.objectContaining({ query: 'organic chemistry' }),
  );
});

test('advises searching by code at a school without titles', async () => {
  await searchWithResponse(createSearchResponse([]), {
    schools: [createSchool({ hasTitles: false })],
  });

  expect(screen.getByPlaceholderText('Search by course code')).toBeOnTheScreen();
  expect(screen.getByText(/so search by course code\.$/)).toBeOnTheScreen();
});

test('closes one screen on a double tap of Back', async () => {
  await launchAtHome();
  await pressControl('All subjects');
  await pressControl(/^MATH, /);
  const backButton = screen.getByRole('button', { name: 'Back' });

  fireEvent.press(backButton);
  fireEvent.press(backButton);
  await advanceTime();

  expect(screen.getByLabelText('Subject filter')).toBeOnTheScreen();
});
