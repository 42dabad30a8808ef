import { DAY_MS, FREE_SEARCH_LIMIT } from '@gradeline/domain/quota';

import { launchAtHome, pressControl, searchCourses } from './appDriver.js';
import { FREE_STATUS, createSearchResponse, createTestPlatform } from './testPlatform.js';

/**
 * Returns a test platform whose functions grant Pro for an unexpired receipt of the fake store.
 * `server.status` is what they report; a test may replace it.
 */
export function createSubscriptionPlatform({ used = FREE_SEARCH_LIMIT } = {}) {
  const platform = createTestPlatform();
  const { documents, functions } = platform;
  const nextResetAt = used > 0 ? Date.now() + DAY_MS : null;
  const server = { status: { ...FREE_STATUS, used, nextResetAt } };

  functions.getQuota.mockImplementation(async () => server.status);
  functions.syncEntitlement.mockImplementation(async ({ receipt }) => {
    const { plan, expiresAt } = JSON.parse(receipt.token);
    const isActive = expiresAt > Date.now();
    const entitlement = isActive ? { active: true, plan, expiresAt } : FREE_STATUS.entitlement;
    server.status = { ...server.status, entitlement };
    return server.status;
  });
  functions.searchCourses.mockImplementation(async () =>
    server.status.entitlement.active || server.status.used < FREE_SEARCH_LIMIT
      ? createSearchResponse([...documents.courses.values()], server.status)
      : createSearchResponse([], { ...server.status, status: 'quota_exhausted' }),
  );
  return { ...platform, server };
}

/** Returns a platform whose store and server both hold an annual subscription. */
export async function createSubscriberPlatform() {
  const platform = createSubscriptionPlatform();
  await platform.functions.syncEntitlement(await platform.billing.purchase('annual'));
  platform.functions.syncEntitlement.mockClear();
  return platform;
}

/** Makes a mock function reject. Returns a function that restores its behavior. */
export function failRequests(mockFunction, code = 'functions/internal') {
  const implementation = mockFunction.getMockImplementation();
  mockFunction.mockRejectedValue(Object.assign(new Error('Request failed'), { code }));
  return () => mockFunction.mockImplementation(implementation);
}

/** Starts the app and submits "math 140" with no free search left. */
export async function launchAtUpgrade(platform = createSubscriptionPlatform()) {
  await launchAtHome(platform);
  await searchCourses('math 140');
  return platform;
}

export async function launchAtSettings(platform = createSubscriptionPlatform({ used: 1 })) {
  await launchAtHome(platform);
  await pressControl('Settings');
  return platform;
}
