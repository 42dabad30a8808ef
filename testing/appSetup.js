import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureGlobal } from 'fast-check';
import { Platform, ReactNativeVersion } from 'react-native';

import { setMockConnection } from './mockNetInfo.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./mockNetInfo.js').mockNetInfo);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// The preset reports version 1000.0.0, for which React Navigation loads a deprecated API.
Platform.constants.reactNativeVersion = ReactNativeVersion;

configureGlobal({ seed: 20270110 });

beforeEach(async () => {
  jest.useFakeTimers();
  setMockConnection(true);
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
});
