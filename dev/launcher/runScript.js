import { constants } from 'node:os';

import { LauncherError } from './launcherError.js';

const INTERRUPT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Runs `task(signal)`. SIGINT, SIGTERM and SIGHUP abort the signal instead of ending the process. */
export async function runInterruptibly(task) {
  const controller = new AbortController();
  function abortTask(signalName) {
    const exitCode = 128 + constants.signals[signalName];
    controller.abort(new LauncherError(`Stopped on ${signalName}.`, { exitCode }));
  }

  for (const signalName of INTERRUPT_SIGNALS) process.on(signalName, abortTask);
  try {
    return await task(controller.signal);
  } finally {
    for (const signalName of INTERRUPT_SIGNALS) process.off(signalName, abortTask);
  }
}

/** Runs a script's main function, prints its failure and exits. */
export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    const isLauncherError = error instanceof LauncherError;
    console.error(isLauncherError ? `\n${error.message}` : error);
    process.exitCode = isLauncherError ? error.exitCode : 1;
  }
  // An interrupted import keeps retrying its writes, which would keep the process alive.
  process.exit();
}
