import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { setUpTemporaryDirectory } from '../../../testing/temporaryDirectoryFixture.js';
import { listRecordSets } from '../listRecordSets.js';

const getDirectory = setUpTemporaryDirectory();

test('lists only the subdirectories that are named after a profile', async () => {
  const recordsDirectory = path.join(getDirectory(), 'uiuc');
  await mkdir(recordsDirectory);
  await mkdir(path.join(getDirectory(), 'notes'));

  expect(await listRecordSets(getDirectory())).toEqual([{ profile: 'uiuc', recordsDirectory }]);
});

test('names the profiles when no subdirectory matches one', async () => {
  await expect(listRecordSets(getDirectory())).rejects.toThrow(/no subdirectory .*uiuc/);
});

test('names a directory that does not exist', async () => {
  const absentDirectory = path.join(getDirectory(), 'absent');

  await expect(listRecordSets(absentDirectory)).rejects.toThrow(`cannot read "${absentDirectory}"`);
});
