import { chooseSchool, locateControl, openCourse, pressControl } from './appActions.js';

/** Goes from a fresh install to a loaded course. `schoolName` defaults to the main demo school. */
export async function openCourseAtSchool(page, courseCode, schoolName) {
  await chooseSchool(page, schoolName);
  await openCourse(page, courseCode);
  await waitForCourse(page);
}

export function waitForCourse(page) {
  return locateControl(page, /^Term range:/).waitFor();
}

export async function selectRange(page, rangeLabel) {
  await pressControl(page, /^Term range:/);
  await pressControl(page, new RegExp(`^${rangeLabel},`), 'radio');
}

/** Scrolls the top screen's list by `distance` points. */
export async function scrollList(page, distance) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}

export function toggleRow(page, name) {
  return pressControl(page, new RegExp(`^${name},`), 'checkbox');
}

/** Toggles the first `rowCount` professors or courses. */
export async function toggleFirstRows(page, rowCount) {
  for (let index = 0; index < rowCount; index += 1) {
    await page.getByRole('checkbox').nth(index).click();
  }
}

export function locateTrendChart(page) {
  return page.getByRole('slider', { name: /^Trend by/ });
}

export async function openTrend(page) {
  await pressControl(page, /^Terms/, 'tab');
  await pressControl(page, 'See the trend');
  await locateControl(page, 'Trend line', 'tab').waitFor();
}

/** Waits until the chart has stopped moving, and returns its bounding box. */
export async function measureTrendChart(page) {
  await locateTrendChart(page).click({ trial: true });
  return locateTrendChart(page).boundingBox();
}
