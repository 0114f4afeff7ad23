import {
  addDays,
  calculateAdherence,
  countStatuses,
  getSlotStatus,
  type DateRange,
  type Instant,
  type LidEvent,
  type LocalDate,
  type StatusCounts,
  type WallTime,
} from '@lidwell/core';
import {groupBy, sortBy, uniqBy} from 'es-toolkit';

import type {Dose, DoseLog} from '../doses/doseQueries';

export const DAY_OUTCOMES = [
  'taken',
  'late',
  'partlyMissed',
  'missed',
  'skipped',
  'pending',
  'none',
] as const;

/** One medication's doses on one day, reduced to the outcome that matters most. */
export type DayOutcome = (typeof DAY_OUTCOMES)[number];

export type MedicationSummary = Pick<
  Dose,
  'medicationId' | 'name' | 'strength' | 'colour'
> & {adherence: number | null};

/** `outcomes` has one entry for each of the summary's `medications`, in order. */
export type DaySummary = {
  date: LocalDate;
  adherence: number | null;
  outcomes: DayOutcome[];
};

export type TimeOfDaySummary = {
  time: WallTime;
  missedCount: number;
  countedCount: number;
};

export type HistorySummary = {
  counts: StatusCounts;
  adherence: number | null;
  medications: MedicationSummary[];
  /** Oldest first. */
  days: DaySummary[];
  timesOfDay: TimeOfDaySummary[];
  /** Newest first. */
  missedDoses: Dose[];
  unscheduledOpenings: LidEvent[];
};

const getDayOutcome = (counts: StatusCounts): DayOutcome => {
  if (counts.missed > 0) {
    return counts.taken + counts.late + counts.upcoming + counts.due > 0
      ? 'partlyMissed'
      : 'missed';
  }
  // A day with a dose still to come must not look complete.
  if (counts.upcoming + counts.due > 0) {
    return 'pending';
  }
  return (
    (['late', 'taken', 'skipped'] as const).find(
      status => counts[status] > 0,
    ) ?? 'none'
  );
};

const summarizeMedications = (
  doses: readonly Dose[],
  now: Instant,
): MedicationSummary[] => {
  const dosesByMedication = groupBy(doses, dose => dose.medicationId);
  return uniqBy([...doses].reverse(), dose => dose.medicationId)
    .map(({medicationId, name, strength, colour}) => ({
      medicationId,
      name,
      strength,
      colour,
      adherence: calculateAdherence(
        countStatuses(dosesByMedication[medicationId] ?? [], now),
      ),
    }))
    .sort((first, second) => first.name.localeCompare(second.name));
};

const summarizeDays = (
  doses: readonly Dose[],
  medications: readonly MedicationSummary[],
  range: DateRange,
  now: Instant,
): DaySummary[] => {
  const dosesByDate = groupBy(doses, dose => dose.date);
  const days: DaySummary[] = [];
  for (
    let date = range.fromDate;
    date <= range.toDate;
    date = addDays(date, 1)
  ) {
    const dayDoses = dosesByDate[date] ?? [];
    const dosesByMedication = groupBy(dayDoses, dose => dose.medicationId);
    days.push({
      date,
      adherence: calculateAdherence(countStatuses(dayDoses, now)),
      outcomes: medications.map(({medicationId}) =>
        getDayOutcome(
          countStatuses(dosesByMedication[medicationId] ?? [], now),
        ),
      ),
    });
  }
  return days;
};

const summarizeTimesOfDay = (
  doses: readonly Dose[],
  now: Instant,
): TimeOfDaySummary[] => {
  const summaries = Object.entries(groupBy(doses, dose => dose.time)).map(
    ([time, timeDoses]) => {
      const {taken, late, missed} = countStatuses(timeDoses, now);
      return {time, missedCount: missed, countedCount: taken + late + missed};
    },
  );
  return sortBy(
    summaries.filter(summary => summary.countedCount > 0),
    ['time'],
  );
};

export const summarizeHistory = (
  {doses, unscheduledOpenings}: DoseLog,
  range: DateRange,
  now: Instant,
): HistorySummary => {
  const counts = countStatuses(doses, now);
  const medications = summarizeMedications(doses, now);
  return {
    counts,
    adherence: calculateAdherence(counts),
    medications,
    days: summarizeDays(doses, medications, range, now),
    timesOfDay: summarizeTimesOfDay(doses, now),
    missedDoses: doses
      .filter(dose => getSlotStatus(dose, now) === 'missed')
      .reverse(),
    unscheduledOpenings,
  };
};
