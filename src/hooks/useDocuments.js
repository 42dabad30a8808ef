import { useQueries, useQuery } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext.js';
import {
  createCourseQuery,
  createDepartmentsQuery,
  createSchoolListQuery,
  createSchoolQuery,
} from '../services/documentQueries.js';
import { usePreferencesStore } from '../stores/preferencesStore.js';

// Each hook returns a react-query result. createDocumentQuery describes its `data`.

function useCurrentSchoolId() {
  return usePreferencesStore((state) => state.lastSchoolId);
}

export function useSchoolList() {
  return useQuery(createSchoolListQuery(useServices()));
}

export function useCurrentSchool() {
  return useQuery(createSchoolQuery(useServices(), useCurrentSchoolId()));
}

export function useDepartments() {
  return useQuery(createDepartmentsQuery(useServices(), useCurrentSchoolId()));
}

export function useCourse(courseId, { isFetchEnabled = true } = {}) {
  return useQuery({ ...createCourseQuery(useServices(), courseId), enabled: isFetchEnabled });
}

export function useCourses(courseIds) {
  const services = useServices();
  return useQueries({
    queries: courseIds.map((courseId) => createCourseQuery(services, courseId)),
  });
}
