import { findFileNameTerm, parseTerm } from '../termSpellings.js';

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
  ['2023-24-spring.csv', null],
  ['Fall grades 2025-01-10.csv', null],
  ['Fall 2024 exported 2025-01-10.csv', 'Fall 2024'],
])('the term of the file name "%s" is %s', (fileName, expected) => {
  expect(findFileNameTerm(fileName, { seasons: {} })).toBe(expected);
});

test.each([
  ['FA98', 1998],
  ['FA00', 2000],
  ['FA24', 2024],
])('the year of the term "%s" is %d', (value, expectedYear) => {
  expect(parseTerm(value, { seasons: {} }).year).toBe(expectedYear);
});

test('refuses a termPattern that captures a one-digit year', () => {
  const profile = { seasons: { F: 'Fall' }, termPattern: '^(?<season>F)(?<year>\\d)$' };

  expect(() => parseTerm('F9', profile)).toThrow('must give one calendar year');
});
