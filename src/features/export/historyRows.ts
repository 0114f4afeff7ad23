import {
  getLocalDate,
  getSlotStatus,
  getWallTime,
  isAwaitingSync,
  type Instant,
  type LidEvent,
  type PillboxSyncState,
} from '@lidwell/core';

import type {Dose, DoseLog} from '../doses/doseQueries';
import {i18n} from '../localisation/i18n';

export const COLUMNS = [
  'date',
  'time',
  'timezone',
  'medication',
  'strength',
  'amount',
  'unit',
  'compartment',
  'status',
  'openedAt',
  'markedAt',
  'note',
] as const;

type CsvRow = Partial<
  Record<(typeof COLUMNS)[number], string | number | null>
> & {instant: Instant};

const formatLocalDateTime = (
  instant: Instant | null,
  timezone: string,
): string | null =>
  instant === null
    ? null
    : `${getLocalDate(instant, timezone)} ${getWallTime(instant, timezone)}`;

const createDoseRow = (dose: Dose, status: string): CsvRow => ({
  instant: dose.scheduledAt,
  date: dose.date,
  time: getWallTime(dose.scheduledAt, dose.timezone),
  timezone: dose.timezone,
  medication: dose.name,
  strength: dose.strength,
  amount: dose.doseAmount,
  unit: dose.doseUnit,
  compartment: dose.compartment,
  status,
  openedAt: formatLocalDateTime(dose.openedAt, dose.timezone),
  markedAt: formatLocalDateTime(dose.markedAt, dose.timezone),
  note: dose.note,
});

const createOpeningRow = (
  opening: LidEvent,
  timezone: string,
  status: string,
): CsvRow => ({
  instant: opening.openedAt,
  date: getLocalDate(opening.openedAt, timezone),
  time: opening.timeUnknown ? null : getWallTime(opening.openedAt, timezone),
  timezone,
  compartment: opening.compartment,
  status,
  openedAt: opening.timeUnknown
    ? null
    : formatLocalDateTime(opening.openedAt, timezone),
});

type ExportContext = {
  now: Instant;
  pillboxSync: PillboxSyncState | null;
  getTimezoneAt: (instant: Instant) => string;
};

export const createRows = (
  log: DoseLog,
  {now, pillboxSync, getTimezoneAt}: ExportContext,
): CsvRow[] => {
  const statusLabels = i18n.t('doses:status', {returnObjects: true});
  const openingLabels = i18n.t('doses:opening', {returnObjects: true});
  const formatStatus = (dose: Dose) => {
    const label = statusLabels[getSlotStatus(dose, now)];
    return isAwaitingSync(dose, now, pillboxSync)
      ? `${label} (${i18n.t('doses:awaitingSync')})`
      : label;
  };
  return [
    ...log.doses.map(dose => createDoseRow(dose, formatStatus(dose))),
    ...log.unscheduledOpenings.map(opening =>
      createOpeningRow(
        opening,
        getTimezoneAt(opening.openedAt),
        opening.timeUnknown
          ? openingLabels.timeUnknown
          : openingLabels.unscheduled,
      ),
    ),
  ].sort((first, second) => first.instant - second.instant);
};
