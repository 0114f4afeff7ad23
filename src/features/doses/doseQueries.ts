import {
  addDays,
  getStartOfDate,
  SLOT_REACH_DAYS,
  type DateRange,
  type DoseSlot,
  type Instant,
  type LidEvent,
} from '@lidwell/core';
import {keyBy} from 'es-toolkit';

import {i18n} from '../localisation/i18n';
import {listFactsBetween, listRecords} from '../storage/recordRepository';
import {listPendingSlots, listSlots} from '../storage/slotRepository';
import type {SqlExecutor} from '../storage/sql';

/** A slot with the name and colour of its medication. */
export type Dose = DoseSlot & {name: string; colour: string | null};

const attachMedications = async (
  sql: SqlExecutor,
  ownerId: string,
  slots: DoseSlot[],
): Promise<Dose[]> => {
  const medicationsById = keyBy(
    await listRecords(sql, ownerId, 'medication'),
    medication => medication.id,
  );
  return slots.map(slot => {
    // A schedule can sync before its medication does.
    const medication = medicationsById[slot.medicationId];
    return Object.assign(slot, {
      name: medication?.name ?? i18n.t('doses:unnamedMedication'),
      colour: medication?.colour ?? null,
    });
  });
};

export const listDoses = async (
  sql: SqlExecutor,
  ownerId: string,
  range: DateRange,
): Promise<Dose[]> =>
  attachMedications(sql, ownerId, await listSlots(sql, ownerId, range));

export const listPendingDoses = async (
  sql: SqlExecutor,
  ownerId: string,
  now: Instant,
): Promise<Dose[]> =>
  attachMedications(sql, ownerId, await listPendingSlots(sql, ownerId, now));

export type DoseLog = {
  /** The doses dated within the range. */
  doses: Dose[];
  /** The doses of the surrounding dates, whose windows can overlap the range. */
  adjacentDoses: Dose[];
  /** Rule 12: the openings within the range that no slot holds. */
  unscheduledOpenings: LidEvent[];
};

export const loadDoseLog = async (
  sql: SqlExecutor,
  ownerId: string,
  {fromDate, toDate}: DateRange,
  timezone: string,
): Promise<DoseLog> => {
  const allDoses = await listDoses(sql, ownerId, {
    fromDate: addDays(fromDate, -SLOT_REACH_DAYS),
    toDate: addDays(toDate, SLOT_REACH_DAYS),
  });
  const openings = await listFactsBetween(
    sql,
    ownerId,
    'lidEvent',
    getStartOfDate(fromDate, timezone),
    getStartOfDate(addDays(toDate, 1), timezone),
  );
  const matchedOpeningIds = new Set(allDoses.map(dose => dose.lidEventId));
  const isInRange = (dose: Dose) =>
    fromDate <= dose.date && dose.date <= toDate;
  return {
    doses: allDoses.filter(isInRange),
    adjacentDoses: allDoses.filter(dose => !isInRange(dose)),
    unscheduledOpenings: openings.filter(
      opening => !matchedOpeningIds.has(opening.id),
    ),
  };
};
