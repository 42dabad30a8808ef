import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { formatCourseCode } from '@gradeline/domain/courseCodes';
import { LETTERS } from '@gradeline/domain/gradeCounts';
import Papa from 'papaparse';

import { readFixedSections } from './demoData.js';
import { generateSections } from './generateSections.js';
import { listDepartments } from './listDepartments.js';

const COMMON_COLUMNS = ['dept', 'number', 'term', 'year', 'section', ...LETTERS, 'other'];

function listSections(school, departments) {
  const fixedSections = readFixedSections(school);
  const fixedCodes = new Set(fixedSections.map(formatCourseCode));
  const generatedSections = generateSections(school, departments).filter(
    (section) => !fixedCodes.has(formatCourseCode(section)),
  );
  return [...fixedSections, ...generatedSections];
}

/** Writes school.json and one standard-format CSV file for a demo school. */
export async function writeDemoRecords(school, recordsDirectory) {
  const departments = listDepartments(school);
  const departmentNames = {
    ...Object.fromEntries(departments.map(({ dept, name }) => [dept, name])),
    ...school.profile.departmentNames,
  };
  const csvText = Papa.unparse(listSections(school, departments), {
    columns: [...COMMON_COLUMNS, ...school.optionalColumns],
  });

  await mkdir(recordsDirectory, { recursive: true });
  await writeFile(
    path.join(recordsDirectory, 'school.json'),
    JSON.stringify({ ...school.profile, departmentNames }),
  );
  await writeFile(path.join(recordsDirectory, 'sections.csv'), csvText);
}
