import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

// A change to a stored shape must increase this and migrate older entries in readEntry.
const FORMAT_VERSION = 1;

export function serializeEntry(value) {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns the stored value, or null when the entry is absent, unreadable or does not match schema. */
export async function readEntry(key, schema) {
  const entrySchema = v.object({ version: v.literal(FORMAT_VERSION), value: schema });
  try {
    return v.parse(entrySchema, JSON.parse(await AsyncStorage.getItem(key))).value;
  } catch {
    return null;
  }
}

/** Stores the output of serializeEntry. Resolves to false when the write fails, as on a full disk. */
export async function writeEntry(key, serializedEntry) {
  try {
    await AsyncStorage.setItem(key, serializedEntry);
    return true;
  } catch {
    return false;
  }
}
