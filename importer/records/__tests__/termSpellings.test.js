import { findFileNameTerm } from '../termSpellings.js';

test.each([
  ['Fall 2023.csv', 'Fall 2023'],
  ['su2014.csv', 'Summer 2014'],
  ['GradeExport-Spring-2022.csv', 'Spring 2022'],
  ['gradesWinter2024 (1).xlsx', 'Winter 2024'],
  ['2024_FALL_summary.csv', 'Fall 2024'],
  ['grades.csv', null],
  ['Fall 2023 to Spring 2024.csv', null],
  ['Spring 2023-24.csv', null],
  ['wi2023_2024.csv', null],
])('the term of the file name "%s" is %s', (fileName, expected) => {
  expect(findFileNameTerm(fileName, { seasons: {} })).toBe(expected);
});
