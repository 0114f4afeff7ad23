import {setImmediate} from 'node:timers/promises';

import {
  computeSlotDiff,
  getEarliestAffectedInstant,
  getLatestTiming,
  getNextMidnight,
  type Change,
  type DoseSlot,
  type Instant,
  type SlotSource,
} from '@lidwell/core';
import type {EntityManager} from 'typeorm';

import {AccountEntity, type Account} from '../database/entities/Account';
import {listFactsSince, listRecords} from '../sync/recordRepository';
import {assertWithinReplayLimit} from './replayLimit';
import {applySlotDiff, listChangedSlots, listSlots} from './slotRepository';

/** Defers the replay to the sweep, so a push costs the same whatever history it affects. */
export const markSlotsStale = async (
  manager: EntityManager,
  account: Account,
  changes: readonly Change[],
  now: Instant,
): Promise<void> => {
  const affectedFrom = getEarliestAffectedInstant(changes);
  if (affectedFrom !== Infinity) {
    const staleFrom = Math.min(affectedFrom, account.staleFrom ?? Infinity);
    await manager.update(
      AccountEntity,
      {id: account.id},
      {staleFrom, factsReceivedAt: now},
    );
  }
};

/**
 * Replays the account's stale slots, extends them to the horizon of `now`, and
 * returns those that it wrote or deleted. The caller holds the account's row lock.
 */
export const refreshSlots = async (
  manager: EntityManager,
  account: Account,
  now: Instant,
): Promise<DoseSlot[]> => {
  const {id} = account;
  const timingChanges = await listRecords(manager, [id], 'timingChange');
  const schedules = await listRecords(manager, [id], 'schedule');
  assertWithinReplayLimit(schedules, now);

  const source: SlotSource = {
    loadTimingChanges: () => Promise.resolve(timingChanges),
    loadSchedules: () => Promise.resolve(schedules),
    loadLidEvents: since => listFactsSince(manager, id, 'lidEvent', since),
    loadDoseActions: since => listFactsSince(manager, id, 'doseAction', since),
    loadSlots: fromDate => listSlots(manager, id, fromDate),
    loadHorizonDate: () => Promise.resolve(account.horizonDate),
    yieldToEventLoop: setImmediate,
  };
  const diff = await computeSlotDiff(
    source,
    account.staleFrom ?? Infinity,
    now,
  );
  const timing = getLatestTiming(timingChanges);
  await manager.update(
    AccountEntity,
    {id},
    {
      staleFrom: null,
      horizonDate: diff?.horizonDate ?? account.horizonDate,
      horizonExpiresAt: timing && getNextMidnight(now, timing.timezone),
    },
  );
  if (!diff) {
    return [];
  }
  await applySlotDiff(manager, id, diff, now);
  return listChangedSlots(diff);
};
