import { countGraded } from '@gradeline/domain/gradeCounts';

import { buildCatalog } from './catalog/buildCatalog.js';
import { deriveCourseId } from './catalog/ids.js';
import { measureFolding } from './catalog/measureFolding.js';
import { sumBy } from './collections.js';
import { loadProfile } from './profiles/index.js';
import { readRecords } from './records/readRecords.js';
import { findSharedFactors } from './records/suspectCounts.js';
import { getCourseKey } from './sections.js';
import { addContentHash, planChanges } from './store/planChanges.js';
import { EMPTY_STORED_SCHOOL, readStoredSchool } from './store/readStoredSchool.js';
import { replaceTerms } from './store/replaceTerms.js';
import { decodeSectionShards } from './store/sectionShards.js';
import { writeSchool } from './store/writeSchool.js';

function createCourseIdGetter(stored, schoolId) {
  const storedIds = new Map(stored.courses.map((course) => [getCourseKey(course), course.id]));
  return (courseKey) =>
    storedIds.get(courseKey) ?? deriveCourseId(stored.courseIdKey, schoolId, courseKey);
}

function buildSummary({ records, sections, catalog, courseChanges }) {
  const folding = measureFolding(catalog.courses);
  return {
    ...records.statistics,
    termLabels: records.termLabels,
    ...folding,
    withheldCount: sumBy(sections, countGraded) - folding.gradedCount,
    sharedFactors: findSharedFactors(records.sections),
    addedCourseCount: courseChanges.added.length,
    changedCourseCount: courseChanges.changed.length,
    removedCourseCount: courseChanges.removed.length,
  };
}

/**
 * Imports the files in recordsDirectory and returns `{ catalog, summary }`.
 * Throws an ImportError, before any write, when the input is refused.
 *
 * profile is a built-in profile id or a file path; the default is school.json in recordsDirectory.
 * With firestore null the catalog holds only these files. With isDryRun, firestore is only read.
 * onProgress receives `{ stage, completed, total }`.
 */
export async function importSchool({
  recordsDirectory,
  profile: profileIdOrPath,
  firestore = null,
  isDryRun = false,
  allowShrink = false,
  onProgress = () => {},
}) {
  const profile = await loadProfile(profileIdOrPath, recordsDirectory);
  const records = await readRecords(recordsDirectory, profile, onProgress);

  if (firestore) onProgress({ stage: 'Reading stored records', completed: 0, total: 1 });
  const stored = firestore ? await readStoredSchool(firestore, profile.id) : EMPTY_STORED_SCHOOL;
  const sections = replaceTerms(decodeSectionShards(stored.sectionShards), records, {
    allowShrink,
  });

  onProgress({ stage: 'Building courses', completed: 0, total: 1 });
  const { catalog, instructors } = buildCatalog({
    profile,
    sections,
    storedInstructors: stored.instructors,
    getCourseId: createCourseIdGetter(stored, profile.id),
  });

  let courseChanges = { added: catalog.courses, changed: [], removed: [] };
  if (firestore) {
    catalog.courses = catalog.courses.map(addContentHash);
    const changes = planChanges({ stored, records, catalog, instructors });
    courseChanges = changes.courses;
    if (!isDryRun) {
      catalog.school = await writeSchool({ firestore, stored, catalog, changes, onProgress });
    }
  }
  return { catalog, summary: buildSummary({ records, sections, catalog, courseChanges }) };
}
