import { memo } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { Caption } from '../common/AppText.js';
import { IconButton } from '../common/IconButton.js';

/** Moves the selection by one period, which a finger cannot do on a dense chart. */
export const PeriodStepper = memo(function PeriodStepper({ unit, onStep }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <IconButton
        icon="chevronLeft"
        label={`Previous ${unit}`}
        onPress={() => onStep(-1)}
        isPlain
      />
      <Caption isCentered style={styles.hint}>
        Tap or drag to read a {unit}
      </Caption>
      <IconButton icon="chevronRight" label={`Next ${unit}`} onPress={() => onStep(1)} isPlain />
    </View>
  );
});

const useStyles = createStylesHook(({ spacing }) => ({
  // The buttons' touch targets supply the space around this row.
  line: { flexDirection: 'row', alignItems: 'center', margin: -spacing.sm },
  hint: { flex: 1 },
}));
