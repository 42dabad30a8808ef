export function getSearchPlaceholder(school) {
  return school.hasTitles ? 'Code, subject or title' : 'Search by course code';
}
