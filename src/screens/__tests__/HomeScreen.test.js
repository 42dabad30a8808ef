import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createPendingPromise,
  launchAtCourse,
  launchAtHome,
  pressControl,
  relaunchApp,
  returnFromBackground,
  searchCourses,
  typeText,
} from '../../../testing/appDriver.js';
import { createCourse, createDepartment } from '../../../testing/fixtures.js';
import { FREE_STATUS, createTestPlatform } from '../../../testing/testPlatform.js';
import { cacheKeys } from '../../storage/cacheKeys.js';
import { saveCourse } from '../../stores/courseListStore.js';

const DEPARTMENTS = [
  createDepartment(),
  createDepartment({ dept: 'GEOL', name: 'Geology', rank: null }),
];

test('shows the searches left and the next reset date', async () => {
  const platform = createTestPlatform();
  platform.functions.getQuota.mockResolvedValue({
    ...FREE_STATUS,
    used: 1,
    nextResetAt: new Date(2099, 2, 14, 12).getTime(),
  });

  await launchAtHome(platform);

  expect(screen.getByText('2 of 3 free searches left, next resets 14 Mar')).toBeOnTheScreen();
});

test('shows 3 free searches before the server has reported a quota', async () => {
  const platform = createTestPlatform();
  platform.functions.getQuota.mockImplementation(createPendingPromise);

  await launchAtHome(platform);

  expect(screen.getByText('3 of 3 free searches left')).toBeOnTheScreen();
});

test('offers Pro when no free search is left', async () => {
  const platform = createTestPlatform();
  platform.functions.getQuota.mockResolvedValue({ ...FREE_STATUS, used: 3 });
  await launchAtHome(platform);

  await pressControl('Go Pro');

  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

test('refreshes the quota on return from the background', async () => {
  const platform = await launchAtHome();
  platform.functions.getQuota.mockResolvedValue({ ...FREE_STATUS, used: 2 });
  await advanceTime(60 * 60 * 1000);

  await returnFromBackground();

  expect(screen.getByText('1 of 3 free searches left')).toBeOnTheScreen();
});

test('paints from storage while every request is pending', async () => {
  const platform = await launchAtHome();
  platform.transport.getDocument.mockImplementation(createPendingPromise);
  platform.functions.getQuota.mockImplementation(createPendingPromise);

  await relaunchApp(platform);

  expect(screen.getByRole('heading', { name: 'Lakemont State University' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'MATH' })).toBeOnTheScreen();
});

test('prefills Search from a subject chip without searching', async () => {
  const platform = await launchAtHome();

  await pressControl('MATH');

  expect(screen.getByLabelText('Course search')).toHaveDisplayValue('MATH');
  expect(platform.functions.searchCourses).not.toHaveBeenCalled();
});

test('prefills Search from a filtered list of all subjects without searching', async () => {
  const platform = await launchAtHome(createTestPlatform({ departments: DEPARTMENTS }));

  await pressControl('All subjects');
  await typeText('Subject filter', 'geology');
  await pressControl(/courses$/);

  expect(screen.getByLabelText('Course search')).toHaveDisplayValue('GEOL');
  expect(platform.functions.searchCourses).not.toHaveBeenCalled();
});

test('lists an opened course', async () => {
  const platform = await launchAtCourse();

  await relaunchApp(platform);

  expect(
    screen.getByRole('button', { name: 'MATH 140, Calculus I, 20 graded, A rate 50.0%' }),
  ).toBeOnTheScreen();
});

test('reads a listed course from the device before it is pressed', async () => {
  const platform = await launchAtCourse();
  AsyncStorage.getItem.mockClear();

  await relaunchApp(platform);

  expect(AsyncStorage.getItem).toHaveBeenCalledWith(cacheKeys.forCourse(createCourse().id));
});

test('fetches no listed course before it is pressed', async () => {
  const platform = await launchAtCourse();
  platform.transport.getDocument.mockClear();

  await relaunchApp(platform);

  const readCollections = platform.transport.getDocument.mock.calls.map(([name]) => name);
  expect(readCollections.sort()).toEqual(['popularSubjects', 'schools']);
});

test('lists only the courses of the current school', async () => {
  await saveCourse(createCourse({ schoolId: 'alder-bay' }));

  await launchAtHome();

  expect(screen.queryByText('MATH 140')).toBeNull();
});

test('offers another school when the current one was removed', async () => {
  const platform = await launchAtHome();
  platform.documents.schools.clear();

  await relaunchApp(platform);

  expect(screen.getByRole('button', { name: 'Choose another school' })).toBeOnTheScreen();
});

test('starts as a fresh install when every stored entry is corrupt', async () => {
  const platform = await launchAtCourse();
  await AsyncStorage.multiSet(
    (await AsyncStorage.getAllKeys()).map((key) => [key, '{"version":1,"value":[7']),
  );

  await relaunchApp(platform);

  expect(screen.getByLabelText('School search')).toBeOnTheScreen();
});

test('searches when the disk is full', async () => {
  await launchAtHome();

  await AsyncStorage.setItem.withImplementation(
    () => Promise.reject(new Error('database or disk is full')),
    () => searchCourses('math 140'),
  );

  expect(screen.getByText('1 course at Lakemont State')).toBeOnTheScreen();
});
