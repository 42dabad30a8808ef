import { compareStrings } from '@gradeline/domain/courseCodes';

/** Chooses among equivalent spellings, whatever their order. Mixed case is preferred. */
export function chooseSpelling(spellings) {
  const sortedSpellings = [...new Set(spellings)].sort(compareStrings);
  const isMixedCase = (spelling) => /\p{Lu}/u.test(spelling) && /\p{Ll}/u.test(spelling);
  return sortedSpellings.find(isMixedCase) ?? sortedSpellings[0];
}
