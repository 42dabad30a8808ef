import { memo } from 'react';

import { Chip, ChipGroup } from '../common/Chip.js';

import { ProfessorChip } from './ProfessorChip.js';

const UNITS = ['term', 'year'];

/** Chooses the time unit and, where the course has any, a professor. */
export const TrendFilters = memo(function TrendFilters({
  unit,
  professors,
  professor,
  onSelectUnit,
  onSelectProfessor,
}) {
  return (
    <ChipGroup>
      {UNITS.map((value) => (
        <Chip
          key={value}
          label={`By ${value}`}
          isSelected={value === unit}
          onPress={() => onSelectUnit(value)}
        />
      ))}
      {professors.length > 0 && (
        <ProfessorChip professors={professors} professor={professor} onSelect={onSelectProfessor} />
      )}
    </ChipGroup>
  );
});
