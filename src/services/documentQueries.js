import * as v from 'valibot';

import { cacheKeys } from '../storage/cacheKeys.js';
import {
  courseSchema,
  departmentListSchema,
  schoolListSchema,
  schoolSchema,
} from '../storage/documentSchemas.js';

/**
 * Returns react-query options that publish the device's copy first, then fetch and store a new one.
 * `data` is undefined until either is available, and null when the server has no such document.
 * A failed fetch keeps `data`, so show an error only while `data` is undefined.
 */
function createDocumentQuery({ documentCache, queryClient }, { key, schema, fetchDocument }) {
  const queryKey = [key];

  async function loadStoredDocument() {
    if (queryClient.getQueryData(queryKey) !== undefined) return;
    const storedDocument = await documentCache.read(key, schema);
    if (storedDocument !== null)
      queryClient.setQueryData(queryKey, storedDocument, { updatedAt: 0 });
  }

  async function queryFn() {
    await loadStoredDocument();
    const document = v.parse(v.nullable(schema), await fetchDocument());
    if (document === null) documentCache.removeWhere((storedKey) => storedKey === key);
    else documentCache.write(key, document);
    return document;
  }

  return { queryKey, queryFn, loadStoredDocument };
}

export function createSchoolListQuery(services) {
  return createDocumentQuery(services, {
    key: cacheKeys.schoolList,
    schema: schoolListSchema,
    fetchDocument: services.backend.fetchSchoolList,
  });
}

export function createSchoolQuery(services, schoolId) {
  return createDocumentQuery(services, {
    key: cacheKeys.forSchool(schoolId),
    schema: schoolSchema,
    fetchDocument: () => services.backend.fetchSchool(schoolId),
  });
}

export function createDepartmentsQuery(services, schoolId) {
  return createDocumentQuery(services, {
    key: cacheKeys.forDepartments(schoolId),
    schema: departmentListSchema,
    fetchDocument: () => services.backend.fetchDepartments(schoolId),
  });
}

export function createCourseQuery(services, courseId) {
  return createDocumentQuery(services, {
    key: cacheKeys.forCourse(courseId),
    schema: courseSchema,
    fetchDocument: () => services.backend.fetchCourse(courseId),
  });
}
