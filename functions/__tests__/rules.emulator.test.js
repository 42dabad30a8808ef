import { readFile } from 'node:fs/promises';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

const ALLOWED_OPERATIONS = {
  schools: ['get', 'list'],
  popularSubjects: ['get', 'list'],
  courses: ['get'],
  sections: [],
  instructors: [],
  searchIndexes: [],
  importState: [],
  searchUsage: [],
  entitlements: [],
  installs: [],
  deletionRequests: [],
  unknownCollection: [],
  'schools/owner/nested': [],
  'courses/owner/nested': [],
};

// The existing document is named after the signed-in caller, who still owns nothing.
const OPERATIONS = {
  get: (collection) => collection.doc('owner').get(),
  list: (collection) => collection.get(),
  create: (collection) => collection.doc('new').set({ installId: 'owner' }),
  update: (collection) => collection.doc('owner').update({ active: true }),
  delete: (collection) => collection.doc('owner').delete(),
};

// The SDK logs each denied write.
setLogLevel('silent');

const environment = await initializeTestEnvironment({
  projectId: 'demo-rules',
  firestore: { rules: await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8') },
});
const clients = {
  'an anonymous caller': environment.unauthenticatedContext().firestore(),
  'a signed-in caller': environment.authenticatedContext('owner', { admin: true }).firestore(),
};

beforeAll(() =>
  environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const batch = firestore.batch();
    for (const path of Object.keys(ALLOWED_OPERATIONS)) {
      batch.set(firestore.doc(`${path}/owner`), { installId: 'owner', schoolId: 'lakemont-state' });
    }
    await batch.commit();
  }),
);

afterAll(async () => {
  await environment.clearFirestore();
  await environment.cleanup();
});

describe.each(Object.entries(clients))('%s', (_, firestore) => {
  describe.each(Object.entries(ALLOWED_OPERATIONS))('in %s', (path, allowedOperations) => {
    for (const [operation, run] of Object.entries(OPERATIONS)) {
      const isAllowed = allowedOperations.includes(operation);
      const assertOutcome = isAllowed ? assertSucceeds : assertFails;

      test(`${isAllowed ? 'may' : 'may not'} ${operation}`, async () => {
        await assertOutcome(run(firestore.collection(path)));
      });
    }
  });

  test('may not query the courses of one school', async () => {
    const query = firestore.collection('courses').where('schoolId', '==', 'lakemont-state');

    await assertFails(query.limit(1).get());
  });

  test('may not list courses as a collection group', async () => {
    await assertFails(firestore.collectionGroup('courses').get());
  });
});
