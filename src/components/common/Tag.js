import { View } from 'react-native';

import { createStylesHook, useTheme } from '../../theme/useTheme.js';

import { AppText } from './AppText.js';

const TONE_COLORS = {
  accent: { text: 'onAccent', background: 'accent' },
  positive: { text: 'positiveText', background: 'positiveBackground' },
  warning: { text: 'warningText', background: 'warningBackground' },
};

/** A small label. `tone` is 'accent', 'positive' or 'warning'. */
export function Tag({ label, tone }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[TONE_COLORS[tone].background] }]}>
      <AppText variant="smallStrong" color={TONE_COLORS[tone].text}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ radii, spacing }) => ({
  tag: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs / 2, borderRadius: radii.full },
}));
