import { calculateWholeLetterGpa, combineGpas } from '../gpa.js';
import { createCounts } from '../gradeCounts.js';

function createGroup(counts, gpa, gpaSource) {
  return { ...createCounts(counts), gpa, gpaSource };
}

test('computes the GPA from whole letters', () => {
  expect(calculateWholeLetterGpa(createCounts({ a: 10, b: 5, c: 3, d: 1, f: 1 }))).toBe(3.1);
});

test('weights combined GPAs by graded count', () => {
  const groups = [createGroup({ a: 5 }, 4, 'computed'), createGroup({ c: 45 }, 2, 'computed')];

  expect(combineGpas(groups)).toEqual({ gpa: 2.2, gpaSource: 'computed' });
});

test('reports a mixed source for published and computed GPAs', () => {
  const groups = [createGroup({ a: 5 }, 3.9, 'published'), createGroup({ a: 5 }, 4, 'computed')];

  expect(combineGpas(groups).gpaSource).toBe('mixed');
});

test('returns null when no group has a GPA', () => {
  expect(combineGpas([createGroup({ a: 5 }, null, null)])).toEqual({ gpa: null, gpaSource: null });
});
