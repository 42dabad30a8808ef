import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext.js';
import { createCourseQuery } from '../services/documentQueries.js';

const PRELOADED_COURSE_COUNT = 4;

/** Reads the first of `courses` from the device into memory, so that opening one awaits no read. */
export function useStoredCoursePreload(courses) {
  const services = useServices();
  useEffect(() => {
    for (const { id } of courses.slice(0, PRELOADED_COURSE_COUNT)) {
      createCourseQuery(services, id).loadStoredDocument();
    }
  }, [courses, services]);
}
