import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/common/ErrorBoundary.js';
import { ToastHost } from './components/common/ToastHost.js';
import { useAccountRefresh } from './hooks/useAccountRefresh.js';
import { useQueryTriggers } from './hooks/useQueryTriggers.js';
import { AppNavigator } from './navigation/AppNavigator.js';
import { ServicesContext } from './services/ServicesContext.js';
import { loadStoredState } from './services/loadStoredState.js';
import { ThemeProvider } from './theme/ThemeProvider.js';
import { FONT_ASSETS } from './theme/fonts.js';
import { useTheme } from './theme/useTheme.js';

// The splash screen stays until the first screen has its fonts and stored data.
SplashScreen.preventAutoHideAsync();

function AppContent() {
  const { colors } = useTheme();
  useQueryTriggers();
  useAccountRefresh();
  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: colors.background }}
      onLayout={() => SplashScreen.hide()}
    >
      <StatusBar style="auto" />
      <ErrorBoundary>
        <AppNavigator />
      </ErrorBoundary>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

/** `services` is the result of createAppServices. `fontScale` defaults to the system's. */
export function App({ services, fontScale }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  useEffect(() => {
    loadStoredState(services).then(() => setIsStateLoaded(true));
  }, [services]);

  if (!isStateLoaded || !(areFontsLoaded || fontError)) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider fontScale={fontScale}>
            <AppContent />
          </ThemeProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
