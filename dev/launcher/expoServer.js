import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { EXPO_CLI_PATH, ROOT_DIRECTORY } from './environment.js';
import { startSubprocess } from './subprocesses.js';

export const EXPO_PORT = 8081;
export const PREVIEW_URL = `http://localhost:${EXPO_PORT}`;

const POLL_INTERVAL_MS = 500;
const MAXIMUM_ATTEMPT_COUNT = 120;

async function requestPreviewBundle() {
  const html = await (await fetch(PREVIEW_URL)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  await (await fetch(new URL(bundlePath, PREVIEW_URL))).arrayBuffer();
}

/** Metro compiles on the first request. If this one never succeeds, the browser's is the first. */
async function precompilePreview() {
  for (let attempt = 1; attempt <= MAXIMUM_ATTEMPT_COUNT; attempt += 1) {
    try {
      return await requestPreviewBundle();
    } catch {
      await delay(POLL_INTERVAL_MS);
    }
  }
}

/** Starts Expo from dev/ and returns its startSubprocess result. */
export function startExpo({ isLan }) {
  const expo = startSubprocess({
    command: process.execPath,
    args: [EXPO_CLI_PATH, 'start', '--port', String(EXPO_PORT), isLan ? '--lan' : '--localhost'],
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    // Headless mode hides the QR code that a phone scans.
    environment: isLan ? { EXPO_UNSTABLE_HEADLESS: '0' } : {},
  });
  precompilePreview();
  return expo;
}
