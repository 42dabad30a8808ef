import { cacheKeys } from '../../../src/storage/cacheKeys.js';
import {
  REQUEST_PATTERNS,
  chooseSchool,
  goBack,
  locateControl,
  locateCourseRow,
  locateText,
  pressControl,
  submitSearch,
} from '../../support/appActions.js';
import { relaunchOffline, setOffline } from '../../support/browser.js';

const SEARCH_REQUEST = REQUEST_PATTERNS.forFunction('searchCourses');

async function clearStorage(page) {
  await locateControl(page, /^Lakemont State University,/).waitFor();
  await page.evaluate(() => localStorage.clear());
}

export async function captureSchoolPicker(page, capture) {
  await locateControl(page, /^Lakemont State University,/).waitFor();
  await capture('picker');
  await page.getByRole('searchbox').fill('hogwarts');
  await capture('picker-no-match');
  await chooseSchool(page);
  await pressControl(page, 'Change school');
  await capture('picker-change');
}

export async function captureSchoolPickerLoading(page, capture) {
  await clearStorage(page);
  await page.route(REQUEST_PATTERNS.schoolList, () => {});
  await page.reload();
  await locateControl(page, 'Loading schools', 'progressbar').waitFor();
  await capture('picker-loading');
  await locateText(page, "Couldn't load schools").waitFor();
  await capture('picker-error');
  await relaunchOffline(page);
  await locateText(page, 'Connect to load schools').waitFor();
  await capture('picker-offline');
}

export async function captureHome(page, capture) {
  await chooseSchool(page);
  await capture('home-first-visit');
  for (const [query, courseCode] of [
    ['general chemistry', 'CHEM 1211'],
    ['math 140', 'MATH 140'],
  ]) {
    await submitSearch(page, query);
    await locateCourseRow(page, courseCode).click();
    await locateControl(page, /^Save/).click();
    await goBack(page);
    await goBack(page);
  }
  await locateText(page, /^1 of 3/).waitFor();
  await page.reload();
  await locateControl(page, 'All subjects').waitFor();
  await capture('home');
  await pressControl(page, 'Search courses');
  await capture('search-suggestions');
}

export async function captureHomeWithoutSubjects(page, capture) {
  await page.route(REQUEST_PATTERNS.document, () => {});
  await pressControl(page, /^Lakemont State University,/);
  await capture('home-loading');
  await relaunchOffline(page);
  await locateText(page, 'Connect to load subjects.').waitFor();
  await capture('home-offline');
}

export async function captureRemovedSchool(page, capture) {
  await chooseSchool(page);
  await page.evaluate(() =>
    localStorage.setItem(
      'preferences',
      JSON.stringify({ version: 1, value: { lastSchoolId: 'removed' } }),
    ),
  );
  await page.reload();
  await locateText(page, 'This school is no longer covered').waitFor();
  await capture('home-school-removed');
}

export async function captureSubjects(page, capture) {
  await chooseSchool(page);
  await pressControl(page, 'All subjects');
  await capture('subjects');
  await page.getByRole('searchbox').fill('alchemy');
  await capture('subjects-no-match');
  await pressControl(page, 'Show all subjects');
  await pressControl(page, /^CHEM,/);
  await capture('search-prefilled');
}

export async function captureSearchResults(page, capture) {
  await chooseSchool(page);
  await submitSearch(page, 'calculus');
  await locateCourseRow(page, 'MATH 140').waitFor();
  await capture('results');
  await pressControl(page, 'Sort: Best match');
  await capture('results-sort');
  await pressControl(page, 'Close');
  await submitSearch(page, 'univ');
  await locateCourseRow(page, 'UNIV 101').waitFor();
  await capture('results-without-letter-grades');
  await submitSearch(page, 'mus');
  await locateText(page, /courses at/).waitFor();
  await submitSearch(page, 'chem 1211');
  await pressControl(page, 'Close');
  await locateText(page, 'No free searches left').waitFor();
  await capture('search-blocked');
  await goBack(page);
  await capture('home-blocked');
}

export async function captureSearchFailures(page, capture) {
  await chooseSchool(page);
  await submitSearch(page, 'orgnic chemestry');
  await locateText(page, /mean:$/).waitFor();
  await capture('search-did-you-mean');
  await submitSearch(page, 'ZZZ 999');
  await locateControl(page, 'Browse subjects').waitFor();
  await capture('search-no-match');
  await submitSearch(page, 'calculus '.repeat(12));
  await capture('search-too-long');
  await setOffline(page, true);
  await submitSearch(page, 'math 140');
  await locateText(page, "You're offline").waitFor();
  await capture('search-offline');
  await setOffline(page, false);
  await page.route(SEARCH_REQUEST, () => {});
  await pressControl(page, 'Try again');
  await capture('search-loading');
  await locateText(page, 'Search unavailable, try again').waitFor();
  await capture('search-error');
}

export async function captureEvictedResults(page, capture) {
  await chooseSchool(page);
  await submitSearch(page, 'calculus');
  await locateCourseRow(page, 'MATH 140').waitFor();
  await page.evaluate(
    (key) => localStorage.removeItem(key),
    cacheKeys.forSearch({ schoolId: 'lakemont-state', query: 'calculus' }),
  );
  await page.reload();
  await pressControl(page, 'calculus, Today');
  await locateControl(page, 'Search again').waitFor();
  await capture('search-evicted');
}

export async function captureSchoolWithoutTitles(page, capture) {
  await chooseSchool(page, 'Red Mesa College');
  await submitSearch(page, 'underwater weaving');
  await locateText(page, 'No courses match at this school').waitFor();
  await capture('search-no-titles');
}
