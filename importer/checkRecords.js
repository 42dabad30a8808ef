import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { formatPercentage } from '@gradeline/domain/formatting';

import { ImportError } from './ImportError.js';
import { checkSchool } from './checkSchool.js';
import { importSchool } from './importSchool.js';
import { MAXIMUM_PROBLEM_COUNT } from './limits.js';
import { BUILT_IN_PROFILE_IDS } from './profiles/index.js';
import { runCommand } from './runCommand.js';

const EXPECTED_DIRECTORY_NAME = 'expected';

const USAGE = `Usage: npm run check:records -- <directory>

The directory holds one subdirectory per school, and expected/<school>.json with its totals.`;

async function listSchoolIds(rootDirectory) {
  const expectedDirectory = path.join(rootDirectory, EXPECTED_DIRECTORY_NAME);
  const fileNames = existsSync(expectedDirectory) ? await readdir(expectedDirectory) : [];
  const schoolIds = fileNames
    .filter((name) => name.endsWith('.json'))
    .map((name) => path.basename(name, '.json'));
  if (schoolIds.length === 0) throw new ImportError(`"${expectedDirectory}" has no .json file`);
  const uncheckedIds = BUILT_IN_PROFILE_IDS.filter(
    (id) => existsSync(path.join(rootDirectory, id)) && !schoolIds.includes(id),
  );
  if (uncheckedIds.length > 0) {
    throw new ImportError(uncheckedIds.map((id) => `"${expectedDirectory}" has no ${id}.json`));
  }
  return schoolIds.sort();
}

async function main() {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new ImportError(USAGE);
  const [rootDirectory] = positionals;

  const table = {};
  const problems = [];
  for (const schoolId of await listSchoolIds(rootDirectory)) {
    const expectedPath = path.join(rootDirectory, EXPECTED_DIRECTORY_NAME, `${schoolId}.json`);
    const result = await importSchool({
      recordsDirectory: path.join(rootDirectory, schoolId),
      profile: BUILT_IN_PROFILE_IDS.includes(schoolId) ? schoolId : undefined,
    });
    const check = checkSchool(result, JSON.parse(await readFile(expectedPath, 'utf8')));
    table[schoolId] = {
      rows: result.summary.rowCount,
      courses: result.catalog.courses.length,
      'count mismatches': check.mismatchCount,
      'privacy violations': check.violationCount,
      'keep term': formatPercentage(check.keptShares.term),
      'keep instructor': formatPercentage(check.keptShares.instructor),
    };
    problems.push(
      ...check.problems.slice(0, MAXIMUM_PROBLEM_COUNT).map((problem) => `${schoolId}: ${problem}`),
    );
  }
  console.table(table);
  if (problems.length > 0) throw new ImportError(problems);
  console.log('Every course equals its expected totals, and no small group can be derived.');
}

await runCommand(main, USAGE);
