import { jest } from '@jest/globals';
import { WriteBatch } from 'firebase-admin/firestore';

import { readSearchIndex } from '../../functions/search/searchIndexStore.js';
import {
  clearEmulatorFirestore,
  createEmulatorFirestore,
} from '../../testing/emulatorFirestore.js';

import { getProblems, importRows, SCHOOL } from './support/recordsFixtures.js';

const PROJECT_ID = 'demo-importer';
const COLLECTIONS = [
  'courses',
  'importState',
  'instructors',
  'popularSubjects',
  'schools',
  'searchIndexes',
  'sections',
];
const SPRING = { term: 'Spring', year: 2025 };
const firestore = createEmulatorFirestore(PROJECT_ID);

function loadRows(rows, options) {
  return importRows(rows, { firestore, ...options });
}

/** Returns getValue(snapshot) for every document, by path. */
async function readDatabase(getValue = (snapshot) => snapshot.data()) {
  const results = await Promise.all(COLLECTIONS.map((name) => firestore.collection(name).get()));
  const snapshots = results.flatMap((result) => result.docs);
  return Object.fromEntries(snapshots.map((snapshot) => [snapshot.ref.path, getValue(snapshot)]));
}

function readUpdateTimes() {
  return readDatabase((snapshot) => snapshot.updateTime.valueOf());
}

beforeEach(() => clearEmulatorFirestore(PROJECT_ID));
afterEach(() => jest.restoreAllMocks());
afterAll(() => firestore.terminate());

test('stores the catalog that it returns', async () => {
  const { catalog } = await loadRows([{ a: 10 }]);

  const database = await readDatabase();
  expect(database[`schools/${SCHOOL.id}`]).toEqual(catalog.school);
  expect(database[`popularSubjects/${SCHOOL.id}`].departments).toEqual(catalog.departments);
  expect(database[`courses/${catalog.courses[0].id}`]).toEqual(catalog.courses[0]);
});

test('replaces the terms that it contains and keeps the others', async () => {
  await loadRows([{ a: 10 }, { ...SPRING, b: 10 }]);

  const { courses, summary } = await loadRows([{ ...SPRING, c: 9 }]);

  expect(courses['ART 101']).toMatchObject({ a: 10, b: 0, c: 9 });
  expect(summary).toMatchObject({ addedCourseCount: 0, changedCourseCount: 1 });
});

test('folds a stored small section together with a new one', async () => {
  await loadRows([{ a: 3 }, { number: '202', a: 10 }]);

  const { courses } = await loadRows([{ ...SPRING, b: 2 }]);

  expect(courses['ART 101'].gradeGroups).toMatchObject([{ term: null, a: 3, b: 2 }]);
});

test('drops the surplus shards of a term that became smaller', async () => {
  await loadRows(Array.from({ length: 301 }, () => ({ a: 1 })));
  await loadRows(Array.from({ length: 299 }, () => ({ a: 1 })));

  const { courses } = await loadRows([{ ...SPRING, b: 5 }]);

  expect(courses['ART 101']).toMatchObject({ a: 299, b: 5 });
});

test('does not write to other schools', async () => {
  await loadRows([{ a: 10 }], { school: { id: 'other-school' } });
  const updateTimes = await readUpdateTimes();

  await loadRows([{ b: 5 }]);

  expect(await readUpdateTimes()).toMatchObject(updateTimes);
});

test('sends no write for an unchanged import, whatever the row order', async () => {
  const rows = [{ a: 10 }, { number: '202', b: 7, gpa: 3.1 }, { ...SPRING, c: 2 }];
  await loadRows(rows);
  const commit = jest.spyOn(WriteBatch.prototype, 'commit');

  await loadRows(rows.toReversed());

  expect(commit).not.toHaveBeenCalled();
});

test('reports the changes of a dry run without making them', async () => {
  await loadRows([{ a: 10 }]);
  const updateTimes = await readUpdateTimes();

  const { summary } = await loadRows([{ number: '202', a: 10 }], { isDryRun: true });

  expect(summary).toMatchObject({ addedCourseCount: 1, removedCourseCount: 1 });
  expect(await readUpdateTimes()).toEqual(updateTimes);
});

test('writes nothing when a row is invalid', async () => {
  await getProblems(loadRows([{ a: 10 }, { a: '3.21 30' }]));

  expect(await readDatabase()).toEqual({});
});

test('writes nothing when a course would exceed the document limit', async () => {
  const rows = Array.from({ length: 3000 }, (_, index) => ({
    instructor: `${'Vale'.repeat(40)}${index}, Ines`,
    a: 5,
  }));

  const problems = await getProblems(loadRows(rows));

  expect(problems).toEqual([expect.stringMatching(/^Course ART 101 needs .* the limit is/)]);
  expect(await readDatabase()).toEqual({});
});

