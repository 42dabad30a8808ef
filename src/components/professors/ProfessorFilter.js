import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { SearchField } from '../common/SearchField.js';

const NO_MATCH_MESSAGE = 'No professor matches that name. Try the last name alone.';

/** The name filter of a useProfessorList result, with its empty state. */
export function ProfessorFilter({ list, ...fieldProps }) {
  const hasNoMatch = list.isFiltered && list.rows.length === 0;
  useAnnouncement(hasNoMatch ? NO_MATCH_MESSAGE : null);
  if (!list.isFilterable) return null;
  return (
    <>
      <SearchField
        label="Filter professors by name"
        placeholder="Filter by name"
        maxLength={100}
        value={list.filterText}
        onChangeText={list.setFilterText}
        {...fieldProps}
      />
      {hasNoMatch && (
        <Card>
          <AppText color="secondaryText" isCentered>
            {NO_MATCH_MESSAGE}
          </AppText>
        </Card>
      )}
    </>
  );
}
