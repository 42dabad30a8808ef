import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { IconButton } from '../common/IconButton.js';
import { NameWithTags } from '../course/NameWithTags.js';

/** Names the selected period and moves by one, which a finger cannot do on a dense chart. */
export function PeriodStepper({ period, unit, canStep, onStep }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.name}>
        <NameWithTags name={`Grades in ${period.label}`} summary={period} />
      </View>
      {canStep && (
        <>
          <IconButton icon="chevronLeft" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
          <IconButton icon="chevronRight" label={`Next ${unit}`} onPress={() => onStep(1)} />
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
}));
