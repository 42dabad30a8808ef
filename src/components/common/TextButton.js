import { Pressable } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';

import { AppText } from './AppText.js';

/** Text with a 44 pt touch target. `variant` and `color` are those of AppText. */
export function TextButton({
  label,
  onPress,
  variant = 'captionStrong',
  color = 'link',
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, style]}
      {...pressableProps}
    >
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createStylesHook(({ opacities, sizes }) => ({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: opacities.pressed },
}));
