import { formatCourseCode } from '@gradeline/domain/courseCodes';
import {
  countGraded,
  createCounts,
  MINIMUM_GROUP_SIZE,
  sumCounts,
} from '@gradeline/domain/gradeCounts';
import { groupBy } from '@gradeline/domain/groupBy';

/** Formats the six counts of any object that has them, for comparison and for messages. */
export function formatCounts(counts) {
  return JSON.stringify(createCounts(counts));
}

function findCourseViolations(course) {
  const violations = [];
  const gradedCounts = course.gradeGroups.map(countGraded);
  if (gradedCounts.some((count) => count > 0 && count < MINIMUM_GROUP_SIZE)) {
    violations.push(`has a group with 1 to ${MINIMUM_GROUP_SIZE - 1} graded`);
  }
  if (formatCounts(sumCounts(course.gradeGroups)) !== formatCounts(course)) {
    violations.push('has groups that do not sum to its total');
  }
  if (course.gradeGroups.some((group) => countGraded(group) === 0 && group.gpa !== null)) {
    violations.push('has a GPA on a group with no graded students');
  }
  return violations.map((violation) => `${formatCourseCode(course)} ${violation}`);
}

/** Returns a message for each figure from which a client could derive a small group's grades. */
export function findCatalogViolations({ departments, courses }) {
  const coursesByDept = groupBy(courses, (course) => course.dept);
  const departmentViolations = departments
    .filter(
      (department) =>
        formatCounts(sumCounts(coursesByDept.get(department.dept) ?? [])) !==
        formatCounts(department),
    )
    .map(({ dept }) => `${dept} has a baseline that is not the sum of its published courses`);
  return [...courses.flatMap(findCourseViolations), ...departmentViolations];
}
