import { View } from 'react-native';

import { MINIMUM_SERIES_COUNT } from '../../hooks/useSeriesSelection.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { Button } from '../common/Button.js';
import { BottomBar } from '../common/Screen.js';
import { TextButton } from '../common/TextButton.js';

/** The action for a useSeriesSelection result. It is hidden while nothing is selected. */
export function CompareBar({ selection, onCompare }) {
  const styles = useStyles();
  const selectedCount = selection.selectedIds.length;
  if (selectedCount === 0) return null;
  const canCompare = selectedCount >= MINIMUM_SERIES_COUNT;
  return (
    <BottomBar>
      <View style={styles.actions}>
        <View style={styles.mainAction}>
          <Button
            label={
              canCompare ? `Compare ${selectedCount} ${selection.pluralNoun}` : 'Select one more'
            }
            isDisabled={!canCompare}
            onPress={onCompare}
          />
        </View>
        <TextButton label="Clear" aria-label="Clear selection" onPress={selection.clearSelection} />
      </View>
    </BottomBar>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mainAction: { flex: 1 },
}));
