import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { DefaultTheme, PaperProvider, configureFonts } from 'react-native-paper';

import { Icon } from '../components/common/Icon.js';

import { darkTheme, lightTheme } from './themes.js';
import { ThemeContext } from './useTheme.js';

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => <Icon name={name} color={color} size={size} />,
};

// Importing MD3DarkTheme would bundle all of Paper, so both themes override DefaultTheme.
function createPaperTheme({ isDark, colors, fontFamilies }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.sans, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      inverseSurface: colors.accent,
      inverseOnSurface: colors.onAccent,
      outline: colors.border,
      outlineVariant: colors.border,
    },
  };
}

/** Follows the system's light or dark setting. */
export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  // The native root view shows behind the keyboard and during transitions.
  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
