import { normalizeCourseCode } from '@gradeline/domain/courseCodes';

export function createCourseMatcher({ courses }) {
  return function matchCourses(query) {
    const code = query.replace(/[\s-]/g, '').toUpperCase();
    const words = query.toLowerCase().split(' ');
    const departmentCourses = courses.filter((course) => course.dept === code);
    if (departmentCourses.length > 0) {
      const results = departmentCourses.slice(0, 1000);
      return { results, matchCount: departmentCourses.length, suggestions: [] };
    }
    const matches = courses.filter(
      (course) =>
        normalizeCourseCode(course).startsWith(code) ||
        words.every((word) => course.title?.toLowerCase().includes(word)),
    );
    return { results: matches.slice(0, 50), matchCount: matches.length, suggestions: [] };
  };
}
