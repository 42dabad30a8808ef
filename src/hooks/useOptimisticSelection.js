import { startTransition, useOptimistic } from 'react';

/**
 * Returns `[visibleValue, selectValue]` for a control whose `onSelect` causes a slow render.
 * The control shows the new value at once, and the rest follows without blocking input.
 */
export function useOptimisticSelection(selectedValue, onSelect) {
  const [visibleValue, setVisibleValue] = useOptimistic(selectedValue);

  function selectValue(value) {
    startTransition(() => {
      setVisibleValue(value);
      onSelect(value);
    });
  }

  return [visibleValue, selectValue];
}
