import { formatQuantity } from '@gradeline/domain/formatting';

import { ListRow } from '../common/ListRow.js';

/** `onPress` receives the department code. */
export function DepartmentRow({ department: { dept, name, courseCount }, onPress }) {
  const hasDistinctName = name !== null && name !== dept;
  return (
    <ListRow
      title={dept}
      description={[hasDistinctName && name, formatQuantity(courseCount, 'course')]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => onPress(dept)}
    />
  );
}
