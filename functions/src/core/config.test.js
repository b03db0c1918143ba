import { expect, test } from '@jest/globals';
import { parseServerSettings } from './config.js';

const ENVIRONMENT = {
  FUNCTIONS_URL: 'https://functions.example.test',
  LINK_ORIGIN: 'https://links.example.test',
  SIGNING_SECRET: 'a-signing-secret-of-32-characters',
  S3_ENDPOINT: 'https://s3.example.test/media',
  S3_REGION: 'us-east-1',
  S3_ACCESS_KEY_ID: 'access-key',
  S3_SECRET_ACCESS_KEY: 'secret-key',
  SMTP_HOST: 'smtp.example.test',
  SMTP_PORT: '587',
  SMTP_USER: 'porchlight',
  SMTP_PASSWORD: 'smtp-password',
  MAIL_FROM: 'Porchlight <hello@example.test>',
  SUPPORT_EMAIL: 'support@example.test',
  TURN_URLS: 'turn:relay.example.test:3478, turns:relay.example.test:5349',
  TURN_SECRET: 'relay-secret',
};

test.each(Object.keys(ENVIRONMENT))('names %s when it is missing', (name) => {
  expect(() => parseServerSettings({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name} is missing`);
});

test.each(['FUNCTIONS_URL', 'LINK_ORIGIN', 'S3_ENDPOINT'])('refuses %s without TLS', (name) => {
  const environment = { ...ENVIRONMENT, [name]: 'http://example.test' };

  expect(() => parseServerSettings(environment)).toThrow(`${name} must be an https:// URL`);
});

test('refuses a link origin with a path, where phones would not find the association files', () => {
  const environment = { ...ENVIRONMENT, LINK_ORIGIN: 'https://example.test/links' };

  expect(() => parseServerSettings(environment)).toThrow('LINK_ORIGIN must have no path');
});

test('refuses a short signing secret without printing it', () => {
  expect(() => parseServerSettings({ ...ENVIRONMENT, SIGNING_SECRET: 'hunter2' })).toThrow(
    new Error(
      'Invalid configuration: SIGNING_SECRET must have at least 32 characters. See .env.example.',
    ),
  );
});

test.each([
  ['465', { secure: true }],
  ['587', { secure: false, requireTLS: true }],
])('requires TLS for SMTP on port %s', (port, expected) => {
  const { smtpOptions } = parseServerSettings({ ...ENVIRONMENT, SMTP_PORT: port });

  expect(smtpOptions).toMatchObject(expected);
});

test('splits the relay addresses', () => {
  expect(parseServerSettings(ENVIRONMENT).config.relay).toEqual({
    urls: ['turn:relay.example.test:3478', 'turns:relay.example.test:5349'],
    secret: 'relay-secret',
  });
});

test('has no app links when none of their settings is given', () => {
  expect(parseServerSettings(ENVIRONMENT).config.appLinks).toBeNull();
});

test('names an app link setting that is missing beside the others', () => {
  const environment = { ...ENVIRONMENT, APPLE_APP_ID: 'TEAM.app', ANDROID_PACKAGE: 'app' };

  expect(() => parseServerSettings(environment)).toThrow(
    'ANDROID_CERTIFICATE_FINGERPRINTS is missing',
  );
});
