import { useSchool } from '../navigation/SchoolContext.js';
import { useSearchHistoryStore } from '../stores/searchHistoryStore.js';

/** Returns the current school's recent searches, newest first. */
export function useRecentSearches() {
  const { id: schoolId } = useSchool();
  return useSearchHistoryStore((state) => state.recentSearches).filter(
    (search) => search.schoolId === schoolId,
  );
}
