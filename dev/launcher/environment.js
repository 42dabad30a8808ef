import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');

export const LOOPBACK_HOST = '127.0.0.1';
export const ALL_INTERFACES_HOST = '0.0.0.0';

/** These variables keep Expo, the Firebase CLI and the Admin SDK from contacting outside hosts. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // The Functions emulator asks npm for the latest SDK version, and waits 10 s when offline.
  npm_config_offline: 'true',
};

export function readRootJsonFile(fileName) {
  return JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, fileName), 'utf8'));
}
