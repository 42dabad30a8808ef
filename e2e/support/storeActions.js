import {
  chooseSchool,
  exhaustQuota,
  locateControl,
  pressControl,
  submitSearch,
} from './appActions.js';

export const BLOCKED_QUERY = 'chem 1211';

/** Calls one of the `controls` of the fake store in dev/fakeBilling.js. */
export function controlStore(page, controlName, argument) {
  return page.evaluate(
    ([name, value]) => globalThis.fakeBilling.controls[name](value),
    [controlName, argument],
  );
}

export function getStoreReceipt(page) {
  return page.evaluate(() => globalThis.fakeBilling.getReceipt());
}

/** From a fresh install, uses every free search and submits BLOCKED_QUERY, which opens Upgrade. */
export async function openBlockedUpgrade(page) {
  await chooseSchool(page);
  await exhaustQuota(page);
  await submitSearch(page, BLOCKED_QUERY);
  await locateControl(page, /^Annual,/, 'radio').waitFor();
}

/** From a fresh install, chooses the main school and opens Settings. */
export async function openSettings(page) {
  await chooseSchool(page);
  await pressControl(page, 'Settings');
}

/** From Upgrade, buys the plan named "Monthly" or "Annual". */
export async function purchasePlan(page, planName = 'Monthly') {
  await pressControl(page, new RegExp(`^${planName},`), 'radio');
  await pressControl(page, /^Subscribe for/);
}
