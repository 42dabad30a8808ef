import { LETTERS } from '@gradeline/domain/gradeCounts';
import { FREE_SEARCH_LIMIT } from '@gradeline/domain/quota';
import { View } from 'react-native';

import { createStylesHook, useTheme } from '../../theme/useTheme.js';
import { AppText, Emphasis } from '../common/AppText.js';

const BAR_HEIGHTS = [84, 66, 40, 18, 12];

function GradeBars() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bars}>
      {LETTERS.map((letter, index) => (
        <View
          key={letter}
          style={[
            styles.bar,
            { height: BAR_HEIGHTS[index], backgroundColor: colors.grades[letter] },
          ]}
        />
      ))}
    </View>
  );
}

/** `isCompact` drops the drawing and shrinks the title, so that the plans fit a short screen. */
export function UpgradeHeader({ blockedQuery, isCompact }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {!isCompact && <GradeBars />}
      <AppText variant={isCompact ? 'subtitle' : 'title'} role="heading">
        Search every class{'\n'}
        <Emphasis>before you register</Emphasis>
      </AppText>
      <AppText color="secondaryText">
        {blockedQuery
          ? `You have used your ${FREE_SEARCH_LIMIT} free searches. Go Pro for unlimited searches, and we will run “${blockedQuery}” right away.`
          : 'Gradeline Pro gives you unlimited searches at every school we cover.'}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ radii, spacing }) => ({
  header: { gap: spacing.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, marginBottom: spacing.xs },
  bar: { width: 30, borderRadius: radii.checkbox },
}));
