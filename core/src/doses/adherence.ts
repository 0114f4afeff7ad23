import {addDays, type DateRange, type Instant} from '../time/localDate';
import {getLocalDate} from '../time/timezone';
import {getSlotStatus, type DoseSlot, type SlotStatus} from './slot';

export type StatusCounts = Record<SlotStatus, number>;

export const countStatuses = (
  slots: readonly DoseSlot[],
  now: Instant,
): StatusCounts => {
  const counts: StatusCounts = {
    upcoming: 0,
    due: 0,
    taken: 0,
    late: 0,
    missed: 0,
    skipped: 0,
  };
  for (const slot of slots) {
    counts[getSlotStatus(slot, now)] += 1;
  }
  return counts;
};

/** Rule 15: (taken + late) / (taken + late + missed) as a whole percentage, or null if no slot counts. */
export const calculateAdherence = ({
  taken,
  late,
  missed,
}: StatusCounts): number | null => {
  const countedSlots = taken + late + missed;
  // Multiplying first keeps halves exact, so that they round up.
  return countedSlots === 0
    ? null
    : Math.round(((taken + late) * 100) / countedSlots);
};

/** Rule 15: a range of `dayCount` days is today and the days before it, in the patient's zone. */
export const getRecentDateRange = (
  dayCount: number,
  now: Instant,
  timezone: string,
): DateRange => {
  const today = getLocalDate(now, timezone);
  return {fromDate: addDays(today, 1 - dayCount), toDate: today};
};
