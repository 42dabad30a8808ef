import { formatCount, formatGpa, formatPercentage, formatQuantity } from './formatting.js';
import { MINIMUM_GROUP_SIZE } from './gradeCounts.js';
import { describeSource } from './summaryText.js';
import { findUnsupportedReason, getSupportedARate } from './supportedFigures.js';

const WHOLE_LETTER_FORMULA = '(4 × A + 3 × B + 2 × C + 1 × D + 0 × F) ÷ graded students';

/** Why a figure has no value, by the result of findUnsupportedReason. */
export const UNSUPPORTED_FIGURE_EXPLANATIONS = {
  noSchoolGpa: "This school's records do not support a GPA, and Gradeline does not estimate one.",
  tooFewStudents: `Fewer than ${MINIMUM_GROUP_SIZE} students got a letter grade. The counts are hidden so that no one's grade can be worked out.`,
  noLetterGrades:
    'No one got a letter grade, as in a pass/fail course, so there is nothing to calculate from.',
};

const GPA_METHODS = {
  published: {
    heading: 'Published by the school',
    text: "The school's own section averages, weighted by graded students. They can count plus and minus grades.",
  },
  computed: {
    heading: 'Computed from whole letters',
    text: `${WHOLE_LETTER_FORMULA}. A plus or minus grade counts as its letter.`,
  },
  mixed: {
    heading: 'Partly published, partly computed',
    text: `The school's own section averages where it gives them, otherwise ${WHOLE_LETTER_FORMULA}. Sections are weighted by graded students.`,
  },
};

function explainARate({ counts, gradedCount, aRate }) {
  return {
    heading: 'Computed from the counts',
    text:
      `${formatCount(counts.a)} with an A ÷ ${formatCount(gradedCount)} graded = ${formatPercentage(aRate)}. ` +
      'Graded means A, B, C, D or F. A plus or minus grade counts as its letter.',
  };
}

function explainGpa({ gpa, gpaSource, gradedCount }) {
  const { heading, text } = GPA_METHODS[gpaSource];
  return {
    heading,
    text: `${formatGpa(gpa)} is the average of ${formatCount(gradedCount)} graded students. ${text}`,
  };
}

function explainOtherMarks({ counts }, { otherMarks }) {
  const marks = otherMarks ?? 'marks without a letter';
  return {
    heading: 'What it leaves out',
    text:
      counts.other === 0
        ? `Only letter grades count. These records list no ${marks.replace(' and ', ' or ')}.`
        : `${formatQuantity(counts.other, 'other mark')}: ${marks}. They are not part of any rate or GPA.`,
  };
}

/** Returns text such as "MATH overall 44.2%", or null when the department has no A rate. */
export function describeBaseline(department) {
  const aRate = department ? getSupportedARate(department) : null;
  return aRate === null ? null : `${department.dept} overall ${formatPercentage(aRate)}`;
}

function explainBaseline(department) {
  const heading = describeBaseline(department);
  if (heading === null) return null;
  return {
    heading,
    text: `The A rate of all terms of the ${formatQuantity(department.courseCount, 'course')} in ${department.name ?? department.dept}.`,
  };
}

function explainSource(school) {
  const credit = school.source?.credit;
  return { heading: 'Source', text: [describeSource(school), credit].filter(Boolean).join('\n') };
}

/** Returns the paragraphs `{ heading, text }` that explain `figureName`, 'aRate' or 'gpa'. */
export function explainFigure(figureName, summary, { course, school, department }) {
  const unsupportedReason = findUnsupportedReason(figureName, summary, { course, school });
  if (unsupportedReason !== null) {
    return [
      { heading: 'Why there is none', text: UNSUPPORTED_FIGURE_EXPLANATIONS[unsupportedReason] },
      explainSource(school),
    ];
  }
  const isARate = figureName === 'aRate';
  return [
    isARate ? explainARate(summary) : explainGpa(summary),
    explainOtherMarks(summary, school),
    isARate && explainBaseline(department),
    explainSource(school),
  ].filter(Boolean);
}
