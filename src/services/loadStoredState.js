import { loadAccount } from '../stores/accountStore.js';
import { loadCourseLists } from '../stores/courseListStore.js';
import { loadPreferences, usePreferencesStore } from '../stores/preferencesStore.js';
import { loadSearchHistory } from '../stores/searchHistoryStore.js';

import { createDepartmentsQuery, createSchoolQuery } from './documentQueries.js';

/** Loads all that the first screen shows from the device, with no network request. */
export async function loadStoredState(services) {
  await Promise.all([loadPreferences(), loadAccount(), loadSearchHistory(), loadCourseLists()]);
  const { lastSchoolId } = usePreferencesStore.getState();
  if (lastSchoolId === null) return;
  await Promise.all([
    createSchoolQuery(services, lastSchoolId).loadStoredDocument(),
    createDepartmentsQuery(services, lastSchoolId).loadStoredDocument(),
  ]);
}
