import { memo } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';

import { AppText } from './AppText.js';

// A longer title, such as a code with a spelled-out department, takes the next smaller size.
const MAXIMUM_FULL_SIZE_LENGTH = 20;

export const ScreenTitle = memo(function ScreenTitle({ title, subtitle }) {
  return (
    <View>
      <AppText
        variant={title.length > MAXIMUM_FULL_SIZE_LENGTH ? 'subtitle' : 'title'}
        role="heading"
      >
        {title}
      </AppText>
      {subtitle ? <AppText color="secondaryText">{subtitle}</AppText> : null}
    </View>
  );
});

/** A heading within a screen. `children` is an optional action at its right. */
export function SectionHeading({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText variant="heading" role="heading" style={styles.sectionTitle}>
        {title}
      </AppText>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  sectionTitle: { flexShrink: 1 },
  // The action's touch target is taller than the heading and must not increase the row height.
  action: { marginVertical: -spacing.md },
}));
