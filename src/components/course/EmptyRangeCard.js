import { describeExcludedStudents, describeRange } from '@gradeline/domain/summaryText';
import { ALL_TERMS } from '@gradeline/domain/termRanges';
import { GAP_TEXT } from '@gradeline/domain/trendText';

import { Button } from '../common/Button.js';
import { StateCard } from '../common/StateCard.js';

/** The state of a range that holds no whole grade group. */
export function EmptyRangeCard({ course, range, excludedCount, onChangeRange }) {
  const gapText = excludedCount > 0 ? GAP_TEXT.tooFewStudents : GAP_TEXT.noRecord;
  return (
    <StateCard
      title={`${gapText} ${range.kind === 'custom' ? 'for' : 'in the'} ${describeRange(range)}`}
      message={
        describeExcludedStudents(excludedCount) ??
        `This course was last taught in ${course.lastTerm}.`
      }
    >
      <Button label="Show all terms" onPress={() => onChangeRange(ALL_TERMS)} isCompact />
    </StateCard>
  );
}
