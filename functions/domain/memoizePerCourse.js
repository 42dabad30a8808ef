/**
 * Returns a version of `derive(course, school)` that keeps its latest result for each course object.
 * Documents are replaced, never mutated. Callers share the result and must not mutate it.
 */
export function memoizePerCourse(derive) {
  const entriesByCourse = new WeakMap();
  return function getResult(course, school) {
    if (entriesByCourse.get(course)?.school !== school) {
      entriesByCourse.set(course, { school, result: derive(course, school) });
    }
    return entriesByCourse.get(course).result;
  };
}
