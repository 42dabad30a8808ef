import { useMemo } from 'react';

import { useSchool } from '../navigation/SchoolContext.js';
import { useCourseListStore } from '../stores/courseListStore.js';

/** Returns the current school's saved, then recently opened, course summaries with `isSaved`. */
export function useListedCourses() {
  const { id: schoolId } = useSchool();
  const { savedCourses, recentCourses } = useCourseListStore();
  return useMemo(() => {
    const savedIds = new Set(savedCourses.map((course) => course.id));
    return [...savedCourses, ...recentCourses.filter((course) => !savedIds.has(course.id))]
      .filter((course) => course.schoolId === schoolId)
      .map((course) => ({ ...course, isSaved: savedIds.has(course.id) }));
  }, [savedCourses, recentCourses, schoolId]);
}
