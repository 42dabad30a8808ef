import { compareCourseCodes, normalizeCourseCode } from '../courseCodes.js';

test('normalizes case and white space', () => {
  expect(normalizeCourseCode({ dept: 'Ch E', number: '10a' })).toBe('CHE10A');
});

test('orders course numbers by numeric value, then suffix', () => {
  const courses = ['140B', 'UTSW', '4BL', 'R1B', '4B', '090'].map((number) => ({
    dept: 'BIO',
    number,
  }));

  const numbers = courses.sort(compareCourseCodes).map((course) => course.number);

  expect(numbers).toEqual(['R1B', '4B', '4BL', '090', '140B', 'UTSW']);
});
