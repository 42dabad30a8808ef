import * as fc from 'fast-check';

import { createDepartmentTypeAhead, createSchoolTypeAhead } from '../directorySearch.js';

const SCHOOLS = [
  ['University of Illinois Urbana-Champaign', 'Illinois'],
  ['University of Illinois Chicago', 'Illinois'],
  ['The University of Texas at Dallas', 'Texas'],
  ['University of Houston', 'Texas'],
  ['San José State University', 'California'],
  ["St. Mary's College", 'Maryland'],
  ['Texas A&M University', 'Texas'],
  ['Georgia Institute of Technology', 'Georgia', 'Georgia Tech', ['gatech']],
].map(([name, region, shortName = name, aliases = []]) => ({ name, region, shortName, aliases }));

function findSchoolNames(text) {
  return createSchoolTypeAhead(SCHOOLS)(text).map((school) => school.name);
}

test.each([
  ['uiuc', 'University of Illinois Urbana-Champaign'],
  ['UIC', 'University of Illinois Chicago'],
  ['ut dallas', 'The University of Texas at Dallas'],
  ['urbana champaign', 'University of Illinois Urbana-Champaign'],
  ['san jose', 'San José State University'],
  ['st marys', "St. Mary's College"],
  ['texas a&m', 'Texas A&M University'],
  ['georgia tech', 'Georgia Institute of Technology'],
  ['gatech', 'Georgia Institute of Technology'],
  ['u of h', 'University of Houston'],
])('ranks the intended school first for "%s"', (text, expectedName) => {
  expect(findSchoolNames(text)[0]).toBe(expectedName);
});

test.each(['texas', 'TX'])('finds every school of a state for "%s"', (text) => {
  expect(findSchoolNames(text)).toEqual([
    'University of Houston',
    'Texas A&M University',
    'The University of Texas at Dallas',
  ]);
});

test('finds no school for an unknown name', () => {
  expect(findSchoolNames('hogwarts')).toEqual([]);
});

test('lists every school for blank text', () => {
  expect(findSchoolNames('  ')).toHaveLength(SCHOOLS.length);
});

test('keeps a school in the matches at every keystroke of its name', () => {
  fc.assert(
    fc.property(fc.constantFrom(...SCHOOLS), fc.nat(45), ({ name }, typedLength) => {
      expect(findSchoolNames(name.slice(0, typedLength))).toContain(name);
    }),
  );
});

test('finds a department by code, name or initials', () => {
  const computerScience = { dept: 'COMPSCI', name: 'Computer Science' };
  const findDepartments = createDepartmentTypeAhead([
    { dept: 'MATH', name: null },
    computerScience,
  ]);

  expect(['comps', 'science', 'cs'].map(findDepartments)).toEqual([
    [computerScience],
    [computerScience],
    [computerScience],
  ]);
});
