import {
  computeSlotDiff,
  getEarliestAffectedInstant,
  type Change,
  type Instant,
  type LocalDate,
  type SlotSource,
} from '@lidwell/core';

import {pullStateValue} from '../sync/pullState';
import {listFactsBetween, listRecords} from './recordRepository';
import {applySlotDiff, listSlotsFrom} from './slotRepository';
import type {SqlExecutor} from './sql';

type ReplayState = {horizonDate: LocalDate | null; staleFrom: Instant | null};

/** Records that `changes` invalidated slots, so that `refreshSlots` catches up even after a crash. */
export const markSlotsStale = async (
  sql: SqlExecutor,
  ownerId: string,
  changes: readonly Change[],
): Promise<void> => {
  await sql.execute(
    'INSERT OR IGNORE INTO replay_states (owner_id) VALUES (?)',
    [ownerId],
  );
  const staleFrom = getEarliestAffectedInstant(changes);
  if (staleFrom !== Infinity) {
    await sql.execute(
      'UPDATE replay_states SET stale_from = ? WHERE owner_id = ? AND (stale_from IS NULL OR stale_from > ?)',
      [staleFrom, ownerId, staleFrom],
    );
  }
};

/** Lists every owner with records on this phone: the account and its followed patients. */
export const listOwnerIds = async (sql: SqlExecutor): Promise<string[]> => {
  const rows = await sql.execute<{ownerId: string}>(
    'SELECT owner_id AS ownerId FROM replay_states',
  );
  return rows.map(row => row.ownerId);
};

/** Replays one owner's stale slots and extends them to the horizon of `now`. Returns false if they were current. */
export const refreshSlots = async (
  sql: SqlExecutor,
  ownerId: string,
  now: Instant,
): Promise<boolean> => {
  const [state] = await sql.execute<ReplayState>(
    'SELECT horizon_date AS horizonDate, stale_from AS staleFrom FROM replay_states WHERE owner_id = ?',
    [ownerId],
  );
  if (!state) {
    return false;
  }
  const source: SlotSource = {
    loadTimingChanges: () => listRecords(sql, ownerId, 'timingChange'),
    loadSchedules: () => listRecords(sql, ownerId, 'schedule'),
    loadLidEvents: since => listFactsBetween(sql, ownerId, 'lidEvent', since),
    loadDoseActions: since =>
      listFactsBetween(sql, ownerId, 'doseAction', since),
    loadSlots: fromDate => listSlotsFrom(sql, ownerId, fromDate),
    loadHorizonDate: () => Promise.resolve(state.horizonDate),
    // A query completes on SQLite's thread, even in the background where a timer would not fire.
    yieldToEventLoop: () => sql.execute('SELECT 1'),
  };
  // A clock that was reset into the past must not pull the horizon back, which would cancel every reminder.
  const {lastPulledAt} = await pullStateValue.read(sql);
  const diff = await computeSlotDiff(
    source,
    state.staleFrom ?? Infinity,
    Math.max(now, lastPulledAt ?? now),
  );
  if (diff) {
    await applySlotDiff(sql, ownerId, diff);
    await sql.execute(
      'UPDATE replay_states SET horizon_date = ?, stale_from = NULL WHERE owner_id = ?',
      [diff.horizonDate, ownerId],
    );
  }
  return diff !== null;
};
