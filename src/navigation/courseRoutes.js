/** Screens that read courses at the current school, by route name. */
export const COURSE_ROUTES = {};
