import { randomUUID } from 'expo-crypto';

import { cacheKeys } from '../storage/cacheKeys.js';
import { searchResultsSchema, summarizeCourse } from '../storage/documentSchemas.js';
import { storeAccountStatus } from '../stores/accountStore.js';
import {
  addRecentSearch,
  addUnansweredSearch,
  findUnansweredSearch,
  removeUnansweredSearch,
} from '../stores/searchHistoryStore.js';

import { checkIsOffline } from './connectivity.js';
import { resyncEntitlement } from './entitlementSync.js';

const REFRESH_BATCH_SIZE = 20;

/**
 * @typedef SearchOutcome One of:
 * `{ status: 'found', resultSet }`, where resultSet matches searchResultsSchema;
 * `{ status: 'empty', suggestions }`;
 * `{ status: 'blocked' }`, when the quota is exhausted;
 * `{ status: 'evicted' }`, when a reopened search has no stored results.
 */

function getResultsKey(school, query) {
  return cacheKeys.forSearch({ schoolId: school.id, query });
}

/** Until a response arrives, every attempt at a search sends one requestId, so it counts once. */
async function requestSearch(services, search) {
  const request = findUnansweredSearch(search) ?? { ...search, requestId: randomUUID() };
  await addUnansweredSearch(request);

  let response = await services.backend.searchCourses(request);
  if (response.status === 'quota_exhausted' && (await resyncEntitlement(services))) {
    response = await services.backend.searchCourses(request);
  }
  storeAccountStatus(response);
  removeUnansweredSearch(search);
  return response;
}

/** Resolves to the SearchOutcome of stored results. Never calls the server. */
export async function reopenSearch({ documentCache }, school, query) {
  const resultSet = await documentCache.read(getResultsKey(school, query), searchResultsSchema);
  return resultSet === null ? { status: 'evicted' } : { status: 'found', resultSet };
}

/**
 * Resolves to the SearchOutcome of a submitted query, which may use a free search.
 * Stored results serve instead when the server would return the same or cannot be reached.
 */
export async function runSearch(services, school, query) {
  const search = { schoolId: school.id, query };
  const catalogVersion = school.searchIndex.version;

  const storedOutcome = await reopenSearch(services, school, query);
  if (
    storedOutcome.status === 'found' &&
    (storedOutcome.resultSet.catalogVersion === catalogVersion || (await checkIsOffline()))
  ) {
    addRecentSearch(search);
    return storedOutcome;
  }

  const { status, results, matchCount, suggestions } = await requestSearch(services, search);
  if (status === 'quota_exhausted') return { status: 'blocked' };
  if (results.length === 0) return { status: 'empty', suggestions };

  const resultSet = { results, matchCount, catalogVersion };
  addRecentSearch(search);
  services.documentCache.write(getResultsKey(school, query), resultSet);
  return { status: 'found', resultSet };
}

async function fetchCourseSummaries(backend, courseIds) {
  const summaries = [];
  for (let index = 0; index < courseIds.length; index += REFRESH_BATCH_SIZE) {
    const courses = await Promise.all(
      courseIds.slice(index, index + REFRESH_BATCH_SIZE).map(backend.fetchCourse),
    );
    summaries.push(...courses.filter(Boolean).map(summarizeCourse));
  }
  return summaries;
}

/**
 * Returns react-query options that update a result set from before the school's latest import.
 * It reads the listed courses by id, because repeating the search would use a free search.
 */
export function createResultRefreshQuery({ backend, documentCache }, school, query, resultSet) {
  const key = getResultsKey(school, query);
  const catalogVersion = school.searchIndex.version;

  async function queryFn() {
    const results = await fetchCourseSummaries(
      backend,
      resultSet.results.map((course) => course.id),
    );
    const removedCount = resultSet.results.length - results.length;
    const refreshedSet = {
      results,
      matchCount: resultSet.matchCount - removedCount,
      catalogVersion,
    };
    if (results.length === 0) documentCache.removeWhere((storedKey) => storedKey === key);
    else documentCache.write(key, refreshedSet);
    return refreshedSet;
  }

  return {
    queryKey: [key, resultSet.catalogVersion, catalogVersion],
    queryFn,
    enabled: resultSet.catalogVersion !== catalogVersion,
    staleTime: Infinity,
  };
}
