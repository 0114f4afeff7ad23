import {
  addDays,
  compareSlots,
  HORIZON_DAYS,
  isSlotPending,
  isSlotResolved,
  isWindowOpen,
  SLOT_REACH_DAYS,
  type Instant,
  type LocalDate,
} from '@lidwell/core';

import type {SqlExecutor} from '../storage/sql';
import {listDoses, loadDoseLog, type Dose, type DoseLog} from './doseQueries';

/** Today's log, with `adjacentDoses` extended to the horizon if the next dose may be further away. */
export const loadTodayLog = async (
  sql: SqlExecutor,
  ownerId: string,
  today: LocalDate,
  timezone: string,
): Promise<DoseLog> => {
  const log = await loadDoseLog(
    sql,
    ownerId,
    {fromDate: today, toDate: today},
    timezone,
  );
  if (
    log.adjacentDoses.some(dose => dose.date > today && !isSlotResolved(dose))
  ) {
    return log;
  }
  const laterDoses = await listDoses(sql, ownerId, {
    fromDate: addDays(today, SLOT_REACH_DAYS + 1),
    toDate: addDays(today, HORIZON_DAYS),
  });
  return {...log, adjacentDoses: [...log.adjacentDoses, ...laterDoses]};
};

/** Rule 1: Today also lists another date's dose while its window is open. */
export const listTodayDoses = (log: DoseLog, now: Instant): Dose[] =>
  [
    ...log.doses,
    ...log.adjacentDoses.filter(dose => isWindowOpen(dose, now)),
  ].sort(compareSlots);

/** Returns the pending doses of the earliest pending dose time. */
export const listNextDoses = (log: DoseLog, now: Instant): Dose[] => {
  const pendingDoses = [...log.doses, ...log.adjacentDoses]
    .filter(dose => isSlotPending(dose, now))
    .sort(compareSlots);
  return pendingDoses.filter(
    dose => dose.scheduledAt === pendingDoses[0]?.scheduledAt,
  );
};
