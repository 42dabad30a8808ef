import { describeOtherMarks } from '@gradeline/domain/summaryText';
import { hasFigures } from '@gradeline/domain/trendSeries';
import { describeMissingTerms } from '@gradeline/domain/trendText';

import { useSchool } from '../../navigation/SchoolContext.js';
import { LetterBreakdown } from '../charts/LetterBreakdown.js';
import { Notes } from '../course/Notes.js';

/** A period's counts as text. */
export function PeriodDetails({ period }) {
  const school = useSchool();
  return (
    <>
      {hasFigures(period) && <LetterBreakdown counts={period.counts} />}
      <Notes notes={[describeOtherMarks(period.counts, school), describeMissingTerms(period)]} />
    </>
  );
}
