import { act, fireEvent, screen } from '@testing-library/react-native';

import { DECLINED_MESSAGE } from '../../../dev/fakeBilling.js';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  searchCourses,
} from '../../../testing/appDriver.js';
import {
  createSubscriptionPlatform,
  failRequests,
  launchAtUpgrade,
} from '../../../testing/subscriptionPlatform.js';
import { ACTIVATION_RETRY_INTERVAL_MS } from '../../hooks/useAccountRefresh.js';
import { REQUEST_TIMEOUT_MS } from '../../services/sendRequest.js';

const SUBSCRIBE_LABEL = /^Subscribe for/;
const NOT_ACTIVATED_TITLE = "Paid, but Pro isn't on yet";

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

async function purchaseWithBehavior(behavior) {
  const platform = await launchAtUpgrade();
  platform.billing.controls.setBehavior(behavior);
  await pressControl(SUBSCRIBE_LABEL);
  return platform;
}

async function expectResumedSearch() {
  await advanceTime();
  expect(queryButton('Close')).toBeNull();
  expect(queryButton(/^MATH 140,/)).toBeOnTheScreen();
}

describe('the offer', () => {
  test("shows the store's prices, the free-tier rules and the renewal terms", async () => {
    await launchAtUpgrade();

    expect(screen.getByRole('radio', { name: 'Annual, $14.99 a year, Save 58%' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, $2.99 a month' })).not.toBeChecked();
    expect(screen.getByText(/3 searches in any 30 days, and your next one/)).toBeOnTheScreen();
    expect(screen.getByText(/^Renews automatically/)).toBeOnTheScreen();
  });

  test.each(['Terms', 'Privacy'])('opens the %s page', async (title) => {
    await launchAtUpgrade();

    await pressControl(title, 'link');

    expect(screen.getByRole('tab', { name: title })).toBeSelected();
  });

  test('loads the plans again after a failure', async () => {
    const platform = createSubscriptionPlatform();
    platform.billing.controls.setBehavior('unavailable');
    await launchAtUpgrade(platform);
    expect(screen.getByText("Couldn't load plans")).toBeOnTheScreen();
    expect(queryButton('Restore purchases')).toBeEnabled();

    platform.billing.controls.setBehavior('succeed');
    await pressControl('Try again');

    expect(queryButton(SUBSCRIBE_LABEL)).toBeEnabled();
  });

  test('stops waiting for plans after the request timeout', async () => {
    const platform = createSubscriptionPlatform();
    platform.billing.getPlans = () => new Promise(() => {});
    await launchAtUpgrade(platform);
    expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText("Couldn't load plans")).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  test('buys the selected plan', async () => {
    const { server } = await launchAtUpgrade();

    await pressControl(/^Monthly/, 'radio');
    await pressControl('Subscribe for $2.99 a month');

    expect(server.status.entitlement.plan).toBe('monthly');
  });

  test('closes the screen and runs the blocked search exactly once', async () => {
    const { functions } = await launchAtUpgrade();
    functions.searchCourses.mockClear();

    await pressControl(SUBSCRIBE_LABEL);

    await expectResumedSearch();
    expect(functions.searchCourses).toHaveBeenCalledTimes(1);
  });

  test('starts once on a double tap', async () => {
    const { billing } = await launchAtUpgrade();
    const purchase = jest.spyOn(billing, 'purchase');
    const button = queryButton(SUBSCRIBE_LABEL);

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('cannot start again from a reopened screen while it is running', async () => {
    const { billing } = await launchAtUpgrade();
    jest.spyOn(billing, 'purchase').mockReturnValue(new Promise(() => {}));
    await pressControl(SUBSCRIBE_LABEL);

    await pressControl('Close');
    await pressControl('See Pro plans');

    expect(queryButton(SUBSCRIBE_LABEL)).toBeDisabled();
  });

  test('leaves the screen unchanged when it is cancelled', async () => {
    const { billing } = await launchAtUpgrade();
    const textCount = screen.getAllByText(/./).length;
    billing.controls.setBehavior('cancel');

    await pressControl(SUBSCRIBE_LABEL);

    expect(screen.getAllByText(/./)).toHaveLength(textCount);
    expect(queryButton(SUBSCRIBE_LABEL)).toBeEnabled();
  });

  test("shows the store's text when it fails", async () => {
    await purchaseWithBehavior('fail');

    expect(screen.getByText(DECLINED_MESSAGE)).toBeOnTheScreen();
  });

  test('waits while it is pending and resumes the search on approval', async () => {
    const { billing } = await purchaseWithBehavior('pending');
    expect(screen.getByText('Waiting for the store')).toBeOnTheScreen();

    await act(billing.controls.approvePendingPurchase);
    await advanceTime();

    await expectResumedSearch();
  });

  test('that completes behind the Terms page closes the screen on return', async () => {
    const { billing } = await launchAtUpgrade();
    billing.controls.setBehavior('pending');
    await billing.purchase('annual');
    await pressControl('Terms', 'link');
    await act(billing.controls.approvePendingPurchase);
    await advanceTime();

    await pressControl('Back');

    await expectResumedSearch();
  });

  test('can be repeated when the store returns an ended subscription', async () => {
    const { billing } = await launchAtUpgrade();
    const token = JSON.stringify({ plan: 'annual', expiresAt: 0 });
    const receipt = { store: 'fake', token, purchaserId: 'former-purchaser' };
    jest.spyOn(billing, 'purchase').mockResolvedValueOnce({ status: 'success', receipt });

    await pressControl(SUBSCRIBE_LABEL);

    expect(screen.getByText(/subscription that has ended/)).toBeOnTheScreen();
    expect(queryButton(SUBSCRIBE_LABEL)).toBeEnabled();
  });
});

describe('a charged purchase whose sync failed', () => {
  async function purchaseWithFailingSync() {
    const platform = await launchAtUpgrade();
    const restoreRequests = failRequests(platform.functions.syncEntitlement);
    await pressControl(SUBSCRIBE_LABEL);
    return { platform, restoreRequests };
  }

  test('says so and offers no purchase', async () => {
    await purchaseWithFailingSync();

    expect(screen.getByText(NOT_ACTIVATED_TITLE)).toBeOnTheScreen();
    expect(queryButton(SUBSCRIBE_LABEL)).toBeNull();
  });

  test('is retried by Try again', async () => {
    (await purchaseWithFailingSync()).restoreRequests();

    await pressControl('Try again');

    await expectResumedSearch();
  });

  test('is retried automatically', async () => {
    (await purchaseWithFailingSync()).restoreRequests();

    await advanceTime(ACTIVATION_RETRY_INTERVAL_MS);

    await expectResumedSearch();
  });

  test('is retried at the next launch, even if the store lists no purchase', async () => {
    await purchaseWithFailingSync();

    await relaunchApp(createSubscriptionPlatform());

    expect(screen.getByText('Pro')).toBeOnTheScreen();
  });

  test('still offers no purchase after a relaunch', async () => {
    await relaunchApp((await purchaseWithFailingSync()).platform);

    await searchCourses('math 140');

    expect(screen.getByText(NOT_ACTIVATED_TITLE)).toBeOnTheScreen();
  });
});

describe('Restore purchases', () => {
  test('closes the screen and runs the blocked search', async () => {
    const { billing } = await launchAtUpgrade();
    await billing.controls.addRemotePurchase();

    await pressControl('Restore purchases');

    await expectResumedSearch();
  });

  test('reports that the store has no subscription', async () => {
    await launchAtUpgrade();

    await pressControl('Restore purchases');

    expect(screen.getByText('No active subscription found')).toBeOnTheScreen();
  });
});
