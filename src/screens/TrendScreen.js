import { MissingCourseScreen } from '../components/course/MissingCourseScreen.js';
import { TrendView } from '../components/trend/TrendView.js';
import { useCourse } from '../hooks/useDocuments.js';

export function TrendScreen({ route }) {
  const { courseId } = route.params;
  const query = useCourse(courseId);
  if (!query.data) return <MissingCourseScreen courseId={courseId} query={query} hasChart />;
  return <TrendView course={query.data} />;
}
