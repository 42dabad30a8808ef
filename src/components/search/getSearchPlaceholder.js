export function getSearchPlaceholder(school) {
  return school.hasTitles ? 'Course code, subject or title' : 'Search by course code';
}
