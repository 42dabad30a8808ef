import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { hideToast, useToastStore } from '../../stores/toastStore.js';
import { createStylesHook } from '../../theme/useTheme.js';

import { AppText } from './AppText.js';

const TOAST_DURATION_MS = 4000;
const BOTTOM_BAR_CLEARANCE = 76;

/** Shows the message passed to showToast, one at a time. */
export function ToastHost() {
  const styles = useStyles();
  const { id, message, isVisible } = useToastStore();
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
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      <AppText color="onAccent">{message}</AppText>
    </Snackbar>
  );
}

const useStyles = createStylesHook(({ radii, spacing }) => ({
  wrapper: { bottom: BOTTOM_BAR_CLEARANCE },
  toast: { marginHorizontal: spacing.gutter, borderRadius: radii.button, pointerEvents: 'none' },
}));
