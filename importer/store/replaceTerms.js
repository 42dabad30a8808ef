import { formatCount } from '@gradeline/domain/formatting';
import { groupBy } from '@gradeline/domain/groupBy';

import { ImportError } from '../ImportError.js';
import { sumBy } from '../collections.js';
import { MAXIMUM_SHRINK_SHARE } from '../limits.js';
import { countStudents } from '../sections.js';

function assertNoTermShrinks(storedSections, records) {
  const storedByTerm = groupBy(storedSections, (section) => section.termLabel);
  const importedByTerm = groupBy(records.sections, (section) => section.termLabel);
  const problems = records.termLabels.flatMap((termLabel) => {
    const storedCount = sumBy(storedByTerm.get(termLabel) ?? [], countStudents);
    const importedCount = sumBy(importedByTerm.get(termLabel) ?? [], countStudents);
    if (storedCount - importedCount <= storedCount * MAXIMUM_SHRINK_SHARE) return [];
    return (
      `${termLabel} would shrink from ${formatCount(storedCount)} to ${formatCount(importedCount)} ` +
      `students, which is more than ${MAXIMUM_SHRINK_SHARE * 100}%. Pass --allow-shrink if that is intended.`
    );
  });
  if (problems.length > 0) throw new ImportError(problems);
}

/** Returns the imported sections together with the stored sections of all other terms. */
export function replaceTerms(storedSections, records, { allowShrink }) {
  if (!allowShrink) assertNoTermShrinks(storedSections, records);
  const importedTerms = new Set(records.termLabels);
  return storedSections
    .filter((section) => !importedTerms.has(section.termLabel))
    .concat(records.sections);
}
