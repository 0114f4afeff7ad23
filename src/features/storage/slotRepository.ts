import {
  compareSlots,
  getUtcEpochDay,
  isSlotPending,
  parseSlotId,
  SLOT_REACH_DAYS,
  toLocalDate,
  type DateRange,
  type DoseSlot,
  type Instant,
  type LocalDate,
  type SlotDiff,
} from '@lidwell/core';
import {chunk, groupBy, uniq} from 'es-toolkit';

import {decodeDaySlots, encodeDaySlots} from './slotEncoding';
import {replaceRows, type SqlExecutor} from './sql';

// A row holds all slots of one date. Slots are always read by date, and passing each
// value to and from SQLite separately costs several times as much as replaying them.

/** Ordered by `scheduledAt`, then id. */
export const listSlots = async (
  sql: SqlExecutor,
  ownerId: string,
  {fromDate, toDate}: DateRange,
): Promise<DoseSlot[]> => {
  const rows = await sql.execute<{date: LocalDate; slots: string}>(
    'SELECT date, slots FROM slot_days WHERE owner_id = ? AND date BETWEEN ? AND ?',
    [ownerId, fromDate, toDate],
  );
  return rows
    .flatMap(row => decodeDaySlots(row.slots, ownerId, row.date))
    .sort(compareSlots);
};

export const listSlotsFrom = (
  sql: SqlExecutor,
  ownerId: string,
  fromDate: LocalDate,
): Promise<DoseSlot[]> =>
  listSlots(sql, ownerId, {fromDate, toDate: '9999-12-31'});

/** Lists the slots that are upcoming or due at `now`. */
export const listPendingSlots = async (
  sql: SqlExecutor,
  ownerId: string,
  now: Instant,
): Promise<DoseSlot[]> => {
  const slots = await listSlotsFrom(
    sql,
    ownerId,
    toLocalDate(getUtcEpochDay(now) - SLOT_REACH_DAYS),
  );
  return slots.filter(slot => isSlotPending(slot, now));
};

export const findSlot = async (
  sql: SqlExecutor,
  ownerId: string,
  slotId: string,
): Promise<DoseSlot | undefined> => {
  const {date} = parseSlotId(slotId);
  const slots = await listSlots(sql, ownerId, {fromDate: date, toDate: date});
  return slots.find(slot => slot.id === slotId);
};

// Encoding years of slots in one step would freeze the screen.
const DATES_PER_WRITE = 100;

/** Rewrites each date on which a slot changed. */
export const applySlotDiff = async (
  sql: SqlExecutor,
  ownerId: string,
  diff: SlotDiff,
): Promise<void> => {
  const changedDates = uniq(
    [...diff.upsertedSlots, ...diff.deletedSlots].map(slot => slot.date),
  );
  const slotsByDate = groupBy(diff.replayedSlots, slot => slot.date);
  for (const dates of chunk(changedDates, DATES_PER_WRITE)) {
    await replaceRows(
      sql,
      'slot_days',
      ['owner_id', 'date', 'slots'],
      dates.map(date => [
        ownerId,
        date,
        encodeDaySlots((slotsByDate[date] ?? []).sort(compareSlots)),
      ]),
    );
  }
};
