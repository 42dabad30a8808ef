import { compareTermLabels } from '../terms.js';

test('sorts terms chronologically, not as text', () => {
  const termLabels = ['Fall 2025', 'Spring 2025', 'Summer 2025', 'Spring 2026', 'Winter 2026'];

  expect(termLabels.sort(compareTermLabels)).toEqual([
    'Spring 2025',
    'Summer 2025',
    'Fall 2025',
    'Winter 2026',
    'Spring 2026',
  ]);
});