describe('a shrinking term', () => {
  beforeEach(() => loadRows([{ a: 100 }]));

  test('is accepted at 20%', async () => {
    expect((await loadRows([{ a: 80 }])).courses['ART 101'].a).toBe(80);
  });

  test('is refused past 20%, with nothing written', async () => {
    const updateTimes = await readUpdateTimes();

    const problems = await getProblems(loadRows([{ a: 79 }]));

    expect(problems).toEqual([expect.stringMatching(/Fall 2024 .* 100 to 79 .*--allow-shrink/)]);
    expect(await readUpdateTimes()).toEqual(updateTimes);
  });

  test('is accepted past 20% with allowShrink', async () => {
    expect((await loadRows([{ a: 10 }], { allowShrink: true })).courses['ART 101'].a).toBe(10);
  });
});

describe('ids', () => {
  test('a course that is removed and added again has the same id', async () => {
    const first = await loadRows([{ a: 10 }]);
    const { id } = first.courses['ART 101'];
    await loadRows([{ number: '202', a: 10 }]);
    expect(await readDatabase()).not.toHaveProperty([`courses/${id}`]);

    const { courses } = await loadRows([{ a: 10 }]);

    expect(courses['ART 101'].id).toBe(id);
  });

  test('a course id cannot be computed without the database', async () => {
    const first = await loadRows([{ a: 10 }]);
    await clearEmulatorFirestore(PROJECT_ID);

    const second = await loadRows([{ a: 10 }]);

    expect(second.courses['ART 101'].id).not.toBe(first.courses['ART 101'].id);
  });

  test('an instructor keeps the id when a later term spells the name in full', async () => {
    const first = await loadRows([{ a: 10 }]);

    const { courses } = await loadRows([{ ...SPRING, instructor: 'Tarn, Weilun Kai', a: 10 }]);

    expect(courses['ART 101'].instructors).toEqual([
      { id: first.courses['ART 101'].instructors[0].id, displayName: 'Tarn, Weilun Kai' },
    ]);
  });
});

describe('an import that is interrupted after each of its writes', () => {
  const oldRows = [{ a: 10 }, { number: '202', b: 10 }];
  const newRows = [
    { a: 12 },
    { number: '303', b: 9 },
    { ...SPRING, instructor: 'Vale, Ines', c: 6 },
  ];
  const originalCommit = WriteBatch.prototype.commit;

  /** Lets the import make one commit. Returns false when that was its last one. */
  async function interruptImport() {
    let commitCount = 0;
    // Every write of the SDK, a single document's included, goes through this method.
    jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(function commitOrFail() {
      commitCount += 1;
      return commitCount > 1 ? Promise.reject(new Error('interrupted')) : originalCommit.call(this);
    });
    const error = await loadRows(newRows).then(
      () => null,
      (reason) => reason,
    );
    jest.restoreAllMocks();
    if (error) expect(error.message).toBe('interrupted');
    return error !== null;
  }

  async function restoreDatabase(database) {
    await clearEmulatorFirestore(PROJECT_ID);
    const batch = firestore.batch();
    for (const [path, data] of Object.entries(database)) batch.set(firestore.doc(path), data);
    await batch.commit();
  }

  async function expectSearchableCoursesToExist(knownIds) {
    const database = await readDatabase();
    const school = database[`schools/${SCHOOL.id}`];
    if (!school) return;
    const indexText = (await readSearchIndex(firestore, SCHOOL.id, school.searchIndex)).join('');
    const indexedIds = knownIds.filter((id) => indexText.includes(id));
    expect(indexedIds).toHaveLength(school.courseCount);
    expect(indexedIds.filter((id) => !database[`courses/${id}`])).toEqual([]);
  }

  test.each([
    ['a first import', []],
    [
      'an update',
      ['courses', 'instructors', 'popularSubjects', 'schools', 'searchIndexes', 'sections'],
    ],
  ])('%s leaves the app working and is finished by reruns', async (_, keptCollections) => {
    const oldResult = await loadRows(oldRows);
    const initialDatabase = Object.fromEntries(
      Object.entries(await readDatabase()).filter(([path]) =>
        ['importState', ...keptCollections].includes(path.split('/')[0]),
      ),
    );
    await restoreDatabase(initialDatabase);
    const newResult = await loadRows(newRows);
    const expectedDatabase = await readDatabase();
    const courses = [...oldResult.catalog.courses, ...newResult.catalog.courses];
    const knownIds = [...new Set(courses.map((course) => course.id))];

    await restoreDatabase(initialDatabase);
    let interruptionCount = 0;
    while (await interruptImport()) {
      await expectSearchableCoursesToExist(knownIds);
      interruptionCount += 1;
      expect(interruptionCount).toBeLessThan(10);
    }

    expect(interruptionCount).toBeGreaterThanOrEqual(5);
    expect(await readDatabase()).toEqual(expectedDatabase);
  });
});
