import { buildCourseView } from '@gradeline/domain/courseViews';
import { composeCourseMessage } from '@gradeline/domain/shareMessages';
import { ALL_TERMS } from '@gradeline/domain/termRanges';
import { useMemo, useState } from 'react';

import { useSchool } from '../../navigation/SchoolContext.js';
import { Screen } from '../common/Screen.js';
import { TopBar } from '../common/TopBar.js';

import { CourseContent } from './CourseContent.js';
import { CoursePreview } from './CoursePreview.js';
import { SaveButton } from './SaveButton.js';
import { ShareButton } from './ShareButton.js';

/** While `isPreview`, it derives no view and shows only Back and the CoursePreview. */
export function CourseDetail({ course, isPreview }) {
  const school = useSchool();
  const [range, setRange] = useState(ALL_TERMS);
  const view = useMemo(
    () => (isPreview ? null : buildCourseView(course, school, range)),
    [isPreview, course, school, range],
  );

  // Both results have the same Screen and TopBar, so Back stays mounted and keeps a press or focus.
  if (isPreview) {
    return (
      <Screen>
        <TopBar />
        <CoursePreview course={course} />
      </Screen>
    );
  }
  return (
    <Screen>
      <TopBar>
        {view.terms.length > 0 && (
          <ShareButton
            label="Share course"
            composeMessage={() => composeCourseMessage(view, { course, school, range })}
          />
        )}
        <SaveButton course={course} />
      </TopBar>
      <CourseContent course={course} view={view} range={range} onChangeRange={setRange} />
    </Screen>
  );
}
