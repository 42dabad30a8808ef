import {
  createDepartmentTypeAhead,
  listPopularDepartments,
} from '@gradeline/domain/directorySearch';
import { formatQuantity } from '@gradeline/domain/formatting';
import { MAXIMUM_QUERY_LENGTH, MINIMUM_QUERY_LENGTH } from '@gradeline/domain/searchQuery';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useDepartments } from '../../hooks/useDocuments.js';
import { useRecentSearches } from '../../hooks/useRecentSearches.js';
import { useTypeAhead } from '../../hooks/useTypeAhead.js';
import { Caption } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { CardList } from '../common/Card.js';
import { SectionHeading } from '../common/Headings.js';
import { ScreenScrollView } from '../common/Screen.js';
import { QuotaLine } from '../home/QuotaLine.js';

import { DepartmentRow } from './DepartmentRow.js';
import { RecentSearchList } from './RecentSearchList.js';

const MAXIMUM_DEPARTMENT_COUNT = 5;
const MAXIMUM_RECENT_SEARCH_COUNT = 4;

function SubmitAction({ query, department, onSubmit }) {
  const isTooLong = query.length > MAXIMUM_QUERY_LENGTH;
  const tooLongMessage = `That's too long. Use ${MAXIMUM_QUERY_LENGTH} characters or fewer.`;
  useAnnouncement(isTooLong ? tooLongMessage : null);

  if (query === '') return null;
  if (isTooLong) return <Caption color="dangerText">{tooLongMessage}</Caption>;
  if (query.length < MINIMUM_QUERY_LENGTH)
    return <Caption>Type at least {MINIMUM_QUERY_LENGTH} characters to search.</Caption>;
  const label = department
    ? `List ${formatQuantity(department.courseCount, 'course')} in ${department.name ?? department.dept}`
    : `Search for “${query}”`;
  return <Button label={label} onPress={onSubmit} />;
}

function useDepartmentSuggestions(query) {
  const { data: departments } = useDepartments();
  const matches = useTypeAhead(departments, createDepartmentTypeAhead, query);
  return (query === '' ? listPopularDepartments(matches) : matches).slice(
    0,
    MAXIMUM_DEPARTMENT_COUNT,
  );
}

/** What the Search screen shows while the student types. Only `onSubmit` can use a search. */
export function SearchSuggestions({ query, onSubmit, onSelectDepartment, onSelectRecentSearch }) {
  const suggestions = useDepartmentSuggestions(query);
  const typedDepartment = suggestions.find(
    ({ dept }) => dept.toLowerCase() === query.toLowerCase(),
  );
  const departments = suggestions.filter((department) => department !== typedDepartment);
  const recentSearches = useRecentSearches()
    .filter((search) => search.query.toLowerCase().includes(query.toLowerCase()))
    .slice(0, MAXIMUM_RECENT_SEARCH_COUNT);

  return (
    <ScreenScrollView>
      <QuotaLine />
      <SubmitAction query={query} department={typedDepartment} onSubmit={onSubmit} />
      <RecentSearchList searches={recentSearches} onSelect={onSelectRecentSearch} />
      {departments.length > 0 && (
        <>
          <SectionHeading title="Subjects" />
          <CardList>
            {departments.map((department) => (
              <DepartmentRow
                key={department.dept}
                department={department}
                onPress={onSelectDepartment}
              />
            ))}
          </CardList>
        </>
      )}
    </ScreenScrollView>
  );
}
