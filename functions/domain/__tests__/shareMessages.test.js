import { createCourse, createGradeGroup, createSchool } from '../../../testing/fixtures.js';
import { buildCourseView } from '../courseViews.js';
import { composeCourseMessage } from '../shareMessages.js';
import { ALL_TERMS } from '../termRanges.js';

function composeMessage(course, school = createSchool()) {
  return composeCourseMessage(buildCourseView(course, school, ALL_TERMS), {
    course,
    school,
    range: ALL_TERMS,
  });
}

test('a course message has the figures, the source and the disclaimer', () => {
  expect(composeMessage(createCourse()).split('\n')).toEqual([
    'MATH 140 · Calculus I',
    'Lakemont State University · Fall 2026',
    '',
    'A rate 50.0%, GPA 3.10, 20 graded',
    'A 50.0% (10), B 25.0% (5), C 15.0% (3), D 5.0% (1), F 5.0% (1)',
    '',
    'Source: Office of the Registrar',
    'https://example.org/grades',
    'Past distributions do not predict future results. Gradeline has no link to any university.',
  ]);
});

test('an unsupported GPA is named, not shown', () => {
  const message = composeMessage(createCourse(), createSchool({ hasGpa: false }));

  expect(message).toContain('A rate 50.0%, 20 graded');
  expect(message).toContain('GPA: Not reported by this school');
});

test('a pass/fail course at a school with no optional fields has no empty values', () => {
  const course = createCourse({ title: null, gradeGroups: [createGradeGroup({ other: 30 })] });

  const message = composeMessage(course, createSchool({ source: null, otherMarks: null }));

  expect(message).toContain('30 other');
  expect(message).not.toMatch(/null|undefined|NaN|%/);
});
