import { formatCount, formatQuantity } from '@gradeline/domain/formatting';
import {
  arrangeResults,
  listCourseLevels,
  listResultOrders,
} from '@gradeline/domain/searchResults';
import { useMemo, useState } from 'react';
import { ScrollView } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useRefreshedResultSet } from '../../hooks/useCourseSearch.js';
import { useSchool } from '../../navigation/SchoolContext.js';
import { useOpenCourse } from '../../navigation/useOpenCourse.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { AdaptiveRow } from '../common/AdaptiveRow.js';
import { Caption } from '../common/AppText.js';
import { Chip } from '../common/Chip.js';
import { ScreenList } from '../common/Screen.js';
import { SortButton } from '../common/SortButton.js';
import { StateCard } from '../common/StateCard.js';
import { CourseRow } from '../courses/CourseRow.js';

const ORDER_LABELS = {
  match: 'Best match',
  number: 'Course number',
  aRate: 'A rate',
  students: 'Students',
};

function LevelFilter({ levels, selectedLevel, onSelect }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.levelScroll}
      contentContainerStyle={styles.levelRow}
    >
      {[null, ...levels].map((level) => (
        <Chip
          key={level ?? 'all'}
          label={level ?? 'All levels'}
          isSelected={level === selectedLevel}
          onPress={() => onSelect(level)}
        />
      ))}
    </ScrollView>
  );
}

export function SearchResults({ query, resultSet }) {
  const styles = useStyles();
  const school = useSchool();
  const openCourse = useOpenCourse();
  const { results, matchCount } = useRefreshedResultSet(query, resultSet);
  const [selectedOrder, setSelectedOrder] = useState('match');
  const [selectedLevel, setSelectedLevel] = useState(null);
  const levels = useMemo(() => listCourseLevels(results), [results]);
  const orders = useMemo(() => listResultOrders(results), [results]);
  // A refresh can remove the last course that supported the selection.
  const order = orders.includes(selectedOrder) ? selectedOrder : 'match';
  const level = levels.includes(selectedLevel) ? selectedLevel : null;
  const courses = useMemo(() => arrangeResults(results, { order, level }), [results, order, level]);

  const countText = `${formatQuantity(courses.length, 'course')} at ${school.shortName}`;
  useAnnouncement(countText);

  return (
    <ScreenList
      data={courses}
      renderRow={(course) => <CourseRow course={course} onPress={openCourse} />}
      keyboardDismissMode="on-drag"
      header={
        <>
          <AdaptiveRow
            style={styles.summaryRow}
            trailing={
              results.length > 1 && (
                <SortButton
                  options={orders.map((value) => ({ value, label: ORDER_LABELS[value] }))}
                  selectedValue={order}
                  onSelect={setSelectedOrder}
                />
              )
            }
          >
            <Caption>{countText}</Caption>
          </AdaptiveRow>
          {matchCount > results.length && (
            <Caption>
              Showing the best {formatCount(results.length)} of {formatCount(matchCount)} matches.
              Add a word or number to narrow them down.
            </Caption>
          )}
          {levels.length > 1 && (
            <LevelFilter levels={levels} selectedLevel={level} onSelect={setSelectedLevel} />
          )}
        </>
      }
      ListEmptyComponent={
        <StateCard
          title="These courses are no longer listed"
          message="The school's records changed. Search again to see what's there now."
        />
      }
      footer={
        courses.length > 0 && <Caption isCentered>Opening a course never uses a search.</Caption>
      }
    />
  );
}

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  summaryRow: { minHeight: sizes.touchTarget, marginBottom: -spacing.xs },
  levelScroll: { marginHorizontal: -spacing.gutter },
  levelRow: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
