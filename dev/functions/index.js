import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { installArguments } from '../../functions/callables/argumentSchemas.js';
import { createCallable } from '../../functions/callables/createCallable.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { createCourseSearch } from '../../functions/search/courseSearch.js';

import { deleteSearchUsage } from './deleteSearchUsage.js';
import { runBareTransaction } from './runBareTransaction.js';
import { verifyFakeReceipt } from './verifyFakeReceipt.js';

const firestore = getFirestore(initializeApp());

export const { searchCourses, getQuota, syncEntitlement, requestDeletion } = createFunctions({
  firestore,
  searchSchool: createCourseSearch({ firestore }),
  verifiers: { fake: verifyFakeReceipt },
});

const context = { firestore, getNow: Date.now, logger };

export const resetFreeSearches = createCallable(context, installArguments, deleteSearchUsage);

export const bareTransaction = onCall(({ data }) => runBareTransaction(firestore, data.id));
