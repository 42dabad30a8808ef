import { readdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { startAppServer } from '../support/appServer.js';
import { installApp, launchBrowser } from '../support/browser.js';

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

async function captureScreenshots({ only, output }) {
  const stopAppServer = await startAppServer();
  const browser = await launchBrowser();
  const defects = [];
  try {
    for (const [scenarioName, runScenario] of await loadScenarios(new RegExp(only))) {
      console.log(scenarioName);
      const page = await installApp(browser, { deviceScaleFactor: 2 });
      await runScenario(page, async (stateName) =>
        defects.push(...(await captureState(page, stateName, output))),
      );
      await page.context().close();
    }
  } finally {
    await browser.close();
    await stopAppServer();
  }
  if (defects.length > 0)
    throw new Error(`Controls fail the accessibility audit:\n${defects.join('\n')}`);
}

const { values } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    output: { type: 'string', default: 'screenshots' },
  },
});
await captureScreenshots(values);
