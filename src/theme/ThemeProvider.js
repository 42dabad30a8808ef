import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, configureFonts } from 'react-native-paper';

import { Icon } from '../components/common/Icon.js';

import { darkTheme, lightTheme } from './themes.js';
import { ThemeContext } from './useTheme.js';

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => <Icon name={name} color={color} size={size} />,
};

function createPaperTheme({ isDark, colors, fontFamilies }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.sans, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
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
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
