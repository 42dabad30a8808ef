import { DISCLAIMER_SENTENCES } from '@gradeline/domain/summaryText';

import { AppText } from '../components/common/AppText.js';
import { ScreenTitle, SectionHeading } from '../components/common/Headings.js';
import { Screen, ScreenList } from '../components/common/Screen.js';
import { SkeletonList } from '../components/common/Skeleton.js';
import { LoadErrorCard } from '../components/common/StateCard.js';
import { TopBar } from '../components/common/TopBar.js';
import { SchoolSource } from '../components/settings/SchoolSource.js';
import { TextSections } from '../components/settings/TextSections.js';
import { METHOD_SECTIONS } from '../content/methodSections.js';
import { useCurrentSchool, useSchoolList } from '../hooks/useDocuments.js';

/** Returns the current school, then the others by name. Either argument may be missing. */
function orderSchools(schools = [], currentSchool) {
  const otherSchools = schools
    .filter((school) => school.id !== currentSchool?.id)
    .sort((first, second) => first.name.localeCompare(second.name));
  return currentSchool ? [currentSchool, ...otherSchools] : otherSchools;
}

function MissingListState({ schoolListQuery }) {
  if (schoolListQuery.isError) return <LoadErrorCard subject="schools" query={schoolListQuery} />;
  return <SkeletonList label="Loading schools" rowCount={3} />;
}

export function DataSourcesScreen() {
  const schoolListQuery = useSchoolList();
  const schools = orderSchools(schoolListQuery.data, useCurrentSchool().data);
  return (
    <Screen>
      <TopBar />
      <ScreenList
        data={schools}
        renderRow={(school) => <SchoolSource school={school} />}
        header={
          <>
            <ScreenTitle title="Data sources" />
            <AppText color="secondaryText">
              Every figure comes from public university grade records.{' '}
              {DISCLAIMER_SENTENCES.join(' ')}
            </AppText>
            <TextSections sections={METHOD_SECTIONS} />
            <SectionHeading title="Sources by school" />
          </>
        }
        footer={!schoolListQuery.data && <MissingListState schoolListQuery={schoolListQuery} />}
      />
    </Screen>
  );
}
