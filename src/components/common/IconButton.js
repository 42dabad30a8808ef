import { memo } from 'react';

import { createStylesHook } from '../../theme/useTheme.js';

import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A round 44 pt button. `label` is the accessibility label. `isPlain` removes the surface. */
export const IconButton = memo(function IconButton({ icon, label, onPress, isPlain = false }) {
  const styles = useStyles();
  return (
    <Touchable
      borderless
      aria-label={label}
      onPress={onPress}
      style={[styles.button, !isPlain && styles.surface]}
    >
      <Icon name={icon} />
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
