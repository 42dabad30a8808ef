import { cacheKeys } from '../storage/cacheKeys.js';

import { useCourseListStore } from './courseListStore.js';
import { usePreferencesStore } from './preferencesStore.js';
import { useSearchHistoryStore } from './searchHistoryStore.js';

/** Ranks a cache entry for eviction: a lower number is evicted first. */
export function getRetentionPriority(key) {
  const { lastSchoolId } = usePreferencesStore.getState();
  const { savedCourses } = useCourseListStore.getState();
  const { recentSearches } = useSearchHistoryStore.getState();

  // No course can be shown without the current school, and its two documents are small.
  if (key === cacheKeys.forSchool(lastSchoolId) || key === cacheKeys.forDepartments(lastSchoolId))
    return 3;
  if (savedCourses.some((course) => key === cacheKeys.forCourse(course.id))) return 2;
  if (
    key === cacheKeys.schoolList ||
    recentSearches.some((search) => key === cacheKeys.forSearch(search))
  )
    return 1;
  return 0;
}
