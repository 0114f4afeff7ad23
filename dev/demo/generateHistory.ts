import {
  addDays,
  ALL_WEEKDAYS,
  deriveDeviceId,
  deriveLidEventId,
  formatSlotId,
  getIsoWeekday,
  getLocalDate,
  getStartOfDate,
  pickDosage,
  resolveWallTime,
  toEpochDay,
  type Change,
  type Dosage,
  type Instant,
  type LocalDate,
  type WallTime,
} from '@lidwell/core';
import {range, sortBy, uniq} from 'es-toolkit';
import {v5 as uuidV5} from 'uuid';

import {createSeededRandom, drawOutcome} from './doseOutcomes';

export type MedicationPlan = Dosage & {
  name: string;
  colour: string;
  times: WallTime[];
  /** Every day if absent. */
  weekdays?: number[];
  /** Archives the medication after this many days of the history. */
  activeDayCount?: number;
};

export type HistoryOptions = {
  ownerId: string;
  medications: readonly MedicationPlan[];
  /** The number of calendar days, of which the last holds `endInstant`. */
  dayCount: number;
  /** No record is dated after this instant. */
  endInstant: Instant;
  timezone: string;
  seed: number;
};

type PlannedMedication = Required<MedicationPlan> & {id: string};
type Opening = {openedAt: Instant; compartment: number | null};
type DoseTime = {
  date: LocalDate;
  time: WallTime;
  medications: PlannedMedication[];
};

const PILLBOX_SERIAL = 'LW-PREVIOUS';
const PILLBOX_LOG_ID = 1;
const REFILL_PROBABILITY = 0.07;
const REFILL_TIME = '16:40';

const deriveId = (ownerId: string, name: string): string =>
  uuidV5(`${ownerId}/${name}`, uuidV5.URL);

const buildMedicationChanges = (
  {ownerId, timezone}: HistoryOptions,
  medication: PlannedMedication,
  createdAt: Instant,
  dates: LocalDate[],
): Change[] => {
  const {id, name, colour, times, weekdays, activeDayCount} = medication;
  const archiveDate = dates[activeDayCount];
  const updatedAt = archiveDate
    ? getStartOfDate(archiveDate, timezone)
    : createdAt;
  const sharedFields = {ownerId, ...pickDosage(medication)};
  const buildSchedule = (effectiveFrom: Instant, active: boolean): Change => ({
    type: 'schedule',
    record: {
      ...sharedFields,
      id: deriveId(ownerId, `schedule/${id}/${active}`),
      updatedAt: effectiveFrom,
      medicationId: id,
      effectiveFrom,
      active,
      times,
      weekdays,
      startDate: getLocalDate(createdAt, timezone),
      endDate: null,
    },
  });
  return [
    {
      type: 'medication',
      record: {
        ...sharedFields,
        id,
        name,
        colour,
        active: !archiveDate,
        createdAt,
        updatedAt,
        deletedAt: null,
      },
    },
    buildSchedule(createdAt, true),
    ...(archiveDate ? [buildSchedule(updatedAt, false)] : []),
  ];
};

const listDoseTimes = (
  medications: PlannedMedication[],
  dates: LocalDate[],
): DoseTime[] =>
  dates.flatMap((date, dayIndex) => {
    const weekday = getIsoWeekday(toEpochDay(date));
    const scheduled = medications.filter(
      ({weekdays, activeDayCount}) =>
        dayIndex < activeDayCount && weekdays.includes(weekday),
    );
    return uniq(scheduled.flatMap(({times}) => times)).map(time => ({
      date,
      time,
      medications: scheduled.filter(({times}) => times.includes(time)),
    }));
  });

/** The box is unpaired, so that the account can pair any virtual box without a conflict of logs. */
const buildPillboxChanges = (
  {ownerId, endInstant}: HistoryOptions,
  openings: Opening[],
): Change[] => {
  const deviceId = deriveDeviceId(ownerId, PILLBOX_SERIAL);
  const lidEvents = sortBy(openings, ['openedAt'])
    .filter(({openedAt}) => openedAt <= endInstant)
    .map(({openedAt, compartment}, index): Change => ({
      type: 'lidEvent',
      record: {
        id: deriveLidEventId(deviceId, PILLBOX_LOG_ID, index + 1),
        ownerId,
        updatedAt: openedAt,
        deviceId,
        logId: PILLBOX_LOG_ID,
        seq: index + 1,
        openedAt,
        boxTime: openedAt,
        receivedAt: openedAt,
        timeUnknown: false,
        compartment,
      },
    }));
  const device: Change = {
    type: 'device',
    record: {
      id: deviceId,
      ownerId,
      updatedAt: endInstant,
      serial: PILLBOX_SERIAL,
      bleId: null,
      nickname: 'Previous pillbox',
      firmware: '1.0.0',
      batteryPct: 40,
      lastSeenAt: endInstant,
      logId: PILLBOX_LOG_ID,
      lastSeq: lidEvents.length,
      status: 'unpaired',
    },
  };
  return [...lidEvents, device];
};

/** Generates an account's medications, openings and marks. Equal options give equal changes. */
export const generateHistory = (options: HistoryOptions): Change[] => {
  const {ownerId, dayCount, endInstant, timezone} = options;
  const random = createSeededRandom(options.seed);
  const firstDate = addDays(getLocalDate(endInstant, timezone), 1 - dayCount);
  const dates = range(dayCount).map(dayIndex => addDays(firstDate, dayIndex));
  const createdAt = getStartOfDate(firstDate, timezone);
  const medications = options.medications.map((plan, index) => ({
    id: deriveId(ownerId, `medication/${index}`),
    weekdays: [...ALL_WEEKDAYS],
    activeDayCount: dayCount,
    ...plan,
  }));

  const openings: Opening[] = dates
    .filter(() => random() < REFILL_PROBABILITY)
    .map(date => ({
      openedAt: resolveWallTime(date, REFILL_TIME, timezone),
      compartment: null,
    }));
  const doseActions: Change[] = [];

  for (const dose of listDoseTimes(medications, dates)) {
    const {kind, note, delayMs} = drawOutcome(random, dose.time);
    const at = resolveWallTime(dose.date, dose.time, timezone) + delayMs;
    if (kind === 'opened') {
      const compartments = uniq(
        dose.medications.map(({compartment}) => compartment),
      );
      openings.push(
        ...compartments.map(compartment => ({openedAt: at, compartment})),
      );
    } else if (kind !== 'missed' && at <= endInstant) {
      for (const medication of dose.medications) {
        const slotId = formatSlotId(medication.id, dose.date, dose.time);
        const id = deriveId(ownerId, `doseAction/${slotId}`);
        doseActions.push({
          type: 'doseAction',
          record: {
            id,
            ownerId,
            updatedAt: at,
            at,
            slotId,
            kind,
            note,
            lidEventId: null,
          },
        });
      }
    }
  }

  const timingChange: Change = {
    type: 'timingChange',
    record: {
      id: deriveId(ownerId, 'timingChange'),
      ownerId,
      updatedAt: createdAt,
      effectiveFrom: createdAt,
      timezone,
      earlyWindowMin: null,
      onTimeWindowMin: null,
      lateWindowMin: null,
    },
  };
  return [
    timingChange,
    ...medications.flatMap(medication =>
      buildMedicationChanges(options, medication, createdAt, dates),
    ),
    ...doseActions,
    ...buildPillboxChanges(options, openings),
  ];
};
