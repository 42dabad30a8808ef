import { createDepartmentTypeAhead } from '@gradeline/domain/directorySearch';
import { useState } from 'react';

import { Button } from '../components/common/Button.js';
import { ScreenTitle } from '../components/common/Headings.js';
import { Screen, ScreenList } from '../components/common/Screen.js';
import { SearchField } from '../components/common/SearchField.js';
import { SkeletonList } from '../components/common/Skeleton.js';
import { LoadErrorCard, StateCard } from '../components/common/StateCard.js';
import { TopBar } from '../components/common/TopBar.js';
import { DepartmentRow } from '../components/search/DepartmentRow.js';
import { useDepartments } from '../hooks/useDocuments.js';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js';
import { useTypeAhead } from '../hooks/useTypeAhead.js';
import { useSchool } from '../navigation/SchoolContext.js';

function EmptyListState({ departmentsQuery, onClearText }) {
  if (departmentsQuery.isPending) return <SkeletonList label="Loading subjects" />;
  if (!departmentsQuery.data) return <LoadErrorCard subject="subjects" query={departmentsQuery} />;
  return (
    <StateCard title="No subject matches" message="Try the first few letters of its name or code.">
      <Button label="Show all subjects" onPress={onClearText} isCompact />
    </StateCard>
  );
}

export function SubjectsScreen({ navigation }) {
  const school = useSchool();
  const departmentsQuery = useDepartments();
  const [text, setText] = useState('');
  const departments = useTypeAhead(departmentsQuery.data, createDepartmentTypeAhead, text);
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <Screen>
      <TopBar />
      <ScreenList
        data={departments}
        renderRow={(department) => (
          <DepartmentRow
            department={department}
            onPress={(dept) => navigation.navigate('Search', { initialText: dept })}
          />
        )}
        header={
          <>
            {!isKeyboardVisible && <ScreenTitle title="All subjects" subtitle={school.name} />}
            <SearchField
              label="Subject filter"
              placeholder="Subject name or code"
              value={text}
              onChangeText={setText}
            />
          </>
        }
        ListEmptyComponent={
          <EmptyListState departmentsQuery={departmentsQuery} onClearText={() => setText('')} />
        }
      />
    </Screen>
  );
}
