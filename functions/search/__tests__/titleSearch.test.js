import { createTestSearch } from '../../../testing/searchFixtures.js';

function searchTitle(query, title) {
  return createTestSearch([['XYZ', '500', title]])(query).codes;
}

test.each([
  ['algebra linear', 'Linear Algebra'],
  ['data structures and algorithms', 'Data Structs & Algs'],
  ['principles of financial accounting', 'Prin of Fin Acctg'],
  ['software design', 'Sftwr Dsgn'],
  ['discrete math', 'Discrete Mathematics'],
  ['mktg mgmt', 'Marketing Management'],
  ['calc 2', 'Calculus II'],
  ['calculus ii', 'Calculus 2'],
  ['calc 1', 'Calculus'],
  ['orgo', 'Organic Chemistry I'],
  ['diff eq', 'Differential Equations'],
  ['a&p 2', 'Anatomy and Physiology II'],
  ['artificial intelligence', 'Topics in AI'],
  ['history of jazz', 'Jazz History'],
  ['intro to ecology', 'General Ecology'],
  ['intro to ecology', 'Ecology'],
  ['ecology class', 'Ecology'],
  ['pre calc', 'Precalculus'],
  ['advanced grammar and composition', 'Adv Gram And Comp'],
  ['social work practice', 'Soc Wk Practice'],
  ['electricity and magnetism', 'Physics: E&M'],
  ['healthcare policy', 'Health Care Policy'],
  ['game design', 'FoundationsGameDesgn'],
  ['womens health', "Women's Health"],
  ['us since 1877', 'The U.S. Since 1877'],
  ['cafe culture', 'Café Culture'],
  ['historical geology', 'History of Geology'],
  ['linear algebra and differential equations', 'Lin Alg & Diff'],
  ['日本語', '日本語 I'],
])('finds with "%s" the title "%s"', (query, title) => {
  expect(searchTitle(query, title)).toEqual(['XYZ 500']);
});

test.each([
  ['marine biology', 'Cell Biology'],
  ['intro to necromancy', 'Intro to Ecology'],
  ['calc 3', 'Calculus II'],
  ['calc 2', 'Calculus'],
  ['artificial', 'Art History'],
  ['car', 'Health Care'],
  ['planets', 'Business Plan'],
  ['statics', 'Applied Stat'],
  ['intro to stats', 'Introduction to Statics'],
  ['swahili 1', 'SW Practicum 1'],
  ['organic chemistry lab', 'Organic Chemistry'],
  ['intro to magic', 'Magic, Science and Religion'],
  ['c++', 'Art of the 19th C'],
  ['of the', 'History of the Book'],
])('does not find with "%s" the title "%s"', (query, title) => {
  expect(searchTitle(query, title)).toEqual([]);
});

test('drops an ambiguous abbreviation when other titles have the word', () => {
  const search = createTestSearch([
    ['CHEM', '1', 'Organic Synthesis'],
    ['MGMT', '1', 'Org Behavior'],
  ]);

  expect(search('organic').codes).toEqual(['CHEM 1']);
});

test('reads a department among the words as a filter', () => {
  const search = createTestSearch([
    ['PSYC', '235', 'Research Methods'],
    ['SOC', '235', 'Research Methods'],
  ]);

  expect(search('psych research methods').codes).toEqual(['PSYC 235']);
});

test('counts letter suffixes as the parts of a sequence', () => {
  const search = createTestSearch([
    ['MATH', '1A', 'Calculus'],
    ['MATH', '1B', 'Calculus'],
  ]);

  expect(search('calc 2').codes).toEqual(['MATH 1B']);
});

test('ranks an exact title above a more popular longer one', () => {
  const search = createTestSearch([
    ['ME', '1', 'Fluid Dynamics', { a: 9000 }],
    ['ME', '2', 'Dynamics'],
  ]);

  expect(search('dynamics').codes).toEqual(['ME 2', 'ME 1']);
});

test('ranks equal matches by student count', () => {
  const search = createTestSearch([
    ['ME', '1', 'Dynamics'],
    ['ME', '2', 'Dynamics', { a: 500 }],
  ]);

  expect(search('dynamics').codes).toEqual(['ME 2', 'ME 1']);
});

test('ranks a current course above a larger one that ended years ago', () => {
  const search = createTestSearch([
    ['ME', '1', 'Dynamics', { a: 100, lastTerm: 'Fall 2018' }],
    ['ME', '2', 'Dynamics'],
  ]);

  expect(search('dynamics').codes).toEqual(['ME 2', 'ME 1']);
});

test('returns the best 50 matches and reports how many there are', () => {
  const search = createTestSearch(
    Array.from({ length: 60 }, (_, index) => ['ME', `${index}`, 'Seminar']),
  );

  const { results, matchCount } = search('seminar');

  expect([results.length, matchCount]).toEqual([50, 60]);
});

test("falls back to a department's introductory courses when no title names the subject", () => {
  const search = createTestSearch([
    ['ECON', '102', 'Microeconomic Principles'],
    ['ECON', '440', 'Labor Markets'],
  ]);

  expect(search('intro to econ').codes).toEqual(['ECON 102']);
});

test("omits a department's other introductory courses when a title names the subject", () => {
  const search = createTestSearch([
    ['PSYC', '100', 'Intro Psych'],
    ['PSYC', '235', 'Intro to Statistics'],
  ]);

  expect(search('introduction to psychology').codes).toEqual(['PSYC 100']);
});
