import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { Card } from '../common/Card.js';
import { SkeletonBlock, SkeletonList } from '../common/Skeleton.js';

/** The shape of a title, a card of figures or a chart, and a list. */
export function CourseSkeleton({ label, hasChart = false }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.title}>
        <SkeletonBlock width="50%" height={32} />
        <SkeletonBlock width="65%" />
      </View>
      <Card style={styles.card}>
        <SkeletonBlock width="55%" />
        {hasChart ? (
          <SkeletonBlock height={220} />
        ) : (
          <>
            <View style={styles.figures}>
              <SkeletonBlock width="42%" height={64} />
              <SkeletonBlock width="30%" height={64} />
            </View>
            <SkeletonBlock height={22} />
            <SkeletonBlock height={56} />
          </>
        )}
      </Card>
      <SkeletonList label={label} rowCount={3} hasBars />
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  title: { gap: spacing.sm, paddingVertical: spacing.xs },
  card: { gap: spacing.lg },
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
}));
