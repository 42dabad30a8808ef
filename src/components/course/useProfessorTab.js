import { describeRemainder } from '@gradeline/domain/summaryText';
import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { useProfessorList } from '../../hooks/useProfessorList.js';
import { MINIMUM_SERIES_COUNT, useSeriesSelection } from '../../hooks/useSeriesSelection.js';
import { useSchool } from '../../navigation/SchoolContext.js';
import { CompareBar } from '../comparison/CompareBar.js';
import { NoProfessorsCard } from '../professors/NoProfessorsCard.js';
import { ProfessorFilter } from '../professors/ProfessorFilter.js';
import { ProfessorRow } from '../professors/ProfessorRow.js';
import { ProfessorToolbar } from '../professors/ProfessorToolbar.js';

/** Returns the professor tab's parts of CourseContent's list. */
export function useProfessorTab({ course, range, view, onFocusFilter, onShowTerms }) {
  const navigation = useNavigation();
  const school = useSchool();
  const { height: windowHeight } = useWindowDimensions();
  const { professors, remainder, summary } = view;
  const list = useProfessorList(professors);
  const selection = useSeriesSelection(professors, 'professors');
  const unlisted = school.hasProfessorData ? view.unlisted : null;
  const isEmpty = professors.length === 0 && unlisted === null;
  const canCompare = professors.length >= MINIMUM_SERIES_COUNT;

  function openComparison() {
    const params = { courseId: course.id, professorIds: selection.selectedIds, range };
    navigation.navigate('ProfessorComparison', params);
  }

  return {
    label: professors.length === 0 ? 'Professors' : `Professors ${professors.length}`,
    header: isEmpty ? (
      <NoProfessorsCard summary={summary} onShowTerms={onShowTerms} />
    ) : (
      <>
        <ProfessorFilter list={list} onFocus={onFocusFilter} />
        {canCompare && list.rows.length > 0 && <ProfessorToolbar list={list} />}
      </>
    ),
    rows: unlisted && !list.isFiltered ? [...list.rows, unlisted] : list.rows,
    renderRow: (row) => (
      <ProfessorRow professor={row} selection={canCompare && row !== unlisted ? selection : null} />
    ),
    remainderNote: isEmpty || list.isFiltered ? null : describeRemainder(remainder, 'professor'),
    // Without this room, the field would slide under the keyboard as the filter shortens the list.
    footerStyle: list.isFiltered ? { minHeight: windowHeight } : undefined,
    bottomBar: <CompareBar selection={selection} onCompare={openComparison} />,
  };
}
