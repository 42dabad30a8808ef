import { formatCount, formatGpa, formatPercentage, formatQuantity } from '../formatting.js';

test('separates thousands', () => {
  expect([999, 4384, 1234567].map(formatCount)).toEqual(['999', '4,384', '1,234,567']);
});

test('uses the singular noun only for a count of 1', () => {
  expect([1, 2].map((count) => formatQuantity(count, 'section'))).toEqual([
    '1 section',
    '2 sections',
  ]);
});

test('formats a share with one decimal', () => {
  expect(formatPercentage(0.5)).toBe('50.0%');
});

test('rounds a GPA tie up', () => {
  expect(formatGpa(107 / 40)).toBe('2.68');
});
