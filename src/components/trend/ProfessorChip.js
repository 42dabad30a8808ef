import { describeEnrollment, joinDetails, SMALL_SAMPLE_TEXT } from '@gradeline/domain/summaryText';
import { memo, useState } from 'react';

import { useProfessorList } from '../../hooks/useProfessorList.js';
import { Chip } from '../common/Chip.js';
import { OptionList } from '../common/OptionSheet.js';
import { Sheet } from '../common/Sheet.js';
import { TextButton } from '../common/TextButton.js';
import { ProfessorFilter } from '../professors/ProfessorFilter.js';

const ALL_PROFESSORS_OPTION = { value: null, label: 'All professors' };
const PAGE_LENGTH = 15;

function createOption(professor) {
  return {
    value: professor.id,
    label: professor.name,
    description: joinDetails([
      describeEnrollment(professor),
      professor.isSmallSample && SMALL_SAMPLE_TEXT,
    ]),
  };
}

function ProfessorOptions({ professors, selectedId, onSelect }) {
  const list = useProfessorList(professors);
  const [visibleCount, setVisibleCount] = useState(PAGE_LENGTH);
  const options = list.rows.slice(0, visibleCount).map(createOption);
  return (
    <>
      <ProfessorFilter list={list} />
      <OptionList
        options={list.isFiltered ? options : [ALL_PROFESSORS_OPTION, ...options]}
        selectedValue={selectedId}
        onSelect={onSelect}
      />
      {list.rows.length > visibleCount && (
        <TextButton label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_LENGTH)} />
      )}
    </>
  );
}

/** Chooses the `professor` to show against the whole course. `onSelect` gets an id or null. */
export const ProfessorChip = memo(function ProfessorChip({ professors, professor, onSelect }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = professor?.name ?? ALL_PROFESSORS_OPTION.label;

  function selectProfessor(professorId) {
    setIsSheetVisible(false);
    onSelect(professorId);
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`Professor: ${label}`}
        isSelected={professor !== null}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title="Choose a professor"
        onClose={() => setIsSheetVisible(false)}
      >
        <ProfessorOptions
          professors={professors}
          selectedId={professor?.id ?? null}
          onSelect={selectProfessor}
        />
      </Sheet>
    </>
  );
});
