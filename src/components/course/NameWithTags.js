import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { AppText } from '../common/AppText.js';

import { CaveatTags } from './CaveatTags.js';

/** A line of text followed by the CaveatTags of `summary`. */
export function NameWithTags({ name, summary, variant = 'bodyStrong', color, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.line, style]}>
      <AppText variant={variant} color={color} style={styles.name}>
        {name}
      </AppText>
      <CaveatTags summary={summary} />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { maxWidth: '100%' },
}));
