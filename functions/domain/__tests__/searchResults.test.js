import { createCourse, createGradeGroup, createSchool } from '../../../testing/fixtures.js';
import {
  arrangeResults,
  getCourseLevel,
  isCourseDormant,
  listCourseLevels,
  listResultOrders,
} from '../searchResults.js';

function createResult(number, counts) {
  return createCourse({ number, gradeGroups: [createGradeGroup(counts)] });
}

const PASS_FAIL_RESULT = createResult('99', { other: 30 });
const RESULTS = [
  createResult('241', { a: 5, b: 15 }),
  PASS_FAIL_RESULT,
  createResult('140', { a: 6, b: 4 }),
  createResult('120', { c: 50 }),
];

function arrangeNumbers(order, level = null) {
  return arrangeResults(RESULTS, { order, level }).map((course) => course.number);
}

test.each([
  ['match', ['241', '99', '140', '120']],
  ['number', ['99', '120', '140', '241']],
  ['aRate', ['140', '241', '120', '99']],
  ['students', ['120', '241', '140', '99']],
])('sorts by %s', (order, expectedNumbers) => {
  expect(arrangeNumbers(order)).toEqual(expectedNumbers);
});

test('filters by level', () => {
  expect(arrangeNumbers('match', '100s')).toEqual(['140', '120']);
});

test.each([
  ['R1B', 'Under 100'],
  ['090', 'Under 100'],
  ['408C', '400s'],
  ['0300', 'Under 1000'],
  ['2413', '2000s'],
  ['4V98', '4000s'],
  ['7700.2', '7000s'],
  ['16100', '10000s'],
])('places course number %s in "%s"', (number, expectedLabel) => {
  expect(getCourseLevel(number).label).toBe(expectedLabel);
});

test('gives a number without digits no level', () => {
  expect(getCourseLevel('UTSW')).toBeNull();
});

test('lists the levels of the results in ascending order', () => {
  expect(listCourseLevels(RESULTS)).toEqual(['Under 100', '100s', '200s']);
});

test('offers no A rate order when no result has an A rate', () => {
  expect(listResultOrders([PASS_FAIL_RESULT])).not.toContain('aRate');
});

test.each([
  ['Fall 2024', false],
  ['Summer 2024', true],
])('a course last taught in %s is dormant in Fall 2026: %s', (lastTerm, isDormant) => {
  expect(isCourseDormant({ lastTerm }, createSchool({ latestTerm: 'Fall 2026' }))).toBe(isDormant);
});
