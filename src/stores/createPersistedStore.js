import * as v from 'valibot';
import { create } from 'zustand';

import { readEntry, serializeEntry, writeEntry } from '../storage/entries.js';

/**
 * Creates a zustand store kept in AsyncStorage under `key`. Every field of `schema` needs a
 * v.fallback: it is the initial value, and it confines a corrupt value to its own field.
 * `updateState(change)` applies at once and resolves to whether the new state was stored.
 */
export function createPersistedStore(key, schema) {
  const initialState = v.parse(schema, {});
  const useStore = create(() => initialState);

  async function loadState() {
    useStore.setState((await readEntry(key, schema)) ?? initialState);
  }

  function updateState(change) {
    useStore.setState(change);
    return writeEntry(key, serializeEntry(useStore.getState()));
  }

  return { useStore, loadState, updateState };
}
