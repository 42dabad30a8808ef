import { createFakeBilling } from '../dev/fakeBilling.js';

import { createCourse, createDepartment, createSchool } from './fixtures.js';

export const FREE_STATUS = {
  used: 0,
  nextResetAt: null,
  entitlement: { active: false, plan: null, expiresAt: null },
};

export function createSearchResponse(results, overrides = {}) {
  return {
    ...FREE_STATUS,
    status: 'ok',
    results,
    matchCount: results.length,
    suggestions: [],
    ...overrides,
  };
}

/**
 * Returns the argument of createAppServices with in-memory stand-ins. A test may change
 * `documents`, and the mock functions in `functions` and `transport`, at any time.
 */
export function createTestPlatform({
  schools = [createSchool()],
  departments = [createDepartment()],
  courses = [createCourse()],
  ...overrides
} = {}) {
  const documents = {
    schools: new Map(schools.map((school) => [school.id, school])),
    popularSubjects: new Map(schools.map((school) => [school.id, { departments }])),
    courses: new Map(courses.map((course) => [course.id, course])),
  };
  const functions = {
    getQuota: jest.fn(async () => FREE_STATUS),
    searchCourses: jest.fn(async () => createSearchResponse(courses, { used: 1 })),
    syncEntitlement: jest.fn(async () => FREE_STATUS),
    requestDeletion: jest.fn(async () => ({ requestedAt: Date.now() })),
  };
  const secrets = new Map();
  return {
    documents,
    functions,
    transport: {
      getDocument: jest.fn(async (collectionName, id) => documents[collectionName].get(id) ?? null),
      listDocuments: jest.fn(async (collectionName) => [...documents[collectionName].values()]),
      callFunction: (functionName, data) => functions[functionName](data),
    },
    billing: createFakeBilling(),
    secureStore: {
      getItemAsync: async (key) => secrets.get(key) ?? null,
      setItemAsync: async (key, value) => secrets.set(key, value),
    },
    share: jest.fn(async () => {}),
    ...overrides,
  };
}
