import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import { SEASONS } from '@gradeline/domain/terms';
import * as v from 'valibot';

import { ImportError } from '../ImportError.js';
import { findGradeSymbolProblems } from '../records/gradeSymbols.js';

const STANDARD_COLUMNS = {
  dept: 'dept',
  number: 'number',
  title: 'title',
  term: 'term',
  year: 'year',
  section: 'section',
  instructor: 'instructor',
  gpa: 'gpa',
};
const STANDARD_GRADES = { a: 'a', b: 'b', c: 'c', d: 'd', f: 'f', other: 'other' };

const COLUMN_FIELDS = [
  ...Object.keys(STANDARD_COLUMNS),
  'courseCode',
  'sectionType',
  'instructorFirstName',
  'grade',
  'count',
  'total',
  'gradedTotal',
  'mask',
];

function isRegExpSource(source) {
  try {
    return Boolean(new RegExp(source));
  } catch {
    return false;
  }
}

const Text = v.pipe(v.string(), v.trim(), v.nonEmpty('must not be empty'));
const TextList = v.optional(v.array(Text), []);
const Names = v.pipe(
  v.union([Text, v.pipe(v.array(Text), v.nonEmpty('must not be empty'))]),
  v.transform((names) => [names].flat()),
);
const Pattern = v.pipe(Text, v.check(isRegExpSource, 'must be a regular expression'));
const TermLabel = v.pipe(
  v.string(),
  v.regex(new RegExp(`^(${SEASONS.join('|')}) \\d{4}$`), 'must be a term such as "Fall 2025"'),
);

function createPatternSchema(groupNames) {
  return v.pipe(
    Pattern,
    v.check(
      (source) => groupNames.every((groupName) => source.includes(`(?<${groupName}>`)),
      `must have the named groups ${groupNames.join(' and ')}`,
    ),
  );
}

const Columns = v.pipe(
  v.strictObject(Object.fromEntries(COLUMN_FIELDS.map((field) => [field, v.optional(Names)]))),
  v.check(
    (columns) => Boolean(columns.courseCode || (columns.dept && columns.number)),
    'must map courseCode, or both dept and number',
  ),
  v.check(
    (columns) => Boolean(columns.grade) === Boolean(columns.count),
    'must map both grade and count, or neither',
  ),
);

const ProfileSchema = v.strictObject({
  id: v.pipe(
    v.string(),
    v.maxLength(64),
    v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be lower-case letters and digits joined by hyphens'),
  ),
  name: Text,
  shortName: v.optional(Text),
  aliases: TextList,
  region: Text,
  hasGpa: v.boolean(),
  otherMarks: v.nullish(Text, null),
  source: v.nullish(
    v.strictObject({
      name: Text,
      url: v.nullish(v.pipe(v.string(), v.url()), null),
      credit: v.nullish(Text, null),
    }),
    null,
  ),
  departmentNames: v.optional(v.record(Text, Text), {}),
  keepDepartmentCase: v.optional(v.boolean(), false),

  encoding: v.optional(
    v.pipe(
      Text,
      v.check((label) => normalizeEncoding(label) !== null, 'must be a WHATWG encoding label'),
    ),
    'utf-8',
  ),
  delimiter: v.optional(v.pipe(v.string(), v.length(1))),
  columns: v.optional(Columns, STANDARD_COLUMNS),
  grades: v.optional(
    v.strictObject({ a: Names, b: Names, c: Names, d: Names, f: Names, other: v.optional(Names) }),
    STANDARD_GRADES,
  ),
  ignoredColumns: TextList,
  emptyColumns: TextList,
  ignoredGrades: TextList,
  maskValues: TextList,
  courseCodePattern: v.optional(
    createPatternSchema(['dept', 'number']),
    '^(?<dept>\\D+)(?<number>\\d.*)$',
  ),
  termPattern: v.optional(createPatternSchema(['season', 'year'])),
  seasons: v.optional(v.record(Text, v.picklist(SEASONS)), {}),
  deduplicateIdenticalRows: v.optional(v.boolean(), false),
  placeholderInstructors: TextList,
  ignoredGpaFiles: v.optional(v.array(Pattern), []),
  ignoredGpaTerms: v.optional(v.array(TermLabel), []),
  transformCell: v.optional(v.function()),
});

function describeIssue(issue) {
  const key = v.getDotPath(issue);
  if (key === null) return issue.message;
  if (issue.expected === 'never') return `"${key}" is not a profile key`;
  if (issue.received === 'undefined') return `"${key}" is required`;
  return `"${key}": ${issue.message}`;
}

/** Validates a profile and fills in the defaults, which describe the standard format. */
export function parseProfile(input, profileName) {
  const result = v.safeParse(ProfileSchema, input);
  const problems = result.success
    ? findGradeSymbolProblems(result.output)
    : result.issues.map(describeIssue);
  if (problems.length > 0) {
    throw new ImportError(problems.map((problem) => `${profileName}: ${problem}`));
  }
  return { ...result.output, shortName: result.output.shortName ?? result.output.name };
}
