import { sendRequest } from './sendRequest.js';

/** The app's server API. A fetch resolves to null when its document does not exist. */
export function createBackend({ transport, getInstallId }) {
  function getDocument(collectionName, documentId) {
    return sendRequest(`get ${collectionName}/${documentId}`, () =>
      transport.getDocument(collectionName, documentId),
    );
  }

  function callFunction(functionName, data = {}) {
    return sendRequest(functionName, async () =>
      transport.callFunction(functionName, { ...data, installId: await getInstallId() }),
    );
  }

  return {
    fetchSchoolList: () => sendRequest('list schools', () => transport.listDocuments('schools')),
    fetchSchool: (schoolId) => getDocument('schools', schoolId),
    fetchDepartments: async (schoolId) =>
      (await getDocument('popularSubjects', schoolId))?.departments ?? null,
    fetchCourse: (courseId) => getDocument('courses', courseId),
    searchCourses: ({ schoolId, query, requestId }) =>
      callFunction('searchCourses', { schoolId, query, requestId }),
    getQuota: () => callFunction('getQuota'),
    syncEntitlement: (receipt) => callFunction('syncEntitlement', { receipt }),
    requestDeletion: () => callFunction('requestDeletion'),
  };
}
