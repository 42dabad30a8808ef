import * as fc from 'fast-check';

import { resolveInstructors } from '../resolveInstructors.js';

const profile = { id: 'test-school', placeholderInstructors: ['Grad Asst'] };

function resolveSpellings(spellings, { dept = 'ART', storedInstructors = [] } = {}) {
  return resolveInstructors({ dept, spellings, storedInstructors, profile });
}

function countInstructors(spellings) {
  return new Set([...resolveSpellings(spellings).values()].map(({ id }) => id)).size;
}

test.each([
  ['Tarn, Weilun', 'TARN, WEILUN'],
  ['Tarn, Weilun K', 'Tarn,Weilun K.'],
  ['Tarn, Weilun', 'Tarn, Weilun Kai'],
  ['Tarn, Weilun K', 'Tarn, Weilun Kai'],
  ['Weilun Tarn', 'Weilun K. Tarn'],
  ["O'Dray, Sam", 'O’Dray, Sam'],
  ['Tarn, Wei-Lun', 'Tarn, Wei Lun'],
  ['Ines Vale-Roca', 'Ines Vale Roca'],
  ['Omar Vale, Jr.', 'Omar T Vale Jr'],
  ['TARN W K', 'Tarn W. K.'],
])('merges "%s" and "%s"', (first, second) => {
  expect(countInstructors([first, second])).toBe(1);
});

test.each([
  ['Tarn, Weilun', 'Tarn, Wally'],
  ['Tarn, Weilun', 'Tarn, W'],
  ['Tarn, W', 'Tarn, W K'],
  ['TARN W', 'TARN W K'],
  ['TARN K', 'TARN W K'],
  ['DEL ORO J', 'DEL ORO J A'],
  ['Tarn, Weilun K', 'Tarn, Weilun J'],
  ['Tarn, Weilun Kai', 'Tarn, Weilun Kaito'],
  ['Vale, Paul A', 'Vale, Paula'],
  ['Vale, Omar', 'Vale, Omar Jr'],
  ['Vale, Omar', 'Vale-Roca, Omar'],
])('separates "%s" and "%s"', (first, second) => {
  expect(countInstructors([first, second])).toBe(2);
});

test('does not merge a name that could be either of two people', () => {
  expect(countInstructors(['Vale, Omar', 'Vale, Omar A', 'Vale, Omar B'])).toBe(3);
});

test('gives one name in two departments two ids', () => {
  const getId = (dept) => resolveSpellings(['Vale, Omar'], { dept }).get('Vale, Omar').id;

  expect(getId('ART')).not.toBe(getId('BIO'));
});

test('displays the fullest spelling, in mixed case where there is one', () => {
  const instructors = resolveSpellings(['VALE, OMAR TY', 'Vale, Omar Ty', 'Vale, Omar']);

  expect(instructors.get('Vale, Omar').displayName).toBe('Vale, Omar Ty');
});

test.each(['Staff', 'STAFF, THE', 'TBA, TBA', ',', '-', 'n/a', 'grad asst'])(
  'treats "%s" as no instructor',
  (spelling) => {
    expect(countInstructors([spelling])).toBe(0);
  },
);

describe('with stored instructors', () => {
  const storedInstructors = [...resolveSpellings(['Vale, Omar']).values()];
  const storedId = storedInstructors[0].id;

  test('keeps the id when a corrected file replaces the spelling', () => {
    const instructors = resolveSpellings(['Vale, Omar T'], { storedInstructors });

    expect(instructors.get('Vale, Omar T').id).toBe(storedId);
  });

  test('gives the id to neither of two names that extend the stored one', () => {
    const instructors = resolveSpellings(['Vale, Omar A', 'Vale, Omar B'], { storedInstructors });

    expect([...instructors.values()].map(({ id }) => id)).not.toContain(storedId);
  });

  test('assigns distinct ids, and the same ids again on the next import', () => {
    const givenNames = ['Omar', 'Omar A', 'Omar Al', 'Omar-Al', 'Omar Ari', 'Omar B', 'Omar A B'];
    const spellingLists = fc.array(fc.subarray(givenNames.map((name) => `Vale, ${name}`)));

    fc.assert(
      fc.property(spellingLists, (imports) => {
        const storedById = new Map();
        for (const spellings of imports) {
          const resolveWithStored = () =>
            resolveSpellings(spellings, { storedInstructors: [...storedById.values()] });
          const resolved = resolveWithStored();
          const instructors = [...new Set(resolved.values())];
          for (const instructor of instructors) storedById.set(instructor.id, instructor);

          expect(new Set(instructors.map(({ id }) => id)).size).toBe(instructors.length);
          expect(resolveWithStored()).toEqual(resolved);
        }
      }),
    );
  });
});
