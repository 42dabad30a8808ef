import { existsSync, readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { ImportError } from '../ImportError.js';

import { parseProfile } from './profileSchema.js';

export const PROFILE_FILE_NAME = 'school.json';
const PROFILES_DIRECTORY = path.dirname(fileURLToPath(import.meta.url));

export const BUILT_IN_PROFILE_IDS = readdirSync(PROFILES_DIRECTORY)
  .filter((name) => existsSync(path.join(PROFILES_DIRECTORY, name, PROFILE_FILE_NAME)))
  .sort();

async function readJson(filePath) {
  const text = legacyHookDecode(await readFile(filePath), 'utf-8');
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError(`${filePath}: invalid JSON: ${error.message}`);
  }
}

async function readBuiltInProfile(profileId) {
  const profile = await readJson(path.join(PROFILES_DIRECTORY, profileId, PROFILE_FILE_NAME));
  const namesPath = path.join(PROFILES_DIRECTORY, profileId, 'departmentNames.json');
  return existsSync(namesPath)
    ? { ...profile, departmentNames: await readJson(namesPath) }
    : profile;
}

async function readProfileFile(filePath) {
  if (!/\.m?js$/.test(filePath)) return readJson(filePath);
  const profileModule = await import(pathToFileURL(filePath).href);
  return profileModule.profile;
}

/** Loads a built-in profile id, a profile file or, by default, school.json in recordsDirectory. */
export async function loadProfile(idOrPath, recordsDirectory) {
  if (BUILT_IN_PROFILE_IDS.includes(idOrPath)) {
    return parseProfile(await readBuiltInProfile(idOrPath), `profile ${idOrPath}`);
  }
  const filePath = idOrPath ?? path.join(recordsDirectory, PROFILE_FILE_NAME);
  if (!existsSync(filePath) || path.extname(filePath) === '') {
    throw new ImportError(
      `No profile file at "${filePath}". Pass --profile with a .json or .js file, or one of: ` +
        BUILT_IN_PROFILE_IDS.join(', '),
    );
  }
  return parseProfile(await readProfileFile(filePath), filePath);
}
