import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

function readDataFile(fileName) {
  return readFileSync(new URL(`./data/${fileName}`, import.meta.url), 'utf8');
}

function readJsonFile(fileName) {
  return JSON.parse(readDataFile(fileName));
}

const SCHOOL_DEFAULTS = {
  departmentCodes: {},
  subjectNumberingStyles: {},
  optionalColumns: ['title', 'instructor'],
  hasAbbreviatedTitles: false,
  fixedSectionsFile: null,
};

export const DEMO_SCHOOLS = readJsonFile('schools.json').map((school) => ({
  ...SCHOOL_DEFAULTS,
  ...school,
}));

/** Subjects by default department code. `gradeOffset` is in standard deviations of a score. */
export const SUBJECTS = {
  ...readJsonFile('scienceSubjects.json'),
  ...readJsonFile('liberalArtsSubjects.json'),
};

export const INSTRUCTOR_NAMES = readJsonFile('names.json');
export const TITLE_ABBREVIATIONS = readJsonFile('titleAbbreviations.json');

/** Returns the sections that do not depend on the seed, because tests assert their figures. */
export function readFixedSections({ fixedSectionsFile }) {
  if (fixedSectionsFile === null) return [];
  return Papa.parse(readDataFile(fixedSectionsFile), { header: true, skipEmptyLines: true }).data;
}
