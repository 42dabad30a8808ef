import { calculateWholeLetterGpa, combineGpas } from '@gradeline/domain/gpa';
import { countGraded, createCounts, sumCounts } from '@gradeline/domain/gradeCounts';
import { compareTermLabels, parseTermLabel } from '@gradeline/domain/terms';

export function createSchool(overrides = {}) {
  return {
    id: 'lakemont-state',
    name: 'Lakemont State University',
    shortName: 'Lakemont State',
    aliases: [],
    region: 'Michigan',
    termsCovered: 24,
    firstTerm: 'Spring 2019',
    latestTerm: 'Fall 2026',
    courseCount: 160,
    hasGpa: true,
    hasProfessorData: true,
    hasTitles: true,
    otherMarks: 'withdrawals and pass/fail marks',
    source: {
      name: 'Office of the Registrar',
      url: 'https://example.org/grades',
      credit: 'Fictional records',
    },
    searchIndex: { version: 'v1', shardCount: 1 },
    ...overrides,
  };
}

export function createDepartment(overrides = {}) {
  return {
    dept: 'MATH',
    name: 'Mathematics',
    rank: 1,
    courseCount: 12,
    ...createCounts({ a: 40, b: 60 }),
    ...overrides,
  };
}

/** A group with one entry in coveredTerms has that term; with more it spans terms. */
export function createGradeGroup({ coveredTerms = ['Fall 2026'], ...overrides } = {}) {
  const counts = createCounts(overrides);
  const gpa = calculateWholeLetterGpa(counts);
  return {
    ...(coveredTerms.length === 1 ? parseTermLabel(coveredTerms[0]) : { term: null, year: null }),
    coveredTerms,
    instructorId: null,
    hasMixedInstructors: false,
    sectionCount: 1,
    ...counts,
    gpa,
    gpaSource: gpa === null ? null : 'computed',
    ...overrides,
  };
}

/** Totals follow from gradeGroups. Each instructorId also serves as that instructor's name. */
export function createCourse({
  gradeGroups = [createGradeGroup({ a: 10, b: 5, c: 3, d: 1, f: 1 })],
  ...overrides
} = {}) {
  const counts = sumCounts(gradeGroups);
  const instructorIds = new Set(gradeGroups.map((group) => group.instructorId).filter(Boolean));
  return {
    id: 'course-1',
    schoolId: 'lakemont-state',
    dept: 'MATH',
    deptName: 'Mathematics',
    number: '140',
    title: 'Calculus I',
    hasVaryingTopics: false,
    hasTooFewGraded: false,
    lastTerm: gradeGroups
      .flatMap((group) => group.coveredTerms)
      .sort(compareTermLabels)
      .at(-1),
    totalGraded: countGraded(counts),
    ...counts,
    ...combineGpas(gradeGroups),
    instructors: [...instructorIds].map((id) => ({ id, displayName: id })),
    gradeGroups,
    ...overrides,
  };
}
