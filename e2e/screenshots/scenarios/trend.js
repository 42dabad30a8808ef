import { pressControl } from '../../support/appActions.js';
import { openCourseAtSchool, openTrend, scrollList } from '../../support/courseActions.js';

export async function captureTrend(page, capture) {
  await openCourseAtSchool(page, 'MATH 140');
  await openTrend(page);
  await capture('trend');
  await scrollList(page, 2000);
  await capture('trend-end');
  await pressControl(page, 'Distribution', 'tab');
  await capture('trend-distribution');
  await pressControl(page, 'Trend line', 'tab');
  await pressControl(page, 'By year');
  await capture('trend-by-year');
}

export async function captureTrendOfProfessor(page, capture) {
  await openCourseAtSchool(page, 'MATH 140');
  await openTrend(page);
  await pressControl(page, 'Professor: All professors');
  await capture('trend-professor-sheet');
  await pressControl(page, /^Amara Okafor,/, 'radio');
  await capture('trend-professor');
  await pressControl(page, 'Distribution', 'tab');
  await capture('trend-professor-distribution');
}

export async function captureTrendOfOneTerm(page, capture) {
  await openCourseAtSchool(page, 'PHIL 215');
  await openTrend(page);
  await capture('trend-one-term');
}

export async function captureTrendWithoutGpa(page, capture) {
  await openCourseAtSchool(page, 'MATH 140', 'Cedar Plains State');
  await openTrend(page);
  await capture('trend-no-gpa');
}
