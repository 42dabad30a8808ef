import { importDemoSchools } from './importDemoSchools.js';

/** Returns the demo schools' catalogs without a database. */
export function buildDemoCatalogs() {
  return importDemoSchools(null);
}
