import { useNavigation, useRoute } from '@react-navigation/native';

import { Button } from '../components/common/Button.js';
import { IconButton } from '../components/common/IconButton.js';
import { Screen, ScreenScrollView } from '../components/common/Screen.js';
import { SkeletonList } from '../components/common/Skeleton.js';
import { LoadErrorCard, StateCard } from '../components/common/StateCard.js';
import { TopBar } from '../components/common/TopBar.js';
import { useCurrentSchool } from '../hooks/useDocuments.js';

import { SchoolContext } from './SchoolContext.js';

function MissingSchoolState({ schoolQuery }) {
  const navigation = useNavigation();
  if (schoolQuery.data === null) {
    return (
      <StateCard
        title="This school is no longer covered"
        message="Its records were taken out of Gradeline."
      >
        <Button
          label="Choose another school"
          onPress={() => navigation.navigate('SchoolPicker')}
          isCompact
        />
      </StateCard>
    );
  }
  if (schoolQuery.isError) return <LoadErrorCard subject="your school" query={schoolQuery} />;
  return <SkeletonList label="Loading your school" hasBars />;
}

/** Renders `children` once the current school is available, and its state otherwise. */
export function SchoolGate({ children }) {
  const navigation = useNavigation();
  const route = useRoute();
  const schoolQuery = useCurrentSchool();
  if (schoolQuery.data) return <SchoolContext value={schoolQuery.data}>{children}</SchoolContext>;
  return (
    <Screen>
      <TopBar hasBackButton={route.name !== 'Home'}>
        <IconButton
          icon="settings"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </TopBar>
      <ScreenScrollView>
        <MissingSchoolState schoolQuery={schoolQuery} />
      </ScreenScrollView>
    </Screen>
  );
}
