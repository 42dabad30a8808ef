import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { importSchool } from '../../importer/importSchool.js';

import { DEMO_SCHOOLS } from './demoData.js';
import { writeDemoRecords } from './writeDemoRecords.js';

/** Runs the importer on each demo school and returns the catalogs. A null firestore is a dry run. */
export async function importDemoSchools(firestore) {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'gradeline-demo-'));

  async function importDemoSchool(school) {
    const recordsDirectory = path.join(temporaryDirectory, school.profile.id);
    await writeDemoRecords(school, recordsDirectory);
    const { catalog } = await importSchool({ recordsDirectory, firestore });
    return catalog;
  }

  try {
    return await Promise.all(DEMO_SCHOOLS.map(importDemoSchool));
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
