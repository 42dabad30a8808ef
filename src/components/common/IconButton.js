import { IconButton as PaperIconButton } from 'react-native-paper';

import { createStylesHook, useTheme } from '../../theme/useTheme.js';

/** A round 44 pt button. `label` is the accessibility label. `isPlain` removes the surface. */
export function IconButton({ icon, label, onPress, isPlain = false }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <PaperIconButton
      icon={icon}
      size={22}
      iconColor={colors.text}
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.button, !isPlain && styles.surface]}
    />
  );
}

const useStyles = createStylesHook(({ colors, radii, sizes }) => ({
  // The 2 extra points are the border, which lies outside the pressable area.
  button: {
    width: sizes.touchTarget + 2,
    height: sizes.touchTarget + 2,
    margin: 0,
    borderRadius: radii.full,
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
