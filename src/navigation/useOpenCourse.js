import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../services/ServicesContext.js';
import { createCourseQuery } from '../services/documentQueries.js';

/** Returns a function that opens a course. A stored one opens with its figures, not a skeleton. */
export function useOpenCourse() {
  const navigation = useNavigation();
  const services = useServices();
  return useCallback(
    async ({ id: courseId }) => {
      await createCourseQuery(services, courseId).loadStoredDocument();
      if (navigation.isFocused()) navigation.navigate('Course', { courseId });
    },
    [navigation, services],
  );
}
