import { AppText } from '../components/common/AppText.js';
import { ScreenTitle } from '../components/common/Headings.js';
import { Screen, ScreenScrollView } from '../components/common/Screen.js';
import { SegmentedControl } from '../components/common/SegmentedControl.js';
import { TopBar } from '../components/common/TopBar.js';
import { TextSections } from '../components/settings/TextSections.js';
import { LEGAL_DOCUMENTS } from '../content/legalDocuments.js';

const DOCUMENT_OPTIONS = Object.entries(LEGAL_DOCUMENTS).map(([value, { title }]) => ({
  value,
  label: title,
}));

/** `route.params.documentId` is 'privacy' (the default) or 'terms'. */
export function LegalScreen({ navigation, route }) {
  const selectedId = route.params?.documentId ?? 'privacy';
  const { summary, sections } = LEGAL_DOCUMENTS[selectedId];
  return (
    <Screen>
      <TopBar />
      <ScreenScrollView>
        <ScreenTitle title="Privacy and terms" />
        <SegmentedControl
          options={DOCUMENT_OPTIONS}
          selectedValue={selectedId}
          onSelect={(documentId) => navigation.setParams({ documentId })}
        />
        <AppText color="secondaryText">{summary}</AppText>
        <TextSections sections={sections} />
      </ScreenScrollView>
    </Screen>
  );
}
