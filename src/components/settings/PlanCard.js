import { joinDetails } from '@gradeline/domain/summaryText';
import { format } from 'date-fns/format';
import { View } from 'react-native';

import { useQuotaSummary } from '../../hooks/useQuotaSummary.js';
import { useAccountStore, useIsPro } from '../../stores/accountStore.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { AppText, Caption } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Tag } from '../common/Tag.js';
import { PLAN_LABELS } from '../subscription/planLabels.js';

function describeSubscription({ plan, expiresAt }) {
  return joinDetails([
    PLAN_LABELS[plan]?.name,
    expiresAt && `through ${format(expiresAt, 'd MMM yyyy')}`,
  ]);
}

export function PlanCard({ onUpgrade }) {
  const styles = useStyles();
  const isPro = useIsPro();
  const entitlement = useAccountStore((state) => state.entitlement);
  const { remainingText } = useQuotaSummary();
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText variant="heading" role="heading">
          {isPro ? 'Gradeline Pro' : 'Free plan'}
        </AppText>
        <Caption>{isPro ? describeSubscription(entitlement) : remainingText}</Caption>
      </View>
      {isPro ? (
        <Tag label="Active" tone="positive" />
      ) : (
        <Button label="Go Pro" onPress={onUpgrade} isCompact />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
}));
