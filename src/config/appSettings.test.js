import { expect, test } from '@jest/globals';
import { parseAppSettings } from './appSettings.js';

const VALUES = {
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_PROJECT_ID: 'porchlight',
  FIREBASE_APP_ID: 'app-id',
  FUNCTIONS_URL: 'https://functions.example.test/',
  LINK_ORIGIN: 'https://links.example.test',
};

test('returns the Firebase options and the addresses without a trailing slash', () => {
  expect(parseAppSettings(VALUES)).toEqual({
    firebaseOptions: { apiKey: 'api-key', projectId: 'porchlight', appId: 'app-id' },
    functionsUrl: 'https://functions.example.test',
    linkOrigin: 'https://links.example.test',
  });
});

test('names every missing setting', () => {
  const values = { ...VALUES, FIREBASE_API_KEY: '', LINK_ORIGIN: undefined };

  expect(() => parseAppSettings(values)).toThrow(
    'FIREBASE_API_KEY is missing; LINK_ORIGIN is missing',
  );
});

test.each(['FUNCTIONS_URL', 'LINK_ORIGIN'])('refuses %s without TLS', (name) => {
  const values = { ...VALUES, [name]: 'http://example.test' };

  expect(() => parseAppSettings(values)).toThrow(`${name} must be an https:// URL`);
});
