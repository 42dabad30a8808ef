import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import {
  advanceTime,
  launchAtCourse,
  pressControl,
  relaunchApp,
} from '../../../testing/appDriver.js';
import { createSchool } from '../../../testing/fixtures.js';
import { setMockConnection } from '../../../testing/mockNetInfo.js';
import {
  createSubscriberPlatform,
  createSubscriptionPlatform,
  failRequests,
  launchAtSettings,
} from '../../../testing/subscriptionPlatform.js';
import { createTestPlatform } from '../../../testing/testPlatform.js';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

beforeEach(() => openURL.mockReset());

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Opens Settings on a device that has searched for "MATH 140" and opened "Calculus I". */
async function launchWithHistory(platform = createSubscriptionPlatform({ used: 1 })) {
  await launchAtCourse(platform);
  await relaunchApp(platform);
  await pressControl('Settings');
  return platform;
}

async function confirmDeletion() {
  await pressControl('Request data deletion');
  await pressControl('Delete my data');
}

test('shows the no-affiliation note and the version', async () => {
  await launchAtSettings();

  expect(screen.getByText('Gradeline has no link to any university.')).toBeOnTheScreen();
  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});

test('opens the school picker', async () => {
  await launchAtSettings();

  await pressControl('School, Lakemont State');

  expect(screen.getByRole('heading', { name: 'Change school' })).toBeOnTheScreen();
});

test('opens without a stored school', async () => {
  const platform = createTestPlatform();
  platform.transport.getDocument.mockResolvedValue(null);

  await launchAtSettings(platform);

  expect(screen.getByRole('button', { name: 'School' })).toBeOnTheScreen();
});

describe('the subscription', () => {
  test('replaces the free plan after a purchase', async () => {
    jest.setSystemTime(new Date(2027, 0, 10, 12));
    await launchAtSettings();
    expect(screen.getByText('2 of 3 free searches left')).toBeOnTheScreen();

    await pressControl('Go Pro');
    await pressControl(/^Subscribe for/);

    expect(screen.getByText('Annual · through 10 Jan 2028')).toBeOnTheScreen();
  });

  test('is restored', async () => {
    await (await launchAtSettings()).billing.controls.addRemotePurchase();

    await pressControl('Restore purchases');

    expect(screen.getByRole('heading', { name: 'Gradeline Pro' })).toBeOnTheScreen();
  });

  test('is not offered while a restored purchase awaits activation', async () => {
    const { billing, functions } = await launchAtSettings();
    await billing.controls.addRemotePurchase();
    failRequests(functions.syncEntitlement);

    await pressControl('Restore purchases');

    expect(screen.getByText("Paid, but Pro isn't on yet")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Go Pro' })).toBeNull();
  });

  test("is managed on the store's page for its plan", async () => {
    const platform = await createSubscriberPlatform();
    platform.billing.getManagementUrl = (planId) => `store://${planId}`;
    await launchAtSettings(platform);

    await pressControl('Manage subscription', 'link');

    expect(openURL).toHaveBeenCalledWith('store://annual');
  });

  test('reports a store page that cannot be opened', async () => {
    openURL.mockRejectedValue(new Error('No application handles the URL'));
    await launchAtSettings();

    await pressControl('Manage subscription', 'link');

    expect(screen.getByText("Couldn't open that page")).toBeOnTheScreen();
  });
});

test('clears recent searches and keeps opened courses', async () => {
  await launchWithHistory();

  await pressControl('Clear recent searches');
  await pressControl('Clear searches');

  expect(await readStoredText()).not.toMatch(/math 140/i);
  expect(await readStoredText()).toContain('Calculus I');
});

describe('data deletion', () => {
  test('does nothing until it is confirmed', async () => {
    const { functions } = await launchWithHistory();

    await pressControl('Request data deletion');
    await pressControl('Cancel');

    expect(functions.requestDeletion).not.toHaveBeenCalled();
    expect(await readStoredText()).toContain('MATH 140');
  });

  test('sends one request on a double tap', async () => {
    const { functions } = await launchAtSettings();
    await pressControl('Request data deletion');
    const button = screen.getByRole('button', { name: 'Delete my data' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(functions.requestDeletion).toHaveBeenCalledTimes(1);
  });

  test('erases searches and courses from the device', async () => {
    await launchWithHistory();

    await confirmDeletion();

    expect(await readStoredText()).not.toMatch(/math 140|calculus/i);
    expect(screen.getByText('Your searches and history were deleted')).toBeOnTheScreen();
  });

  test('keeps the subscription', async () => {
    await launchAtSettings(await createSubscriberPlatform());

    await confirmDeletion();

    expect(screen.getByRole('heading', { name: 'Gradeline Pro' })).toBeOnTheScreen();
  });

  test('erases nothing when the request fails', async () => {
    failRequests((await launchWithHistory()).functions.requestDeletion);

    await confirmDeletion();

    expect(screen.getByText("Couldn't send your request. Try again.")).toBeOnTheScreen();
    expect(await readStoredText()).toContain('MATH 140');
  });

  test('asks for a connection when offline', async () => {
    await launchAtSettings();
    act(() => setMockConnection(false));

    await confirmDeletion();

    expect(screen.getByText("You're offline. Connect and try again.")).toBeOnTheScreen();
  });

  test('reports a failure to erase the device', async () => {
    await launchWithHistory();
    AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('Disk error'));

    await confirmDeletion();

    expect(screen.getByText(/but not yet from this phone/)).toBeOnTheScreen();
  });
});

describe('data sources', () => {
  async function openDataSources(...schools) {
    await launchAtSettings(createTestPlatform({ schools }));
    await pressControl('Where the data comes from');
  }

  test('lists the current school first, then the others by name', async () => {
    await openDataSources(
      ...['M', 'Z', 'A'].map((id) => createSchool({ id, name: `${id} College` })),
    );

    const names = screen.getAllByText(/^. College$/).map((element) => element.props.children);

    expect(names).toEqual(['M College', 'A College', 'Z College']);
  });

  test("credits and opens a school's source", async () => {
    await openDataSources(createSchool());

    await pressControl('Open the source for Lakemont State University');

    expect(screen.getByText('Fictional records')).toBeOnTheScreen();
    expect(openURL).toHaveBeenCalledWith('https://example.org/grades');
  });

  test('names what a school does not report', async () => {
    await openDataSources(createSchool({ hasGpa: false, hasTitles: false, source: null }));

    expect(screen.getByText('Not reported: GPA, course titles')).toBeOnTheScreen();
  });

  test('shows the current school when the list cannot be loaded', async () => {
    const platform = await launchAtSettings();
    failRequests(platform.transport.listDocuments);

    await pressControl('Where the data comes from');

    expect(screen.getByText('Office of the Registrar')).toBeOnTheScreen();
    expect(screen.getByText("Couldn't load schools")).toBeOnTheScreen();
  });
});

test('opens the privacy page and switches to the terms', async () => {
  await launchAtSettings();
  await pressControl('Privacy and terms');
  expect(screen.getByRole('heading', { name: 'Your searches' })).toBeOnTheScreen();

  await pressControl('Terms', 'tab');

  expect(screen.getByRole('heading', { name: 'Cancelling and refunds' })).toBeOnTheScreen();
});
