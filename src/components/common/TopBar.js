import { View } from 'react-native';

import { useGoBack } from '../../navigation/useGoBack.js';
import { createStylesHook } from '../../theme/useTheme.js';

import { IconButton } from './IconButton.js';

/** The fixed row at the top of a screen: Back, then `children` aligned to the right. */
export function TopBar({ hasBackButton = true, children }) {
  const styles = useStyles();
  const goBack = useGoBack();
  return (
    <View style={styles.bar}>
      {hasBackButton && <IconButton icon="back" label="Back" onPress={goBack} />}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
}));
