import { createTestSearch } from '../../../testing/searchFixtures.js';

const search = createTestSearch([
  ['CHEM', '101', 'Introductory Chemistry'],
  ['CS', '225', 'Data Structs & Algs'],
  ['GEOG', '10', 'World Regions'],
  ['MATH', '140', 'Calculus I'],
  ['MATH', '141', 'Calculus II', { a: 900 }],
  ['MATH', '142'],
  ['MATH', '143'],
  ['MATH', '408C'],
  ['PSYC', '100', 'Intro Psych'],
]);

test.each([
  ['calulus ii', 'calculus ii'],
  ['calcuuls', 'calculus'],
  ['kalculus', 'calculus'],
  ['calcoolus', 'calculus'],
  ['introuctory chemistry', 'introductory chemistry'],
  ['introdctory chemestry', 'introductory chemistry'],
  ['algoritms', 'algorithms'],
  ['word regions', 'world regions'],
  ['mtah 140', 'math 140'],
  ['math 104', 'MATH 140'],
  ['math 408d', 'MATH 408C'],
  ['psycology 100', 'psychology 100'],
])('returns nothing for "%s" and suggests "%s"', (query, expectedSuggestion) => {
  const { codes, suggestions } = search(query);

  expect([codes, suggestions[0]]).toEqual([[], expectedSuggestion]);
});

test('suggests at most three near codes, the most popular first', () => {
  expect(search('math 149').suggestions).toEqual(['MATH 141', 'MATH 140', 'MATH 142']);
});

test.each(['ZZZ 999', 'underwater basket weaving', 'marine calulus'])(
  'suggests nothing for "%s"',
  (query) => {
    expect(search(query)).toMatchObject({ results: [], matchCount: 0, suggestions: [] });
  },
);

test('suggests nothing beside results', () => {
  expect(search('calculus').suggestions).toEqual([]);
});
