import {
  MINUTE_MS,
  type Device,
  type Instant,
  type PillboxSyncState,
} from '@lidwell/core';

const STALE_AFTER_MS = 20 * MINUTE_MS;

export const isDataStale = (dataAsOf: Instant, now: Instant): boolean =>
  now - dataAsOf > STALE_AFTER_MS;

/**
 * A caregiver knows of a dose only once the box was read and this phone then pulled,
 * so a dose reads "awaiting sync" until both have happened. Whether the box is in range now is unknown.
 */
export const getFollowedSyncState = (
  device: Device | null,
  lastPulledAt: Instant,
  now: Instant,
): PillboxSyncState => {
  const lastSeenAt = device
    ? Math.min(device.lastSeenAt ?? 0, lastPulledAt)
    : lastPulledAt;
  return {lastSeenAt, isConnected: !device && !isDataStale(lastPulledAt, now)};
};
