import { buildTermListView } from '@gradeline/domain/courseViews';
import { describeRemainder } from '@gradeline/domain/summaryText';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useSchool } from '../../navigation/SchoolContext.js';
import { Button } from '../common/Button.js';
import { BottomBar } from '../common/Screen.js';
import { GradeLegend } from '../trend/GradeLegend.js';
import { PeriodRow } from '../trend/PeriodRow.js';

/** Returns the term tab's parts of CourseContent's list. An inactive tab has only its label. */
export function useTermTab({ course, range, view, isActive }) {
  const navigation = useNavigation();
  const school = useSchool();
  const isVisible = isActive && view.terms.length > 0;
  const termList = useMemo(
    () => (isVisible ? buildTermListView(course, school, range) : null),
    [course, school, range, isVisible],
  );
  const label = `Terms ${view.terms.length}`;
  if (termList === null) return { label, rows: [] };

  const hasLetterGrades = view.summary.gradedCount > 0;
  return {
    label,
    header: hasLetterGrades && <GradeLegend />,
    rows: termList.periods,
    renderRow: (period) => <PeriodRow key={period.label} period={period} />,
    remainderNote: describeRemainder(termList.remainder, 'term'),
    bottomBar: hasLetterGrades && (
      <BottomBar>
        <Button
          label="See the trend"
          onPress={() => navigation.navigate('Trend', { courseId: course.id })}
        />
      </BottomBar>
    ),
  };
}
