import { DECLINED_MESSAGE } from '../dev/fakeBilling.js';

import {
  REQUEST_PATTERNS,
  chooseSchool,
  exhaustQuota,
  goBack,
  locateControl,
  locateCourseRow,
  locateText,
  pressControl,
} from './support/appActions.js';
import {
  BLOCKED_QUERY,
  controlStore,
  getStoreReceipt,
  openBlockedUpgrade,
  openSettings,
  purchasePlan,
} from './support/storeActions.js';
import { expectText, expectVisible, setUpDevices } from './support/testDevices.js';

const openFreshInstall = setUpDevices();

async function openUpgradeFromSettings() {
  const page = await openFreshInstall();
  await openSettings(page);
  await pressControl(page, 'Go Pro');
  return page;
}

/** Returns an array that collects the query of each later search request. */
function recordSearchQueries(page) {
  const queries = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/searchCourses')) queries.push(request.postDataJSON().data.query);
  });
  return queries;
}

async function expectProHome(page) {
  await expectText(page, 'Pro');
  expect(await locateText(page, /free searches left/).count()).toBe(0);
}

test('check 4: an exhausted quota opens Upgrade and shows no results', async () => {
  const page = await openFreshInstall();

  await openBlockedUpgrade(page);

  await expectText(page, /^You have used your 3 free searches.*“chem 1211”/);
  await pressControl(page, 'Close');
  await expectText(page, 'No free searches left');
  expect(await locateCourseRow(page, 'CHEM 1211').count()).toBe(0);
});

test('check 6: a purchase closes Upgrade, runs the search and shows Pro', async () => {
  const page = await openFreshInstall();
  await openBlockedUpgrade(page);
  const queries = recordSearchQueries(page);

  await purchasePlan(page, 'Monthly');

  await expectVisible(locateCourseRow(page, 'CHEM 1211'));
  await goBack(page);
  await expectProHome(page);
  expect(queries).toEqual([BLOCKED_QUERY]);
});

test('check 7: Restore on a second device activates Pro', async () => {
  const firstDevice = await openUpgradeFromSettings();
  await purchasePlan(firstDevice);
  await expectText(firstDevice, 'Gradeline Pro');
  const secondDevice = await openFreshInstall();
  await openSettings(secondDevice);
  await controlStore(secondDevice, 'addRemotePurchase', await getStoreReceipt(firstDevice));
  await expectText(secondDevice, 'Free plan');

  await pressControl(secondDevice, 'Restore purchases');

  await expectText(secondDevice, /^Monthly · through/);
  await secondDevice.reload();
  await expectProHome(secondDevice);
});

test("a failure shows the store's text, and a cancellation shows nothing", async () => {
  const page = await openUpgradeFromSettings();
  await controlStore(page, 'setBehavior', 'fail');
  await purchasePlan(page);
  await expectText(page, DECLINED_MESSAGE);

  await controlStore(page, 'setBehavior', 'cancel');
  await purchasePlan(page);

  await locateText(page, DECLINED_MESSAGE).waitFor({ state: 'detached' });
  await expectVisible(page.getByRole('button', { name: /^Subscribe for/, disabled: false }));
});

test('a charged purchase whose sync failed activates at the next launch', async () => {
  const page = await openUpgradeFromSettings();
  const syncRequest = REQUEST_PATTERNS.forFunction('syncEntitlement');
  await page.route(syncRequest, (route) => route.abort());
  await purchasePlan(page);
  await expectText(page, "Paid, but Pro isn't on yet");

  await page.unroute(syncRequest);
  await page.reload();

  await expectProHome(page);
});

describe('the dev control', () => {
  async function openWithDevControl() {
    const page = await openFreshInstall();
    await page.addInitScript(() => (globalThis.isDevControlHidden = false));
    await page.reload();
    return page;
  }

  test('resets the free searches', async () => {
    const page = await openWithDevControl();
    await chooseSchool(page);
    await exhaustQuota(page);

    await pressControl(page, 'Dev control');
    await pressControl(page, 'Reset free searches');

    await expectText(page, '3 of 3 free searches left');
  });

  test('holds a purchase as pending, approves it and expires it', async () => {
    const page = await openWithDevControl();
    await openSettings(page);
    await pressControl(page, 'Dev control');
    await pressControl(page, 'Purchases stay pending', 'radio');
    await pressControl(page, 'Go Pro');
    await purchasePlan(page);
    await expectText(page, 'Waiting for the store');

    await pressControl(page, 'Dev control');
    await pressControl(page, 'Approve the pending purchase');
    await expectText(page, 'Gradeline Pro');

    await pressControl(page, 'Dev control');
    await pressControl(page, 'Expire the subscription');
    await expectVisible(locateControl(page, 'Go Pro'));
  });
});
