import {
  getUtcEpochDay,
  parseSlotId,
  SLOT_REACH_DAYS,
  toLocalDate,
  type DateRange,
  type DoseSlot,
  type Instant,
  type LocalDate,
} from '@lidwell/core';
import {snakeCase} from 'es-toolkit';

import {replaceRows, type SqlExecutor} from './sql';

const SLOT_FIELDS = [
  'ownerId',
  'date',
  'medicationId',
  'time',
  'timezone',
  'scheduledAt',
  'windowOpensAt',
  'onTimeUntil',
  'windowClosesAt',
  'strength',
  'doseAmount',
  'doseUnit',
  'compartment',
  'lidEventId',
  'openedAt',
  'openingReceivedAt',
  'mark',
  'markedAt',
  'note',
] as const satisfies readonly (keyof DoseSlot)[];

const SELECT_OWNER_SLOTS = `
  SELECT medication_id || '/' || date || '/' || time AS id,
    ${SLOT_FIELDS.map(field => `${snakeCase(field)} AS ${field}`).join(', ')}
  FROM dose_slots WHERE owner_id = ?`;

const SLOT_ORDER = 'ORDER BY scheduled_at, id';

export const listSlots = (
  sql: SqlExecutor,
  ownerId: string,
  {fromDate, toDate}: DateRange,
): Promise<DoseSlot[]> =>
  sql.execute(`${SELECT_OWNER_SLOTS} AND date BETWEEN ? AND ? ${SLOT_ORDER}`, [
    ownerId,
    fromDate,
    toDate,
  ]);

/** Lists the slots that are upcoming or due at `now`. */
export const listPendingSlots = (
  sql: SqlExecutor,
  ownerId: string,
  now: Instant,
): Promise<DoseSlot[]> =>
  sql.execute(
    `${SELECT_OWNER_SLOTS} AND date >= ? AND window_closes_at >= ? AND mark IS NULL AND opened_at IS NULL ${SLOT_ORDER}`,
    [ownerId, toLocalDate(getUtcEpochDay(now) - SLOT_REACH_DAYS), now],
  );

export const findSlot = async (
  sql: SqlExecutor,
  ownerId: string,
  slotId: string,
): Promise<DoseSlot | null> => {
  const {medicationId, date, time} = parseSlotId(slotId);
  const [slot] = await sql.execute<DoseSlot>(
    `${SELECT_OWNER_SLOTS} AND date = ? AND medication_id = ? AND time = ?`,
    [ownerId, date, medicationId, time],
  );
  return slot ?? null;
};

export const hasMedicationSlots = async (
  sql: SqlExecutor,
  ownerId: string,
  medicationId: string,
  fromDate: LocalDate,
): Promise<boolean> => {
  const rows = await sql.execute(
    'SELECT 1 FROM dose_slots WHERE owner_id = ? AND date >= ? AND medication_id = ? LIMIT 1',
    [ownerId, fromDate, medicationId],
  );
  return rows.length > 0;
};

export const replaceSlots = (
  sql: SqlExecutor,
  slots: readonly DoseSlot[],
): Promise<void> =>
  replaceRows(
    sql,
    'dose_slots',
    SLOT_FIELDS.map(field => snakeCase(field)),
    slots.map(slot => SLOT_FIELDS.map(field => slot[field])),
  );

export const deleteSlots = async (
  sql: SqlExecutor,
  slots: readonly DoseSlot[],
): Promise<void> => {
  for (const {ownerId, date, medicationId, time} of slots) {
    await sql.execute(
      'DELETE FROM dose_slots WHERE owner_id = ? AND date = ? AND medication_id = ? AND time = ?',
      [ownerId, date, medicationId, time],
    );
  }
};
