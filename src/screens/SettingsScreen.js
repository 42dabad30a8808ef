import Constants from 'expo-constants';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Caption } from '../components/common/AppText.js';
import { CardList } from '../components/common/Card.js';
import { ScreenTitle } from '../components/common/Headings.js';
import { ListRow } from '../components/common/ListRow.js';
import { Screen, ScreenScrollView } from '../components/common/Screen.js';
import { TopBar } from '../components/common/TopBar.js';
import { ClearSearchesSheet } from '../components/settings/ClearSearchesSheet.js';
import { DeletionSheet } from '../components/settings/DeletionSheet.js';
import { PlanCard } from '../components/settings/PlanCard.js';
import { ActivationCard } from '../components/subscription/ActivationCard.js';
import { useCurrentSchool } from '../hooks/useDocuments.js';
import { useSubscriptionActions } from '../hooks/useSubscription.js';
import { useServices } from '../services/ServicesContext.js';
import { openLink } from '../services/openLink.js';
import { useAccountStore } from '../stores/accountStore.js';
import { useTheme } from '../theme/useTheme.js';

function SubscriptionRows({ subscription }) {
  const { billing } = useServices();
  const { colors } = useTheme();
  const planId = useAccountStore((state) => state.entitlement?.plan ?? null);
  const isRestoring = subscription.runningName === 'restore';
  return (
    <CardList>
      <ListRow
        title="Restore purchases"
        leading={isRestoring && <ActivityIndicator color={colors.text} aria-hidden />}
        trailingIcon={null}
        aria-busy={isRestoring}
        onPress={subscription.restorePurchase}
      />
      <ListRow
        role="link"
        title="Manage subscription"
        trailingIcon="external"
        onPress={() => openLink(billing.getManagementUrl(planId))}
      />
    </CardList>
  );
}

export function SettingsScreen({ navigation }) {
  const school = useCurrentSchool().data;
  const subscription = useSubscriptionActions();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  return (
    <Screen>
      <TopBar />
      <ScreenScrollView>
        <ScreenTitle title="Settings" />
        {subscription.hasActivationFailed ? (
          <ActivationCard subscription={subscription} />
        ) : (
          <PlanCard onUpgrade={() => navigation.navigate('Upgrade')} />
        )}
        <CardList>
          <ListRow
            title="School"
            value={school?.shortName}
            onPress={() => navigation.navigate('SchoolPicker')}
          />
          <ListRow
            title="Clear recent searches"
            trailingIcon={null}
            onPress={() => setOpenSheetName('clearSearches')}
          />
        </CardList>
        <SubscriptionRows subscription={subscription} />
        <CardList>
          <ListRow
            title="Where the data comes from"
            onPress={() => navigation.navigate('DataSources')}
          />
          <ListRow title="Privacy and terms" onPress={() => navigation.navigate('Legal')} />
          <ListRow title="Request data deletion" onPress={() => setOpenSheetName('deletion')} />
        </CardList>
        <View>
          <Caption isCentered>Gradeline has no link to any university.</Caption>
          <Caption isCentered>Version {Constants.expoConfig.version}</Caption>
        </View>
      </ScreenScrollView>
      <ClearSearchesSheet isVisible={openSheetName === 'clearSearches'} onClose={closeSheet} />
      <DeletionSheet isVisible={openSheetName === 'deletion'} onClose={closeSheet} />
    </Screen>
  );
}
