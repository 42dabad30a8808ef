import { useState } from 'react';

import { AppText, Caption } from '../components/common/AppText.js';
import { Card } from '../components/common/Card.js';
import { SectionHeading } from '../components/common/Headings.js';
import { Screen, ScreenList } from '../components/common/Screen.js';
import { SearchFieldButton } from '../components/common/SearchField.js';
import { TextButton } from '../components/common/TextButton.js';
import { CourseRow } from '../components/courses/CourseRow.js';
import { PopularSubjects } from '../components/home/PopularSubjects.js';
import { QuotaLine } from '../components/home/QuotaLine.js';
import { SchoolHeader } from '../components/home/SchoolHeader.js';
import { RecentSearchList } from '../components/search/RecentSearchList.js';
import { getSearchPlaceholder } from '../components/search/getSearchPlaceholder.js';
import { useListedCourses } from '../hooks/useListedCourses.js';
import { useRecentSearches } from '../hooks/useRecentSearches.js';
import { useStoredCoursePreload } from '../hooks/useStoredCoursePreload.js';
import { useSchool } from '../navigation/SchoolContext.js';
import { useOpenCourse } from '../navigation/useOpenCourse.js';

const COLLAPSED_COURSE_COUNT = 4;

function EmptyCoursesCard() {
  return (
    <Card>
      <AppText variant="bodyStrong">Courses you open stay here</AppText>
      <Caption>Reopen and compare them any time, even offline. That never uses a search.</Caption>
    </Card>
  );
}

export function HomeScreen({ navigation }) {
  const school = useSchool();
  const courses = useListedCourses();
  const recentSearches = useRecentSearches();
  const openCourse = useOpenCourse();
  useStoredCoursePreload(courses);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Screen>
      <ScreenList
        data={isExpanded ? courses : courses.slice(0, COLLAPSED_COURSE_COUNT)}
        renderRow={(course) => <CourseRow course={course} onPress={openCourse} />}
        ListEmptyComponent={<EmptyCoursesCard />}
        header={
          <>
            <SchoolHeader />
            <SearchFieldButton
              label="Search courses"
              placeholder={getSearchPlaceholder(school)}
              onPress={() => navigation.navigate('Search')}
            />
            <QuotaLine />
            <SectionHeading title="Popular subjects" />
            <PopularSubjects />
            <SectionHeading title="Your courses">
              {courses.length > 1 && (
                <TextButton
                  label="Compare"
                  aria-label="Compare courses"
                  onPress={() => navigation.navigate('CourseComparison')}
                />
              )}
            </SectionHeading>
          </>
        }
        footer={
          <>
            {courses.length > COLLAPSED_COURSE_COUNT && (
              <TextButton
                label={isExpanded ? 'Show fewer' : `Show all ${courses.length}`}
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
              />
            )}
            <RecentSearchList
              searches={recentSearches}
              onSelect={(storedQuery) => navigation.navigate('Search', { storedQuery })}
            />
          </>
        }
      />
    </Screen>
  );
}
