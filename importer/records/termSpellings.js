import { formatTermLabel } from '@gradeline/domain/terms';

import { CellError, normalizeName, parseCode, quoteValue } from './cellValues.js';

const SEASON_SPELLINGS = {
  Winter: ['winter', 'wint', 'win', 'wi'],
  Spring: ['spring', 'sprg', 'spr', 'sp'],
  Summer: ['summer', 'summ', 'sum', 'su'],
  Fall: ['fall', 'fal', 'fa', 'autumn', 'aut', 'au'],
};
const FILLER_WORD_PATTERN = /\b(quarter|semester|session|term)\b/gi;
const FOUR_DIGIT_YEAR_PATTERN = /(?<!\d)(?:19|20)\d\d(?!\d)/g;
const ISO_DATE_PATTERN = /(?<!\d)\d{4}-\d\d-\d\d(?!\d)/g;
const YEAR_RANGE_PATTERN = /(19|20)\d\d[-_/–]\d\d(?!\d)/;
// As in POSIX strptime, 69 to 99 are in the 1900s and 00 to 68 in the 2000s.
const CENTURY_PIVOT_YEAR = 69;
const TERM_PATTERNS = [
  /^(?<season>\D+?)[\s,'’/-]*(?<year>\d{4}|\d\d)$/,
  /^(?<year>\d{4}|\d\d)[\s,/-]*(?<season>\D+)$/,
  /^(?<season>.+?)[\s,/-]+(?<year>\d{4})$/,
];

function findSeason(spelling, profile) {
  const name = normalizeName(spelling);
  const profileEntry = Object.entries(profile.seasons).find(([key]) => normalizeName(key) === name);
  return (
    profileEntry?.[1] ??
    Object.keys(SEASON_SPELLINGS).find((season) => SEASON_SPELLINGS[season].includes(name))
  );
}

function expandTwoDigitYear(yearText) {
  if (yearText.length !== 2) return yearText;
  return `${Number(yearText) >= CENTURY_PIVOT_YEAR ? 19 : 20}${yearText}`;
}

function matchTerm(text, patterns, profile) {
  for (const pattern of patterns) {
    const groups = pattern.exec(text)?.groups;
    const term = groups && findSeason(groups.season, profile);
    if (term) return { term, year: parseYear(expandTwoDigitYear(groups.year)) };
  }
  return null;
}

function getProfilePatterns(profile) {
  return profile.termPattern ? [new RegExp(profile.termPattern, 'i')] : [];
}

/** Returns a four-digit calendar year, or null for a blank cell. */
export function parseYear(value) {
  const text = parseCode(value);
  if (text === '') return null;
  if (!/^(19|20)\d\d$/.test(text)) {
    throw new CellError(`must give one calendar year such as 2025, got ${quoteValue(text)}`);
  }
  return Number(text);
}

/** Parses "Fall", "Fall 2024", "2024 Fall Quarter" or "FA24" into `{ term, year | null }`. */
export function parseTerm(value, profile) {
  const text = parseCode(value);
  const essentialText = text.replace(FILLER_WORD_PATTERN, '').trim();
  const term = findSeason(text, profile) ?? findSeason(essentialText, profile);
  const parsedTerm = term
    ? { term, year: null }
    : (matchTerm(text, getProfilePatterns(profile), profile) ??
      matchTerm(essentialText, TERM_PATTERNS, profile));
  if (!parsedTerm) {
    throw new CellError(
      `must be a term such as "Fall" or "Fall 2025", got ${quoteValue(text)} ` +
        '(map other spellings with "seasons" or "termPattern")',
    );
  }
  return parsedTerm;
}

/** Returns the term label in a name such as "grades-fa2024.csv", or null unless it has exactly one. */
export function findFileNameTerm(fileName, profile) {
  const profileTerm = matchTerm(fileName, getProfilePatterns(profile), profile);
  if (profileTerm) return formatTermLabel(profileTerm);
  const words = fileName.match(/\p{Lu}?\p{Ll}+|\p{Lu}+(?!\p{Ll})/gu) ?? [];
  const seasons = new Set(words.map((word) => findSeason(word, profile)).filter(Boolean));
  // An export date can fall in the year after the term.
  const undatedName = fileName.replace(ISO_DATE_PATTERN, '');
  const years = new Set(undatedName.match(FOUR_DIGIT_YEAR_PATTERN));
  const hasYearRange = YEAR_RANGE_PATTERN.test(undatedName);
  if (seasons.size !== 1 || years.size !== 1 || hasYearRange) return null;
  return formatTermLabel({ term: [...seasons][0], year: Number([...years][0]) });
}
