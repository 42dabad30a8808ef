import { randomBytes } from 'node:crypto';

/** The state of an import that has no database. Its fixed key makes the output reproducible. */
export const EMPTY_STORED_SCHOOL = {
  courseIdKey: 'dry-run',
  isNew: true,
  school: null,
  popularSubjects: null,
  sectionShards: [],
  instructors: [],
  courses: [],
};

async function readDocument(firestore, path) {
  const snapshot = await firestore.doc(path).get();
  return snapshot.data() ?? null;
}

async function readQuery(query) {
  const snapshot = await query.get();
  return snapshot.docs.map((document) => document.data());
}

/** Reads the system of record, and of each course only what is needed to detect a change. */
export async function readStoredSchool(firestore, schoolId) {
  const querySchool = (name) => firestore.collection(name).where('schoolId', '==', schoolId);
  const [importState, school, popularSubjects, sectionShards, instructors, courses] =
    await Promise.all([
      readDocument(firestore, `importState/${schoolId}`),
      readDocument(firestore, `schools/${schoolId}`),
      readDocument(firestore, `popularSubjects/${schoolId}`),
      readQuery(querySchool('sections')),
      readQuery(querySchool('instructors')),
      readQuery(querySchool('courses').select('id', 'dept', 'number', 'contentHash')),
    ]);
  return {
    courseIdKey: importState?.courseIdKey ?? randomBytes(32).toString('hex'),
    isNew: importState === null,
    school,
    popularSubjects,
    sectionShards,
    instructors,
    courses,
  };
}
