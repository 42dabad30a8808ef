import { useDeferredValue, useEffect } from 'react';

import { CourseDetail } from '../components/course/CourseDetail.js';
import { MissingCourseScreen } from '../components/course/MissingCourseScreen.js';
import { useCourse } from '../hooks/useDocuments.js';
import { recordOpenedCourse } from '../stores/courseListStore.js';

export function CourseScreen({ route }) {
  const { courseId } = route.params;
  const query = useCourse(courseId);
  const course = query.data;
  // Recording renders Home again, which must not delay this screen's first frame.
  const paintedCourse = useDeferredValue(course, null);
  useEffect(() => {
    if (paintedCourse) recordOpenedCourse(paintedCourse);
  }, [paintedCourse]);

  if (!course) return <MissingCourseScreen courseId={courseId} query={query} />;
  return <CourseDetail key={courseId} course={course} />;
}
