import { filterProfessors, sortProfessors } from '@gradeline/domain/professors';
import { useMemo, useState } from 'react';

const LONG_LIST_LENGTH = 12;

/** Sorts `professors`, and filters them by name when the list is long. */
export function useProfessorList(professors) {
  const [sortOrder, setSortOrder] = useState('recent');
  const [typedText, setFilterText] = useState('');
  const isFilterable = professors.length > LONG_LIST_LENGTH;
  const filterText = isFilterable ? typedText : '';
  const rows = useMemo(
    () => sortProfessors(filterProfessors(professors, filterText), sortOrder),
    [professors, filterText, sortOrder],
  );
  const isFiltered = filterText.trim() !== '';
  return { rows, sortOrder, setSortOrder, isFilterable, isFiltered, filterText, setFilterText };
}
