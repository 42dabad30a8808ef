import { screen } from '@testing-library/react-native';

import { launchAtHome, pressControl } from '../../../testing/appDriver.js';
import { createCourseByTerm } from '../../../testing/courseFixtures.js';
import { createTestPlatform } from '../../../testing/testPlatform.js';
import { clearCourseLists, recordOpenedCourse } from '../../stores/courseListStore.js';

function createNumberedCourse(number, counts = { a: 10, b: 30 }) {
  return createCourseByTerm({ 'Fall 2026': counts }, { id: `course-${number}`, number });
}

async function openPicker(courses) {
  await clearCourseLists();
  for (const course of courses) await recordOpenedCourse(course);
  const platform = await launchAtHome(createTestPlatform({ courses }));
  await pressControl('Compare courses');
  return platform;
}

async function selectCourses(numbers) {
  for (const number of numbers) await pressControl(new RegExp(`^MATH ${number},`), 'checkbox');
}

test('compares two listed courses without a search', async () => {
  const { functions } = await openPicker([
    createNumberedCourse('140'),
    createNumberedCourse('141', { a: 10 }),
  ]);
  await selectCourses(['140', '141']);

  await pressControl('Compare 2 courses');

  expect(
    screen.getByRole('img', { name: /MATH 140: A 25.0%.*MATH 141: A 100.0%/ }),
  ).toBeOnTheScreen();
  expect(functions.searchCourses).not.toHaveBeenCalled();
});

test('refuses a fifth selection and says why', async () => {
  const numbers = ['101', '102', '103', '104', '105'];
  await openPicker(numbers.map((number) => createNumberedCourse(number)));

  await selectCourses(numbers);

  expect(
    screen.getByText('The chart fits four courses. Deselect one to add another.'),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
});

test('needs two courses with letter grades', async () => {
  await openPicker([createNumberedCourse('140'), createNumberedCourse('199', { other: 20 })]);

  expect(screen.getByText('Open another course first')).toBeOnTheScreen();
  expect(screen.getByText('Leaves out 1 course with no letter grades to show.')).toBeOnTheScreen();
});

test('names a selected course that was removed', async () => {
  const { documents } = await openPicker([
    createNumberedCourse('140'),
    createNumberedCourse('141'),
  ]);
  documents.courses.delete('course-141');
  await selectCourses(['140', '141']);

  await pressControl('Compare 2 courses');

  expect(screen.getByText('MATH 141 is no longer listed')).toBeOnTheScreen();
});
