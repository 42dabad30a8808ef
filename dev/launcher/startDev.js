import path from 'node:path';
import { parseArgs } from 'node:util';

import { ImportError } from '../../importer/ImportError.js';
import { importSchool } from '../../importer/importSchool.js';

import {
  ALL_INTERFACES_HOST,
  EXPO_CLI_PATH,
  LOOPBACK_HOST,
  ROOT_DIRECTORY,
} from './environment.js';
import { LauncherError } from './launcherError.js';
import { listRecordSets } from './listRecordSets.js';
import { runScript } from './runScript.js';
import { runWithEmulators } from './runWithEmulators.js';
import { runSubprocess, waitUnlessAborted } from './subprocesses.js';

const EXPO_PORT = 8081;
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

function runExpo({ isLan, signal }) {
  console.log(`\nBrowser preview: http://localhost:${EXPO_PORT}`);
  console.log(
    isLan
      ? 'Phone: scan the QR code to open Expo Go. Anyone on this network can read and write the emulators.'
      : 'Phone: restart with "npm run dev -- --lan".',
  );
  console.log('Ctrl-C stops everything.\n');
  return runSubprocess({
    name: 'Expo',
    command: process.execPath,
    args: [EXPO_CLI_PATH, 'start', '--port', String(EXPO_PORT), isLan ? '--lan' : '--localhost'],
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    // Headless mode hides the QR code that a phone scans.
    environment: isLan ? { EXPO_UNSTABLE_HEADLESS: '0' } : {},
    signal,
  });
}

await runScript(async () => {
  const { records, lan: isLan = false } = parseOptions();
  const recordSets = records === undefined ? [] : await listRecordSets(records);
  const host = isLan ? ALL_INTERFACES_HOST : LOOPBACK_HOST;

  await runWithEmulators(
    async ({ firestore, signal }) => {
      // Expo starts last, so that the app never stores an incomplete school list.
      for (const recordSet of recordSets) {
        await waitUnlessAborted(loadRecordSet(recordSet, firestore), signal);
      }
      await runExpo({ isLan, signal });
    },
    { host, taskListeners: [{ name: 'Expo', host, port: EXPO_PORT }] },
  );
});
