import { formatCourseCode } from '@gradeline/domain/courseCodes';
import { countGraded, sumCounts } from '@gradeline/domain/gradeCounts';
import { compareTermLabels, getTermOrdinal } from '@gradeline/domain/terms';

import { buildDemoCatalogs } from '../buildDemoCatalogs.js';
import { DEMO_SCHOOLS } from '../demoData.js';
import { generateSections } from '../generateSections.js';
import { listDepartments } from '../listDepartments.js';

const catalogs = await buildDemoCatalogs();

function getCatalog(schoolId) {
  return catalogs.find(({ school }) => school.id === schoolId);
}

function getCourse(code, schoolId = 'lakemont-state') {
  return getCatalog(schoolId).courses.find((course) => formatCourseCode(course) === code);
}

function listCoveredTerms(course) {
  const termLabels = course.gradeGroups.flatMap((group) => group.coveredTerms);
  return [...new Set(termLabels)].sort(compareTermLabels);
}

function sumInstructorCounts(course, displayName) {
  const { id } = course.instructors.find((instructor) => instructor.displayName === displayName);
  return sumCounts(course.gradeGroups.filter((group) => group.instructorId === id));
}

describe('every school', () => {
  test.each([
    ['lakemont-state', 'Lakemont State University', 'Michigan', 'Fall 2026'],
    ['alder-bay', 'Alder Bay University', 'Oregon', 'Fall 2026'],
    ['cedar-plains', 'Cedar Plains State', 'Kansas', 'Spring 2026'],
    ['harlow-tech', 'Harlow Institute of Technology', 'Ohio', 'Fall 2026'],
    ['red-mesa', 'Red Mesa College', 'Arizona', 'Summer 2026'],
  ])('%s is %s in %s, through %s', (schoolId, name, region, latestTerm) => {
    expect(getCatalog(schoolId).school).toMatchObject({ name, region, latestTerm });
  });

  test.each(catalogs)('$school.id has 150 courses in 12 named departments or more', (catalog) => {
    expect(catalog.courses.length).toBeGreaterThanOrEqual(150);
    expect(catalog.departments.length).toBeGreaterThanOrEqual(12);
    expect(catalog.departments.filter(({ name }) => name === null)).toEqual([]);
  });

  test.each(DEMO_SCHOOLS)('$profile.id gives each course its own code', (school) => {
    const codes = listDepartments(school).flatMap(({ dept, courses }) =>
      courses.map(({ number }) => formatCourseCode({ dept, number })),
    );

    expect(new Set(codes).size).toBe(codes.length);
  });

  test('the same seed generates the same sections', () => {
    const [school] = DEMO_SCHOOLS;
    const departments = listDepartments(school).slice(0, 1);

    expect(generateSections(school, departments)).toEqual(generateSections(school, departments));
  });
});

describe('traits', () => {
  test.each([
    ['lakemont-state', { hasGpa: true, hasProfessorData: true, hasTitles: true }],
    ['cedar-plains', { hasGpa: false, hasProfessorData: true, hasTitles: true }],
    ['harlow-tech', { hasGpa: true, hasProfessorData: false, hasTitles: true }],
    ['red-mesa', { hasGpa: true, hasProfessorData: true, hasTitles: false }],
  ])('%s has %j', (schoolId, traits) => {
    expect(getCatalog(schoolId).school).toMatchObject(traits);
  });

  test('Alder Bay publishes every GPA', () => {
    const gpaSources = getCatalog('alder-bay').courses.map((course) => course.gpaSource);

    expect(new Set(gpaSources.filter(Boolean))).toEqual(new Set(['published']));
  });

  test('Alder Bay has quarters and lettered sequences', () => {
    expect(listCoveredTerms(getCourse('MATH 21A', 'alder-bay'))).toContain('Winter 2026');
  });

  test('Cedar Plains has MATH 140 without a GPA', () => {
    expect(getCourse('MATH 140', 'cedar-plains')).toMatchObject({ title: 'Calculus I', gpa: null });
  });

  test('Harlow has 4-digit numbers and abbreviated titles', () => {
    expect(getCourse('CSE 1224', 'harlow-tech').title).toMatch(/^INTRO TO PROG$/i);
  });
});

describe('MATH 140 at Lakemont State', () => {
  const course = getCourse('MATH 140');

  test('covers spring and fall of 2019 to 2026, except Spring 2024', () => {
    const expectedTerms = Array.from({ length: 8 }, (_, index) => 2019 + index)
      .flatMap((year) => [`Spring ${year}`, `Fall ${year}`])
      .filter((termLabel) => termLabel !== 'Spring 2024');

    expect(listCoveredTerms(course)).toEqual(expectedTerms);
  });

  test('has at least 9 professors', () => {
    const names = course.instructors.map(({ displayName }) => displayName);

    expect(names.length).toBeGreaterThanOrEqual(9);
    expect(names).toEqual(
      expect.arrayContaining(['Amara Okafor', 'Daniel Reyes', 'Mei Lindqvist']),
    );
  });

  test('has 8 students for Tomas Varga', () => {
    expect(countGraded(sumInstructorCounts(course, 'Tomas Varga'))).toBe(8);
  });

  test.each([
    ['small sections merged across terms', { term: null, hasMixedInstructors: false }],
    ['small sections merged across instructors', { term: 'Fall', hasMixedInstructors: true }],
    ['an unlisted instructor', { instructorId: null, hasMixedInstructors: false }],
  ])('has a grade group for %s', (_, groupFields) => {
    expect(course.gradeGroups).toContainEqual(expect.objectContaining(groupFields));
  });
});

describe('other courses at Lakemont State', () => {
  test.each([
    ['MATH 140', { title: 'Calculus I', gpaSource: 'computed' }],
    ['MATH 140H', { title: 'Honors Calculus I' }],
    ['MATH 141', { title: 'Calculus II' }],
    ['MATH 241', { title: 'Calculus III' }],
    ['CHEM 1211', { title: 'General Chemistry I' }],
    ['CHEM 2311', { title: 'Organic Chemistry I' }],
    ['PHIL 215', { a: 10, b: 5, c: 3, d: 1, f: 1 }],
    ['UNIV 101', { totalGraded: 0, hasTooFewGraded: false, gpa: null }],
    ['MUS 499', { totalGraded: 0, hasTooFewGraded: true, other: 7 }],
    ['CS 498', { hasVaryingTopics: true }],
  ])('%s has %j', (code, fields) => {
    expect(getCourse(code)).toMatchObject(fields);
  });

  test('PHIL 215 ran in one term', () => {
    expect(listCoveredTerms(getCourse('PHIL 215'))).toEqual(['Fall 2025']);
  });

  test('HIST 330 has three professors, one with 8 students', () => {
    const course = getCourse('HIST 330');

    expect(course.instructors).toHaveLength(3);
    expect(countGraded(sumInstructorCounts(course, 'Theo Winterholt'))).toBe(8);
  });

  test('HIST 330 runs only in fall', () => {
    const seasons = getCourse('HIST 330').gradeGroups.map((group) => group.term);

    expect(new Set(seasons)).toEqual(new Set(['Fall']));
  });

  test('CS 290 was last taught more than two years before the latest term', () => {
    expect(getTermOrdinal(getCourse('CS 290').lastTerm)).toBeLessThan(getTermOrdinal('Fall 2024'));
  });
});
