/** Adds value to the array that the Map groups holds for key. */
export function appendToGroup(groups, key, value) {
  if (!groups.has(key)) groups.set(key, []);
  groups.get(key).push(value);
}
