import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { createStylesHook, useTheme } from '../../theme/useTheme.js';
import { AppText } from '../common/AppText.js';

export function BrandMark() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Svg width={27} height={26} aria-hidden>
        <Rect x={0} y={8} width={7} height={18} rx={3} fill={colors.grades.a} />
        <Rect x={10} y={0} width={7} height={26} rx={3} fill={colors.grades.b} />
        <Rect x={20} y={12} width={7} height={14} rx={3} fill={colors.grades.c} />
      </Svg>
      <AppText variant="heading">Gradeline</AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
}));
