import { createCourse, createGradeGroup, createSchool } from '../../../testing/fixtures.js';
import { summarizeGroups } from '../gradeSummary.js';
import {
  describeFigureValue,
  findUnsupportedReason,
  listSupportedFigures,
} from '../supportedFigures.js';

function summarize(counts, school = createSchool()) {
  return summarizeGroups([createGradeGroup(counts)], school);
}

test('supports both figures where there are letter grades', () => {
  expect(listSupportedFigures(summarize({ a: 5, b: 5 }))).toEqual(['aRate', 'gpa']);
});

test('treats an A rate and GPA of 0 as figures', () => {
  const summary = summarize({ f: 5 });

  expect(describeFigureValue('aRate', summary)).toBe('0.0%');
  expect(describeFigureValue('gpa', summary)).toBe('0.00');
});

test('has no GPA at a school without one, even if a stored group holds a value', () => {
  const summary = summarize({ a: 10 }, createSchool({ hasGpa: false }));

  expect(listSupportedFigures(summary)).toEqual(['aRate']);
  expect(describeFigureValue('gpa', summary)).toBe('Not reported by this school');
});

test('supports neither figure in a pass/fail course', () => {
  expect(listSupportedFigures(summarize({ other: 30 }))).toEqual([]);
});

test.each([
  [null, { a: 5 }, {}, {}],
  ['noSchoolGpa', { a: 5 }, {}, { hasGpa: false }],
  ['noLetterGrades', { other: 9 }, {}, {}],
  ['tooFewStudents', { other: 9 }, { hasTooFewGraded: true }, {}],
])('gives %s as the reason for no GPA', (expected, counts, courseFields, schoolFields) => {
  const context = { course: createCourse(courseFields), school: createSchool(schoolFields) };

  expect(findUnsupportedReason('gpa', summarize(counts, context.school), context)).toBe(expected);
});
