import { useState } from 'react';

import { showToast } from '../stores/toastStore.js';

export const MINIMUM_SERIES_COUNT = 2;
const MAXIMUM_SERIES_COUNT = 4;

/**
 * Tracks which of `items`, each with an `id`, are selected for a comparison, in selection order.
 * An id that has left `items` does not count. `pluralNoun` names the items to the user.
 */
export function useSeriesSelection(items, pluralNoun) {
  const [storedIds, setStoredIds] = useState([]);
  const selectedIds = storedIds.filter((id) => items.some((item) => item.id === id));

  function toggleId(id) {
    if (selectedIds.includes(id)) {
      setStoredIds(selectedIds.filter((selectedId) => selectedId !== id));
    } else if (selectedIds.length < MAXIMUM_SERIES_COUNT) {
      setStoredIds([...selectedIds, id]);
    } else {
      showToast(`The chart fits four ${pluralNoun}. Deselect one to add another.`);
    }
  }

  return { selectedIds, pluralNoun, toggleId, clearSelection: () => setStoredIds([]) };
}
