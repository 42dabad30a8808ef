import { buildTrendView, listTrendRows } from '@gradeline/domain/courseViews';
import { summarizeProfessors } from '@gradeline/domain/professors';
import { composeTrendMessage } from '@gradeline/domain/shareMessages';
import { describeCourse, describeRemainder } from '@gradeline/domain/summaryText';
import { TOO_FEW_STUDENTS_TEXT } from '@gradeline/domain/supportedFigures';
import { hasFigures } from '@gradeline/domain/trendSeries';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useSchool } from '../../navigation/SchoolContext.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { ScreenTitle } from '../common/Headings.js';
import { Screen, ScreenList } from '../common/Screen.js';
import { SegmentedControl } from '../common/SegmentedControl.js';
import { StateCard } from '../common/StateCard.js';
import { TopBar } from '../common/TopBar.js';
import { Notes } from '../course/Notes.js';
import { ShareButton } from '../course/ShareButton.js';
import { SourceFooter } from '../course/SourceFooter.js';

import { ChangeCard } from './ChangeCard.js';
import { GradeLegend } from './GradeLegend.js';
import { PeriodRow } from './PeriodRow.js';
import { TrendChart } from './TrendChart.js';
import { TrendFilters } from './TrendFilters.js';

const MODE_OPTIONS = [
  { value: 'line', label: 'Trend line' },
  { value: 'bars', label: 'Distribution' },
];
const INITIAL_ROW_COUNT = 6;

function LineContent({ view, unit, professor }) {
  if (!view.periods.some(hasFigures)) {
    return (
      <StateCard
        title={TOO_FEW_STUDENTS_TEXT}
        message={`No single ${unit} has enough letter grades to draw a point.`}
      />
    );
  }
  return <TrendChart key={professor?.id} view={view} unit={unit} professor={professor} />;
}

export function TrendView({ course }) {
  const styles = useStyles();
  const school = useSchool();
  const [mode, setMode] = useState('line');
  const [unit, setUnit] = useState('term');
  const [professorId, setProfessorId] = useState(null);
  const { professors } = useMemo(
    () => summarizeProfessors(course.gradeGroups, course, school),
    [course, school],
  );
  const professor = professors.find(({ id }) => id === professorId) ?? null;
  const view = useMemo(
    () => buildTrendView(course, school, { unit, professorId: professor?.id }),
    [course, school, unit, professor],
  );
  const changeCard = view.change && <ChangeCard change={view.change} />;

  return (
    <Screen>
      <TopBar>
        <ShareButton
          label="Share trend"
          composeMessage={() => composeTrendMessage(view, { course, school, professor, unit })}
        />
      </TopBar>
      <ScreenList
        data={mode === 'bars' ? listTrendRows(view) : []}
        keyExtractor={(row) => row.period.label}
        renderRow={(row) => <PeriodRow {...row} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={3}
        header={
          <>
            <ScreenTitle title="Over time" subtitle={describeCourse(course)} />
            <SegmentedControl options={MODE_OPTIONS} selectedValue={mode} onSelect={setMode} />
            <TrendFilters
              unit={unit}
              professors={professors}
              professor={professor}
              onSelectUnit={setUnit}
              onSelectProfessor={setProfessorId}
            />
            {/* The chart stays mounted, so that it keeps its selection and reappears at once. */}
            <View
              aria-hidden={mode !== 'line'}
              style={mode === 'line' ? styles.lineContent : styles.collapsed}
            >
              <LineContent view={view} unit={unit} professor={professor} />
              {changeCard}
            </View>
            {mode === 'bars' && (
              <>
                <GradeLegend />
                <Notes notes={[professor && 'The thin bar under each is the whole course.']} />
              </>
            )}
          </>
        }
        footer={
          <>
            {mode === 'bars' && changeCard}
            <Notes notes={[describeRemainder(view.remainder, unit)]} />
            <SourceFooter />
          </>
        }
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  lineContent: { gap: spacing.md },
  // On iOS, display: 'none' deletes the native view to which the chart's gestures are attached.
  collapsed: {
    position: 'absolute',
    width: '100%',
    height: 0,
    gap: spacing.md,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
}));
