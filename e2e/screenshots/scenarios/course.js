import { COURSE_KEY_PREFIX } from '../../../src/storage/cacheKeys.js';
import {
  REQUEST_PATTERNS,
  chooseSchool,
  locateCourseRow,
  locateText,
  pressControl,
  submitSearch,
} from '../../support/appActions.js';
import { relaunchOffline, setOffline } from '../../support/browser.js';
import {
  openCourseAtSchool,
  scrollList,
  selectRange,
  toggleFirstRows,
} from '../../support/courseActions.js';

export async function captureCourseDetail(page, capture) {
  await openCourseAtSchool(page, 'MATH 140');
  await capture('course');
  await pressControl(page, /^A rate \d/);
  await capture('course-a-rate-explained');
  await pressControl(page, 'Close');
  await toggleFirstRows(page, 2);
  await scrollList(page, 300);
  await capture('course-professors-selected');
  await scrollList(page, 5000);
  await capture('course-professors-end');
  await pressControl(page, /^Terms/, 'tab');
  await pressControl(page, /^Fall 2026, A rate/);
  await capture('course-terms');
}

export async function captureCourseRange(page, capture) {
  await openCourseAtSchool(page, 'MATH 140');
  await pressControl(page, /^Term range:/);
  await capture('course-range-presets');
  await pressControl(page, /^Custom,/, 'radio');
  await pressControl(page, 'Fall 2021');
  await capture('course-range-custom');
  await pressControl(page, 'Spring 2025');
  await capture('course-range-applied');
}

export async function captureCourseWithoutGpa(page, capture) {
  await openCourseAtSchool(page, 'MATH 140', 'Cedar Plains State');
  await capture('course-no-gpa');
}

export async function captureCoursePassFail(page, capture) {
  await openCourseAtSchool(page, 'UNIV 101');
  await capture('course-pass-fail');
}

export async function captureCourseTooSmall(page, capture) {
  await openCourseAtSchool(page, 'MUS 499');
  await capture('course-too-small');
}

export async function captureCourseWithoutProfessors(page, capture) {
  await openCourseAtSchool(page, 'CSE 1273', 'Harlow Institute of Technology');
  await pressControl(page, 'Professors', 'tab');
  await scrollList(page, 400);
  await capture('course-no-professors');
}

export async function captureCourseEmptyRange(page, capture) {
  await openCourseAtSchool(page, 'CS 290');
  await selectRange(page, 'Last 2 years');
  await capture('course-empty-range');
}

export async function captureCourseUnavailable(page, capture) {
  await chooseSchool(page);
  await submitSearch(page, 'MATH 140');
  await locateCourseRow(page, 'MATH 140').waitFor();
  await setOffline(page, true);
  await locateCourseRow(page, 'MATH 140').click();
  await locateText(page, 'Connect to load this course').waitFor();
  await capture('course-offline');

  await page.route(REQUEST_PATTERNS.document, (route) => route.fulfill({ status: 500, json: {} }));
  await setOffline(page, false);
  await locateText(page, "Couldn't load this course").waitFor();
  await capture('course-error');

  await page.route(REQUEST_PATTERNS.document, (route) => {
    const [missing] = route.request().postDataJSON().documents;
    return route.fulfill({ json: [{ missing, readTime: new Date().toISOString() }] });
  });
  await pressControl(page, 'Try again');
  await locateText(page, 'This course is no longer listed').waitFor();
  await capture('course-removed');
}

export async function captureCourseLoading(page, capture) {
  await chooseSchool(page);
  await submitSearch(page, 'MATH 140');
  await locateCourseRow(page, 'MATH 140').waitFor();
  await page.route(REQUEST_PATTERNS.document, () => {});
  await locateCourseRow(page, 'MATH 140').click();
  await capture('course-loading');
}

export async function captureRenderError(page, capture) {
  await openCourseAtSchool(page, 'MATH 140');
  const findCourseKey = (keyPrefix) =>
    Object.keys(localStorage).find((key) => key.startsWith(keyPrefix));
  const courseKey = await page.waitForFunction(findCourseKey, COURSE_KEY_PREFIX);
  // Grade groups whose instructors are missing pass validation and throw during the render.
  await courseKey.evaluate((key) => {
    const entry = JSON.parse(localStorage.getItem(key));
    entry.value.instructors = [];
    localStorage.setItem(key, JSON.stringify(entry));
  });
  await relaunchOffline(page);
  await locateCourseRow(page, 'MATH 140').click();
  await locateText(page, 'Something went wrong').waitFor();
  // The unmounted navigator leaves the body at a fixed height, which a phone does not have.
  await page.addStyleTag({ content: 'body { height: 100% }' });
  await capture('render-error');
}
