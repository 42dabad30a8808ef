import { createTestSearch } from '../../../testing/searchFixtures.js';
import { MAXIMUM_DEPARTMENT_RESULTS } from '../courseMatcher.js';

test('finds a department by the initials of its name', () => {
  const search = createTestSearch(
    [
      ['COMPSCI', '12'],
      ['COMPSCI', '120'],
      ['CLASSIC', '12'],
    ],
    { COMPSCI: 'Computer Science', CLASSIC: 'Classical Studies' },
  );

  expect(search('cs 12').codes).toEqual(['COMPSCI 12', 'COMPSCI 120']);
});

test.each([
  ['chemistry', 'CHEM'],
  ['chem', 'CHM'],
  ['psych', 'PSYC'],
  ['psychology', 'PSCH'],
  ['math', 'MAT'],
  ['cs', 'CMPSC'],
  ['computer science', 'CSC'],
  ['poli sci', 'POL S'],
  ['accounting', 'ACTG'],
  ['anthro', 'ANTHROP'],
  ['horticulture', 'HORT'],
  ['asian american studies', 'AS AM'],
])('reads "%s" as the code %s when the catalog has no names', (name, dept) => {
  const search = createTestSearch([
    [dept, '101'],
    ['MUS', '101'],
  ]);

  expect(search(`${name} 101`).codes).toEqual([`${dept} 101`]);
});

test.each([
  ['cs', 'Computer Science'],
  ['compsci', 'Computer Science'],
  ['mcb', 'Molecular & Cell Biology'],
  ['econ', 'Economics'],
  ['espm', 'Env Sci, Policy, & Mgmt'],
  ['civil engineering', 'Civil & Environmental Eng'],
])('reads "%s" as the department called "%s"', (name, dept) => {
  const search = createTestSearch([
    [dept, '61A'],
    ['Music', '61A'],
  ]);

  expect(search(`${name} 61a`).codes).toEqual([`${dept} 61A`]);
});

test.each([
  ['statics', 'STAT'],
  ['physiology', 'PHYS'],
  ['criminology', 'CMN'],
  ['ceramics', 'CS'],
])('does not read "%s" as %s', (name, dept) => {
  expect(createTestSearch([[dept, '101']])(`${name} 101`).codes).toEqual([]);
});

test("trusts a department's name over the usual meaning of its code", () => {
  const search = createTestSearch([['ECE', '101']], { ECE: 'Early Childhood Education' });

  expect(search('electrical engineering 101').codes).toEqual([]);
});

test.each(['math', 'MATH', 'mathematics'])(
  'lists the whole department in course order for "%s"',
  (query) => {
    const search = createTestSearch([
      ['MATH', '100', 'Topology', { a: 900 }],
      ['MATH', '20B'],
      ['MATH', '3'],
      ['MATH', '20A'],
      ['ECON', '5', 'Mathematics of Trade'],
    ]);

    expect(search(query).codes).toEqual(['MATH 3', 'MATH 20A', 'MATH 20B', 'MATH 100']);
  },
);

test('lists a department whose titles confirm an unusual name', () => {
  const search = createTestSearch([
    ['HORT', '100', 'Intro to Horticulture'],
    ['HORT', '200', 'Urban Horticulture'],
    ['HORT', '300', 'Orchards'],
  ]);

  expect(search('horticulture').codes).toEqual(['HORT 100', 'HORT 200', 'HORT 300']);
});

test('only suggests a department when no title can confirm the name', () => {
  expect(createTestSearch([['HORT', '100']])('horticulture')).toMatchObject({
    codes: [],
    suggestions: ['HORT'],
  });
});

test('cuts a department at the limit and reports its full size', () => {
  const courseCount = MAXIMUM_DEPARTMENT_RESULTS + 5;
  const search = createTestSearch(
    Array.from({ length: courseCount }, (_, index) => ['MUS', `${index}`]),
  );

  const { results, matchCount } = search('music');

  expect([results.length, matchCount]).toEqual([1000, courseCount]);
});

test('does not infer a name from a code when the titles are about something else', () => {
  expect(createTestSearch([['BCS', '115', 'Slavic Cultures']])('biology').codes).toEqual([]);
});

test('suggests the department for a title query at a school with no titles', () => {
  expect(createTestSearch([['PSY', '100']])('intro to psych').suggestions).toEqual(['PSY']);
});
