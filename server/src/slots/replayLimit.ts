import {
  DAY_MS,
  HORIZON_DAYS,
  sortByEffectiveFrom,
  type Instant,
  type Schedule,
} from '@lidwell/core';
import {groupBy, sum, sumBy} from 'es-toolkit';

// Equivalent to 30 doses a day for 45 years.
const MAX_SLOT_COUNT = 500_000;

class ReplayLimitError extends Error {
  override readonly name = 'ReplayLimitError';
}

const estimateSlotCount = (
  medicationSchedules: readonly Schedule[],
  horizon: Instant,
): number =>
  sum(
    sortByEffectiveFrom(medicationSchedules).map(
      (schedule, index, schedules) => {
        const effectiveUntil = Math.min(
          schedules[index + 1]?.effectiveFrom ?? horizon,
          horizon,
        );
        const dayCount =
          Math.max(0, effectiveUntil - schedule.effectiveFrom) / DAY_MS;
        return schedule.active ? dayCount * schedule.times.length : 0;
      },
    ),
  );

/** A replay holds every slot in memory, so one oversized account could stall every patient's alerts. */
export const assertWithinReplayLimit = (
  schedules: readonly Schedule[],
  now: Instant,
): void => {
  const slotCount = sumBy(
    Object.values(groupBy(schedules, schedule => schedule.medicationId)),
    medicationSchedules =>
      estimateSlotCount(medicationSchedules, now + HORIZON_DAYS * DAY_MS),
  );
  if (slotCount > MAX_SLOT_COUNT) {
    throw new ReplayLimitError(
      `schedules generate about ${Math.round(slotCount)} slots; the limit is ${MAX_SLOT_COUNT}`,
    );
  }
};
