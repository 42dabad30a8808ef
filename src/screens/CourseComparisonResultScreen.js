import { buildCourseComparison } from '@gradeline/domain/courseViews';
import { describeRange, joinDetails } from '@gradeline/domain/summaryText';
import { ALL_TERMS } from '@gradeline/domain/termRanges';

import { ComparisonView } from '../components/comparison/ComparisonView.js';
import { MissingCourseScreen } from '../components/course/MissingCourseScreen.js';
import { useCourses } from '../hooks/useDocuments.js';
import { useSchool } from '../navigation/SchoolContext.js';

export function CourseComparisonResultScreen({ route }) {
  const { courseIds } = route.params;
  const school = useSchool();
  const queries = useCourses(courseIds);
  const missingIndex = queries.findIndex((query) => !query.data);
  if (missingIndex !== -1) {
    return (
      <MissingCourseScreen
        courseId={courseIds[missingIndex]}
        query={queries[missingIndex]}
        hasChart
      />
    );
  }

  const courses = queries.map((query) => query.data);
  return (
    <ComparisonView
      subtitle={joinDetails([school.shortName, describeRange(ALL_TERMS)])}
      series={buildCourseComparison(courses, school)}
    />
  );
}
