import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { hideToast, useToastStore } from '../../stores/toastStore.js';
import { useFontScale } from '../../theme/useFontScale.js';
import { createStylesHook } from '../../theme/useTheme.js';

import { AppText, MAXIMUM_FONT_SCALE } from './AppText.js';

const TOAST_DURATION_MS = 4000;
// The height of a BottomBar at the default text size. It grows with the text.
const BOTTOM_BAR_HEIGHT = 76;

/** Shows the message passed to showToast, one at a time. */
export function ToastHost() {
  const styles = useStyles();
  const { id, message, isVisible } = useToastStore();
  const bottom = BOTTOM_BAR_HEIGHT * Math.min(Math.max(useFontScale(), 1), MAXIMUM_FONT_SCALE);
  useAnnouncement(isVisible ? message : null);
  return (
    <Snackbar
      key={id}
      visible={isVisible}
      duration={TOAST_DURATION_MS}
      onDismiss={hideToast}
      elevation={0}
      // useAnnouncement speaks the message on both platforms; a live region would repeat it.
      accessibilityLiveRegion="none"
      wrapperStyle={{ bottom }}
      style={styles.toast}
    >
      <AppText color="onAccent">{message}</AppText>
    </Snackbar>
  );
}

const useStyles = createStylesHook(({ radii, spacing }) => ({
  toast: { marginHorizontal: spacing.gutter, borderRadius: radii.button, pointerEvents: 'none' },
}));
