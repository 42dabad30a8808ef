import * as v from 'valibot';

import { courseSummarySchema, createTolerantArraySchema } from '../storage/documentSchemas.js';

import { createPersistedStore } from './createPersistedStore.js';

export const MAXIMUM_SAVED_COURSE_COUNT = 200;
const MAXIMUM_RECENT_COURSE_COUNT = 20;

const listedCourseSchema = v.object({ ...courseSummarySchema.entries, schoolId: v.string() });
const courseListSchema = createTolerantArraySchema(listedCourseSchema);

const { useStore, loadState, updateState } = createPersistedStore(
  'courseLists',
  v.object({
    savedCourses: v.fallback(courseListSchema, []),
    recentCourses: v.fallback(courseListSchema, []),
  }),
);

export { useStore as useCourseListStore, loadState as loadCourseLists };

function excludeCourse(courses, courseId) {
  return courses.filter((course) => course.id !== courseId);
}

/** Moves the course to the front of the recent list and updates its figures in the saved list. */
export function recordOpenedCourse(course) {
  const listedCourse = v.parse(listedCourseSchema, course);
  return updateState(({ savedCourses, recentCourses }) => ({
    savedCourses: savedCourses.map((saved) => (saved.id === course.id ? listedCourse : saved)),
    recentCourses: [listedCourse, ...excludeCourse(recentCourses, course.id)].slice(
      0,
      MAXIMUM_RECENT_COURSE_COUNT,
    ),
  }));
}

/** Resolves to false, leaving the course unsaved, when the list cannot be stored. */
export async function saveCourse(course) {
  const isStored = await updateState(({ savedCourses }) => ({
    savedCourses: [v.parse(listedCourseSchema, course), ...excludeCourse(savedCourses, course.id)],
  }));
  if (!isStored) await unsaveCourse(course.id);
  return isStored;
}

export function unsaveCourse(courseId) {
  return updateState(({ savedCourses }) => ({
    savedCourses: excludeCourse(savedCourses, courseId),
  }));
}

/** Removes the course from both lists. */
export function removeCourse(courseId) {
  return updateState(({ savedCourses, recentCourses }) => ({
    savedCourses: excludeCourse(savedCourses, courseId),
    recentCourses: excludeCourse(recentCourses, courseId),
  }));
}

export function clearCourseLists() {
  return updateState({ savedCourses: [], recentCourses: [] });
}
