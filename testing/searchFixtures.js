import { formatCourseCode } from '@gradeline/domain/courseCodes';

import { buildSearchIndex, parseShards } from '../functions/search/buildSearchIndex.js';
import { createCourseMatcher } from '../functions/search/courseMatcher.js';

import { createCourse } from './fixtures.js';

/** Each row is `[dept, number, title?, overrides?]`. names maps a dept to its name. */
export function createSearchCatalog(rows, names = {}) {
  const courses = rows.map(([dept, number, title = null, overrides = {}]) =>
    createCourse({ id: `${dept} ${number}`, dept, number, title, ...overrides }),
  );
  const depts = [...new Set(courses.map(({ dept }) => dept))];
  return { courses, departments: depts.map((dept) => ({ dept, name: names[dept] ?? null })) };
}

/** Returns `search(query)`, which gives the matcher's response plus `codes` of its results. */
export function createTestSearch(rows, names) {
  const { shards } = buildSearchIndex(createSearchCatalog(rows, names));
  const matchCourses = createCourseMatcher(parseShards(shards));
  return (query) => {
    const response = matchCourses(query);
    return { ...response, codes: response.results.map(formatCourseCode) };
  };
}
