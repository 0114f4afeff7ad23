import type {Instant} from '@lidwell/core';
import {minBy} from 'es-toolkit';

import {listPendingSlots} from '../storage/slotRepository';
import type {SqlExecutor} from '../storage/sql';
import {findPairedDevice} from './deviceRepository';
import {
  connectionTargetValue,
  hasLostOpeningsValue,
  type ConnectionTarget,
} from './localState';

/** What the controller needs to know from the database. */
export type PillboxSnapshot = {
  loadedAt: Instant;
  isPaired: boolean;
  /** Null unless this phone has been paired with the account's box. */
  target: ConnectionTarget | null;
  hasLostOpenings: boolean;
  /** The first closing of an unresolved slot's window at or after `loadedAt`. */
  nextWindowClosesAt: Instant | null;
};

export const UNPAIRED_SNAPSHOT: PillboxSnapshot = {
  loadedAt: 0,
  isPaired: false,
  target: null,
  hasLostOpenings: false,
  nextWindowClosesAt: null,
};

export const loadPillboxSnapshot = async (
  sql: SqlExecutor,
  ownerId: string,
  now: Instant,
): Promise<PillboxSnapshot> => {
  const device = await findPairedDevice(sql, ownerId);
  const storedTarget = await connectionTargetValue.read(sql);
  const target = storedTarget?.deviceId === device?.id ? storedTarget : null;
  const pendingSlots = target ? await listPendingSlots(sql, ownerId, now) : [];
  const nextSlot = minBy(pendingSlots, slot => slot.windowClosesAt);
  return {
    loadedAt: now,
    isPaired: device !== null,
    target,
    hasLostOpenings: await hasLostOpeningsValue.read(sql),
    nextWindowClosesAt: nextSlot?.windowClosesAt ?? null,
  };
};
