const GENERATION_SUFFIXES = ['jr', 'sr', 'ii', 'iii', 'iv'];

/** Returns lower-case words. A period ends a word; other punctuation is dropped. */
export function splitWords(text) {
  return text
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\d\s.,]/gu, '')
    .split(/[\s.,]+/)
    .filter(Boolean);
}

function splitSurname(spelling) {
  const commaIndex = spelling.indexOf(',');
  const afterComma = commaIndex === -1 ? [] : splitWords(spelling.slice(commaIndex));
  if (afterComma.some((word) => !GENERATION_SUFFIXES.includes(word))) {
    return { surnames: splitWords(spelling.slice(0, commaIndex)), givenNames: afterComma };
  }
  const words = splitWords(spelling);
  const surnameIndex = GENERATION_SUFFIXES.includes(words.at(-1)) ? -2 : -1;
  return { surnames: words.slice(surnameIndex), givenNames: words.slice(0, surnameIndex) };
}

/**
 * Parses "Last, First M" or "First M Last". Spellings that differ only by case or punctuation have
 * the same `key`. Spellings that also differ in their middle names have the same `baseKey`, unless
 * an initial stands first or last, as in "W. Tarn" or "TARN W K".
 */
export function parseInstructorName(spelling) {
  const { surnames, givenNames } = splitSurname(spelling);
  // Initials stay delimited, so that "Paul A" differs from "Paula" while "Wei Lun" equals "Wei-Lun".
  const key = [...givenNames, ...surnames]
    .map((word) => (word.length === 1 ? `.${word}.` : word))
    .join('');
  const [firstName = '', ...middleNames] = givenNames;
  const middleWords = middleNames.filter((word) => !GENERATION_SUFFIXES.includes(word));
  const suffixes = middleNames.filter((word) => GENERATION_SUFFIXES.includes(word));
  const hasFullNames = firstName.length > 1 && surnames.join('').length > 1;
  return {
    key,
    baseKey: hasFullNames ? `${firstName} ${[...surnames, ...suffixes].join('')}` : key,
    middleNames: middleWords,
  };
}

/** Returns true when name is fullerName with middle names absent or cut to their initials. */
export function isAbbreviationOf(name, fullerName) {
  return (
    name.baseKey === fullerName.baseKey &&
    name.middleNames.every((middleName, index) => {
      const fullerMiddleName = fullerName.middleNames[index] ?? '';
      return middleName === fullerMiddleName || middleName === fullerMiddleName[0];
    })
  );
}
