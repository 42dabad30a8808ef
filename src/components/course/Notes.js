import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { Caption } from '../common/AppText.js';

/** Lines of secondary text. Falsy `notes` are skipped, and with none left it renders nothing. */
export function Notes({ notes, hasDivider = false }) {
  const styles = useStyles();
  const visibleNotes = notes.filter(Boolean);
  if (visibleNotes.length === 0) return null;
  return (
    <View style={[styles.notes, hasDivider && styles.divided]}>
      {visibleNotes.map((note) => (
        <Caption key={note}>{note}</Caption>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  notes: { gap: spacing.xs },
  divided: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
}));
