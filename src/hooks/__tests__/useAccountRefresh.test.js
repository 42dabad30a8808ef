import { DAY_MS } from '@gradeline/domain/quota';
import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  launchAtHome,
  relaunchApp,
  searchCourses,
} from '../../../testing/appDriver.js';
import { createSubscriberPlatform, failRequests } from '../../../testing/subscriptionPlatform.js';
import { FREE_STATUS } from '../../../testing/testPlatform.js';

let platform;

beforeEach(async () => {
  platform = await launchAtHome(await createSubscriberPlatform());
});

test('checks the entitlement at launch', () => {
  expect(screen.getByText('Pro')).toBeOnTheScreen();
});

test.each([
  [6, 1],
  [8, 0],
])('with the server unreachable for %i days, Home has %i Pro badge', async (days, badgeCount) => {
  failRequests(platform.functions.getQuota);
  failRequests(platform.functions.syncEntitlement);
  jest.setSystemTime(Date.now() + days * DAY_MS);

  await relaunchApp(platform);

  expect(screen.queryAllByText('Pro')).toHaveLength(badgeCount);
});

test('resyncs a renewed plan instead of opening Upgrade', async () => {
  platform.server.status = { ...platform.server.status, entitlement: FREE_STATUS.entitlement };

  await searchCourses('math 140');

  expect(screen.getByRole('button', { name: /^MATH 140,/ })).toBeOnTheScreen();
});

test('ends Pro when the store reports that the subscription ended', async () => {
  await act(platform.billing.controls.expireSubscription);
  await advanceTime();

  expect(screen.getByText(/^0 of 3 free searches left/)).toBeOnTheScreen();
});
