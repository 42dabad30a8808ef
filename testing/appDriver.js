import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../src/App.js';
import { createAppServices } from '../src/services/createAppServices.js';
import { storeLastSchoolId } from '../src/stores/preferencesStore.js';

import { setMockConnection } from './mockNetInfo.js';
import { createTestPlatform } from './testPlatform.js';

// Longer than a screen transition and shorter than a toast.
const SETTLE_DURATION_MS = 500;

/** Runs pending promises, timers and the renders that they cause. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // React runs effects when act() exits, and they start further timers.
  await act(() => jest.advanceTimersByTimeAsync(1));
  await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Starts the whole app on whatever AsyncStorage holds. Returns `platform`. */
export async function launchApp(platform = createTestPlatform()) {
  render(<App services={createAppServices(platform)} />);
  await advanceTime();
  return platform;
}

export async function relaunchApp(platform) {
  screen.unmount();
  return launchApp(platform);
}

/** Starts the app on Home at the platform's first school. */
export async function launchAtHome(platform = createTestPlatform()) {
  await storeLastSchoolId([...platform.documents.schools.keys()][0]);
  return launchApp(platform);
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Submits a query from Home or from the Search screen. */
export async function searchCourses(query) {
  if (screen.queryByRole('button', { name: 'Search courses' }))
    await pressControl('Search courses');
  await typeText('Course search', query);
  fireEvent(screen.getByLabelText('Course search'), 'submitEditing');
  await advanceTime();
}

/** Starts the app and opens the platform's first course from a search. */
export async function launchAtCourse(platform = createTestPlatform()) {
  const [{ dept, number }] = platform.documents.courses.values();
  await launchAtHome(platform);
  await searchCourses(`${dept} ${number}`);
  await pressControl(new RegExp(`^${dept} ${number},`));
  return platform;
}

export async function changeConnection(isConnected) {
  act(() => setMockConnection(isConnected));
  await advanceTime();
}

export async function returnFromBackground() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  for (const state of ['background', 'active']) {
    act(() => listeners.forEach((listener) => listener(state)));
    await advanceTime();
  }
}

/** Stands for a request that never gets a response. */
export function createPendingPromise() {
  return new Promise(() => {});
}
