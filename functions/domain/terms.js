/** Seasons in their order within a calendar year. */
export const SEASONS = ['Winter', 'Spring', 'Summer', 'Fall'];

/** Returns the stored and displayed form of a term, such as "Fall 2025". */
export function formatTermLabel({ term, year }) {
  return `${term} ${year}`;
}

/** Inverse of formatTermLabel. */
export function parseTermLabel(termLabel) {
  const spaceIndex = termLabel.indexOf(' ');
  return { term: termLabel.slice(0, spaceIndex), year: Number(termLabel.slice(spaceIndex + 1)) };
}

/** Returns an integer that increases by 1 per season and by SEASONS.length per year. */
export function getTermOrdinal(termLabel) {
  const { term, year } = parseTermLabel(termLabel);
  return year * SEASONS.length + SEASONS.indexOf(term);
}

/** Comparator for chronological order. */
export function compareTermLabels(firstLabel, secondLabel) {
  return getTermOrdinal(firstLabel) - getTermOrdinal(secondLabel);
}
