import { formatCourseCode } from '@gradeline/domain/courseCodes';
import { getCourseTitle, joinDetails } from '@gradeline/domain/summaryText';

import { useSchool } from '../../navigation/SchoolContext.js';
import { ScreenTitle } from '../common/Headings.js';

export function CourseTitle({ course }) {
  const school = useSchool();
  return (
    <ScreenTitle
      title={formatCourseCode(course)}
      subtitle={joinDetails([getCourseTitle(course), course.deptName]) || school.shortName}
    />
  );
}
