import { useState } from 'react';

import { OptionSheet } from './OptionSheet.js';
import { TextButton } from './TextButton.js';

/** Shows the current sort order and opens a sheet of `options`, each `{ value, label }`. */
export function SortButton({ options, selectedValue, onSelect }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === selectedValue);
  return (
    <>
      <TextButton
        label={`Sort: ${selectedOption.label}`}
        color="text"
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title="Sort by"
        options={options}
        selectedValue={selectedValue}
        onSelect={onSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
