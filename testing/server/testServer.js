import { randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';

import { verifyFakeReceipt } from '../../dev/functions/verifyFakeReceipt.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { clearEmulatorFirestore, createEmulatorFirestore } from '../emulatorFirestore.js';

export const START_TIME = Date.UTC(2027, 0, 10, 12);
export const NO_ENTITLEMENT = { active: false, plan: null, expiresAt: null };
export const MATCHES = { results: [{ id: 'course-1' }], matchCount: 1, suggestions: [] };
export const UNMATCHED_QUERY = 'zzz 999';
export const UNKNOWN_SCHOOL_ID = 'unknown-school';

async function searchStubSchool(schoolId, query) {
  if (schoolId === UNKNOWN_SCHOOL_ID) return null;
  if (query === UNMATCHED_QUERY) return { results: [], matchCount: 0, suggestions: ['math 140'] };
  return MATCHES;
}

/** Returns a Firestore client for projectId, whose data is deleted after the file's tests. */
export function setUpTestFirestore(projectId) {
  const firestore = createEmulatorFirestore(projectId);
  afterAll(async () => {
    await firestore.terminate();
    await clearEmulatorFirestore(projectId);
  });
  return firestore;
}

export function createTestLogger() {
  return { warn: jest.fn(), error: jest.fn() };
}

/**
 * Runs the callables in this process, with a clock that the test sets, a stub search and the fake
 * store. options override the arguments of createFunctions.
 */
export function createTestServer(firestore, options = {}) {
  const clock = { now: START_TIME };
  const logger = createTestLogger();
  const searchSchool = jest.fn(searchStubSchool);
  const verify = jest.fn(verifyFakeReceipt);
  const functions = createFunctions({
    firestore,
    searchSchool,
    verifiers: { fake: verify },
    deadlineMs: 50_000,
    getNow: () => clock.now,
    logger,
    ...options,
  });

  function call(name, data) {
    return functions[name].run({ data });
  }

  function createInstall() {
    const installId = randomUUID();
    const searchDefaults = { installId, schoolId: 'lakemont-state', query: 'math 140' };
    return {
      installId,
      search: (data) => call('searchCourses', { ...searchDefaults, ...data }),
      getQuota: (data) => call('getQuota', { installId, ...data }),
      sync: (receipt) => call('syncEntitlement', { installId, receipt }),
      requestDeletion: () => call('requestDeletion', { installId }),
      async readDocuments(collectionId) {
        const query = firestore.collection(collectionId).where('installId', '==', installId);
        return (await query.get()).docs.map((snapshot) => snapshot.data());
      },
    };
  }

  return { clock, logger, searchSchool, verify, functions, call, createInstall };
}
