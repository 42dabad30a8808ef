import { locateControl, pressControl } from './support/appActions.js';
import { SMALL_PHONE_VIEWPORT } from './support/browser.js';
import {
  locateTrendChart,
  measureTrendChart,
  openCourseAtSchool,
  openTrend,
  scrollList,
} from './support/courseActions.js';
import { expectText, expectVisible, setUpDevices } from './support/testDevices.js';

const DRAG_STEP_COUNT = 8;
const SCROLL_DISTANCE = 600;

const openFreshInstall = setUpDevices();

async function openCourseTrend(courseCode, contextOptions) {
  const page = await openFreshInstall(contextOptions);
  await openCourseAtSchool(page, courseCode);
  await openTrend(page);
  return page;
}

async function countLineSegments(page) {
  const path = await page.getByTestId('trend-line').first().getAttribute('d');
  return path.match(/M/g).length;
}

async function readGradedCount(page, periodLabel) {
  const row = locateControl(page, new RegExp(`^${periodLabel}, A rate`));
  const [, count] = (await row.innerText()).match(/([\d,]+) graded/);
  return Number(count.replace(',', ''));
}

/** Sends real touch events, so that the browser decides between the chart and the scroll view. */
async function dragFinger(page, { x, y }, { deltaX = 0, deltaY = 0 }) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [{ x, y }]);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    await sendTouch('touchMove', [{ x: x + deltaX * fraction, y: y + deltaY * fraction }]);
  }
  await sendTouch('touchEnd', []);
}

function expectSelectedPeriod(page, periodLabel) {
  return expectVisible(page.locator(`[role=slider][aria-valuetext^="${periodLabel},"]`));
}

test('a skipped term breaks the line, and the caption names it', async () => {
  const page = await openCourseTrend('MATH 140');

  await expectText(page, 'No record for Spring 2024.');
  expect(await countLineSegments(page)).toBe(2);
});

test('the toggle switches between the line and per-term bars', async () => {
  const page = await openCourseTrend('MATH 140');

  await pressControl(page, 'Distribution', 'tab');
  await expectVisible(locateControl(page, /^Spring 2019, A rate/));
  expect(await locateTrendChart(page).count()).toBe(0);

  await pressControl(page, 'Trend line', 'tab');
  await expectVisible(locateTrendChart(page));
});

test('scrolling the bars reaches the latest term', async () => {
  const page = await openCourseTrend('MATH 140', { viewport: SMALL_PHONE_VIEWPORT });
  await pressControl(page, 'Distribution', 'tab');
  const latestRow = locateControl(page, /^Fall 2026, A rate/);
  expect(await latestRow.count()).toBe(0);

  await scrollList(page, SCROLL_DISTANCE);

  await expectVisible(latestRow);
});

test('a year sums its terms and is marked when it lacks one', async () => {
  const page = await openCourseTrend('MATH 140');
  await pressControl(page, 'Distribution', 'tab');
  const springCount = await readGradedCount(page, 'Spring 2019');
  const fallCount = await readGradedCount(page, 'Fall 2019');

  await pressControl(page, 'By year');

  expect(await readGradedCount(page, '2019')).toBe(springCount + fallCount);
  await expectVisible(locateControl(page, /^2024, .*partial year$/));
});

test('a horizontal drag and a tap each select a term', async () => {
  const page = await openCourseTrend('MATH 140');
  const { x, y, width } = await measureTrendChart(page);

  await dragFinger(page, { x: x + width / 2, y: y + 60 }, { deltaX: -width / 2 });
  await expectSelectedPeriod(page, 'Spring 2019');

  await locateTrendChart(page).tap({ position: { x: width - 8, y: 60 } });
  await expectSelectedPeriod(page, 'Fall 2026');
});

test('a vertical drag on the chart scrolls and keeps the selection', async () => {
  const page = await openCourseTrend('MATH 140', { viewport: SMALL_PHONE_VIEWPORT });
  const { x, y } = await measureTrendChart(page);

  await dragFinger(page, { x: x + 60, y: y + 60 }, { deltaY: -120 });

  // measureTrendChart would scroll the chart back into view while the drag's momentum lasts.
  const chart = await locateTrendChart(page).elementHandle();
  await chart.waitForElementState('stable');
  expect((await chart.boundingBox()).y).toBeLessThan(y - 60);
  await expectSelectedPeriod(page, 'Fall 2026');
});
