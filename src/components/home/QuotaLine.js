import { FREE_SEARCH_LIMIT } from '@gradeline/domain/quota';
import { preventWrapping } from '@gradeline/domain/summaryText';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useQuotaSummary } from '../../hooks/useQuotaSummary.js';
import { useIsPro } from '../../stores/accountStore.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { AdaptiveRow } from '../common/AdaptiveRow.js';
import { Caption } from '../common/AppText.js';
import { Tag } from '../common/Tag.js';
import { TextButton } from '../common/TextButton.js';

/** The free searches left, or the Pro badge. */
export function QuotaLine() {
  const styles = useStyles();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const { remainingCount, remainingText, resetDateText } = useQuotaSummary();

  if (isPro) {
    return (
      <View style={styles.line}>
        <Tag label="Pro" tone="accent" />
        <Caption style={styles.text}>Unlimited searches</Caption>
      </View>
    );
  }
  const upgradeButton = remainingCount === 0 && (
    <TextButton
      label="Go Pro"
      onPress={() => navigation.navigate('Upgrade')}
      style={styles.upgrade}
    />
  );
  return (
    <AdaptiveRow trailing={upgradeButton}>
      <View style={styles.line}>
        <View style={styles.meter} aria-hidden>
          {Array.from({ length: FREE_SEARCH_LIMIT }, (_, index) => (
            <View
              key={index}
              style={[styles.segment, index < remainingCount && styles.remainingSegment]}
            />
          ))}
        </View>
        <Caption style={styles.text}>
          {resetDateText
            ? `${remainingText}, next ${preventWrapping(`resets ${resetDateText}`)}`
            : remainingText}
        </Caption>
      </View>
    </AdaptiveRow>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  upgrade: { marginVertical: -spacing.xs },
  meter: { flexDirection: 'row', gap: spacing.xs },
  segment: { width: 15, height: 6, borderRadius: radii.full, backgroundColor: colors.border },
  remainingSegment: { backgroundColor: colors.accent },
}));
