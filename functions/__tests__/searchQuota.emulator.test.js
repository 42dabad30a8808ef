import { DAY_MS } from '@gradeline/domain/quota';

import { seedSearchUsage } from '../../testing/seedSearchUsage.js';
import { createFakeReceipt } from '../../testing/server/createFakeReceipt.js';
import {
  createTestServer,
  MATCHES,
  NO_ENTITLEMENT,
  setUpTestFirestore,
  START_TIME,
  UNKNOWN_SCHOOL_ID,
  UNMATCHED_QUERY,
} from '../../testing/server/testServer.js';

const firestore = setUpTestFirestore('demo-search-quota');
const RESET_TIME = START_TIME + 30 * DAY_MS;
let server;
let install;

beforeEach(() => {
  server = createTestServer(firestore);
  install = server.createInstall();
});

function seedSearches(searchCount, { installId } = install) {
  return seedSearchUsage(firestore, installId, Array(searchCount).fill(START_TIME));
}

async function getUsedCount() {
  return (await install.getQuota()).used;
}

describe('counting', () => {
  test('a new install has used nothing', async () => {
    expect(await install.getQuota()).toEqual({
      used: 0,
      nextResetAt: null,
      entitlement: NO_ENTITLEMENT,
    });
  });

  test('a search with results returns them and counts once', async () => {
    expect(await install.search()).toEqual({
      status: 'ok',
      ...MATCHES,
      used: 1,
      nextResetAt: RESET_TIME,
      entitlement: NO_ENTITLEMENT,
    });
    expect(await getUsedCount()).toBe(1);
  });

  test('a usage row records the search and expires when it stops counting', async () => {
    await install.search({ query: '  math   140 ' });

    const [row] = await install.readDocuments('searchUsage');
    expect(row).toMatchObject({ schoolId: 'lakemont-state', query: 'math 140', resultCount: 1 });
    expect(row.searchedAt.toMillis()).toBe(START_TIME);
    expect(row.expiresAt.toMillis()).toBe(RESET_TIME);
  });

  test('a search with no results returns suggestions and writes nothing', async () => {
    const response = await install.search({ query: UNMATCHED_QUERY });

    expect(response).toMatchObject({ status: 'ok', suggestions: ['math 140'], used: 0 });
    expect(await install.readDocuments('searchUsage')).toEqual([]);
    expect(await install.readDocuments('installs')).toEqual([]);
  });

  test('a search at the limit is refused with no results', async () => {
    await seedSearches(3);

    expect(await install.search()).toEqual({
      status: 'quota_exhausted',
      results: [],
      matchCount: 0,
      suggestions: [],
      used: 3,
      nextResetAt: RESET_TIME,
      entitlement: NO_ENTITLEMENT,
    });
    expect(await getUsedCount()).toBe(3);
  });

  test('a search with no results is not refused at the limit', async () => {
    await seedSearches(3);

    expect(await install.search({ query: UNMATCHED_QUERY })).toMatchObject({ status: 'ok' });
  });

  test('another install keeps its own quota', async () => {
    await seedSearches(3);

    expect(await server.createInstall().search()).toMatchObject({ status: 'ok', used: 1 });
  });

  test('a subscriber is neither limited nor counted', async () => {
    await seedSearches(3);
    await install.sync(createFakeReceipt({ expiresAt: RESET_TIME }));

    const response = await install.search();

    expect(response).toMatchObject({ status: 'ok', ...MATCHES, entitlement: { active: true } });
    expect(await install.readDocuments('searchUsage')).toHaveLength(3);
  });
});

describe('rolling window', () => {
  test('searches 31, 10 and 5 days ago leave one, with a reset in 20 days', async () => {
    const searchTimes = [31, 10, 5].map((dayCount) => START_TIME - dayCount * DAY_MS);
    await seedSearchUsage(firestore, install.installId, searchTimes);

    const quota = await install.getQuota();

    expect(quota).toMatchObject({ used: 2, nextResetAt: START_TIME + 20 * DAY_MS });
  });

  test.each([
    ['1 ms before 30 days', RESET_TIME - 1, 'quota_exhausted'],
    ['at exactly 30 days', RESET_TIME, 'ok'],
  ])('a fourth search %s', async (_, now, expectedStatus) => {
    await seedSearches(3);
    server.clock.now = now;

    expect((await install.search()).status).toBe(expectedStatus);
  });
});

