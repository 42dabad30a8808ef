import { memo } from 'react';

import {
  MAXIMUM_SAVED_COURSE_COUNT,
  saveCourse,
  unsaveCourse,
  useCourseListStore,
} from '../../stores/courseListStore.js';
import { showToast } from '../../stores/toastStore.js';
import { IconButton } from '../common/IconButton.js';

const STORAGE_FAILURE_MESSAGE = "Couldn't store that on this phone. Free some space and try again.";

async function saveWithFeedback(course) {
  if (useCourseListStore.getState().savedCourses.length >= MAXIMUM_SAVED_COURSE_COUNT) {
    showToast(`You have ${MAXIMUM_SAVED_COURSE_COUNT} saved courses. Remove one to save another.`);
    return;
  }
  showToast((await saveCourse(course)) ? 'Saved to Your courses' : STORAGE_FAILURE_MESSAGE);
}

async function unsaveWithFeedback(course) {
  showToast(
    (await unsaveCourse(course.id)) ? 'Removed from saved courses' : STORAGE_FAILURE_MESSAGE,
  );
}

export const SaveButton = memo(function SaveButton({ course }) {
  const isSaved = useCourseListStore((state) =>
    state.savedCourses.some(({ id }) => id === course.id),
  );
  return (
    <IconButton
      icon={isSaved ? 'bookmarkFilled' : 'bookmark'}
      label={isSaved ? 'Remove from saved courses' : 'Save course'}
      onPress={() => (isSaved ? unsaveWithFeedback(course) : saveWithFeedback(course))}
    />
  );
});
