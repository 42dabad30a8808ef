import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  changeConnection,
  createPendingPromise,
  launchAtCourse,
  launchAtHome,
  pressControl,
  relaunchApp,
  returnFromBackground,
  searchCourses,
} from '../../../testing/appDriver.js';
import { createCourse, createGradeGroup, createSchool } from '../../../testing/fixtures.js';
import { REQUEST_TIMEOUT_MS } from '../../services/sendRequest.js';
import { cacheKeys } from '../../storage/cacheKeys.js';

async function launchAfterSearch() {
  const platform = await launchAtHome();
  await searchCourses('math 140');
  return platform;
}

async function launchAfterFailedSearch() {
  const platform = await launchAtHome();
  platform.functions.searchCourses.mockRejectedValueOnce(new Error('INTERNAL [500]'));
  await searchCourses('math 140');
  return platform;
}

function countRequestIds({ functions }) {
  return new Set(functions.searchCourses.mock.calls.map(([request]) => request.requestId)).size;
}

test('sends nothing while offline', async () => {
  const platform = await launchAtHome();
  await changeConnection(false);

  await searchCourses('math 140');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(platform.functions.searchCourses).not.toHaveBeenCalled();
});

test('reports a server fault', async () => {
  await launchAfterFailedSearch();

  expect(screen.getByText('Search unavailable, try again')).toBeOnTheScreen();
});

test('reports a search that has no response after 10 s', async () => {
  const platform = await launchAtHome();
  platform.functions.searchCourses.mockImplementation(createPendingPromise);
  await searchCourses('math 140');

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText('Search unavailable, try again')).toBeOnTheScreen();
});

test('does not repeat a failed search on reconnection or refocus', async () => {
  const platform = await launchAfterFailedSearch();

  await changeConnection(false);
  await changeConnection(true);
  await returnFromBackground();

  expect(platform.functions.searchCourses).toHaveBeenCalledTimes(1);
});

test('does not repeat a search on going back to its results', async () => {
  const platform = await launchAtCourse();

  await pressControl('Back');

  expect(screen.getByText('1 course at Lakemont State')).toBeOnTheScreen();
  expect(platform.functions.searchCourses).toHaveBeenCalledTimes(1);
});

test('retries an unanswered search with the same requestId, even after a relaunch', async () => {
  const platform = await relaunchApp(await launchAfterFailedSearch());

  await searchCourses('math 140');

  expect(platform.functions.searchCourses).toHaveBeenCalledTimes(2);
  expect(countRequestIds(platform)).toBe(1);
});

test('sends a new requestId for another query', async () => {
  const platform = await launchAfterFailedSearch();

  await searchCourses('chem 1211');

  expect(countRequestIds(platform)).toBe(2);
});

test('answers a retyped query from its stored results', async () => {
  const platform = await relaunchApp(await launchAfterSearch());

  await searchCourses(' MATH  140');

  expect(screen.getByText('1 course at Lakemont State')).toBeOnTheScreen();
  expect(platform.functions.searchCourses).toHaveBeenCalledTimes(1);
});

test('reopens a recent search after an offline relaunch', async () => {
  const platform = await launchAfterSearch();
  await changeConnection(false);
  await relaunchApp(platform);

  await pressControl('math 140, Today');

  expect(screen.getByText('1 course at Lakemont State')).toBeOnTheScreen();
});

test('asks before repeating a recent search whose results were evicted', async () => {
  const platform = await relaunchApp(await launchAfterSearch());
  await AsyncStorage.removeItem(
    cacheKeys.forSearch({ schoolId: 'lakemont-state', query: 'math 140' }),
  );

  await pressControl('math 140, Today');

  expect(screen.getByRole('button', { name: 'Search again' })).toBeOnTheScreen();
  expect(platform.functions.searchCourses).toHaveBeenCalledTimes(1);
});

test('refreshes stored results after an import without searching', async () => {
  const platform = await launchAfterSearch();
  platform.documents.schools.set(
    'lakemont-state',
    createSchool({ searchIndex: { version: 'v2' } }),
  );
  platform.documents.courses.set(
    'course-1',
    createCourse({ gradeGroups: [createGradeGroup({ a: 30, b: 10 })] }),
  );
  await relaunchApp(platform);

  await pressControl('math 140, Today');

  expect(screen.getByText('75.0%')).toBeOnTheScreen();
  expect(platform.functions.searchCourses).toHaveBeenCalledTimes(1);
});
