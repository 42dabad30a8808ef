import { memoizePerCourse } from '../memoizePerCourse.js';

const COURSE = { id: 'math-140' };
const SCHOOL = { id: 'lakemont-state' };

function createMemoizedFunction() {
  return memoizePerCourse((course, school) => ({ course, school }));
}

test('returns the same result for the same course and school objects', () => {
  const getResult = createMemoizedFunction();

  expect(getResult(COURSE, SCHOOL)).toBe(getResult(COURSE, SCHOOL));
});

test('derives again for a new document of the same course', () => {
  const getResult = createMemoizedFunction();
  const updatedCourse = { ...COURSE };
  getResult(COURSE, SCHOOL);

  expect(getResult(updatedCourse, SCHOOL).course).toBe(updatedCourse);
});

test('derives again for a new document of the same school', () => {
  const getResult = createMemoizedFunction();
  const updatedSchool = { ...SCHOOL };
  getResult(COURSE, SCHOOL);

  expect(getResult(COURSE, updatedSchool).school).toBe(updatedSchool);
});
