import { useEffect } from 'react';

import { CourseDetail } from '../components/course/CourseDetail.js';
import { MissingCourseScreen } from '../components/course/MissingCourseScreen.js';
import { useCourse } from '../hooks/useDocuments.js';
import { recordOpenedCourse } from '../stores/courseListStore.js';

export function CourseScreen({ route }) {
  const { courseId } = route.params;
  const query = useCourse(courseId);
  const course = query.data;
  useEffect(() => {
    if (course) recordOpenedCourse(course);
  }, [course]);

  if (!course) return <MissingCourseScreen courseId={courseId} query={query} />;
  return <CourseDetail key={courseId} course={course} />;
}
