import * as v from 'valibot';

import { createPersistedStore } from './createPersistedStore.js';

const { useStore, loadState, updateState } = createPersistedStore(
  'preferences',
  v.object({ lastSchoolId: v.fallback(v.nullable(v.string()), null) }),
);

export { useStore as usePreferencesStore, loadState as loadPreferences };

export function storeLastSchoolId(lastSchoolId) {
  return updateState({ lastSchoolId });
}
