import { summarizeGroups } from '@gradeline/domain/gradeSummary';
import { View } from 'react-native';

import { useSchool } from '../../navigation/SchoolContext.js';
import { createStylesHook } from '../../theme/useTheme.js';

import { CourseTitle } from './CourseTitle.js';
import { FiguresCard } from './FiguresCard.js';

/** The title, figures and bar of CourseContent. They move down if its scope line is taller. */
export function CoursePreview({ course }) {
  const styles = useStyles();
  const summary = summarizeGroups(course.gradeGroups, useSchool());
  return (
    <View style={styles.content}>
      <CourseTitle course={course} />
      <FiguresCard course={course} summary={summary} />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
}));
