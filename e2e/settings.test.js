import { createEmulatorFirestore } from '../testing/emulatorFirestore.js';

import {
  chooseSchool,
  getInstallId,
  goBack,
  locateCourseRow,
  locateText,
  pressControl,
  submitSearch,
} from './support/appActions.js';
import { openSettings } from './support/storeActions.js';
import { expectText, setUpDevices } from './support/testDevices.js';

const openFreshInstall = setUpDevices();
const firestore = createEmulatorFirestore('demo-gradeline');

afterAll(() => firestore.terminate());

async function openSettingsAfterSearch() {
  const page = await openFreshInstall();
  await chooseSchool(page);
  await submitSearch(page, 'math 140');
  await locateCourseRow(page, 'MATH 140').waitFor();
  await goBack(page);
  await expectText(page, 'math 140');
  await pressControl(page, 'Settings');
  return page;
}

async function expectNoHistoryAfterRelaunch(page) {
  await page.reload();
  await expectText(page, /^2 of 3 free searches left/);
  expect(await locateText(page, 'math 140').count()).toBe(0);
}

test('changes the school', async () => {
  const page = await openFreshInstall();
  await openSettings(page);

  await pressControl(page, 'School, Lakemont State');
  await chooseSchool(page, 'Alder Bay University');

  await expectText(page, 'Alder Bay University');
});

test('clears recent searches without resetting the quota', async () => {
  const page = await openSettingsAfterSearch();

  await pressControl(page, 'Clear recent searches');
  await pressControl(page, 'Clear searches');

  await expectText(page, 'Recent searches cleared');
  await expectNoHistoryAfterRelaunch(page);
});

test('data deletion records the request, erases the search text and keeps the quota', async () => {
  const page = await openSettingsAfterSearch();

  await pressControl(page, 'Request data deletion');
  await pressControl(page, 'Delete my data');

  await expectText(page, 'Your searches and history were deleted');
  const installId = await getInstallId(page);
  const request = await firestore.collection('deletionRequests').doc(installId).get();
  const usage = await firestore.collection('searchUsage').where('installId', '==', installId).get();
  expect(request.exists).toBe(true);
  expect(usage.docs.map((row) => row.get('query'))).toEqual([null]);
  await expectNoHistoryAfterRelaunch(page);
});
