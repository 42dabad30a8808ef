import { countGraded } from '@gradeline/domain/gradeCounts';

/** Counts the published graded students, and those whose group has no single term or instructor. */
export function measureFolding(courses) {
  const result = { gradedCount: 0, foldedCount: 0, withoutTermCount: 0, withoutInstructorCount: 0 };
  for (const course of courses) {
    for (const group of course.gradeGroups) {
      const gradedCount = countGraded(group);
      result.gradedCount += gradedCount;
      if (group.term === null) result.withoutTermCount += gradedCount;
      if (group.hasMixedInstructors) result.withoutInstructorCount += gradedCount;
      if (group.term === null || group.hasMixedInstructors) result.foldedCount += gradedCount;
    }
  }
  return result;
}
