import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Gives each test of the calling file an empty directory, and returns a getter of its path. */
export function setUpTemporaryDirectory() {
  let directory;
  beforeEach(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'gradeline-test-'));
  });
  afterEach(() => rm(directory, { recursive: true }));
  return () => directory;
}
