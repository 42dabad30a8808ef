import { jest } from '@jest/globals';

import createAppConfig from '../../app.config.js';

afterEach(() => jest.restoreAllMocks());

test('exposes the Firebase variables as extra.firebase', () => {
  jest.replaceProperty(process, 'env', {
    GRADELINE_FIREBASE_PROJECT_ID: 'project',
    GRADELINE_FIREBASE_API_KEY: 'key',
    GRADELINE_FIREBASE_APP_ID: 'app',
  });

  const { firebase } = createAppConfig().extra;

  expect(firebase).toEqual({ projectId: 'project', apiKey: 'key', appId: 'app' });
});

test('names each Firebase variable that is unset or blank', () => {
  jest.replaceProperty(process, 'env', {
    GRADELINE_FIREBASE_API_KEY: 'key',
    GRADELINE_FIREBASE_APP_ID: ' ',
  });

  expect(createAppConfig).toThrow(
    'Missing GRADELINE_FIREBASE_PROJECT_ID, GRADELINE_FIREBASE_APP_ID.',
  );
});
