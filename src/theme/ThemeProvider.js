import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { DefaultTheme, PaperProvider, configureFonts } from 'react-native-paper';

import { darkTheme, lightTheme } from './themes.js';
import { FontScaleProvider } from './useFontScale.js';
import { ReducedMotionProvider } from './useReducedMotion.js';
import { ThemeContext } from './useTheme.js';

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

/** Provides the system's color scheme, Reduce Motion and, unless `fontScale` is given, text size. */
export function ThemeProvider({ fontScale, children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  // The native root view shows behind the keyboard and during transitions.
  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);
  return (
    <ThemeContext value={theme}>
      <FontScaleProvider fontScale={fontScale}>
        <ReducedMotionProvider>
          <PaperProvider theme={paperTheme}>{children}</PaperProvider>
        </ReducedMotionProvider>
      </FontScaleProvider>
    </ThemeContext>
  );
}
