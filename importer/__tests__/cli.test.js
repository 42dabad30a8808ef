import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createCounts } from '@gradeline/domain/gradeCounts';

import { createCsv, writeRecords } from './support/recordsFixtures.js';

function runScript(scriptName, scriptArguments) {
  const env = { ...process.env, FIRESTORE_EMULATOR_HOST: '' };
  const scriptPath = fileURLToPath(new URL(`../${scriptName}`, import.meta.url));
  return spawnSync(process.execPath, [scriptPath, ...scriptArguments], { env, encoding: 'utf8' });
}

function writeRows(rows) {
  return writeRecords({ 'grades.csv': createCsv(rows) });
}

describe('import', () => {
  test('prints a summary and saves the catalog of a dry run', () => {
    const recordsDirectory = writeRows([{ a: 10 }]);
    const outputPath = path.join(recordsDirectory, 'output', 'catalog.json');

    const result = runScript('cli.js', [recordsDirectory, '--dry-run', '--output', outputPath]);

    expect(result.status).toBe(0);
    expect(result.stdout).toMatch(/Rows read +1 in 1 file[^]*1 added, 0 changed, 0 removed/);
    expect(JSON.parse(readFileSync(outputPath, 'utf8')).courses).toMatchObject([{ a: 10 }]);
  });

  test('refuses to write without --project or an emulator', () => {
    const result = runScript('cli.js', [writeRows([{ a: 10 }])]);

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('needs --project') });
  });

  test('prints problems without a stack trace', () => {
    const result = runScript('cli.js', [writeRows([{ a: 'x' }]), '--dry-run']);

    expect(result.status).toBe(1);
    expect(result.stderr).toMatch(/^The import stopped\. .*\ngrades\.csv row 2: .*\n$/);
  });

  test('prints the usage for an unknown option', () => {
    const result = runScript('cli.js', ['--dryrun']);

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage:') });
  });
});

describe('check:records', () => {
  function runRecordsCheck(expectedCourses, rows = [{ a: 10, other: 2 }]) {
    const rootDirectory = writeRecords({});
    renameSync(writeRows(rows), path.join(rootDirectory, 'test-school'));
    mkdirSync(path.join(rootDirectory, 'expected'));
    const courses = expectedCourses.map((course) => ({
      dept: 'ART',
      number: '101',
      ...createCounts(),
      ...course,
    }));
    const expectedPath = path.join(rootDirectory, 'expected', 'test-school.json');
    writeFileSync(expectedPath, JSON.stringify({ courses }));
    return runScript('checkRecords.js', [rootDirectory]);
  }

  test('passes when the totals are equal', () => {
    expect(runRecordsCheck([{ a: 10, other: 2 }]).status).toBe(0);
  });

  test('names a course that differs and one that is missing', () => {
    const result = runRecordsCheck([
      { a: 10, other: 3 },
      { number: '202', b: 5 },
    ]);

    expect(result.status).toBe(1);
    expect(result.stderr).toMatch(/ART 101: expected .*\n.*ART 202: expected .* got no course/);
  });

  test('fails when too few students keep their term', () => {
    const result = runRecordsCheck([{ a: 6 }], [{ a: 3 }, { year: 2025, a: 3 }]);

    expect(result.stderr).toContain('0.0% of graded students keep their term');
  });
});
