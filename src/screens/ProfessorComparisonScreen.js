import { buildProfessorComparison } from '@gradeline/domain/courseViews';
import {
  describeCourse,
  describeExcludedStudents,
  describeRange,
  joinDetails,
} from '@gradeline/domain/summaryText';

import { ComparisonView } from '../components/comparison/ComparisonView.js';
import { MissingCourseScreen } from '../components/course/MissingCourseScreen.js';
import { useCourse } from '../hooks/useDocuments.js';
import { useSchool } from '../navigation/SchoolContext.js';

export function ProfessorComparisonScreen({ route }) {
  const { courseId, professorIds, range } = route.params;
  const school = useSchool();
  const query = useCourse(courseId);
  const course = query.data;
  if (!course) return <MissingCourseScreen courseId={courseId} query={query} hasChart />;

  const { series, excludedCount } = buildProfessorComparison(course, school, {
    professorIds,
    range,
  });
  return (
    <ComparisonView
      subtitle={joinDetails([describeCourse(course), describeRange(range)])}
      series={series}
      note={describeExcludedStudents(excludedCount)}
    />
  );
}
