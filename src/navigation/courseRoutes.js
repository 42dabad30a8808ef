import { CourseComparisonResultScreen } from '../screens/CourseComparisonResultScreen.js';
import { CourseComparisonScreen } from '../screens/CourseComparisonScreen.js';
import { CourseScreen } from '../screens/CourseScreen.js';
import { ProfessorComparisonScreen } from '../screens/ProfessorComparisonScreen.js';
import { TrendScreen } from '../screens/TrendScreen.js';

/** Screens that read courses at the current school, by route name. */
export const COURSE_ROUTES = {
  Course: CourseScreen,
  CourseComparison: CourseComparisonScreen,
  CourseComparisonResult: CourseComparisonResultScreen,
  ProfessorComparison: ProfessorComparisonScreen,
  Trend: TrendScreen,
};
