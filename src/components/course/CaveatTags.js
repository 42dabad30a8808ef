import { SMALL_SAMPLE_TEXT } from '@gradeline/domain/summaryText';
import { INCOMPLETE_YEAR_TEXT } from '@gradeline/domain/trendText';

import { Tag } from '../common/Tag.js';

/** The caveats that apply to the figures of a summary or period. */
export function CaveatTags({ summary }) {
  return (
    <>
      {summary.isSmallSample && <Tag label={SMALL_SAMPLE_TEXT} tone="warning" />}
      {summary.missingTerms?.length > 0 && <Tag label={INCOMPLETE_YEAR_TEXT} tone="warning" />}
    </>
  );
}
