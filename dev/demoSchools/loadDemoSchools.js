import { importDemoSchools } from './importDemoSchools.js';

/** Writes the demo schools to firestore through the importer, and returns their catalogs. */
export function loadDemoSchools(firestore) {
  return importDemoSchools(firestore);
}
