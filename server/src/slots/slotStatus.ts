import {
  DAY_MS,
  getResolvedAt,
  getSlotStatus,
  isTakenManually,
  MINUTE_MS,
  SECOND_MS,
  type DoseSlot,
  type Instant,
  type SlotStatus,
} from '@lidwell/core';
import type {EntityManager} from 'typeorm';

import type {StoredSlot} from '../database/entities/StoredSlot';

/** The time allowed for a phone's next push, after a window closes and after each push of facts. */
const SYNC_GRACE_MS = 20 * SECOND_MS;
/** Leaves time to sweep and deliver within 60 s of the close. */
const MAX_DELAY_AFTER_CLOSE_MS = 45 * SECOND_MS;
/** Applies to a slot that a late fact created or unresolved: its opening may be later in the same backlog. */
const MAX_DELAY_FOR_BACKLOG_MS = 5 * MINUTE_MS;
const MAX_ALERT_AGE_MS = DAY_MS;

export type MissedSlot = Pick<
  DoseSlot,
  'id' | 'ownerId' | 'scheduledAt' | 'windowClosesAt' | 'timezone'
> & {
  /** Whether another medication of the same dose time is taken or late. */
  isDosePartlyTaken: boolean;
};

/** A slot that can still raise an alert stays due, so that only `advanceSlotStatuses` marks it missed. */
const getInitialStatus = (slot: DoseSlot, now: Instant): SlotStatus => {
  const status = getSlotStatus(slot, now);
  const canAlert = now - slot.windowClosesAt <= MAX_ALERT_AGE_MS;
  return status === 'missed' && canAlert ? 'due' : status;
};

const getStatusExpiry = (
  slot: DoseSlot,
  status: SlotStatus,
): Instant | null => {
  switch (status) {
    case 'upcoming':
      return slot.windowOpensAt;
    case 'due':
      return slot.windowClosesAt + SYNC_GRACE_MS;
    default:
      return null;
  }
};

export const toStoredSlot = (slot: DoseSlot, now: Instant): StoredSlot => {
  const status = getInitialStatus(slot, now);
  return {
    ...slot,
    status,
    manual: isTakenManually(slot),
    resolvedAt: getResolvedAt(slot),
    statusExpiresAt: getStatusExpiry(slot, status),
    missedDeadline:
      now <= slot.windowClosesAt
        ? slot.windowClosesAt + MAX_DELAY_AFTER_CLOSE_MS
        : now + MAX_DELAY_FOR_BACKLOG_MS,
  };
};

/**
 * Moves slots from upcoming to due and from due to missed, and returns the newly missed ones
 * that are recent enough for an alert. While an owner's facts are still arriving or are not
 * replayed, a slot stays due until its `missedDeadline`. The caller holds the owners' row locks.
 */
export const advanceSlotStatuses = async (
  manager: EntityManager,
  ownerIds: readonly string[],
  now: Instant,
): Promise<MissedSlot[]> => {
  await manager.query(
    `UPDATE dose_slots SET status = 'due', status_expires_at = window_closes_at + $3
     WHERE owner_id = ANY($1) AND status_expires_at <= $2 AND status = 'upcoming'`,
    [ownerIds, now, SYNC_GRACE_MS],
  );
  return manager.query(
    `WITH syncing_owners AS (
       SELECT id FROM accounts
       WHERE id = ANY($1) AND (stale_from IS NOT NULL OR facts_received_at > $3)
     ), missed AS (
       UPDATE dose_slots SET status = 'missed', status_expires_at = NULL
       WHERE owner_id = ANY($1) AND status_expires_at <= $2
         AND (missed_deadline <= $2 OR owner_id NOT IN (SELECT id FROM syncing_owners))
       RETURNING *
     )
     SELECT id, owner_id AS "ownerId", scheduled_at AS "scheduledAt",
       window_closes_at AS "windowClosesAt", timezone,
       (SELECT bool_or(other.status IN ('taken', 'late')) FROM dose_slots other
        WHERE other.owner_id = missed.owner_id AND other.date = missed.date
          AND other.scheduled_at = missed.scheduled_at) AS "isDosePartlyTaken"
     FROM missed WHERE window_closes_at >= $4`,
    [ownerIds, now, now - SYNC_GRACE_MS, now - MAX_ALERT_AGE_MS],
  );
};
