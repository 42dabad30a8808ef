import { useState } from 'react';

import { useScrollToField } from '../../hooks/useScrollToField.js';
import { ScreenList } from '../common/Screen.js';

import { CourseTitle } from './CourseTitle.js';
import { Notes } from './Notes.js';
import { SourceFooter } from './SourceFooter.js';
import { SummaryCard } from './SummaryCard.js';
import { TabBar } from './TabBar.js';
import { useProfessorTab } from './useProfessorTab.js';
import { useTermTab } from './useTermTab.js';

const INITIAL_ROW_COUNT = 4;

/** The figures and tabs of `view`, the result of buildCourseView for `range`. */
export function CourseContent({ course, view, range, onChangeRange }) {
  const [tabName, setTabName] = useState(view.professors.length > 0 ? 'professors' : 'terms');
  const { listRef, scrollToAnchor, onAnchorLayout } = useScrollToField();
  const professorTab = useProfessorTab({
    course,
    range,
    view,
    onFocusFilter: scrollToAnchor,
    onShowTerms: () => setTabName('terms'),
  });
  const termTab = useTermTab({ course, range, view, isActive: tabName === 'terms' });
  const tab = tabName === 'terms' ? termTab : professorTab;
  const hasRecords = view.terms.length > 0;

  return (
    <>
      <ScreenList
        ref={listRef}
        ListFooterComponentStyle={tab.footerStyle}
        data={tab.rows}
        renderRow={tab.renderRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        header={
          <>
            <CourseTitle course={course} />
            <SummaryCard course={course} range={range} onChangeRange={onChangeRange} />
            {hasRecords && (
              <>
                <TabBar
                  tabs={[
                    { value: 'professors', label: professorTab.label },
                    { value: 'terms', label: termTab.label },
                  ]}
                  selectedValue={tabName}
                  onSelect={setTabName}
                  onLayout={onAnchorLayout}
                />
                {tab.header}
              </>
            )}
          </>
        }
        footer={
          <>
            <Notes notes={[tab.remainderNote]} />
            <SourceFooter />
          </>
        }
      />
      {tab.bottomBar}
    </>
  );
}
