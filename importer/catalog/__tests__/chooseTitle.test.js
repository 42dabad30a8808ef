import { createCounts } from '@gradeline/domain/gradeCounts';

import { chooseTitle } from '../chooseTitle.js';

/** Takes one `{ title: gradedCount }` object per term, oldest first. */
function chooseFromTerms(...terms) {
  return chooseTitle(
    terms.flatMap((countsByTitle, index) =>
      Object.entries(countsByTitle).map(([title, a]) => ({
        dept: 'CS',
        number: '498',
        termLabel: `Fall ${2020 + index}`,
        title,
        ...createCounts({ a }),
      })),
    ),
  );
}

test('takes the most-graded title of the latest term', () => {
  expect(chooseFromTerms({ Robots: 90 }, { Compilers: 10, Graphics: 20 }).title).toBe('Graphics');
});

test('skips a title that is only the course code', () => {
  expect(chooseFromTerms({ Robots: 10 }, { 'CS 498': 10 }).title).toBe('Robots');
});

test.each([
  ['sections of one term differ', true, [{ Robots: 20, Compilers: 10 }]],
  ['each term has a new title', true, [{ Robots: 9 }, { Compilers: 9 }, { Graphics: 9 }]],
  ['the course was renamed', false, [{ Robots: 20 }, { Robotics: 20 }]],
  ['one small section has its own title', false, [{ Robots: 95, 'Robots Abroad': 5 }]],
  ['titles differ by case and punctuation', false, [{ 'Bits & Bytes': 9, 'BITS AND BYTES.': 9 }]],
  ['one title abbreviates the other', false, [{ 'Intro to Actg': 9, 'Intro Accounting': 9 }]],
  ['titles only start alike', true, [{ Robots: 9, Rockets: 9 }]],
  ['titles differ by a cohort letter', false, [{ 'Auditing A': 9, 'Auditing B': 9 }]],
])('when %s, hasVaryingTopics is %s', (_, expected, terms) => {
  expect(chooseFromTerms(...terms).hasVaryingTopics).toBe(expected);
});
