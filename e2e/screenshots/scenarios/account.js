import {
  REQUEST_PATTERNS,
  goBack,
  locateControl,
  locateCourseRow,
  locateText,
  pressControl,
} from '../../support/appActions.js';
import { relaunchOffline, setOffline } from '../../support/browser.js';
import {
  controlStore,
  openBlockedUpgrade,
  openSettings,
  purchasePlan,
} from '../../support/storeActions.js';

const SYNC_REQUEST = REQUEST_PATTERNS.forFunction('syncEntitlement');

export async function captureUpgrade(page, capture) {
  await openBlockedUpgrade(page);
  await capture('upgrade');
  await controlStore(page, 'setBehavior', 'fail');
  await purchasePlan(page);
  await capture('upgrade-failed');
  await controlStore(page, 'setBehavior', 'pending');
  await purchasePlan(page);
  await capture('upgrade-pending');
  await controlStore(page, 'approvePendingPurchase');
  await locateCourseRow(page, 'CHEM 1211').waitFor();
  await goBack(page);
  await capture('home-pro');
  await pressControl(page, 'Settings');
  await capture('settings-pro');
}

export async function captureUpgradeWithoutPlans(page, capture) {
  await openSettings(page);
  await page.evaluate(() => (globalThis.fakeBilling.getPlans = () => new Promise(() => {})));
  await pressControl(page, 'Go Pro');
  await capture('upgrade-loading');
  await locateText(page, "Couldn't load plans").waitFor();
  await capture('upgrade-plans-error');
}

export async function captureUpgradeActivation(page, capture) {
  await openSettings(page);
  await pressControl(page, 'Go Pro');
  await page.route(SYNC_REQUEST, () => {});
  await purchasePlan(page, 'Annual');
  await capture('upgrade-purchasing');
  await locateText(page, "Paid, but Pro isn't on yet").waitFor();
  await capture('upgrade-not-activated');
  await pressControl(page, 'Close');
  await capture('settings-not-activated');
}

export async function captureSettings(page, capture) {
  await openSettings(page);
  await capture('settings');
  await pressControl(page, 'Clear recent searches');
  await capture('settings-clear-searches');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Request data deletion');
  await capture('settings-deletion');
  await setOffline(page, true);
  await pressControl(page, 'Delete my data');
  await capture('settings-deletion-offline');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Restore purchases');
  await capture('settings-nothing-to-restore');
}

export async function captureLegal(page, capture) {
  await openSettings(page);
  await pressControl(page, 'Privacy and terms');
  await capture('privacy');
  await pressControl(page, 'Terms', 'tab');
  await capture('terms');
}

export async function captureDataSources(page, capture) {
  await openSettings(page);
  await pressControl(page, 'Where the data comes from');
  await capture('data-sources');
  await locateText(page, 'Red Mesa College').scrollIntoViewIfNeeded();
  await capture('data-sources-schools');
  await page.evaluate(() => localStorage.removeItem('cache/schools'));
  await relaunchOffline(page);
  await pressControl(page, 'Settings');
  await pressControl(page, 'Where the data comes from');
  await locateControl(page, 'Try again').scrollIntoViewIfNeeded();
  await capture('data-sources-offline');
}
