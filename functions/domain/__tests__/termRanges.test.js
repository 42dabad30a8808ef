import { createTermGroup } from '../../../testing/courseFixtures.js';
import { createSchool } from '../../../testing/fixtures.js';
import { createCustomRange, listPresetRanges, selectGroupsInRange } from '../termRanges.js';

const RANGE = createCustomRange('Spring 2024', 'Fall 2024');

test.each([
  ['Fall 2026', 'Winter 2025', 'Winter 2022'],
  ['Spring 2026', 'Summer 2024', 'Summer 2021'],
])('counts recent years back from the latest term, %s', (latestTerm, ...expectedFirstTerms) => {
  const [, ...recentRanges] = listPresetRanges(createSchool({ latestTerm }));

  expect(recentRanges.map((range) => range.firstTerm)).toEqual(expectedFirstTerms);
});

test('includes both end terms and nothing beyond them', () => {
  const groups = ['Fall 2023', 'Spring 2024', 'Fall 2024', 'Winter 2025'].map((termLabel) =>
    createTermGroup(termLabel),
  );

  expect(selectGroupsInRange(groups, RANGE).groups).toEqual([groups[1], groups[2]]);
});

test('includes a group that spans terms when all of them are inside', () => {
  const groups = [createTermGroup(['Spring 2024', 'Fall 2024'])];

  expect(selectGroupsInRange(groups, RANGE)).toEqual({ groups, excludedCount: 0 });
});

test('leaves out and counts a group that lies partly inside', () => {
  const groups = [createTermGroup(['Fall 2023', 'Fall 2024'], { a: 7, other: 2 })];

  expect(selectGroupsInRange(groups, RANGE)).toEqual({ groups: [], excludedCount: 7 });
});

test('does not count a group whose terms surround the range', () => {
  const groups = [createTermGroup(['Fall 2023', 'Fall 2025'])];

  expect(selectGroupsInRange(groups, RANGE).excludedCount).toBe(0);
});
