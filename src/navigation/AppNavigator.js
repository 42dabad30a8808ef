import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';

import { HomeScreen } from '../screens/HomeScreen.js';
import { SchoolPickerScreen } from '../screens/SchoolPickerScreen.js';
import { SearchScreen } from '../screens/SearchScreen.js';
import { SubjectsScreen } from '../screens/SubjectsScreen.js';
import { usePreferencesStore } from '../stores/preferencesStore.js';
import { useReducedMotion } from '../theme/useReducedMotion.js';
import { useTheme } from '../theme/useTheme.js';

import { SchoolGate } from './SchoolGate.js';
import { ACCOUNT_ROUTES } from './accountRoutes.js';
import { COURSE_ROUTES } from './courseRoutes.js';

const Stack = createStackNavigator();

const SCHOOL_ROUTES = {
  Home: HomeScreen,
  Search: SearchScreen,
  Subjects: SubjectsScreen,
  ...COURSE_ROUTES,
};
const GENERAL_ROUTES = { SchoolPicker: SchoolPickerScreen, ...ACCOUNT_ROUTES };

function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, card: colors.background },
  };
}

function createScreenOptions({ motionDurationMs, spacing }, isMotionReduced) {
  const transition = { animation: 'timing', config: { duration: motionDurationMs } };
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    transitionSpec: { open: transition, close: transition },
    // The back swipe starts in the gutter only, so that it does not compete with dragging a chart.
    gestureResponseDistance: spacing.xxl,
    // 'none' would also disable the back swipe, so Reduce Motion gets a fade. The fade
    // preset's own gesture is vertical.
    ...(isMotionReduced && { animation: 'fade', gestureDirection: 'horizontal' }),
  };
}

function wrapInSchoolGate({ children }) {
  return <SchoolGate>{children}</SchoolGate>;
}

function renderScreens(routes) {
  return Object.entries(routes).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
}

export function AppNavigator() {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [initialRouteName] = useState(() =>
    usePreferencesStore.getState().lastSchoolId === null ? 'SchoolPicker' : 'Home',
  );
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={createScreenOptions(theme, isMotionReduced)}
      >
        <Stack.Group screenLayout={wrapInSchoolGate}>{renderScreens(SCHOOL_ROUTES)}</Stack.Group>
        {renderScreens(GENERAL_ROUTES)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
