import { formatCourseCode } from '@gradeline/domain/courseCodes';

import { useGoBack } from '../../navigation/useGoBack.js';
import { removeCourse, useCourseListStore } from '../../stores/courseListStore.js';
import { Button } from '../common/Button.js';
import { Screen, ScreenScrollView } from '../common/Screen.js';
import { LoadErrorCard, StateCard } from '../common/StateCard.js';
import { TopBar } from '../common/TopBar.js';

import { CourseSkeleton } from './CourseSkeleton.js';

function RemovedCourseCard({ courseId }) {
  const goBack = useGoBack();
  const listedCourse = useCourseListStore(({ savedCourses, recentCourses }) =>
    [...savedCourses, ...recentCourses].find(({ id }) => id === courseId),
  );

  function removeFromLists() {
    removeCourse(courseId);
    goBack();
  }

  return (
    <StateCard
      title={`${listedCourse ? formatCourseCode(listedCourse) : 'This course'} is no longer listed`}
      message="It was taken out when the school's records were updated."
    >
      {listedCourse ? (
        <Button label="Remove from your courses" onPress={removeFromLists} isCompact />
      ) : (
        <Button label="Go back" onPress={goBack} isCompact />
      )}
    </StateCard>
  );
}

function MissingCourseState({ courseId, query, hasChart }) {
  if (query.data === null) return <RemovedCourseCard courseId={courseId} />;
  if (query.isError) return <LoadErrorCard subject="this course" query={query} />;
  return <CourseSkeleton label="Loading the course" hasChart={hasChart} />;
}

/** The screen of a course `query` that has no data: loading, offline, failed or removed. */
export function MissingCourseScreen(stateProps) {
  return (
    <Screen>
      <TopBar />
      <ScreenScrollView>
        <MissingCourseState {...stateProps} />
      </ScreenScrollView>
    </Screen>
  );
}
