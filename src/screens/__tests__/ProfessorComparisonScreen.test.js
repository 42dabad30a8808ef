import { screen } from '@testing-library/react-native';

import { launchAtCourse, pressControl } from '../../../testing/appDriver.js';
import { createCourseByProfessor } from '../../../testing/courseFixtures.js';
import { createSchool } from '../../../testing/fixtures.js';
import { createTestPlatform } from '../../../testing/testPlatform.js';

const COURSE = createCourseByProfessor({
  Okafor: { a: 20, b: 10 },
  Reyes: { b: 15, c: 5 },
  Varga: { a: 10, coveredTerms: ['Fall 2020'] },
});

async function selectProfessors(names, school = createSchool()) {
  const platform = await launchAtCourse(
    createTestPlatform({ courses: [COURSE], schools: [school] }),
  );
  for (const name of names) await pressControl(new RegExp(`^${name},`), 'checkbox');
  return platform;
}

test('one professor is not enough to compare', async () => {
  await selectProfessors(['Okafor']);

  expect(screen.getByRole('button', { name: 'Select one more' })).toBeDisabled();
});

test('speaks the bars in selection order and tabulates their counts', async () => {
  await selectProfessors(['Reyes', 'Okafor']);

  await pressControl('Compare 2 professors');

  expect(screen.getByRole('img', { name: /Reyes: A 0.0% .* Okafor: A 66.7%/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('A, 66.7%, 20 graded')).toBeOnTheScreen();
});

test('a professor outside the term range leaves the selection', async () => {
  await selectProfessors(['Okafor', 'Reyes', 'Varga']);

  await pressControl('Term range: All terms');
  await pressControl(/^Last 2 years/, 'radio');
  await pressControl('Compare 2 professors');

  expect(screen.getByText('MATH 140 · Calculus I · last 2 years')).toBeOnTheScreen();
});

test('has no GPA column at a school without GPA', async () => {
  await selectProfessors(['Okafor', 'Reyes'], createSchool({ hasGpa: false }));

  await pressControl('Compare 2 professors');

  expect(screen.getAllByText('A rate')).toHaveLength(2);
  expect(screen.queryByText('GPA')).toBeNull();
});

test('shares the figures with the source and disclaimer', async () => {
  const { share } = await selectProfessors(['Okafor', 'Reyes']);
  await pressControl('Compare 2 professors');

  await pressControl('Share comparison');

  expect(share).toHaveBeenCalledWith(
    expect.stringMatching(/Okafor\nA rate 66.7%.*Reyes\nA rate 0.0%.*Source: .*do not predict/s),
  );
});
