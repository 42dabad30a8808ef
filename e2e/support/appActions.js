export const MAIN_SCHOOL_NAME = 'Lakemont State University';

/** Locates text on the top screen. Screens lower in the stack remain in the document, hidden. */
export function locateText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function locateControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).first();
}

export function pressControl(page, name, role = 'button') {
  return locateControl(page, name, role).click();
}

/** Presses Back and waits for the closing screen to unmount. */
export async function goBack(page) {
  const backButton = await locateControl(page, 'Back').elementHandle();
  await backButton.click();
  await page.waitForFunction((element) => !element.isConnected, backButton);
}

/** Chooses a school in the picker and waits for Home. */
export async function chooseSchool(page, schoolName = MAIN_SCHOOL_NAME) {
  await page.getByRole('searchbox', { name: 'School search' }).fill(schoolName);
  await pressControl(page, new RegExp(`^${schoolName},`));
  await locateControl(page, 'All subjects').waitFor();
}

/** Submits a query from Home or from the Search screen. */
export async function submitSearch(page, query) {
  const field = page.getByRole('searchbox', { name: 'Course search' });
  const homeButton = locateControl(page, 'Search courses');
  await field.or(homeButton).first().waitFor();
  if (!(await field.isVisible())) await homeButton.click();
  await field.fill(query);
  await field.press('Enter');
}

export function locateCourseRow(page, courseCode) {
  return locateControl(page, new RegExp(`^${courseCode},`));
}

/** Searches for a code such as "MATH 140" and opens that course. Uses one free search. */
export async function openCourse(page, courseCode) {
  await submitSearch(page, courseCode);
  await locateCourseRow(page, courseCode).click();
}

/** Uses all three free searches at the main school and returns to Home. */
export async function exhaustQuota(page) {
  for (const courseCode of ['MATH 140', 'MATH 141', 'MATH 241']) {
    await submitSearch(page, courseCode);
    await locateCourseRow(page, courseCode).waitFor();
  }
  await goBack(page);
}

export function getInstallId(page) {
  return page.evaluate(() => localStorage.getItem('secureStore/installId'));
}

/** URL patterns for page.route, to delay or fail one kind of request. */
export const REQUEST_PATTERNS = {
  schoolList: /documents:runQuery/,
  document: /documents:batchGet/,
  forFunction: (functionName) => `**/us-central1/${functionName}`,
};
