import { availableParallelism } from 'node:os';

import { listEmulatorListeners } from './emulators.js';
import { checkPrerequisites } from './prerequisites.js';
import { runInterruptibly, runScript } from './runScript.js';
import { runWithEmulators } from './runWithEmulators.js';
import { runSubprocesses } from './subprocesses.js';

// Jest's default leaves one core idle, which is half of a 2-core machine.
const CORE_COUNT = availableParallelism();
// Further workers only queue on the single Firestore emulator.
const EMULATOR_WORKER_COUNT = Math.min(CORE_COUNT, 2);

function defineNpmCommand(name, scriptName, scriptArgs = []) {
  return { name, command: 'npm', args: ['run', '--silent', scriptName, '--', ...scriptArgs] };
}

function defineNodeTests(name, jestProject, workerCount) {
  const jestArgs = [`--maxWorkers=${workerCount}`, '--selectProjects', jestProject];
  return defineNpmCommand(name, 'test:node', jestArgs);
}

// A stage is a list of commands that run concurrently. Linting uses one core.
const STANDALONE_STAGES = [
  [
    defineNpmCommand('Lint', 'lint'),
    defineNodeTests('Unit tests', 'unit', Math.max(1, CORE_COUNT - 1)),
  ],
  [defineNpmCommand('App tests', 'test:app', [`--maxWorkers=${CORE_COUNT}`])],
];
const EMULATOR_STAGES = [
  [defineNodeTests('Emulator tests', 'emulator', EMULATOR_WORKER_COUNT)],
  [defineNodeTests('End-to-end tests', 'e2e', EMULATOR_WORKER_COUNT)],
];

async function runStages(stages, signal) {
  for (const commands of stages) {
    const stageName = commands.map(({ name }) => name).join(' + ');
    const startTime = Date.now();
    console.log(`\n== ${stageName}`);
    await runSubprocesses(commands, signal);
    console.log(`== ${stageName} passed in ${Math.round((Date.now() - startTime) / 1000)} s\n`);
  }
}

await runScript(async () => {
  // Checked up front so that a busy port is not reported minutes into the run.
  await checkPrerequisites(listEmulatorListeners());
  await runInterruptibly((signal) => runStages(STANDALONE_STAGES, signal));
  await runWithEmulators(({ signal }) => runStages(EMULATOR_STAGES, signal));
  console.log('All stages passed.');
});
