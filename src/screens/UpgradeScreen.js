import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { AppText } from '../components/common/AppText.js';
import { Button } from '../components/common/Button.js';
import { ErrorNotice } from '../components/common/ErrorNotice.js';
import { IconButton } from '../components/common/IconButton.js';
import { BottomBar, Screen, ScreenScrollView } from '../components/common/Screen.js';
import { StateCard } from '../components/common/StateCard.js';
import { TopBar } from '../components/common/TopBar.js';
import { ActivationCard } from '../components/subscription/ActivationCard.js';
import { FreeTierRules } from '../components/subscription/FreeTierRules.js';
import { PlanOptions, PlanOptionsSkeleton } from '../components/subscription/PlanOptions.js';
import { UpgradeHeader } from '../components/subscription/UpgradeHeader.js';
import { UpgradeLinks } from '../components/subscription/UpgradeLinks.js';
import { PLAN_LABELS } from '../components/subscription/planLabels.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { usePlans, useSubscriptionActions } from '../hooks/useSubscription.js';
import { useGoBack } from '../navigation/useGoBack.js';
import { useIsPro } from '../stores/accountStore.js';
import { useFontScale } from '../theme/useFontScale.js';
import { useTheme } from '../theme/useTheme.js';

// Below this height, in points at the default text size, the full layout hides the plans.
const FULL_LAYOUT_HEIGHT = 720;

function PendingCard() {
  const goBack = useGoBack();
  return (
    <StateCard
      drawing="locked"
      title="Waiting for the store"
      message="Your purchase needs an approval or a payment first. Pro turns on by itself when it goes through."
    >
      <Button label="Done" onPress={goBack} isCompact />
    </StateCard>
  );
}

function PlansErrorCard({ plansQuery }) {
  return (
    <StateCard
      drawing="offline"
      title="Couldn't load plans"
      message="The store isn't answering. Check your connection and try again."
    >
      <Button label="Try again" onPress={() => plansQuery.refetch()} isCompact />
    </StateCard>
  );
}

function PurchaseButton({ plan, subscription }) {
  const { spacing } = useTheme();
  const { purchaseResult, runningName, purchasePlan } = subscription;
  return (
    <View style={{ gap: spacing.sm }}>
      {purchaseResult?.status === 'error' && <ErrorNotice message={purchaseResult.message} />}
      <Button
        label={
          plan ? `Subscribe for ${plan.priceText} a ${PLAN_LABELS[plan.id].period}` : 'Subscribe'
        }
        onPress={() => purchasePlan(plan.id)}
        isBusy={runningName === 'purchase'}
        isDisabled={!plan || runningName === 'restore'}
      />
      <AppText variant="small" color="secondaryText" isCentered>
        Renews automatically until you cancel in the store.
      </AppText>
    </View>
  );
}

function PlanOffer({ blockedQuery, subscription }) {
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const isCompact = height / fontScale < FULL_LAYOUT_HEIGHT;
  const plansQuery = usePlans();
  const [selectedPlanId, setSelectedPlanId] = useState(null);
  const plans = plansQuery.data;
  const selectedPlan = plans?.find((plan) => plan.id === selectedPlanId) ?? plans?.[0];
  const hasLoadFailed = !plans && plansQuery.isError;
  const links = <UpgradeLinks subscription={subscription} />;
  return (
    <>
      <ScreenScrollView>
        <UpgradeHeader blockedQuery={blockedQuery} isCompact={isCompact || hasLoadFailed} />
        {hasLoadFailed && <PlansErrorCard plansQuery={plansQuery} />}
        {plansQuery.isPending && <PlanOptionsSkeleton />}
        {plans && (
          <PlanOptions
            plans={plans}
            selectedPlanId={selectedPlan.id}
            onSelect={setSelectedPlanId}
            isDisabled={subscription.runningName !== null}
          />
        )}
        <FreeTierRules />
        {isCompact && links}
      </ScreenScrollView>
      {!(isCompact && hasLoadFailed) && (
        <BottomBar>
          {!hasLoadFailed && <PurchaseButton plan={selectedPlan} subscription={subscription} />}
          {!isCompact && links}
        </BottomBar>
      )}
    </>
  );
}

function UpgradeContent({ blockedQuery }) {
  const subscription = useSubscriptionActions();
  const { hasActivationFailed, purchaseResult } = subscription;
  if (hasActivationFailed || purchaseResult?.status === 'pending') {
    return (
      <ScreenScrollView isCentered>
        {hasActivationFailed ? <ActivationCard subscription={subscription} /> : <PendingCard />}
      </ScreenScrollView>
    );
  }
  return <PlanOffer blockedQuery={blockedQuery} subscription={subscription} />;
}

/** Closes itself once Pro is active. Search then runs `route.params.blockedQuery`. */
export function UpgradeScreen({ route }) {
  const goBack = useGoBack();
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  useAnnouncement(isPro ? 'Gradeline Pro is on' : null);
  useEffect(() => {
    if (isPro && isFocused) goBack();
  }, [isPro, isFocused, goBack]);

  return (
    <Screen>
      <TopBar hasBackButton={false}>
        <IconButton icon="close" label="Close" onPress={goBack} />
      </TopBar>
      <UpgradeContent blockedQuery={route.params?.blockedQuery} />
    </Screen>
  );
}
