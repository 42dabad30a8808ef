import { CardList } from './Card.js';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';

/** A single choice among `options`, each `{ value, label, description? }`. */
export function OptionList({ options, selectedValue, onSelect }) {
  return (
    <CardList role="radiogroup">
      {options.map(({ value, label, description }) => (
        <ListRow
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          title={label}
          description={description}
          trailingIcon={value === selectedValue ? 'check' : null}
          onPress={() => onSelect(value)}
        />
      ))}
    </CardList>
  );
}

/** An OptionList in a Sheet that closes on selection. */
export function OptionSheet({ isVisible, title, onClose, onSelect, ...listProps }) {
  function selectOption(value) {
    onSelect(value);
    onClose();
  }
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <OptionList {...listProps} onSelect={selectOption} />
    </Sheet>
  );
}
