import { execFile } from 'node:child_process';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import { OFFLINE_ENVIRONMENT, readRootJsonFile } from './environment.js';
import { LauncherError } from './launcherError.js';

const VERSION_TIMEOUT_MS = 30_000;

const PROGRAMS = [
  {
    name: 'Node.js',
    command: process.execPath,
    args: ['--version'],
    versionPattern: /^v([\d.]+)/,
    minimumVersion: readRootJsonFile('package.json').engines.node.replace('>=', ''),
    remedy: 'Install it from https://nodejs.org.',
  },
  {
    name: 'Java',
    command: 'java',
    args: ['-version'],
    versionPattern: /version "([\d.]+)/,
    minimumVersion: '17',
    remedy: 'The Firestore emulator runs on it. Install a JDK and put "java" on PATH.',
  },
  {
    name: 'The Firebase CLI',
    command: 'firebase',
    args: ['--version'],
    versionPattern: /^(\d+\.[\d.]+)/m,
    minimumVersion: '14',
    remedy: 'Run "npm install --global firebase-tools@14".',
  },
];

/** Returns the program's version, or null when it is absent or does not run. */
async function readVersion({ command, args, versionPattern }) {
  const env = { ...OFFLINE_ENVIRONMENT, ...process.env };
  try {
    const output = await promisify(execFile)(command, args, { env, timeout: VERSION_TIMEOUT_MS });
    return versionPattern.exec(output.stdout + output.stderr)?.[1] ?? null;
  } catch {
    return null;
  }
}

async function findProgramProblem(program) {
  const { name, minimumVersion, remedy } = program;
  const version = await readVersion(program);
  const requirement = `${name} ${minimumVersion} or later is required`;
  if (version === null) return `${requirement}, but it was not found. ${remedy}`;
  const isTooOld = version.localeCompare(minimumVersion, 'en', { numeric: true }) < 0;
  return isTooOld ? `${requirement}, but version ${version} is installed. ${remedy}` : null;
}

function findPortProblem({ name, host, port }) {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', ({ code }) => {
      resolve(
        code === 'EADDRINUSE'
          ? `Port ${port}, which ${name} needs, is in use. "lsof -i :${port}" names the process to stop.`
          : `Port ${port}, which ${name} needs, cannot be opened on ${host}: ${code}.`,
      );
    });
    server.listen(port, host, () => server.close(() => resolve(null)));
  });
}

/**
 * Throws one error that lists every missing or outdated program and every busy port.
 * A listener is `{ name, host, port }`.
 */
export async function checkPrerequisites(listeners) {
  const results = await Promise.all([
    ...PROGRAMS.map(findProgramProblem),
    ...listeners.map(findPortProblem),
  ]);
  const problems = results.filter((problem) => problem !== null);
  if (problems.length > 0) throw new LauncherError(['Cannot start:', ...problems].join('\n- '));
}
