import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { LOOPBACK_HOST, readRootJsonFile, ROOT_DIRECTORY } from './environment.js';
import { LauncherError } from './launcherError.js';
import {
  signalProcessGroup,
  startSubprocess,
  waitForGroupExit,
  waitUnlessAborted,
} from './subprocesses.js';

export const PROJECT_ID = 'demo-gradeline';

const CONFIG_FILE_NAME = 'firebase.dev.json';
const CONFIG = readRootJsonFile(CONFIG_FILE_NAME);
const HUB_PORT = 4400;

export const FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${CONFIG.emulators.firestore.port}`;

// The first start also downloads the Firestore emulator.
const START_TIMEOUT_MS = 300_000;
const READY_OUTPUT = 'All emulators ready';
const LOAD_FAILURE_OUTPUT = 'Failed to load function definition';
const RETAINED_LINE_COUNT = 20;

export function listEmulatorListeners(host = LOOPBACK_HOST) {
  return [
    { name: 'the Firestore emulator', host, port: CONFIG.emulators.firestore.port },
    { name: 'the Functions emulator', host, port: CONFIG.emulators.functions.port },
    { name: 'the emulator hub', host: LOOPBACK_HOST, port: HUB_PORT },
  ];
}

/** The CLI has no host option and resolves paths from its config file, so a copy goes in the root. */
async function prepareConfigFile(host) {
  if (host === LOOPBACK_HOST) return { fileName: CONFIG_FILE_NAME, remove: async () => {} };
  const emulators = {
    ...CONFIG.emulators,
    firestore: { ...CONFIG.emulators.firestore, host },
    functions: { ...CONFIG.emulators.functions, host },
    hub: { host: LOOPBACK_HOST },
    logging: { host: LOOPBACK_HOST },
  };
  const fileName = path.join(ROOT_DIRECTORY, 'firebase.lan.json');
  await writeFile(fileName, JSON.stringify({ ...CONFIG, emulators }));
  return { fileName, remove: () => rm(fileName, { force: true }) };
}

/** Returns a promise of the ready message, and a promise of the error that describes the exit. */
function monitorOutput({ child, exit }) {
  const recentLines = [];
  const createError = (summary) => new LauncherError([summary, ...recentLines].join('\n  '));
  const exitError = exit.then(({ description }) =>
    createError(`The Firebase CLI ${description}. Its last output:`),
  );
  const ready = new Promise((resolve, reject) => {
    function handleLine(line) {
      if (recentLines.push(line) > RETAINED_LINE_COUNT) recentLines.shift();
      if (line.includes(READY_OUTPUT)) resolve();
      // The CLI reports this failure and then keeps running with no functions.
      if (line.includes(LOAD_FAILURE_OUTPUT)) reject(createError('dev/functions did not load:'));
    }
    createInterface(child.stdout).on('line', handleLine);
    createInterface(child.stderr).on('line', handleLine);
    exitError.then(reject);
    setTimeout(() => {
      reject(createError(`The emulators were not ready after ${START_TIMEOUT_MS / 1000} s:`));
    }, START_TIMEOUT_MS).unref();
  });
  return { ready, exitError };
}

async function fetchJavaProcessId() {
  const response = await fetch(`http://${LOOPBACK_HOST}:${HUB_PORT}/emulators`);
  return (await response.json()).firestore.pid;
}

/**
 * Starts the Firestore and Functions emulators and resolves once they are ready.
 * Returns `{ exitError, stop }`, where `exitError` resolves to an error when they exit.
 */
export async function startEmulators({ host, signal }) {
  const configFile = await prepareConfigFile(host);
  const firebaseCli = startSubprocess({
    command: 'firebase',
    args: ['emulators:start', '--config', configFile.fileName, '--project', PROJECT_ID],
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const { ready, exitError } = monitorOutput(firebaseCli);
  try {
    await waitUnlessAborted(ready, signal);
    const javaProcessId = await fetchJavaProcessId();
    // The CLI keeps running when a signal ends Java.
    const javaExitError = waitForGroupExit(javaProcessId).then(
      () => new LauncherError('The Firestore emulator exited. See firestore-debug.log.'),
    );
    async function stop() {
      await firebaseCli.stop();
      // Java leads its own process group, so it outlives a CLI that crashed or was killed.
      signalProcessGroup(javaProcessId, 'SIGKILL');
    }
    return { exitError: Promise.race([exitError, javaExitError]), stop };
  } catch (error) {
    await firebaseCli.stop();
    throw error;
  } finally {
    await configFile.remove();
  }
}
