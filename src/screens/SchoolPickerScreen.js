import { createSchoolTypeAhead } from '@gradeline/domain/directorySearch';
import { useCallback, useState } from 'react';

import { AppText, Emphasis } from '../components/common/AppText.js';
import { Button } from '../components/common/Button.js';
import { ScreenTitle } from '../components/common/Headings.js';
import { Screen, ScreenList } from '../components/common/Screen.js';
import { SearchField } from '../components/common/SearchField.js';
import { SkeletonList } from '../components/common/Skeleton.js';
import { LoadErrorCard, StateCard } from '../components/common/StateCard.js';
import { TopBar } from '../components/common/TopBar.js';
import { BrandMark } from '../components/schools/BrandMark.js';
import { SchoolRow } from '../components/schools/SchoolRow.js';
import { useSchoolList } from '../hooks/useDocuments.js';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js';
import { useTypeAhead } from '../hooks/useTypeAhead.js';
import { useServices } from '../services/ServicesContext.js';
import { selectSchool } from '../services/selectSchool.js';
import { usePreferencesStore } from '../stores/preferencesStore.js';
import { showToast } from '../stores/toastStore.js';

function Introduction() {
  return (
    <>
      <AppText variant="title" role="heading">
        See how a class <Emphasis>was really graded</Emphasis>
      </AppText>
      <AppText color="secondaryText">
        Grade records from public universities, by professor and by term. Start with your school.
      </AppText>
    </>
  );
}

function EmptyListState({ schoolListQuery, onClearText }) {
  if (schoolListQuery.data === undefined) {
    return schoolListQuery.isError ? (
      <LoadErrorCard subject="schools" query={schoolListQuery} />
    ) : (
      <SkeletonList label="Loading schools" />
    );
  }
  if (schoolListQuery.data.length === 0) {
    return (
      <StateCard title="No schools yet" message="Records are on their way. Check again soon.">
        <Button
          label="Check again"
          onPress={() => schoolListQuery.refetch()}
          isBusy={schoolListQuery.isFetching}
          isCompact
        />
      </StateCard>
    );
  }
  return (
    <StateCard
      title="No school matches"
      message="Try its full name or its state. We add schools as their records become public."
    >
      <Button label="Show all schools" onPress={onClearText} isCompact />
    </StateCard>
  );
}

export function SchoolPickerScreen({ navigation }) {
  const services = useServices();
  const schoolListQuery = useSchoolList();
  const currentSchoolId = usePreferencesStore((state) => state.lastSchoolId);
  const [isFirstLaunch] = useState(currentSchoolId === null);
  const [text, setText] = useState('');
  const schools = useTypeAhead(schoolListQuery.data, createSchoolTypeAhead, text);
  // The headings give their height to the matches while the keyboard is open.
  const isKeyboardVisible = useIsKeyboardVisible();

  const chooseSchool = useCallback(
    async (school) => {
      if (!navigation.isFocused()) return;
      const storing = selectSchool(services, school);
      navigation.reset({ routes: [{ name: 'Home' }] });
      if (!(await storing))
        showToast("Couldn't remember your school. Your phone may be out of storage.");
    },
    [navigation, services],
  );

  return (
    <Screen>
      {!isFirstLaunch && <TopBar />}
      <ScreenList
        data={schools}
        renderRow={(school) => (
          <SchoolRow
            school={school}
            isCurrent={school.id === currentSchoolId}
            onPress={chooseSchool}
          />
        )}
        header={
          <>
            {isFirstLaunch && <BrandMark />}
            {!isKeyboardVisible &&
              (isFirstLaunch ? <Introduction /> : <ScreenTitle title="Change school" />)}
            <SearchField
              label="School search"
              placeholder="School name or state"
              value={text}
              onChangeText={setText}
            />
          </>
        }
        ListEmptyComponent={
          <EmptyListState schoolListQuery={schoolListQuery} onClearText={() => setText('')} />
        }
      />
    </Screen>
  );
}
