import { locateControl, pressControl } from './support/appActions.js';
import { SMALL_PHONE_VIEWPORT } from './support/browser.js';
import {
  openCourseAtSchool,
  selectRange,
  toggleFirstRows,
  toggleRow,
} from './support/courseActions.js';
import { expectText, expectVisible, setUpDevices } from './support/testDevices.js';

const openFreshInstall = setUpDevices();

function locateGroupedBars(page) {
  return page.getByRole('img', { name: /^Grouped bars by letter grade/ });
}

/** Runs in the page. Returns the text of each label in `chart`'s card that the card cuts off. */
function listClippedLabels(chart) {
  const card = chart.parentElement.getBoundingClientRect();
  const plot = chart.getBoundingClientRect();
  return [...chart.parentElement.querySelectorAll('text, [dir=auto]')]
    .filter((label) => {
      const { left, right, top, bottom } = label.getBoundingClientRect();
      const bounds = chart.contains(label) ? plot : card;
      return (
        left < bounds.left || right > bounds.right || top < bounds.top || bottom > bounds.bottom
      );
    })
    .map((label) => label.textContent);
}

test('check 8: A10 B5 C3 D1 F1 shows A 50.0%, A rate 50.0% and GPA 3.10', async () => {
  const page = await openFreshInstall();

  await openCourseAtSchool(page, 'PHIL 215');

  await expectVisible(page.getByLabel('A, 50.0%, 10 graded'));
  await expectVisible(locateControl(page, /^A rate 50\.0%/));
  await expectVisible(locateControl(page, 'GPA 3.10'));
});

test('check 9: a school without GPA reads "Not reported by this school"', async () => {
  const page = await openFreshInstall();

  await openCourseAtSchool(page, 'MATH 140', 'Cedar Plains State');

  await expectVisible(locateControl(page, 'GPA Not reported by this school'));
});

test('check 10: two of three professors get grouped bars, and 8 students are a small sample', async () => {
  const page = await openFreshInstall();
  await openCourseAtSchool(page, 'HIST 330');
  await expectVisible(locateControl(page, 'Professors 3', 'tab'));
  const smallSampleRow = page.getByRole('checkbox').filter({ hasText: '· 8 students' });
  await expectVisible(smallSampleRow.getByText('small sample'));

  await smallSampleRow.click();
  await page.getByRole('checkbox', { checked: false }).first().click();
  await pressControl(page, 'Compare 2 professors');

  await expectVisible(locateGroupedBars(page));
  expect(await locateGroupedBars(page).locator('rect').count()).toBe(2 * 5);
  await expectText(page, 'small sample');
});

test('a term range applies to the header, the professors and the comparison', async () => {
  const page = await openFreshInstall();
  await openCourseAtSchool(page, 'MATH 140');
  const readEnrollment = () =>
    locateControl(page, /^Amara Okafor,/, 'checkbox')
      .innerText()
      .then((text) => text.match(/.*\sstudents/)[0]);
  const allTermsEnrollment = await readEnrollment();

  await selectRange(page, 'Last 2 years');

  await expectText(page, /graded · Spring\u00a02025 to Fall\u00a02026$/);
  // The list renders after the header.
  await page.getByText(allTermsEnrollment).waitFor({ state: 'detached' });
  const recentEnrollment = await readEnrollment();
  expect(recentEnrollment).not.toBe(allTermsEnrollment);
  await toggleRow(page, 'Amara Okafor');
  await toggleRow(page, 'Daniel Reyes');
  await pressControl(page, 'Compare 2 professors');
  await expectText(page, 'MATH 140 · Calculus I · last 2 years');
  await expectText(page, recentEnrollment);
});

test('four professors at 320 pt keep every label and the legend in view', async () => {
  const page = await openFreshInstall({ viewport: SMALL_PHONE_VIEWPORT });
  await openCourseAtSchool(page, 'MATH 140');
  await toggleFirstRows(page, 4);

  await pressControl(page, 'Compare 4 professors');

  await expectVisible(locateGroupedBars(page));
  expect(await locateGroupedBars(page).locator('rect').count()).toBe(4 * 5);
  expect(await locateGroupedBars(page).evaluate(listClippedLabels)).toEqual([]);
});

test('a double tap on a range does not select the professor under the sheet', async () => {
  const page = await openFreshInstall();
  await openCourseAtSchool(page, 'MATH 140');
  await pressControl(page, /^Term range:/);
  const option = locateControl(page, /^Last 5 years,/, 'radio');
  await page.getByRole('dialog').waitFor();
  // With animations paused, the sheet is still closing at the second tap on any machine.
  const session = await page.context().newCDPSession(page);
  await session.send('Animation.setPlaybackRate', { playbackRate: 0 });

  await option.click();
  await expectVisible(locateControl(page, 'Term range: Last 5 years'));
  await page.mouse.down();
  await page.mouse.up();
  await session.send('Animation.setPlaybackRate', { playbackRate: 1 });

  await page.getByRole('radiogroup').waitFor({ state: 'detached' });
  expect(await page.getByRole('checkbox', { checked: true }).count()).toBe(0);
});
