import { MAXIMUM_QUERY_LENGTH } from '@gradeline/domain/searchQuery';
import {
  array,
  assert,
  constantFrom,
  nat,
  oneof,
  property,
  string,
  stringMatching,
  tuple,
  uniqueArray,
} from 'fast-check';

import { createTestSearch } from '../../../testing/searchFixtures.js';

const ROWS = [
  ['MATH', '140', 'Calculus I'],
  ['MATH', '141', 'Calculus II'],
  ['CHEM', '232', 'Organic Chem I'],
  ['CS', '225', 'Data Structs & Algs'],
  ['C LIT', 'R1B', 'Intro to World Lit'],
];
const search = createTestSearch(ROWS);

const catalogText = constantFrom(
  ...ROWS.flatMap(([dept, number, title]) => [`${dept} ${number}`, title]),
);
const mutatedText = tuple(catalogText, nat(12), string({ maxLength: 1 })).map(
  ([text, index, character]) => text.slice(0, index) + character + text.slice(index + 1),
);
const anyQuery = oneof(
  mutatedText,
  array(constantFrom('a', 'i', '1', 'cs', 'math', 'orgo', 'intro', '&'), { maxLength: 15 }).map(
    (words) => words.join(' '),
  ),
  string({ unit: 'binary', maxLength: MAXIMUM_QUERY_LENGTH }),
);

test('returns only the fields of a search result', () => {
  expect(search('math 140').results).toEqual([
    {
      id: 'MATH 140',
      dept: 'MATH',
      number: '140',
      title: 'Calculus I',
      hasVaryingTopics: false,
      hasTooFewGraded: false,
      totalGraded: 20,
      lastTerm: 'Fall 2026',
      a: 10,
      b: 5,
      c: 3,
      d: 1,
      f: 1,
      other: 0,
    },
  ]);
});

test.each([
  '__proto__',
  'constructor',
  'toString 1',
  '.*',
  '[a-z]+',
  '(((',
  '\\\\',
  '$&',
  '数学 140',
  '😀😀',
  'ﷺ'.repeat(100),
  'a '.repeat(50),
  '9'.repeat(100),
])('treats %j as text that matches nothing', (query) => {
  expect(search(query)).toMatchObject({ results: [], matchCount: 0 });
});

test('finds nothing at a school with no courses', () => {
  expect(createTestSearch([])('math 140').results).toEqual([]);
});

test('never lists a course twice', () => {
  assert(
    property(anyQuery, (query) => {
      const { codes } = search(query);
      expect(codes).toEqual([...new Set(codes)]);
    }),
  );
});

test('gives only suggestions that have results', () => {
  assert(
    property(anyQuery, (query) =>
      search(query).suggestions.every((text) => search(text).matchCount > 0),
    ),
    { numRuns: 500 },
  );
});

test('ranks the exact code first in any catalog', () => {
  const dept = stringMatching(/^[ACW]{1,2}( [ACW])?$/);
  const number = stringMatching(/^[CW]?0?[12]{1,2}[AW]?$/);
  const rows = uniqueArray(tuple(dept, number), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
    selector: (row) => row.join('').replaceAll(' ', ''),
  });

  assert(
    property(rows, (catalogRows) => {
      const searchCatalog = createTestSearch(catalogRows);
      const codes = catalogRows.map((row) => row.join(' '));
      expect(codes.map((code) => searchCatalog(code.toLowerCase()).codes[0])).toEqual(codes);
    }),
  );
});
