import {
  MIN_SCHEDULE_INSTANT,
  MINUTE_MS,
  type Change,
  type Instant,
} from '@lidwell/core';
import {v4 as uuidV4} from 'uuid';

import {CommandRefusedError} from './CommandRefusedError';
import {defineLocalValue} from './localValues';
import {enqueueChanges} from './outboxRepository';
import {replaceRecords} from './recordRepository';
import {listOwnerIds, markSlotsStale, refreshSlots} from './slotRefresh';
import type {SqlExecutor} from './sql';

// A last timestamp further ahead than this came from a clock that has since been corrected.
const MAX_TIMESTAMP_LEAD_MS = 5 * MINUTE_MS;

const lastTimestampValue = defineLocalValue<Instant>('lastTimestamp', 0);

export class StoreTransaction {
  readonly sql: SqlExecutor;
  readonly ownerId: string;
  readonly now: Instant;
  hasQueuedChanges = false;
  hasChangedRecordsOrSlots = false;

  constructor(sql: SqlExecutor, ownerId: string, now: Instant) {
    this.sql = sql;
    this.ownerId = ownerId;
    this.now = now;
  }

  /** Returns the instant of a user action: now, and at least 1 ms after the previous action. */
  async createTimestamp(): Promise<Instant> {
    if (this.now < MIN_SCHEDULE_INSTANT) {
      throw new CommandRefusedError('invalidClock');
    }
    const lastTimestamp = await lastTimestampValue.read(this.sql);
    const isLastTimestampValid =
      lastTimestamp - this.now <= MAX_TIMESTAMP_LEAD_MS;
    const timestamp = isLastTimestampValid
      ? Math.max(this.now, lastTimestamp + 1)
      : this.now;
    await lastTimestampValue.write(this.sql, timestamp);
    return timestamp;
  }

  /** Returns the common fields of a new record of this account. */
  createRecordFields(updatedAt: Instant) {
    return {id: uuidV4(), ownerId: this.ownerId, updatedAt};
  }

  /** Stores the account's own `changes`, queues them for upload in order, and replays the slots that they affect. */
  async saveChanges(changes: readonly Change[]): Promise<void> {
    await this.storeChanges(this.ownerId, changes);
    await enqueueChanges(this.sql, changes);
    await refreshSlots(this.sql, this.ownerId, this.now);
    this.hasQueuedChanges ||= changes.length > 0;
  }

  /** Stores `changes` without queueing them or replaying slots. `replacedChanges` are their previous versions. */
  async storeChanges(
    ownerId: string,
    changes: readonly Change[],
    replacedChanges: readonly Change[] = [],
  ): Promise<void> {
    if (changes.length > 0) {
      await replaceRecords(this.sql, changes);
      await markSlotsStale(this.sql, ownerId, [...changes, ...replacedChanges]);
      this.hasChangedRecordsOrSlots = true;
    }
  }

  /** Brings the slots of the account and of each followed patient up to date. */
  async refreshAllSlots(): Promise<void> {
    for (const ownerId of await listOwnerIds(this.sql)) {
      if (await refreshSlots(this.sql, ownerId, this.now)) {
        this.hasChangedRecordsOrSlots = true;
      }
    }
  }
}

/** An edit must sort after the version that it edits, even if that version came from a clock that runs ahead. */
export const getEditTimestamp = (
  timestamp: Instant,
  editedRecord: {updatedAt: Instant} | null,
): Instant => Math.max(timestamp, (editedRecord?.updatedAt ?? 0) + 1);

/**
 * Returns the instants at which to append a schedule or timing change. If a clock
 * that runs ahead dated one of `existingFacts` in the future, the change is appended
 * twice: to take effect now, and again so that the older fact cannot revert it.
 */
export const listEffectiveInstants = (
  timestamp: Instant,
  existingFacts: readonly {effectiveFrom: Instant}[],
): Instant[] => {
  const latestInstant = Math.max(
    ...existingFacts.map(fact => fact.effectiveFrom),
  );
  return latestInstant < timestamp
    ? [timestamp]
    : [timestamp, latestInstant + 1];
};
