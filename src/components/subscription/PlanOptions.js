import { calculateAnnualSavingPercentage } from '@gradeline/domain/planPricing';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { AppText, Caption } from '../common/AppText.js';
import { SkeletonBlock } from '../common/Skeleton.js';
import { Tag } from '../common/Tag.js';
import { Touchable } from '../common/Touchable.js';

import { PLAN_LABELS } from './planLabels.js';

const RADIO_SIZE = 22;

function PlanOption({ plan, savingPercentage, isSelected, ...touchableProps }) {
  const styles = useStyles();
  const { name, period } = PLAN_LABELS[plan.id];
  const savingText = savingPercentage && `Save ${savingPercentage}%`;
  return (
    <Touchable
      borderless
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, `${plan.priceText} a ${period}`, savingText].filter(Boolean).join(', ')}
      style={[styles.option, isSelected && styles.selectedOption]}
      {...touchableProps}
    >
      <View style={styles.row}>
        <View style={[styles.radio, isSelected && styles.selectedRadio]} />
        <View style={styles.details}>
          <View style={styles.description}>
            <View style={styles.name}>
              <AppText variant="bodyStrong">{name}</AppText>
              {savingText && <Tag label={savingText} tone="positive" />}
            </View>
            <Caption>Billed every {period}</Caption>
          </View>
          <AppText variant="heading">{plan.priceText}</AppText>
        </View>
      </View>
    </Touchable>
  );
}

export function PlanOptions({ plans, selectedPlanId, onSelect, isDisabled }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Gradeline Pro plans" style={styles.group}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercentage={plan.id === 'annual' ? calculateAnnualSavingPercentage(plans) : null}
          isSelected={plan.id === selectedPlanId}
          disabled={isDisabled}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

export function PlanOptionsSkeleton() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading plans" style={styles.group}>
      {Object.keys(PLAN_LABELS).map((planId) => (
        <View key={planId} style={[styles.option, styles.row]}>
          <View style={[styles.radio, styles.skeletonRadio]} />
          <View style={styles.skeletonText}>
            <SkeletonBlock width="45%" />
            <SkeletonBlock width="70%" height={12} />
          </View>
          <SkeletonBlock width={60} height={20} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  group: { gap: spacing.md },
  option: {
    // The padding makes up for the selected option's wider border, so that nothing shifts.
    padding: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedOption: { padding: 0, borderWidth: 2, borderColor: colors.accent },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
  },
  radio: {
    width: RADIO_SIZE,
    height: RADIO_SIZE,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
    borderRadius: radii.full,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.accent },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  description: { flexShrink: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  skeletonRadio: { borderWidth: 0, backgroundColor: colors.inset },
  skeletonText: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
}));
