import { parseCourseNumber } from '@gradeline/domain/courseCodes';

import { SUBJECTS, TITLE_ABBREVIATIONS } from './demoData.js';

const FOUR_DIGIT_PREFIXES = { 1: '12', 2: '23', 3: '33', 4: '45' };

const getLevel = (value) => Math.floor(value / 100);
const getDecade = (value) => Math.floor(value / 10);

/**
 * Maps 100 to 299 onto 1 to 99, and 300 to 499 onto 100 to 199. Values in the same decade form a
 * sequence and share a number: 140 and 141 become 21A and 21B.
 */
function formatLetteredNumber(value, subjectValues) {
  const decade = getDecade(value);
  const sharedNumber = value < 300 ? (decade - 10) * 5 + 1 : (decade - 30) * 5 + 100;
  const sequence = subjectValues.filter((otherValue) => getDecade(otherValue) === decade);
  return `${sharedNumber}${sequence.length > 1 ? 'ABCD'[sequence.indexOf(value)] : ''}`;
}

const NUMBER_FORMATTERS = {
  threeDigit: (value) => String(value),
  fourDigit: (value) => FOUR_DIGIT_PREFIXES[getLevel(value)] + String(value).slice(1),
  lettered: formatLetteredNumber,
};

function abbreviateTitle(title) {
  return title.replace(/\w+/g, (word) => TITLE_ABBREVIATIONS[word] ?? word).toUpperCase();
}

function getCourseFormat({ value, suffix }) {
  if (suffix === 'H') return 'honors';
  if (suffix === 'L') return 'laboratory';
  if (value >= 490) return 'seminar';
  return ['introductory', 'intermediate', 'advanced', 'elective'][getLevel(value) - 1];
}

function listCourses(school, subjectCode) {
  const numberingStyle = school.subjectNumberingStyles[subjectCode] ?? school.numberingStyle;
  const formatNumber = NUMBER_FORMATTERS[numberingStyle];
  const templates = Object.entries(SUBJECTS[subjectCode].courseTitles).map(([number, title]) => ({
    ...parseCourseNumber(number),
    title,
  }));
  const subjectValues = [...new Set(templates.map(({ value }) => value))];
  return templates.map((template) => ({
    number: formatNumber(template.value, subjectValues) + template.suffix,
    title: school.hasAbbreviatedTitles ? abbreviateTitle(template.title) : template.title,
    format: getCourseFormat(template),
  }));
}

/** Returns the school's departments and their courses, in its own codes, numbers and titles. */
export function listDepartments(school) {
  return Object.entries(SUBJECTS)
    .filter(([subjectCode]) => !school.omittedSubjects.includes(subjectCode))
    .map(([subjectCode, { name, gradeOffset, enrollmentScale }]) => ({
      dept: school.departmentCodes[subjectCode] ?? subjectCode,
      name,
      gradeOffset,
      enrollmentScale: enrollmentScale * school.enrollmentScale,
      courses: listCourses(school, subjectCode),
    }));
}
