import { formatCourseCode } from '@gradeline/domain/courseCodes';
import { formatQuantity } from '@gradeline/domain/formatting';
import { hasLetterGrades, summarizeCounts } from '@gradeline/domain/gradeSummary';
import { describeGradedCount, getCourseTitle, joinDetails } from '@gradeline/domain/summaryText';

import { Button } from '../components/common/Button.js';
import { ScreenTitle } from '../components/common/Headings.js';
import { Screen, ScreenList } from '../components/common/Screen.js';
import { StateCard } from '../components/common/StateCard.js';
import { TopBar } from '../components/common/TopBar.js';
import { CompareBar } from '../components/comparison/CompareBar.js';
import { SelectableRow } from '../components/comparison/SelectableRow.js';
import { Notes } from '../components/course/Notes.js';
import { useListedCourses } from '../hooks/useListedCourses.js';
import { MINIMUM_SERIES_COUNT, useSeriesSelection } from '../hooks/useSeriesSelection.js';

function CourseOption({ course, selection }) {
  const summary = summarizeCounts(course);
  return (
    <SelectableRow
      id={course.id}
      name={formatCourseCode(course)}
      details={[joinDetails([getCourseTitle(course), describeGradedCount(summary)])]}
      summary={summary}
      selection={selection}
    />
  );
}

/** Picks the saved and recently opened courses to compare. */
export function CourseComparisonScreen({ navigation }) {
  const listedCourses = useListedCourses();
  const courses = listedCourses.filter(hasLetterGrades);
  const selection = useSeriesSelection(courses, 'courses');
  const canCompare = courses.length >= MINIMUM_SERIES_COUNT;
  const omittedCount = listedCourses.length - courses.length;

  return (
    <Screen>
      <TopBar />
      <ScreenList
        data={canCompare ? courses : []}
        renderRow={(course) => <CourseOption course={course} selection={selection} />}
        header={<ScreenTitle title="Compare courses" subtitle="Pick 2 to 4 of your courses." />}
        ListEmptyComponent={
          <StateCard
            title="Open another course first"
            message="A comparison needs two courses with letter grades."
          >
            <Button label="Find a course" onPress={() => navigation.navigate('Search')} isCompact />
          </StateCard>
        }
        footer={
          <Notes
            notes={[
              omittedCount > 0 &&
                `Leaves out ${formatQuantity(omittedCount, 'course')} with no letter grades to show.`,
              canCompare && 'Comparing never uses a search.',
            ]}
          />
        }
      />
      <CompareBar
        selection={selection}
        onCompare={() =>
          navigation.navigate('CourseComparisonResult', { courseIds: selection.selectedIds })
        }
      />
    </Screen>
  );
}
