import { normalizeName } from './cellValues.js';

const MERGED_GRADES_PATTERN = /^[%#]?(d\W?f(\W?w)?|f\W?w)(%|#|s|rate|count|total)?$/;

/** Returns true for a column name or grade symbol such as "DFW" or "D/F". */
export function isMergedGrade(name) {
  return MERGED_GRADES_PATTERN.test(normalizeName(name));
}

export function describeMergedGrade(name) {
  return `"${name}" merges D, F or W, so this source cannot give A to F counts`;
}

/** Returns a Map from each normalized grade symbol to its counts field, 'a' to 'f' or 'other'. */
export function mapGradeSymbols(profile) {
  return new Map(
    Object.entries(profile.grades).flatMap(([countField, symbols = []]) =>
      symbols.map((symbol) => [normalizeName(symbol), countField]),
    ),
  );
}

/** Returns a message for each grade symbol of the profile that is merged or has two meanings. */
export function findGradeSymbolProblems(profile) {
  const { other = [], ...letterSymbols } = profile.grades;
  const ignoredSymbols = profile.columns.grade ? profile.ignoredGrades : profile.ignoredColumns;
  const symbols = [...Object.values(letterSymbols).flat(), ...other];
  const normalizedSymbols = symbols.map(normalizeName);
  const duplicates = [...symbols, ...ignoredSymbols].filter((symbol, index) =>
    normalizedSymbols.slice(0, index).includes(normalizeName(symbol)),
  );
  return [
    ...symbols.filter(isMergedGrade).map(describeMergedGrade),
    ...duplicates.map((symbol) => `grade "${symbol}" is mapped twice`),
  ];
}
