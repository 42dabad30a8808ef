import { TouchableRipple } from 'react-native-paper';

import { useTheme } from '../../theme/useTheme.js';

/** A pressable area with the platform's pressed feedback. Takes exactly one child. */
export function Touchable({ role = 'button', overlayColor = 'pressedOverlay', ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      role={role}
      rippleColor={colors[overlayColor]}
      underlayColor={colors[overlayColor]}
      {...touchableProps}
    />
  );
}
