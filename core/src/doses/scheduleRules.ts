import type {Recurrence, Schedule} from '../records/facts';
import {pickDosage} from '../records/mutableRecords';
import {toEpochDay, type EpochDay, type Instant} from '../time/localDate';
import {getSlotStatus, type DoseSlot} from './slot';
import {getScheduledTimes, type SlotCalendar} from './SlotCalendar';

export const isNamedBySchedule = (
  slot: DoseSlot,
  schedule: Recurrence,
): boolean =>
  getScheduledTimes(schedule, toEpochDay(slot.date)).includes(slot.time);

/**
 * Rule 5: an upcoming slot that the schedule does not name is removed, and any other pending slot takes its dosage.
 * Rule 7: archiving removes every pending slot.
 */
export const reconcilePendingSlot = (
  calendar: SlotCalendar,
  slot: DoseSlot,
  instant: Instant,
): void => {
  const {schedule} = calendar;
  const isDropped =
    getSlotStatus(slot, instant) === 'upcoming' &&
    !isNamedBySchedule(slot, schedule);
  if (!schedule.active || isDropped) {
    calendar.removeSlot(slot);
  } else {
    Object.assign(slot, pickDosage(schedule));
  }
};

/** Rule 6: a date holds as many slots as the schedule has times, not counting skipped ones. */
const getRemainingCapacity = (
  daySlots: readonly DoseSlot[],
  schedule: Schedule,
): number =>
  Math.max(
    0,
    schedule.times.length -
      daySlots.filter(slot => slot.mark !== 'skipped').length,
  );

/** Rules 5 and 6: adds the missing slots that are not in the past, latest time first. */
const addMissingSlots = (calendar: SlotCalendar, day: EpochDay): void => {
  const {schedule} = calendar;
  const daySlots = calendar.getDaySlots(day);
  const newSlots = getScheduledTimes(schedule, day)
    .filter(time => !daySlots.some(slot => slot.time === time))
    .sort()
    .reverse()
    .map(time => calendar.createSlot(day, time, schedule.effectiveFrom))
    .filter(slot => slot.scheduledAt >= schedule.effectiveFrom)
    .slice(0, getRemainingCapacity(daySlots, schedule));
  for (const slot of newSlots) {
    calendar.addSlot(slot);
  }
};

/** Rules 5 to 7: a save, an archive or a restore. Resolved and missed slots never change. */
export const applySchedule = (
  calendar: SlotCalendar,
  schedule: Schedule,
): void => {
  calendar.schedule = schedule;
  for (const slot of calendar.listPendingSlots(schedule.effectiveFrom)) {
    reconcilePendingSlot(calendar, slot, schedule.effectiveFrom);
  }
  for (const day of calendar.listPendingDays(schedule.effectiveFrom)) {
    addMissingSlots(calendar, day);
  }
};
