import { hasFigures } from '@gradeline/domain/trendSeries';
import { useCallback, useState } from 'react';

/**
 * Tracks the selected one of `periods` by its label, so that it survives new data. It is the latest
 * period with figures until the user selects one that is in the list.
 */
export function useSelectedPeriod(periods) {
  const [selectedLabel, setSelectedLabel] = useState(null);
  const labelIndex = periods.findIndex(({ label }) => label === selectedLabel);
  const selectedIndex = labelIndex === -1 ? periods.map(hasFigures).lastIndexOf(true) : labelIndex;

  const selectIndex = useCallback(
    (index) => {
      if (index >= 0 && index < periods.length) setSelectedLabel(periods[index].label);
    },
    [periods],
  );

  return { selectedIndex, selectIndex, moveSelection: (step) => selectIndex(selectedIndex + step) };
}