describe('failures', () => {
  test('an unknown school is not found and counts nothing', async () => {
    const search = install.search({ schoolId: UNKNOWN_SCHOOL_ID });

    await expect(search).rejects.toMatchObject({ code: 'not-found' });
    expect(await getUsedCount()).toBe(0);
  });

  test('a search that throws counts nothing', async () => {
    server.searchSchool.mockRejectedValue(new Error('index is unreadable'));

    await expect(install.search()).rejects.toMatchObject({ code: 'internal' });
    expect(await getUsedCount()).toBe(0);
  });

  test('a search that finds results after its deadline counts nothing', async () => {
    server.searchSchool.mockImplementation(async () => {
      server.clock.now += 50_000;
      return MATCHES;
    });

    await expect(install.search()).rejects.toMatchObject({ code: 'deadline-exceeded' });
    expect(await getUsedCount()).toBe(0);
  });

  test('a search that never finishes fails at its deadline', async () => {
    server = createTestServer(firestore, { deadlineMs: 20 });
    server.searchSchool.mockReturnValue(new Promise(() => {}));

    const search = server.createInstall().search();

    await expect(search).rejects.toMatchObject({ code: 'deadline-exceeded' });
  });

  test('the log of a failure omits the installId', async () => {
    server.searchSchool.mockRejectedValue(new Error(`contention on installs/${install.installId}`));

    await expect(install.search()).rejects.toThrow('INTERNAL');

    const [[message]] = server.logger.error.mock.calls;
    expect(message).toContain('searchCourses failed: Error: contention on installs/<installId>');
    expect(message).not.toContain(install.installId);
  });
});

describe('a repeated requestId', () => {
  const request = { requestId: 'request-1' };

  beforeEach(async () => {
    await seedSearches(2);
    await install.search(request);
  });

  test('returns its results free, even at the limit', async () => {
    expect(await install.search(request)).toMatchObject({ status: 'ok', ...MATCHES, used: 3 });
    expect(await getUsedCount()).toBe(3);
  });

  test.each([
    ['query', { query: 'chem 1211' }],
    ['school', { schoolId: 'alder-bay' }],
  ])('is not free for another %s', async (_, change) => {
    expect((await install.search({ ...request, ...change })).status).toBe('quota_exhausted');
  });

  test('is not free after a day', async () => {
    server.clock.now += DAY_MS;

    expect((await install.search(request)).status).toBe('quota_exhausted');
  });

  test('is still free only for its own query after the text was erased', async () => {
    await install.requestDeletion();

    expect((await install.search(request)).status).toBe('ok');
    expect((await install.search({ ...request, query: 'chem' })).status).toBe('quota_exhausted');
  });
});

test('the same query counts again without a requestId', async () => {
  await install.search();

  expect((await install.search()).used).toBe(2);
});

describe('installs of one purchaser', () => {
  const createExpiredReceipt = (purchaserId) =>
    createFakeReceipt({ purchaserId, expiresAt: START_TIME - 1 });

  test('usage survives a reinstall', async () => {
    await seedSearches(3);
    await install.sync(createExpiredReceipt(install.installId));
    const reinstall = server.createInstall();

    expect((await reinstall.sync(createExpiredReceipt(install.installId))).used).toBe(3);
    expect((await reinstall.search()).status).toBe('quota_exhausted');
  });

  test('a search on one counts on the other', async () => {
    const otherInstall = server.createInstall();
    await install.sync(createExpiredReceipt(install.installId));
    await otherInstall.sync(createExpiredReceipt(install.installId));

    await otherInstall.search();

    expect(await getUsedCount()).toBe(1);
  });

  test('a purchaserId argument links nothing', async () => {
    await seedSearches(3);
    await install.sync(createExpiredReceipt('buyer'));

    const response = await server.createInstall().search({ purchaserId: 'fake:buyer' });

    expect(response).toMatchObject({ status: 'ok', used: 1 });
  });

  test('a purchaserId argument does not override the stored link', async () => {
    const reinstall = server.createInstall();
    await seedSearches(3);
    await install.sync(createExpiredReceipt(install.installId));
    await reinstall.sync(createExpiredReceipt(install.installId));

    expect((await reinstall.getQuota({ purchaserId: 'someone-else' })).used).toBe(3);
  });

  test('an install counts its own searches when more than 30 others were linked later', async () => {
    await seedSearches(2);
    await install.sync(createExpiredReceipt('frequent'));
    const link = { purchaserId: 'fake:frequent', linkedAt: new Date(START_TIME + 1) };
    const batch = firestore.batch();
    for (let index = 0; index < 31; index += 1) {
      batch.create(firestore.collection('installs').doc(), link);
    }
    await batch.commit();

    expect(await getUsedCount()).toBe(2);
  });
});
