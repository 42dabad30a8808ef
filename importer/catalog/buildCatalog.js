import { compareCourseCodes } from '@gradeline/domain/courseCodes';
import { countGraded, sumCounts } from '@gradeline/domain/gradeCounts';
import { groupBy } from '@gradeline/domain/groupBy';
import { compareTermLabels } from '@gradeline/domain/terms';

import { countStudents, getCourseKey, getDepartmentKey } from '../sections.js';

import { buildCourse } from './buildCourse.js';
import { chooseSpelling } from './chooseSpelling.js';
import { resolveInstructors } from './resolveInstructors.js';

const POPULAR_SUBJECT_COUNT = 7;
const POPULAR_COURSE_COUNT = 100;

/** Sets rankField to 1, 2, ... on the items with the most published graded students. */
function assignRanks(items, rankField, rankCount) {
  items
    .filter((item) => countGraded(item) > 0)
    .sort((first, second) => countGraded(second) - countGraded(first))
    .slice(0, rankCount)
    .forEach((item, index) => {
      item[rankField] = index + 1;
    });
}

// Summing published courses, not sections, keeps withheld students out of the baselines.
function buildDepartments(courses) {
  const departments = [...groupBy(courses, (course) => course.dept)].map(
    ([dept, departmentCourses]) => ({
      dept,
      name: departmentCourses[0].deptName,
      rank: null,
      courseCount: departmentCourses.length,
      ...sumCounts(departmentCourses),
    }),
  );
  assignRanks(departments, 'rank', POPULAR_SUBJECT_COUNT);
  return departments;
}

function buildSchool(courses, profile) {
  const { id, name, shortName, aliases, region, hasGpa, otherMarks, source } = profile;
  const termSet = new Set();
  for (const course of courses) {
    for (const group of course.gradeGroups) {
      for (const termLabel of group.coveredTerms) termSet.add(termLabel);
    }
  }
  const termLabels = [...termSet].sort(compareTermLabels);
  return {
    id,
    name,
    shortName,
    aliases,
    region,
    termsCovered: termLabels.length,
    firstTerm: termLabels[0] ?? null,
    latestTerm: termLabels.at(-1) ?? null,
    courseCount: courses.length,
    hasGpa,
    hasProfessorData: courses.some((course) => course.instructors.length > 0),
    hasTitles: courses.some((course) => course.title !== null),
    otherMarks,
    source,
  };
}

/**
 * Builds what clients can read from all of a school's sections.
 * Returns `{ catalog: { school, departments, courses }, instructors }`; instructors is private.
 */
export function buildCatalog({ profile, sections, storedInstructors, getCourseId }) {
  const storedInstructorsByDept = groupBy(storedInstructors, getDepartmentKey);
  const departmentNames = new Map(
    Object.entries(profile.departmentNames).map(([dept, name]) => [
      getDepartmentKey({ dept }),
      name,
    ]),
  );
  const enrolledSections = sections.filter((section) => countStudents(section) > 0);
  const courses = [];
  const instructors = new Set();
  for (const [departmentKey, departmentSections] of groupBy(enrolledSections, getDepartmentKey)) {
    const dept = chooseSpelling(departmentSections.map((section) => section.dept));
    const deptName = departmentNames.get(departmentKey) ?? null;
    const instructorsBySpelling = resolveInstructors({
      dept: departmentKey,
      spellings: new Set(departmentSections.map((section) => section.instructor ?? '')),
      storedInstructors: storedInstructorsByDept.get(departmentKey) ?? [],
      profile,
    });
    for (const instructor of instructorsBySpelling.values()) instructors.add(instructor);
    for (const [courseKey, courseSections] of groupBy(departmentSections, getCourseKey)) {
      const id = getCourseId(courseKey);
      const course = buildCourse({
        id,
        dept,
        deptName,
        sections: courseSections,
        instructorsBySpelling,
        profile,
      });
      if (course) courses.push(course);
    }
  }
  courses.sort(compareCourseCodes);
  assignRanks(courses, 'popularityRank', POPULAR_COURSE_COUNT);
  return {
    catalog: {
      school: buildSchool(courses, profile),
      departments: buildDepartments(courses),
      courses,
    },
    instructors: [...instructors],
  };
}
