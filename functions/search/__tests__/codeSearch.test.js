import { createTestSearch } from '../../../testing/searchFixtures.js';

const POPULAR = { a: 5000 };

const search = createTestSearch([
  ['BIO', '4B'],
  ['BIO', '4BL', null, POPULAR],
  ['BIO', '140B', null, POPULAR],
  ['MATH', '090'],
  ['MATH', '140'],
  ['MATH', '140H', null, POPULAR],
  ['MATH', '241'],
  ['MATH', '257'],
  ['MATH', '408C'],
  ['ECON', '140', 'Math for Economists', POPULAR],
  ['ECON', '2001.01'],
  ['ECON', '777', 'Math Methods'],
  ['ENGL', 'R1B'],
  ['FINA', '6A31'],
  ['C LIT', '30A'],
  ['W&L', '1'],
  ['ED S', '20'],
  ['EDS', '20'],
]);

test('ranks the exact code above more popular courses with a similar number', () => {
  expect(search('bio 4b').codes).toEqual(['BIO 4B', 'BIO 4BL']);
});

test.each([
  ['MATH 140', 'MATH 140'],
  ['math140', 'MATH 140'],
  ['Math-140', 'MATH 140'],
  ['  math   140 ', 'MATH 140'],
  ['140 math', 'MATH 140'],
  ['140h math', 'MATH 140H'],
  ['30a c lit', 'C LIT 30A'],
  ['ｍａｔｈ１４０', 'MATH 140'],
  ['math 408 c', 'MATH 408C'],
  ['math 408', 'MATH 408C'],
  ['englr1b', 'ENGL R1B'],
  ['engl 1b', 'ENGL R1B'],
  ['math 90', 'MATH 090'],
  ['math 0140', 'MATH 140'],
  ['fina6a31', 'FINA 6A31'],
  ['econ 2001', 'ECON 2001.01'],
  ['clit30a', 'C LIT 30A'],
  ['w&l 1', 'W&L 1'],
  ['wl 1', 'W&L 1'],
])('ranks first for "%s" the course %s', (query, expectedCode) => {
  expect(search(query).codes[0]).toBe(expectedCode);
});

test.each(['ED S 20', 'EDS 20'])('tells %s from a code that differs only in spacing', (code) => {
  expect(search(code).codes[0]).toBe(code);
});

test('keeps a suffix with its number when the number comes first', () => {
  expect(
    createTestSearch([
      ['EART', '10'],
      ['ART', '10E'],
    ])('10E art').codes[0],
  ).toBe('ART 10E');
});

test('lists the courses that continue a partial number in course order', () => {
  expect(search('math 2').codes).toEqual(['MATH 241', 'MATH 257']);
});

test('finds a bare number in every department, exact numbers first and then by popularity', () => {
  expect(search('140').codes).toEqual(['ECON 140', 'MATH 140', 'BIO 140B', 'MATH 140H']);
});

test("does not answer a missing code with another department's course of that number", () => {
  expect(search('math 777').codes).toEqual([]);
});

test('finds a code followed by its title', () => {
  expect(search('ECON 140: Math for Economists').codes).toEqual(['ECON 140']);
});

test('reads a subject and a digit as a sequence before a partial number', () => {
  const searchPhysics = createTestSearch([
    ['PHYS', '142', 'General Physics II'],
    ['PHYS', '240', 'Optics'],
  ]);

  expect(searchPhysics('physics 2').codes).toEqual(['PHYS 142', 'PHYS 240']);
});
