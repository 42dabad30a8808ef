import { parseArgs } from 'node:util';

import { ImportError } from '../../importer/ImportError.js';
import { importSchool } from '../../importer/importSchool.js';

import { ALL_INTERFACES_HOST, LOOPBACK_HOST } from './environment.js';
import { EXPO_PORT, PREVIEW_URL, startExpo } from './expoServer.js';
import { LauncherError } from './launcherError.js';
import { listRecordSets } from './listRecordSets.js';
import { runScript } from './runScript.js';
import { runWithEmulators } from './runWithEmulators.js';
import { waitUnlessAborted } from './subprocesses.js';

const USAGE = 'Usage: npm run dev -- [--records <directory>] [--lan]';

function parseOptions() {
  try {
    return parseArgs({ options: { records: { type: 'string' }, lan: { type: 'boolean' } } }).values;
  } catch (error) {
    throw new LauncherError(`${error.message}\n${USAGE}`);
  }
}

async function loadRecordSet(recordSet, firestore) {
  console.log(`Loading ${recordSet.recordsDirectory}`);
  try {
    await importSchool({ ...recordSet, firestore });
  } catch (error) {
    throw error instanceof ImportError ? new LauncherError(error.message) : error;
  }
}

function printInstructions({ isLan }) {
  console.log(`\nBrowser preview: ${PREVIEW_URL}`);
  console.log(
    isLan
      ? 'Phone: scan the QR code to open Expo Go. Anyone on this network can read and write the emulators.'
      : 'Phone: restart with "npm run dev -- --lan".',
  );
  console.log('Ctrl-C stops everything.\n');
}

await runScript(async () => {
  const { records, lan: isLan = false } = parseOptions();
  const recordSets = records === undefined ? [] : await listRecordSets(records);
  const host = isLan ? ALL_INTERFACES_HOST : LOOPBACK_HOST;

  let expo = null;

  // The first bundle takes longer than the emulators, so they overlap. Real records take minutes,
  // and Expo then starts last, so that the app never lists only some of the schools.
  function startExpoEarly() {
    if (recordSets.length === 0) expo = startExpo({ isLan });
  }

  async function serveApp({ firestore, signal }) {
    for (const recordSet of recordSets) {
      await waitUnlessAborted(loadRecordSet(recordSet, firestore), signal);
    }
    expo ??= startExpo({ isLan });
    printInstructions({ isLan });
    const { description } = await waitUnlessAborted(expo.exit, signal);
    throw new LauncherError(`Expo ${description}.`);
  }

  try {
    const taskListeners = [{ name: 'Expo', host, port: EXPO_PORT }];
    await runWithEmulators(serveApp, { host, taskListeners, onStart: startExpoEarly });
  } finally {
    await expo?.stop();
  }
});
