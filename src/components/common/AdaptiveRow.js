import { View } from 'react-native';

import { useIsTextLarge } from '../../theme/useFontScale.js';
import { createStylesHook } from '../../theme/useTheme.js';

/**
 * Shows `trailing` at the right of `children`, or below them when the text is large. `alignItems`
 * applies side by side.
 */
export function AdaptiveRow({ trailing, alignItems = 'center', style, children }) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[isTextLarge ? styles.column : [styles.row, { alignItems }], style]}>
      <View style={isTextLarge ? styles.stackedContent : styles.content}>{children}</View>
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { alignItems: 'flex-start' },
  content: { flex: 1 },
  stackedContent: { alignSelf: 'stretch' },
}));
