import { goBack, openCourse, pressControl } from '../../support/appActions.js';
import {
  openCourseAtSchool,
  scrollList,
  toggleFirstRows,
  waitForCourse,
} from '../../support/courseActions.js';

export async function captureComparisonOfProfessors(page, capture) {
  await openCourseAtSchool(page, 'MATH 140');
  await toggleFirstRows(page, 3);
  await pressControl(page, 'Compare 3 professors');
  await capture('comparison-professors');
  await scrollList(page, 2000);
  await capture('comparison-professors-table');
}

export async function captureComparisonOfFour(page, capture) {
  await openCourseAtSchool(page, 'MATH 140');
  await toggleFirstRows(page, 5);
  await capture('comparison-fifth-refused');
  await pressControl(page, 'Compare 4 professors');
  await capture('comparison-four-professors');
}

export async function captureComparisonOfCourses(page, capture) {
  await openCourseAtSchool(page, 'MATH 140');
  await goBack(page);
  await openCourse(page, 'CHEM 1211');
  await waitForCourse(page);
  await goBack(page);
  await goBack(page);
  await pressControl(page, 'Compare courses');
  await toggleFirstRows(page, 2);
  await capture('comparison-course-picker');
  await pressControl(page, 'Compare 2 courses');
  await capture('comparison-courses');
}
