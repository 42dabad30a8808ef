import { formatGpa } from '@gradeline/domain/formatting';
import { calculateWholeLetterGpa } from '@gradeline/domain/gpa';
import { createCounts, LETTERS } from '@gradeline/domain/gradeCounts';
import { getTermOrdinal, parseTermLabel, SEASONS } from '@gradeline/domain/terms';

import { INSTRUCTOR_NAMES } from './demoData.js';
import { createRandom } from './random.js';

// A student's score is normal with deviation 1. Offsets shift its mean; these are the letter bounds.
const MINIMUM_SCORES = { a: 0.25, b: -0.58, c: -1.25, d: -1.65, f: -Infinity };

const COURSE_FORMATS = {
  introductory: { sectionSize: 70, sectionCount: 2, instructorCount: 5, gradeOffset: -0.1 },
  intermediate: { sectionSize: 55, sectionCount: 1, instructorCount: 4, gradeOffset: 0 },
  advanced: { sectionSize: 34, sectionCount: 1, instructorCount: 3, gradeOffset: 0.1 },
  elective: { sectionSize: 20, sectionCount: 1, instructorCount: 2, gradeOffset: 0.25 },
  laboratory: { sectionSize: 20, sectionCount: 2, instructorCount: 4, gradeOffset: 0.6 },
  honors: { sectionSize: 14, sectionCount: 1, instructorCount: 2, gradeOffset: 0.8 },
  seminar: { sectionSize: 5, sectionCount: 1, instructorCount: 4, gradeOffset: 1 },
};
const ANNUAL_FORMATS = ['advanced', 'elective', 'honors', 'seminar'];

const INSTRUCTORS_PER_DEPARTMENT = 12;
const UNLISTED_INSTRUCTOR_PROBABILITY = 0.015;
const CANCELLATION_PROBABILITY = 0.04;
const OTHER_MARK_PROBABILITY = 0.055;
const SUMMER_ENROLLMENT_SCALE = 0.3;

function listTerms({ firstTerm, latestTerm, seasons }) {
  const terms = [];
  for (let ordinal = getTermOrdinal(firstTerm); ordinal <= getTermOrdinal(latestTerm); ordinal++) {
    const term = SEASONS[ordinal % SEASONS.length];
    if (seasons.includes(term)) terms.push({ term, year: Math.floor(ordinal / SEASONS.length) });
  }
  return terms;
}

function generateInstructors(random) {
  const { givenNames, familyNames } = INSTRUCTOR_NAMES;
  return random.sampleDistinctItems(familyNames, INSTRUCTORS_PER_DEPARTMENT).map((familyName) => ({
    name: `${random.sampleItem(givenNames)} ${familyName}`,
    gradeOffset: random.sampleNormal(0, 0.22),
  }));
}

function selectSeasons(random, format, seasons) {
  if (format === 'introductory') return seasons;
  const regularSeasons = seasons.filter((season) => season !== 'Summer');
  return ANNUAL_FORMATS.includes(format) ? [random.sampleItem(regularSeasons)] : regularSeasons;
}

function generateCounts(random, studentCount, meanScore) {
  const counts = createCounts();
  for (let studentIndex = 0; studentIndex < studentCount; studentIndex++) {
    const score = random.sampleNormal(meanScore, 1);
    const letter = LETTERS.find((candidate) => score >= MINIMUM_SCORES[candidate]);
    counts[random.sampleBoolean(OTHER_MARK_PROBABILITY) ? 'other' : letter] += 1;
  }
  return counts;
}

/** A published GPA includes plus and minus grades, so it is slightly under the whole-letter mean. */
function generatePublishedGpa(random, counts) {
  const wholeLetterGpa = calculateWholeLetterGpa(counts);
  if (wholeLetterGpa === null) return '';
  return formatGpa(wholeLetterGpa * random.sampleUniform(0.97, 1));
}

function generateCourseSections(random, { school, department, course, departmentInstructors }) {
  const format = COURSE_FORMATS[course.format];
  const instructors = random.sampleDistinctItems(departmentInstructors, format.instructorCount);
  const seasons = selectSeasons(random, course.format, school.seasons);
  const courseOffset = random.sampleNormal(department.gradeOffset + format.gradeOffset, 0.12);
  const annualDrift = random.sampleNormal(0.02, 0.025);
  const meanSize = format.sectionSize * department.enrollmentScale * random.sampleUniform(0.7, 1.3);
  const latestYear = parseTermLabel(school.latestTerm).year;

  function generateSection({ term, year }, instructor, sectionIndex) {
    const seasonScale = term === 'Summer' ? SUMMER_ENROLLMENT_SCALE : 1;
    const studentCount = Math.ceil(meanSize * seasonScale * random.sampleUniform(0.6, 1.4));
    const meanScore = courseOffset + instructor.gradeOffset + annualDrift * (year - latestYear);
    const counts = generateCounts(random, studentCount, random.sampleNormal(meanScore, 0.06));
    return {
      dept: department.dept,
      number: course.number,
      title: course.title,
      term,
      year,
      section: String(sectionIndex + 1).padStart(3, '0'),
      instructor: random.sampleBoolean(UNLISTED_INSTRUCTOR_PROBABILITY) ? '' : instructor.name,
      ...counts,
      gpa: generatePublishedGpa(random, counts),
    };
  }

  return listTerms({ ...school, seasons })
    .filter(() => !random.sampleBoolean(CANCELLATION_PROBABILITY))
    .flatMap((term) =>
      random
        .sampleDistinctItems(instructors, term.term === 'Summer' ? 1 : format.sectionCount)
        .map((instructor, sectionIndex) => generateSection(term, instructor, sectionIndex)),
    );
}

/** Returns one standard-format row per section. The result depends only on the arguments. */
export function generateSections(school, departments) {
  const random = createRandom(school.seed);
  return departments.flatMap((department) => {
    const departmentInstructors = generateInstructors(random);
    return department.courses.flatMap((course) =>
      generateCourseSections(random, { school, department, course, departmentInstructors }),
    );
  });
}
