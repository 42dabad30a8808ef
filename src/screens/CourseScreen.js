import { useDeferredValue, useEffect } from 'react';

import { CourseDetail } from '../components/course/CourseDetail.js';
import { MissingCourseScreen } from '../components/course/MissingCourseScreen.js';
import { useCourse } from '../hooks/useDocuments.js';
import { recordOpenedCourse } from '../stores/courseListStore.js';

export function CourseScreen({ route }) {
  const { courseId } = route.params;
  // The screen starts to slide in after its first frame, so all but the preview waits for it.
  const isFirstFrame = useDeferredValue(false, true);
  const query = useCourse(courseId, { isFetchEnabled: !isFirstFrame });
  const course = query.data;
  useEffect(() => {
    if (course && !isFirstFrame) recordOpenedCourse(course);
  }, [course, isFirstFrame]);

  if (!course) return <MissingCourseScreen courseId={courseId} query={query} />;
  return <CourseDetail key={courseId} course={course} isPreview={isFirstFrame} />;
}
