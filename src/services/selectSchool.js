import { cacheKeys } from '../storage/cacheKeys.js';
import { storeLastSchoolId } from '../stores/preferencesStore.js';

import { createSchoolQuery } from './documentQueries.js';

/** Makes a school from the list the current one. Resolves to whether the choice was stored. */
export function selectSchool(services, school) {
  services.queryClient.setQueryData(createSchoolQuery(services, school.id).queryKey, school);
  services.documentCache.write(cacheKeys.forSchool(school.id), school);
  return storeLastSchoolId(school.id);
}
