import { createGradeGroup, createSchool } from '../../../testing/fixtures.js';
import { formatGpa } from '../formatting.js';
import { summarizeGroups } from '../gradeSummary.js';

function summarize(...groupFields) {
  return summarizeGroups(groupFields.map(createGradeGroup), createSchool());
}

test('weights rates by graded count instead of averaging sections', () => {
  const summary = summarize({ a: 5 }, { c: 45 });

  expect(summary.aRate).toBe(0.1);
  expect(formatGpa(summary.gpa)).toBe('2.20');
});

test('does not score passes as zero', () => {
  const summary = summarize({ a: 6, b: 4, other: 7 });

  expect(summary).toMatchObject({ gpa: 3.6, aRate: 0.6, counts: { other: 7 } });
});

test('keeps withdrawals apart from the graded count', () => {
  const summary = summarize({ a: 10, b: 10, other: 5 });

  expect(summary).toMatchObject({ gpa: 3.5, gradedCount: 20, counts: { other: 5 } });
});

test('uses a published GPA and reports a mixed source', () => {
  const summary = summarize({ a: 10, gpa: 3.8, gpaSource: 'published' }, { b: 10 });

  expect(summary).toMatchObject({ gpa: 3.4, gpaSource: 'mixed' });
});

test.each([
  [9, true],
  [10, false],
  [0, false],
])('with %i graded, isSmallSample is %s', (gradedCount, expected) => {
  expect(summarize({ a: gradedCount, other: 20 }).isSmallSample).toBe(expected);
});
