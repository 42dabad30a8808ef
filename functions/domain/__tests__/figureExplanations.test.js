import { createCourse, createGradeGroup, createSchool } from '../../../testing/fixtures.js';
import { explainFigure } from '../figureExplanations.js';
import { summarizeGroups } from '../gradeSummary.js';

function explain(figureName, groupFields, school = createSchool()) {
  const course = createCourse({ gradeGroups: groupFields.map(createGradeGroup) });
  return explainFigure(figureName, summarizeGroups(course.gradeGroups, school), { course, school });
}

const PUBLISHED = { a: 10, gpa: 3.9, gpaSource: 'published' };

test('explains the A rate with its arithmetic, the other marks and the source', () => {
  expect(explain('aRate', [{ a: 6, b: 4, other: 7 }]).map(({ text }) => text)).toEqual([
    expect.stringContaining('6 with an A ÷ 10 graded = 60.0%'),
    expect.stringContaining('7 other marks: withdrawals and pass/fail marks'),
    expect.stringContaining('Office of the Registrar'),
  ]);
});

test.each([
  ['Computed from whole letters', [{ b: 10 }]],
  ['Published by the school', [PUBLISHED]],
  ['Partly published, partly computed', [PUBLISHED, { b: 10 }]],
])('says that a GPA is "%s"', (expectedHeading, groupFields) => {
  expect(explain('gpa', groupFields)[0].heading).toBe(expectedHeading);
});

test('explains why a school has no GPA', () => {
  const [reason] = explain('gpa', [{ b: 10 }], createSchool({ hasGpa: false }));

  expect(reason.text).toContain('do not support a GPA');
});
