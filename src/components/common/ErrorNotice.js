import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { createStylesHook, useTheme } from '../../theme/useTheme.js';

import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** The reason that an action failed, shown beside its button and announced to screen readers. */
export function ErrorNotice({ message }) {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View style={styles.notice}>
      <Icon name="info" size={20} color={colors.dangerText} />
      <AppText variant="caption" color="dangerText" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.dangerBackground,
  },
  message: { flex: 1 },
}));
