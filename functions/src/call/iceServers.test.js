import { expect, test } from '@jest/globals';
import { createIceServers } from './iceServers.js';

const REQUEST = { userId: 'anya', now: 1_800_000_000_000 };

test('offers no server when no relay is configured', () => {
  expect(createIceServers(null, REQUEST)).toEqual([]);
});

test('signs a user name that expires after three hours', () => {
  const relay = { urls: ['turn:relay.example.com:3478'], secret: 'relay-secret' };

  expect(createIceServers(relay, REQUEST)).toEqual([
    {
      urls: ['turn:relay.example.com:3478'],
      username: '1800010800:anya',
      // printf '1800010800:anya' | openssl dgst -sha1 -hmac relay-secret -binary | base64
      credential: '8QdXzmD+lQwXas/R0H1XfeDeFIQ=',
    },
  ]);
});
