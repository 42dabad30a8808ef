import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { BUILT_IN_PROFILE_IDS } from '../../importer/profiles/index.js';

import { LauncherError } from './launcherError.js';

/** Returns `{ profile, recordsDirectory }` for each subdirectory named after a built-in profile. */
export async function listRecordSets(parentDirectory) {
  const entryNames = await readdir(parentDirectory).catch((error) => {
    throw new LauncherError(`--records: cannot read "${parentDirectory}" (${error.code}).`);
  });
  const profileIds = BUILT_IN_PROFILE_IDS.filter((profileId) => entryNames.includes(profileId));
  if (profileIds.length === 0) {
    throw new LauncherError(
      `--records: "${parentDirectory}" has no subdirectory named after a profile (${BUILT_IN_PROFILE_IDS.join(', ')}).`,
    );
  }
  return profileIds.map((profile) => ({
    profile,
    recordsDirectory: path.join(parentDirectory, profile),
  }));
}
