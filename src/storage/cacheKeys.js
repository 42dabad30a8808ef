export const CACHE_KEY_PREFIX = 'cache/';
export const COURSE_KEY_PREFIX = `${CACHE_KEY_PREFIX}course/`;
export const SEARCH_KEY_PREFIX = `${CACHE_KEY_PREFIX}search/`;

/** Each key names a document both in AsyncStorage and in the query cache. */
export const cacheKeys = {
  schoolList: `${CACHE_KEY_PREFIX}schools`,
  forSchool: (schoolId) => `${CACHE_KEY_PREFIX}school/${schoolId}`,
  forDepartments: (schoolId) => `${CACHE_KEY_PREFIX}departments/${schoolId}`,
  forCourse: (courseId) => `${COURSE_KEY_PREFIX}${courseId}`,
  forSearch: ({ schoolId, query }) => `${SEARCH_KEY_PREFIX}${schoolId}/${query.toLowerCase()}`,
};
