import { SECOND_MS } from './time.js';

/** How long the live screen shows "Reconnecting…" before it returns to the lobby. */
export const RECONNECT_TIMEOUT_MS = 30 * SECOND_MS;

export const SDP_MAX_LENGTH = 50_000;
export const MAX_CANDIDATE_COUNT = 100;

/** The edge of the square copy of a captured frame that is checked for being blank. */
export const FRAME_SAMPLE_SIZE_PX = 32;

/** The host sends one copy per tenant, so each row keeps the total within a 4 Mbit/s uplink. */
const HOST_VIDEO_PROFILES = [
  { maxTenantCount: 1, maxBitrate: 1_500_000, shortEdgePx: 720, maxFramerate: 30 },
  { maxTenantCount: 2, maxBitrate: 1_200_000, shortEdgePx: 720, maxFramerate: 24 },
  { maxTenantCount: 3, maxBitrate: 800_000, shortEdgePx: 540, maxFramerate: 24 },
  { maxTenantCount: 4, maxBitrate: 600_000, shortEdgePx: 360, maxFramerate: 24 },
  { maxTenantCount: 6, maxBitrate: 400_000, shortEdgePx: 360, maxFramerate: 20 },
  { maxTenantCount: Infinity, maxBitrate: 250_000, shortEdgePx: 360, maxFramerate: 15 },
];

/** A tenant's camera only fills a small tile on the host's screen. */
export const TENANT_VIDEO_PROFILE = { maxBitrate: 150_000, shortEdgePx: 180, maxFramerate: 15 };

export function getHostVideoProfile(tenantCount) {
  return HOST_VIDEO_PROFILES.find((profile) => tenantCount <= profile.maxTenantCount);
}
