import { FREE_SEARCH_LIMIT, QUOTA_WINDOW_DAYS } from '@gradeline/domain/quota';

import { useQuotaSummary } from '../../hooks/useQuotaSummary.js';
import { AppText, Caption } from '../common/AppText.js';

export function FreeTierRules() {
  const { resetDateText } = useQuotaSummary();
  const resetClause = resetDateText ? `, and your next one is back on ${resetDateText}` : '';
  return (
    <Caption>
      <AppText variant="captionStrong">Staying free?</AppText>
      {` You get ${FREE_SEARCH_LIMIT} searches in any ${QUOTA_WINDOW_DAYS} days${resetClause}. Searches with no match never count.`}
    </Caption>
  );
}
