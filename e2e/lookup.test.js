import { DAY_MS } from '@gradeline/domain/quota';
import { format } from 'date-fns/format';

import { createEmulatorFirestore } from '../testing/emulatorFirestore.js';
import { seedSearchUsage } from '../testing/seedSearchUsage.js';

import {
  MAIN_SCHOOL_NAME,
  REQUEST_PATTERNS,
  chooseSchool,
  getInstallId,
  goBack,
  locateControl,
  locateCourseRow,
  openCourse,
  pressControl,
  submitSearch,
} from './support/appActions.js';
import { relaunchOffline, setOffline } from './support/browser.js';
import { expectText, expectVisible, setUpDevices } from './support/testDevices.js';

const TWO_SEARCHES_LEFT = /^2 of 3 free searches left, next resets \d{1,2} [A-Z][a-z]{2}$/;

const openFreshInstall = setUpDevices();

async function openHome() {
  const page = await openFreshInstall();
  await chooseSchool(page);
  return page;
}

/** Opens MATH 140 with one free search and returns to Home. */
async function openHomeAfterCourse() {
  const page = await openHome();
  await openCourse(page, 'MATH 140');
  await expectText(page, 'Amara Okafor');
  await goBack(page);
  await goBack(page);
  return page;
}

/** Relaunches and waits for the server's quota, so that an assertion does not read the cached one. */
async function relaunchWithServerQuota(page) {
  const quotaResponse = page.waitForResponse(REQUEST_PATTERNS.forFunction('getQuota'));
  await page.reload();
  return (await (await quotaResponse).json()).result;
}

test('check 1: a first launch shows the chosen school, its subjects and 3 free searches', async () => {
  const page = await openHome();

  await expectVisible(locateControl(page, MAIN_SCHOOL_NAME, 'heading'));
  await expectVisible(locateControl(page, 'MATH'));
  await expectText(page, '3 of 3 free searches left');
});

test('check 2: a successful search uses one free search', async () => {
  const page = await openHome();

  await submitSearch(page, 'math 140');

  await expectVisible(locateCourseRow(page, 'MATH 140'));
  await goBack(page);
  await expectText(page, TWO_SEARCHES_LEFT);
});

test('check 3: an empty search uses no free search', async () => {
  const page = await openHomeAfterCourse();

  await submitSearch(page, 'ZZZ 999');

  await expectText(page, 'No courses match at this school');
  await goBack(page);
  await expectText(page, TWO_SEARCHES_LEFT);
});

test('check 5: a search older than 30 days no longer counts', async () => {
  const page = await openHome();
  const now = Date.now();
  await seedSearchUsage(
    createEmulatorFirestore('demo-gradeline'),
    await getInstallId(page),
    [31, 10, 5].map((ageInDays) => now - ageInDays * DAY_MS),
  );

  await page.reload();

  await expectText(
    page,
    `1 of 3 free searches left, next resets ${format(now + 20 * DAY_MS, 'd MMM')}`,
  );
});

test('check 11: offline, an opened course loads and a new search is refused', async () => {
  const page = await openHomeAfterCourse();
  await relaunchOffline(page);

  await locateCourseRow(page, 'MATH 140').click();
  await expectText(page, 'Amara Okafor');
  await goBack(page);
  await submitSearch(page, 'chem 1211');

  await expectText(page, "You're offline");
  await goBack(page);
  await expectText(page, TWO_SEARCHES_LEFT);
});

test('check 12: a relaunch opens Home at the remembered school', async () => {
  const page = await openHome();

  await page.reload();

  await expectVisible(locateControl(page, MAIN_SCHOOL_NAME, 'heading'));
});

test('a search whose response was lost counts once after its retry', async () => {
  const page = await openHome();
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route(REQUEST_PATTERNS.forFunction('searchCourses'), dropResponse, { times: 1 });
  await submitSearch(page, 'math 140');

  await pressControl(page, 'Try again');

  await expectVisible(locateCourseRow(page, 'MATH 140'));
  expect((await relaunchWithServerQuota(page)).used).toBe(1);
});

test('a recent search reopens offline', async () => {
  const page = await openHomeAfterCourse();
  await setOffline(page, true);

  await pressControl(page, 'MATH 140, Today');

  await expectText(page, 'Opening a course never uses a search.');
});

test('a typo offers a corrected query that has results', async () => {
  const page = await openHome();
  await submitSearch(page, 'orgnic chemestry');

  await pressControl(page, 'organic chemistry');

  await expectText(page, /^Organic Chemistry I · /);
});
