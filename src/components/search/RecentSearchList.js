import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useTheme } from '../../theme/useTheme.js';
import { CardList } from '../common/Card.js';
import { SectionHeading } from '../common/Headings.js';
import { Icon } from '../common/Icon.js';
import { ListRow } from '../common/ListRow.js';

/** Renders nothing when `searches` is empty. `onSelect` receives the query. */
export function RecentSearchList({ searches, onSelect }) {
  const { colors } = useTheme();
  const currentTime = useCurrentTime();
  if (searches.length === 0) return null;
  return (
    <>
      <SectionHeading title="Recent searches" />
      <CardList>
        {searches.map(({ query, at }) => (
          <ListRow
            key={query}
            title={query}
            value={isSameDay(at, currentTime) ? 'Today' : format(at, 'd MMM')}
            leading={<Icon name="clock" size={18} color={colors.secondaryText} />}
            trailingIcon={null}
            accessibilityHint="Reopens the results without using a search"
            onPress={() => onSelect(query)}
          />
        ))}
      </CardList>
    </>
  );
}
