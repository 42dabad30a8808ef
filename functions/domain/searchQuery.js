export const MINIMUM_QUERY_LENGTH = 2;
export const MAXIMUM_QUERY_LENGTH = 100;

/** Trims the query and collapses runs of white space. Length limits apply to the result. */
export function collapseWhitespace(query) {
  return query.trim().replace(/\s+/g, ' ');
}

export function isSendableQuery(query) {
  return query.length >= MINIMUM_QUERY_LENGTH && query.length <= MAXIMUM_QUERY_LENGTH;
}
