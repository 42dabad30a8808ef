import { createTermGroup } from '../../../testing/courseFixtures.js';
import { buildTrendAxis } from '../trendAxis.js';

function listSlots(termLabels, unit = 'term') {
  const axis = buildTrendAxis(termLabels.map((termLabel) => createTermGroup(termLabel)));
  return axis[unit].map((slot) => slot.label);
}

test('orders terms by time, not as text', () => {
  expect(listSlots(['Fall 2025', 'Spring 2025', 'Summer 2025', 'Spring 2026'])).toEqual([
    'Spring 2025',
    'Summer 2025',
    'Fall 2025',
    'Spring 2026',
  ]);
});

test('has only falls for a fall-only course', () => {
  const termLabels = ['Fall 2023', 'Fall 2024', 'Fall 2025'];

  expect(listSlots(termLabels)).toEqual(termLabels);
});

test('keeps a slot for a season that ran in exactly half of the years', () => {
  expect(listSlots(['Spring 2024', 'Fall 2024', 'Fall 2025'])).toContain('Spring 2025');
});

test('shows a rarer season only where it has data', () => {
  const termLabels = ['Fall 2023', 'Summer 2024', 'Fall 2024', 'Fall 2025'];

  expect(listSlots(termLabels)).toEqual(termLabels);
});

test('keeps the regular seasons of a skipped year', () => {
  expect(listSlots(['Fall 2023', 'Fall 2025'])).toEqual(['Fall 2023', 'Fall 2024', 'Fall 2025']);
});

test('keeps a slot for a skipped year when no season is regular', () => {
  expect(listSlots(['Fall 2021', 'Spring 2022', 'Summer 2024'])).toEqual([
    'Fall 2021',
    'Spring 2022',
    '2023',
    'Summer 2024',
  ]);
});

test('has every year from the first to the last', () => {
  expect(listSlots(['Fall 2023', 'Spring 2025'], 'year')).toEqual(['2023', '2024', '2025']);
});
