import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';

import { setUpTemporaryDirectory } from '../../../testing/temporaryDirectoryFixture.js';

const JAVA_17 = `echo 'openjdk version "17.0.9" 2023-10-17' >&2`;
const FIREBASE_14 = 'echo 14.27.0';

const getBinDirectory = setUpTemporaryDirectory();

/** Runs the check in a process whose PATH holds only `programs`, given as shell scripts by name. */
async function runCheck(programs, listeners = []) {
  for (const [name, script] of Object.entries(programs)) {
    await writeFile(path.join(getBinDirectory(), name), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
  }
  const source = `
    import { checkPrerequisites } from '${new URL('../prerequisites.js', import.meta.url)}';
    import { runScript } from '${new URL('../runScript.js', import.meta.url)}';
    await runScript(() => checkPrerequisites(${JSON.stringify(listeners)}));`;
  return spawnSync(process.execPath, ['--input-type=module', '--eval', source], {
    env: { PATH: getBinDirectory() },
    encoding: 'utf8',
  });
}

test('passes silently when the programs are installed and the ports are free', async () => {
  const listener = { name: 'Expo', host: '127.0.0.1', port: 0 };

  const result = await runCheck({ java: JAVA_17, firebase: FIREBASE_14 }, [listener]);

  expect(result).toMatchObject({ status: 0, stderr: '' });
});

test('names every missing program, without a stack trace', async () => {
  const { status, stderr } = await runCheck({});

  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([
    'Cannot start:',
    expect.stringContaining('Java 17 or later is required, but it was not found'),
    expect.stringContaining('The Firebase CLI 14 or later is required, but it was not found'),
  ]);
});

test('compares versions numerically and names the installed one', async () => {
  const { stderr } = await runCheck({ java: JAVA_17, firebase: 'echo 9.23.3' });

  expect(stderr).toContain('The Firebase CLI 14 or later is required, but version 9.23.3');
});

test('names a busy port and the server that needs it', async () => {
  const server = createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const { port } = server.address();

  const { stderr } = await runCheck({ java: JAVA_17, firebase: FIREBASE_14 }, [
    { name: 'Expo', host: '127.0.0.1', port },
  ]);
  server.close();

  expect(stderr).toContain(`Port ${port}, which Expo needs, is in use.`);
});
