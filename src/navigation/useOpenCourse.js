import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenCourse() {
  const navigation = useNavigation();
  return useCallback(
    (course) => navigation.navigate('Course', { courseId: course.id }),
    [navigation],
  );
}
