import { compareStrings } from './courseCodes.js';
import { STATE_CODES } from './stateCodes.js';
import { createTypeAhead } from './typeAhead.js';

/** Returns the name by which a school is alphabetized: "Houston" for "University of Houston". */
export function getSchoolSortName(school) {
  return school.name.replace(/^(the\s+)?(university of\s+)?/i, '');
}

/** Returns a type-ahead on name, short name, aliases, initials and state, in alphabetical order. */
export function createSchoolTypeAhead(schools) {
  const sortedSchools = [...schools].sort((first, second) =>
    compareStrings(getSchoolSortName(first), getSchoolSortName(second)),
  );
  return createTypeAhead(sortedSchools, ({ name, shortName, aliases, region }) => [
    name,
    shortName,
    ...aliases,
    region,
    STATE_CODES[region],
  ]);
}

export function createDepartmentTypeAhead(departments) {
  return createTypeAhead(departments, ({ dept, name }) => [dept, name]);
}

export function listPopularDepartments(departments) {
  return departments
    .filter(({ rank }) => rank !== null)
    .sort((first, second) => first.rank - second.rank);
}
