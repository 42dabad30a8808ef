import { View } from 'react-native';

import { createStylesHook, useTheme } from '../../theme/useTheme.js';
import { Icon } from '../common/Icon.js';

const CHECKBOX_SIZE = 22;

/** The mark of a checkbox row, in the color of its series. `seriesIndex` is -1 when unchecked. */
export function SeriesCheckbox({ seriesIndex }) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (seriesIndex === -1) return <View style={[styles.box, styles.unchecked]} />;
  return (
    <View style={[styles.box, { backgroundColor: colors.series[seriesIndex] }]}>
      <Icon name="check" size={18} color={colors.onAccent} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  box: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.checkbox,
  },
  unchecked: { borderWidth: 1.5, borderColor: colors.secondaryText },
}));
