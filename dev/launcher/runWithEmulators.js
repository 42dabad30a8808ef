import { createEmulatorFirestore } from '../../testing/emulatorFirestore.js';
import { loadDemoSchools } from '../demoSchools/loadDemoSchools.js';

import {
  FIRESTORE_EMULATOR_HOST,
  listEmulatorListeners,
  PROJECT_ID,
  startEmulators,
} from './emulators.js';
import { LOOPBACK_HOST, OFFLINE_ENVIRONMENT } from './environment.js';
import { checkPrerequisites } from './prerequisites.js';
import { runInterruptibly } from './runScript.js';
import { waitUnlessAborted } from './subprocesses.js';

/**
 * Starts the emulators, loads the demo schools, runs `task({ firestore, signal })` and stops the
 * emulators. Subprocesses inherit FIRESTORE_EMULATOR_HOST. `signal` aborts on Ctrl-C or when the
 * emulators exit, and the task must then settle: pass it to runSubprocess or waitUnlessAborted.
 * `taskListeners` are further `{ name, host, port }` entries that must be free at the start.
 * `onStart` is called once they and the other prerequisites have been checked.
 */
export async function runWithEmulators(
  task,
  { host = LOOPBACK_HOST, taskListeners = [], onStart } = {},
) {
  await checkPrerequisites([...listEmulatorListeners(host), ...taskListeners]);
  const { METADATA_SERVER_DETECTION } = OFFLINE_ENVIRONMENT;
  Object.assign(process.env, { FIRESTORE_EMULATOR_HOST, METADATA_SERVER_DETECTION });

  return runInterruptibly(async (interruptSignal) => {
    onStart?.();
    console.log('Starting the Firestore and Functions emulators (log: firebase-debug.log)');
    const emulators = await startEmulators({ host, signal: interruptSignal });
    const exitController = new AbortController();
    emulators.exitError.then((error) => exitController.abort(error));
    const signal = AbortSignal.any([interruptSignal, exitController.signal]);
    try {
      console.log('Loading the demo schools');
      const firestore = createEmulatorFirestore(PROJECT_ID);
      await waitUnlessAborted(loadDemoSchools(firestore), signal);
      return await task({ firestore, signal });
    } finally {
      await emulators.stop();
    }
  });
}
