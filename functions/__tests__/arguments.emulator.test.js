import { randomUUID } from 'node:crypto';

import { createTestServer, setUpTestFirestore } from '../../testing/server/testServer.js';

const server = createTestServer(setUpTestFirestore('demo-arguments'));
const FUNCTION_NAMES = Object.keys(server.functions);

function createRefusal(field) {
  return { code: 'invalid-argument', message: expect.stringMatching(`^${field} (must|is) `) };
}

describe.each(FUNCTION_NAMES)('%s', (name) => {
  test.each([
    ['data', null],
    ['installId', {}],
    ['installId', { installId: 7 }],
    ['installId', { installId: 'installs/other' }],
  ])('names %s when given %j', async (field, data) => {
    await expect(server.call(name, data)).rejects.toMatchObject(createRefusal(field));
  });

  test('does not quote a refused installId', async () => {
    const call = server.call(name, { installId: `${randomUUID()} ` });

    await expect(call).rejects.toHaveProperty('message', 'installId must be a UUID');
  });
});

test.each([
  ['schoolId', 'empty', ''],
  ['schoolId', 'a path', 'lakemont-state/courses/1'],
  ['schoolId', 'a reserved document id', '__name__'],
  ['schoolId', 'too long', 'a'.repeat(129)],
  ['query', 'not a string', ['math']],
  ['query', 'one character after trimming', ' m  '],
  ['query', '101 characters', 'a'.repeat(101)],
  ['query', 'padded with a megabyte of spaces', `math${' '.repeat(1_000_000)}`],
  ['requestId', 'too long', 'a'.repeat(129)],
  ['purchaserId', 'not a string', {}],
])('searchCourses refuses a %s that is %s', async (field, _, value) => {
  const search = server.createInstall().search({ [field]: value });

  await expect(search).rejects.toMatchObject(createRefusal(field));
});

test.each([
  ['a query of 2 characters', { query: 'cs' }],
  ['a query of 100 characters', { query: 'a'.repeat(100) }],
  ['punctuation and other scripts', { query: '(.*/数学\\' }],
  ['null for optional arguments', { purchaserId: null, requestId: null }],
])('searchCourses accepts %s', async (_, data) => {
  expect((await server.createInstall().search(data)).status).toBe('ok');
});

test.each([
  ['receipt', 'not an object', 'token'],
  ['receipt.store', 'missing', { token: 'token' }],
  ['receipt.token', 'too long', { store: 'fake', token: 'a'.repeat(16_001) }],
])('syncEntitlement refuses a %s that is %s', async (field, _, receipt) => {
  await expect(server.createInstall().sync(receipt)).rejects.toMatchObject(createRefusal(field));
});

test.each(['app_store', 'constructor'])('syncEntitlement has no verifier for %s', async (store) => {
  const sync = server.createInstall().sync({ store, token: 'token' });

  await expect(sync).rejects.toMatchObject({ code: 'permission-denied' });
});
