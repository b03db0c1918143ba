import { expect, test } from '@jest/globals';
import { getHostVideoProfile } from './call.js';

test.each([
  [0, 720],
  [2, 720],
  [3, 540],
  [4, 360],
  [10, 360],
])('the host sends %i tenants %ip video', (tenantCount, expectedShortEdgePx) => {
  expect(getHostVideoProfile(tenantCount).shortEdgePx).toBe(expectedShortEdgePx);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
  'video for %i tenants totals at most 2.5 Mbit/s',
  (tenantCount) => {
    expect(getHostVideoProfile(tenantCount).maxBitrate * tenantCount).toBeLessThanOrEqual(
      2_500_000,
    );
  },
);
