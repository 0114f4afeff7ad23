import type {DoseSlot, Instant, LocalDate, SlotDiff} from '@lidwell/core';
import {chunk, snakeCase} from 'es-toolkit';
import type {EntityManager} from 'typeorm';

import {doseSlotColumns} from '../database/entities/StoredSlot';
import {serializeRows} from '../database/serializeRows';
import {toStoredSlot} from './slotStatus';

const WRITE_BATCH_SIZE = 2000;

const SLOT_SELECT_LIST = Object.keys(doseSlotColumns)
  .map(field => `${snakeCase(field)} AS "${field}"`)
  .join(', ');

export const listSlots = (
  manager: EntityManager,
  ownerId: string,
  fromDate: LocalDate,
): Promise<DoseSlot[]> =>
  manager.query(
    `SELECT ${SLOT_SELECT_LIST} FROM dose_slots WHERE owner_id = $1 AND date >= $2`,
    [ownerId, fromDate],
  );

export const listChangedSlots = (diff: SlotDiff): DoseSlot[] => [
  ...diff.deletedSlots,
  ...diff.upsertedSlots,
];

export const applySlotDiff = async (
  manager: EntityManager,
  ownerId: string,
  diff: SlotDiff,
  now: Instant,
): Promise<void> => {
  for (const slots of chunk(listChangedSlots(diff), WRITE_BATCH_SIZE)) {
    await manager.query(
      `DELETE FROM dose_slots
       WHERE owner_id = $1 AND (date, id) IN (SELECT * FROM unnest($2::text[], $3::text[]))`,
      [ownerId, slots.map(slot => slot.date), slots.map(slot => slot.id)],
    );
  }
  for (const slots of chunk(diff.upsertedSlots, WRITE_BATCH_SIZE)) {
    await manager.query(
      'INSERT INTO dose_slots SELECT * FROM json_populate_recordset(NULL::dose_slots, $1)',
      [serializeRows(slots.map(slot => toStoredSlot(slot, now)))],
    );
  }
};
