import {
  getUtcEpochDay,
  HORIZON_DAYS,
  pickDosage,
  SLOT_REACH_DAYS,
  sortByEffectiveFrom,
  toLocalDate,
  type Medication,
  type Schedule,
} from '@lidwell/core';
import {groupBy} from 'es-toolkit';

import {listRecords} from '../storage/recordRepository';
import {listSlots} from '../storage/slotRepository';
import type {SqlExecutor} from '../storage/sql';

/** A medication with its latest schedule, which also decides its dosage and `active`. */
export type ScheduledMedication = Medication & {schedule: Schedule};

const loadSchedulesByMedication = async (
  sql: SqlExecutor,
  ownerId: string,
): Promise<Partial<Record<string, Schedule[]>>> =>
  groupBy(
    sortByEffectiveFrom(await listRecords(sql, ownerId, 'schedule')),
    schedule => schedule.medicationId,
  );

/** Rule 9: archiving leaves only taken, late, skipped and missed slots, so any slot is history. */
const hasArchivedHistory = async (
  sql: SqlExecutor,
  medication: Medication,
  schedules: readonly Schedule[],
): Promise<boolean> => {
  const days = schedules.map(schedule =>
    getUtcEpochDay(schedule.effectiveFrom),
  );
  const slots = await listSlots(sql, medication.ownerId, {
    fromDate: toLocalDate(Math.min(...days) - SLOT_REACH_DAYS),
    toDate: toLocalDate(Math.max(...days) + HORIZON_DAYS + SLOT_REACH_DAYS),
  });
  return slots.some(slot => slot.medicationId === medication.id);
};

/** Lists medications by name. A deleted one is listed, as archived, if a later sync brought it a dose. */
export const listMedications = async (
  sql: SqlExecutor,
  ownerId: string,
): Promise<ScheduledMedication[]> => {
  const schedulesByMedication = await loadSchedulesByMedication(sql, ownerId);
  const medications: ScheduledMedication[] = [];
  for (const medication of await listRecords(sql, ownerId, 'medication')) {
    const schedules = schedulesByMedication[medication.id] ?? [];
    const schedule = schedules.at(-1);
    if (!schedule) {
      continue;
    }
    const isDeleted = medication.deletedAt !== null && !schedule.active;
    if (!isDeleted || (await hasArchivedHistory(sql, medication, schedules))) {
      medications.push({
        ...medication,
        ...pickDosage(schedule),
        active: schedule.active,
        schedule,
      });
    }
  }
  return medications.sort((first, second) =>
    first.name.localeCompare(second.name),
  );
};
