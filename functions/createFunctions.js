import * as cloudLogger from 'firebase-functions/logger';

import * as schemas from './callables/argumentSchemas.js';
import { createCallable } from './callables/createCallable.js';
import { getQuota } from './callables/getQuota.js';
import { requestDeletion } from './callables/requestDeletion.js';
import { searchCourses } from './callables/searchCourses.js';
import { syncEntitlement } from './callables/syncEntitlement.js';

// The app times out after 10 s. The rest is left for the commit and the network.
const DEFAULT_DEADLINE_MS = 8_000;

/**
 * Returns the four callable functions. Each handler receives the resolved options as its context.
 *
 * - searchSchool: the result of createCourseSearch.
 * - verifiers: a receipt verifier (see receipts/verifyReceipt.js) for each accepted store.
 * - secrets: the secret parameters that the verifiers read.
 * - deadlineMs: how long after its start a search may still be counted. Store calls end within it.
 */
export function createFunctions({
  firestore,
  searchSchool,
  verifiers,
  secrets = [],
  deadlineMs = DEFAULT_DEADLINE_MS,
  getNow = Date.now,
  logger = cloudLogger,
}) {
  const context = { firestore, searchSchool, verifiers, deadlineMs, getNow, logger };

  return {
    searchCourses: createCallable(context, schemas.searchArguments, searchCourses, { secrets }),
    getQuota: createCallable(context, schemas.quotaArguments, getQuota, { secrets }),
    syncEntitlement: createCallable(context, schemas.syncArguments, syncEntitlement, { secrets }),
    requestDeletion: createCallable(context, schemas.installArguments, requestDeletion),
  };
}
