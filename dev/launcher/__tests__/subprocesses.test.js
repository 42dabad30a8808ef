import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import {
  runSubprocess,
  runSubprocesses,
  startSubprocess,
  waitForGroupExit,
} from '../subprocesses.js';

const { signal: inactiveSignal } = new AbortController();

function defineShellCommand(name, script) {
  return { name, command: 'sh', args: ['-c', script], stdio: 'pipe' };
}

async function startShellScript(script, options) {
  const subprocess = startSubprocess({ ...defineShellCommand('Script', script), ...options });
  await once(subprocess.child.stdout, 'readable');
  return subprocess;
}

test('stop ends the descendants of a subprocess', async () => {
  const { child, stop } = await startShellScript('(sleep 30; echo survived) & echo started; wait');
  // The stream ends only when no process holds the pipe.
  const output = text(child.stdout);

  await stop();

  expect(await output).toBe('started\n');
});

test('stop kills a subprocess that ignores SIGTERM', async () => {
  const script = 'trap "" TERM; echo started; sleep 30';
  const { exit, stop } = await startShellScript(script, { stopTimeoutMs: 50 });

  await stop();

  expect((await exit).description).toBe('ended on SIGKILL');
});

test('waitForGroupExit resolves only after the process has exited', async () => {
  const { child } = startSubprocess(defineShellCommand('Java', 'sleep 0.1'));

  await waitForGroupExit(child.pid);

  expect(child.exitCode).toBe(0);
});

test('names a command that cannot start', async () => {
  const command = { name: 'Expo', command: 'gradeline-absent-command', args: [] };

  await expect(runSubprocess({ ...command, signal: inactiveSignal })).rejects.toThrow(
    'Expo could not start',
  );
});

test('rejects with the abort reason when the signal aborts', async () => {
  const controller = new AbortController();
  const command = defineShellCommand('Expo', 'sleep 300');

  const completion = runSubprocess({ ...command, signal: controller.signal });
  controller.abort(new Error('Emulators exited'));

  await expect(completion).rejects.toThrow('Emulators exited');
});

test('resolves when every concurrent command succeeds', async () => {
  const commands = [defineShellCommand('Lint', 'true'), defineShellCommand('Unit tests', 'true')];

  await expect(runSubprocesses(commands, inactiveSignal)).resolves.toBeUndefined();
});

test('stops the other concurrent commands at the first failure, and names it', async () => {
  const commands = [defineShellCommand('Tests', 'sleep 300'), defineShellCommand('Lint', 'exit 3')];

  await expect(runSubprocesses(commands, inactiveSignal)).rejects.toThrow(
    'Lint exited with code 3.',
  );
});
