import { describeEnrollment } from '@gradeline/domain/summaryText';

import { SelectableRow } from '../comparison/SelectableRow.js';

/** A row of summarizeProfessors. It is a checkbox when `selection` is given. */
export function ProfessorRow({ professor, selection }) {
  const details = [describeEnrollment(professor), `Last taught ${professor.lastTerm}`];
  return (
    <SelectableRow
      id={professor.id}
      name={professor.name}
      details={details}
      summary={professor}
      selection={selection}
    />
  );
}
