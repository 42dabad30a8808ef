import { readdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { LauncherError } from '../../dev/launcher/launcherError.js';
import { runScript } from '../../dev/launcher/runScript.js';
import { runWithEmulators } from '../../dev/launcher/runWithEmulators.js';
import { waitUnlessAborted } from '../../dev/launcher/subprocesses.js';
import { installApp } from '../support/browser.js';
import { withAppInBrowser } from '../support/withAppInBrowser.js';

import { captureState } from './captureState.js';

const SCENARIO_DIRECTORY = new URL('scenarios/', import.meta.url);

/** Each export of a file in scenarios/ is `async (page, capture) => {}` and gets a fresh install. */
async function loadScenarios(namePattern) {
  const fileNames = await readdir(SCENARIO_DIRECTORY);
  const modules = await Promise.all(
    fileNames.map((fileName) => import(new URL(fileName, SCENARIO_DIRECTORY))),
  );
  return modules.flatMap(Object.entries).filter(([scenarioName]) => namePattern.test(scenarioName));
}

async function captureScreenshots(browser, { only, output }) {
  const defects = [];
  for (const [scenarioName, runScenario] of await loadScenarios(new RegExp(only))) {
    console.log(scenarioName);
    const page = await installApp(browser, { deviceScaleFactor: 2 });
    await runScenario(page, async (stateName) =>
      defects.push(...(await captureState(page, stateName, output))),
    );
    await page.context().close();
  }
  if (defects.length > 0) {
    throw new LauncherError(`States fail the accessibility audit:\n${defects.join('\n')}`);
  }
}

await runScript(async () => {
  const { values } = parseArgs({
    options: {
      only: { type: 'string', default: '' },
      output: { type: 'string', default: 'screenshots' },
    },
  });
  const runCapture = () => withAppInBrowser((browser) => captureScreenshots(browser, values));
  // The variable is set when `npm run dev` is already running the emulators.
  if (process.env.FIRESTORE_EMULATOR_HOST) await runCapture();
  else await runWithEmulators(({ signal }) => waitUnlessAborted(runCapture(), signal));
});
