import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { createStylesHook } from '../../theme/useTheme.js';

import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { StateDrawing } from './StateDrawing.js';

/** An empty, offline or error state, announced to screen readers. `children` are its actions. */
export function StateCard({ drawing = 'empty', title, message, children }) {
  const styles = useStyles();
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card style={styles.card}>
      <StateDrawing name={drawing} />
      <View style={styles.text}>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

/** The state of a failed document query. `subject` completes "Connect to load …". */
export function LoadErrorCard({ subject, query }) {
  const isOffline = query.error?.isOffline;
  return (
    <StateCard
      drawing={isOffline ? 'offline' : 'error'}
      title={isOffline ? `Connect to load ${subject}` : `Couldn't load ${subject}`}
      message={
        isOffline
          ? "You're offline. Check your connection and try again."
          : "Gradeline isn't answering right now. Try again in a moment."
      }
    >
      <Button
        label="Try again"
        onPress={() => query.refetch()}
        isBusy={query.isFetching}
        isCompact
      />
    </StateCard>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.gutter,
  },
  text: { alignSelf: 'stretch', gap: spacing.xs },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
}));
