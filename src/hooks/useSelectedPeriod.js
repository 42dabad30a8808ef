import { hasFigures } from '@gradeline/domain/trendSeries';
import { useCallback, useState } from 'react';

function findSelectedIndex(periods, selectedLabel) {
  const index = periods.findIndex(({ label }) => label === selectedLabel);
  return index === -1 ? periods.map(hasFigures).lastIndexOf(true) : index;
}

/**
 * Tracks the selected one of `periods` by its label, so that it survives new data. It is the latest
 * period with figures until the user selects one that is in the list.
 */
export function useSelectedPeriod(periods) {
  const [selectedLabel, setSelectedLabel] = useState(null);
  const selectIndex = useCallback((index) => setSelectedLabel(periods[index].label), [periods]);
  const moveSelection = useCallback(
    (step) =>
      setSelectedLabel(
        (label) => periods[findSelectedIndex(periods, label) + step]?.label ?? label,
      ),
    [periods],
  );
  return { selectedIndex: findSelectedIndex(periods, selectedLabel), selectIndex, moveSelection };
}
