export function formatCourseCode({ dept, number }) {
  return `${dept} ${number}`;
}

/** Returns the code in upper case without white space, such as "MATH140". */
export function normalizeCourseCode({ dept, number }) {
  return `${dept}${number}`.replace(/\s/g, '').toUpperCase();
}

/** Splits a course number such as "R1B" into `{ prefix: 'R', value: 1, suffix: 'B' }`. */
export function parseCourseNumber(number) {
  const [, prefix, digits, suffix] = /^(\D*)(\d*)(.*)$/.exec(number);
  return { prefix, value: digits === '' ? null : Number(digits), suffix };
}

export function compareStrings(first, second) {
  return Number(first > second) - Number(first < second);
}

/** Comparator for catalog order: department, numeric value, suffix, then prefix. */
export function compareCourseCodes(firstCourse, secondCourse) {
  const first = parseCourseNumber(firstCourse.number);
  const second = parseCourseNumber(secondCourse.number);
  return (
    compareStrings(firstCourse.dept, secondCourse.dept) ||
    (first.value ?? Number.MAX_SAFE_INTEGER) - (second.value ?? Number.MAX_SAFE_INTEGER) ||
    compareStrings(first.suffix, second.suffix) ||
    compareStrings(first.prefix, second.prefix)
  );
}
