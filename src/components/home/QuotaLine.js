import { FREE_SEARCH_LIMIT } from '@gradeline/domain/quota';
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
  const text = resetDateText ? `${remainingText}, next resets ${resetDateText}` : remainingText;
  if (remainingCount === 0) {
    const openUpgrade = () => navigation.navigate('Upgrade');
    return (
      <AdaptiveRow
        trailing={<TextButton label="Go Pro" onPress={openUpgrade} style={styles.upgrade} />}
      >
        <Caption style={styles.blockedText}>{text}</Caption>
      </AdaptiveRow>
    );
  }
  return (
    <View style={styles.line}>
      <View style={styles.meter} aria-hidden>
        {Array.from({ length: FREE_SEARCH_LIMIT }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index < remainingCount && styles.remainingSegment]}
          />
        ))}
      </View>
      <Caption style={styles.text}>{text}</Caption>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  // At 320 pt, the margin moves the line break ahead of the reset date.
  blockedText: { marginRight: spacing.xl },
  upgrade: { marginVertical: -spacing.xs },
  meter: { flexDirection: 'row', gap: spacing.xs },
  segment: { width: 15, height: 6, borderRadius: radii.full, backgroundColor: colors.border },
  remainingSegment: { backgroundColor: colors.accent },
}));
