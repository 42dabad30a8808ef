import * as v from 'valibot';

const nullableString = v.nullable(v.string());
const nullableNumber = v.nullable(v.number());
const countFields = {
  a: v.number(),
  b: v.number(),
  c: v.number(),
  d: v.number(),
  f: v.number(),
  other: v.number(),
};
const gpaFields = { gpa: nullableNumber, gpaSource: nullableString };

/** An array schema that drops an invalid item, so that it does not take the others with it. */
export function createTolerantArraySchema(itemSchema) {
  return v.pipe(
    v.array(v.fallback(v.nullable(itemSchema), null)),
    v.filterItems((item) => item !== null),
  );
}

export const schoolSchema = v.object({
  id: v.string(),
  name: v.string(),
  shortName: v.string(),
  aliases: v.array(v.string()),
  region: v.string(),
  termsCovered: v.number(),
  firstTerm: v.string(),
  latestTerm: v.string(),
  courseCount: v.number(),
  hasGpa: v.boolean(),
  hasProfessorData: v.boolean(),
  hasTitles: v.boolean(),
  otherMarks: nullableString,
  source: v.nullable(
    v.object({ name: v.string(), url: v.nullish(v.string()), credit: v.nullish(v.string()) }),
  ),
  searchIndex: v.object({ version: v.string() }),
});

export const schoolListSchema = createTolerantArraySchema(schoolSchema);

export const departmentListSchema = v.array(
  v.object({
    dept: v.string(),
    name: nullableString,
    rank: nullableNumber,
    courseCount: v.number(),
    ...countFields,
  }),
);

/** The fields that a course row needs. A search result has this shape. */
export const courseSummarySchema = v.object({
  id: v.string(),
  dept: v.string(),
  number: v.string(),
  title: nullableString,
  hasVaryingTopics: v.boolean(),
  hasTooFewGraded: v.boolean(),
  totalGraded: v.number(),
  lastTerm: v.string(),
  ...countFields,
});

export const courseSchema = v.object({
  ...courseSummarySchema.entries,
  ...gpaFields,
  schoolId: v.string(),
  deptName: nullableString,
  instructors: v.array(v.object({ id: v.string(), displayName: v.string() })),
  gradeGroups: v.array(
    v.object({
      term: nullableString,
      year: nullableNumber,
      coveredTerms: v.array(v.string()),
      instructorId: nullableString,
      hasMixedInstructors: v.boolean(),
      sectionCount: v.number(),
      ...countFields,
      ...gpaFields,
    }),
  ),
});

/** `catalogVersion` is the school's searchIndex.version when the figures were read. */
export const searchResultsSchema = v.object({
  results: v.array(courseSummarySchema),
  matchCount: v.number(),
  catalogVersion: v.string(),
});

/** Returns the courseSummarySchema fields of a course document. */
export function summarizeCourse(course) {
  return v.parse(courseSummarySchema, course);
}
