import { buildTrendView } from '@gradeline/domain/courseViews';
import { summarizeProfessors } from '@gradeline/domain/professors';
import { composeTrendMessage } from '@gradeline/domain/shareMessages';
import { describeCourse, describeRemainder } from '@gradeline/domain/summaryText';
import { useMemo, useState } from 'react';

import { useRowLimit } from '../../hooks/useRowLimit.js';
import { useSchool } from '../../navigation/SchoolContext.js';
import { useTheme } from '../../theme/useTheme.js';
import { ScreenTitle } from '../common/Headings.js';
import { Screen, ScreenScrollView } from '../common/Screen.js';
import { SegmentedControl } from '../common/SegmentedControl.js';
import { TopBar } from '../common/TopBar.js';
import { Notes } from '../course/Notes.js';
import { ShareButton } from '../course/ShareButton.js';
import { SourceFooter } from '../course/SourceFooter.js';

import { ChangeCard } from './ChangeCard.js';
import { TrendFilters } from './TrendFilters.js';
import { TrendPanels } from './TrendPanels.js';

const MODE_OPTIONS = [
  { value: 'line', label: 'Trend line' },
  { value: 'bars', label: 'Distribution' },
];
// The top bar, title, controls and legend above the first bar.
const MINIMUM_HEADER_HEIGHT = 280;
const SCROLL_EVENT_INTERVAL_MS = 16;

export function TrendView({ course }) {
  const school = useSchool();
  const { sizes } = useTheme();
  const [mode, setMode] = useState('line');
  const [unit, setUnit] = useState('term');
  const [professorId, setProfessorId] = useState(null);
  const { professors } = useMemo(
    () => summarizeProfessors(course.gradeGroups, course, school),
    [course, school],
  );
  const professor = professors.find(({ id }) => id === professorId) ?? null;
  const viewsByUnit = useMemo(() => {
    const buildView = (viewUnit) =>
      buildTrendView(course, school, { unit: viewUnit, professorId: professor?.id });
    return { term: buildView('term'), year: buildView('year') };
  }, [course, school, professor]);
  const view = viewsByUnit[unit];
  const { initialRowLimit, rowLimit, onScroll } = useRowLimit({
    minimumHeaderHeight: MINIMUM_HEADER_HEIGHT,
    minimumRowHeight: sizes.control,
  });

  return (
    <Screen>
      <TopBar>
        <ShareButton
          label="Share trend"
          composeMessage={() => composeTrendMessage(view, { course, school, professor, unit })}
        />
      </TopBar>
      <ScreenScrollView onScroll={onScroll} scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}>
        <ScreenTitle title="Over time" subtitle={describeCourse(course)} />
        <SegmentedControl options={MODE_OPTIONS} selectedValue={mode} onSelect={setMode} />
        <TrendFilters
          unit={unit}
          professors={professors}
          professor={professor}
          onSelectUnit={setUnit}
          onSelectProfessor={setProfessorId}
        />
        <TrendPanels
          viewsByUnit={viewsByUnit}
          professor={professor}
          mode={mode}
          unit={unit}
          rowLimit={rowLimit}
          initialRowLimit={initialRowLimit}
        />
        {view.change && <ChangeCard change={view.change} />}
        <Notes notes={[describeRemainder(view.remainder, unit)]} />
        <SourceFooter />
      </ScreenScrollView>
    </Screen>
  );
}
