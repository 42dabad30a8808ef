import { spawn } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';

import { OFFLINE_ENVIRONMENT, ROOT_DIRECTORY } from './environment.js';
import { LauncherError } from './launcherError.js';

const STOP_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 500;

/** Sends signalName to every process in the group that processId leads. Returns false if none is left. */
export function signalProcessGroup(processId, signalName) {
  try {
    process.kill(-processId, signalName);
    return true;
  } catch (error) {
    // macOS reports EPERM for a group that holds only zombie processes.
    if (error.code !== 'ESRCH' && error.code !== 'EPERM') throw error;
    return false;
  }
}

/** Resolves once the group is empty. For a process that is not a child, and so emits no exit event. */
export async function waitForGroupExit(processId) {
  while (signalProcessGroup(processId, 0)) await delay(POLL_INTERVAL_MS, undefined, { ref: false });
}

/**
 * Starts a command in its own process group, so that `stop` reaches its descendants and Ctrl-C
 * reaches only the launcher. `exit` resolves to `{ exitCode, description }` and never rejects.
 */
export function startSubprocess({
  command,
  args,
  cwd = ROOT_DIRECTORY,
  environment = {},
  stdio = 'inherit',
  stopTimeoutMs = STOP_TIMEOUT_MS,
}) {
  const env = { ...OFFLINE_ENVIRONMENT, ...environment, ...process.env };
  const child = spawn(command, args, { cwd, env, stdio, detached: true });
  const exit = new Promise((resolve) => {
    child.once('error', (error) => {
      resolve({ exitCode: null, description: `could not start: ${error.message}` });
    });
    child.once('exit', (exitCode, signalName) => {
      const description = signalName ? `ended on ${signalName}` : `exited with code ${exitCode}`;
      resolve({ exitCode, description });
    });
  });

  async function stop() {
    if (child.pid === undefined) return;
    signalProcessGroup(child.pid, 'SIGTERM');
    await Promise.race([exit, delay(stopTimeoutMs, undefined, { ref: false })]);
    signalProcessGroup(child.pid, 'SIGKILL');
    await exit;
  }

  return { child, exit, stop };
}

/** Settles as `promise` does, or rejects with the signal's reason once the signal aborts. */
export function waitUnlessAborted(promise, signal) {
  return new Promise((resolve, reject) => {
    const rejectWithReason = () => reject(signal.reason);
    if (signal.aborted) rejectWithReason();
    signal.addEventListener('abort', rejectWithReason, { once: true });
    promise.then(resolve, reject).finally(() => {
      signal.removeEventListener('abort', rejectWithReason);
    });
  });
}

/**
 * Runs a command to completion and throws unless its exit code is 0. Aborting `signal` stops it.
 * No process of its group is left when the promise settles.
 */
export async function runSubprocess({ name, signal, ...options }) {
  signal.throwIfAborted();
  const subprocess = startSubprocess(options);
  try {
    const { exitCode, description } = await waitUnlessAborted(subprocess.exit, signal);
    if (exitCode !== 0) throw new LauncherError(`${name} ${description}.`);
  } finally {
    await subprocess.stop();
  }
}

/** Runs the commands concurrently. The first failure stops the others and is rethrown. */
export async function runSubprocesses(commands, signal) {
  const failureController = new AbortController();
  const combinedSignal = AbortSignal.any([signal, failureController.signal]);
  await Promise.all(
    commands.map((command) =>
      runSubprocess({ ...command, signal: combinedSignal }).catch((error) => {
        failureController.abort(error);
      }),
    ),
  );
  failureController.signal.throwIfAborted();
}
