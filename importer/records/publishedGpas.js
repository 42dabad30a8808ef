import { calculateWholeLetterGpa } from '@gradeline/domain/gpa';

// Plus and minus move a mean by at most a third of a point, and sources round to two decimals.
const MAXIMUM_GPA_DEVIATION = 0.35;
const FLOAT_TOLERANCE = 1e-9;

export function isGpaIgnoredInFile(fileName, profile) {
  return profile.ignoredGpaFiles.some((pattern) => new RegExp(pattern, 'i').test(fileName));
}

/** Returns why section.publishedGpa is not a mean over its letter grades, or null when it is. */
export function findGpaRejection(section, isFileIgnored, profile) {
  if (isFileIgnored || profile.ignoredGpaTerms.includes(section.termLabel)) return 'byProfile';
  const wholeLetterGpa = calculateWholeLetterGpa(section);
  if (wholeLetterGpa === null) return 'noLetterGrades';
  const deviation = Math.abs(section.publishedGpa - wholeLetterGpa);
  return deviation > MAXIMUM_GPA_DEVIATION + FLOAT_TOLERANCE ? 'implausible' : null;
}
