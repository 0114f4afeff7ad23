import type {Recurrence, Schedule} from '../records/facts';
import {formatSlotId} from '../records/ids';
import {
  getIsoWeekday,
  getUtcEpochDay,
  toEpochDay,
  toLocalDate,
  type EpochDay,
  type Instant,
  type WallTime,
} from '../time/localDate';
import {getWallTimeResolver} from '../time/timezone';
import {isSlotPending, setSlotWindow, type DoseSlot} from './slot';
import type {Timing} from './timing';

/**
 * An upper bound on the days between an instant's UTC date and the date of any
 * slot whose window contains it: zones span -12 h to +14 h, and windows -4 h to +12 h.
 */
export const SLOT_REACH_DAYS = 3;

/** Rule 1: weekday 1 is Monday, and the start and end dates are inclusive. */
export const getScheduledTimes = (
  schedule: Recurrence,
  day: EpochDay,
): readonly WallTime[] => {
  const date = toLocalDate(day);
  const isScheduled =
    schedule.active &&
    date >= schedule.startDate &&
    (schedule.endDate === null || date <= schedule.endDate) &&
    schedule.weekdays.includes(getIsoWeekday(day));
  return isScheduled ? schedule.times : [];
};

/**
 * One medication's slots during a replay, from `firstDay` to `lastDay`.
 *
 * A day is generated on first use. Until a fact comes within reach of a day, its
 * slots are exactly those of the schedule and timing in force, so generating
 * it late gives the same result as applying every earlier change to it.
 */
export class SlotCalendar {
  schedule: Schedule;
  timing: Timing;
  lastMatchedOpeningAt: Instant = -Infinity;

  private readonly firstDay: EpochDay;
  private readonly lastDay: EpochDay;
  private readonly slotsByDay = new Map<EpochDay, DoseSlot[]>();
  private nextDayToGenerate: EpochDay;
  private maxGeneratedDay: EpochDay = -Infinity;

  constructor(
    schedule: Schedule,
    timing: Timing,
    firstDay: EpochDay,
    lastDay: EpochDay,
  ) {
    this.schedule = schedule;
    this.timing = timing;
    this.firstDay = firstDay;
    this.lastDay = lastDay;
    this.nextDayToGenerate = firstDay;
  }

  includesDay(day: EpochDay): boolean {
    return this.firstDay <= day && day <= this.lastDay;
  }

  /** Generates every day that a fact at `instant` can reach. */
  advanceTo(instant: Instant): void {
    const throughDay = Math.min(
      getUtcEpochDay(instant) + SLOT_REACH_DAYS,
      this.lastDay,
    );
    while (this.nextDayToGenerate <= throughDay) {
      this.getDaySlots(this.nextDayToGenerate);
      this.nextDayToGenerate += 1;
    }
  }

  getDaySlots(day: EpochDay): DoseSlot[] {
    return this.slotsByDay.get(day) ?? this.generateDay(day);
  }

  /** Lists the generated days that can hold a slot that is pending at `instant`. */
  listPendingDays(instant: Instant): EpochDay[] {
    const days: EpochDay[] = [];
    for (
      let day = getUtcEpochDay(instant) - SLOT_REACH_DAYS;
      day <= this.maxGeneratedDay;
      day += 1
    ) {
      if (this.slotsByDay.has(day)) {
        days.push(day);
      }
    }
    return days;
  }

  listPendingSlots(instant: Instant): DoseSlot[] {
    return this.listPendingDays(instant)
      .flatMap(day => this.getDaySlots(day))
      .filter(slot => isSlotPending(slot, instant));
  }

  listSlotsThrough(throughDay: EpochDay): DoseSlot[] {
    const slots: DoseSlot[] = [];
    for (let day = this.firstDay; day <= throughDay; day += 1) {
      slots.push(...this.getDaySlots(day));
    }
    return slots;
  }

  /** Creates an unresolved slot from the schedule and timing in force, without adding it. */
  createSlot(
    day: EpochDay,
    time: WallTime,
    notBefore: Instant = -Infinity,
  ): DoseSlot {
    const {schedule, timing} = this;
    const date = toLocalDate(day);
    const scheduledAt = getWallTimeResolver(timing.timezone)(day, time);
    const slot: DoseSlot = {
      id: formatSlotId(schedule.medicationId, date, time),
      ownerId: schedule.ownerId,
      medicationId: schedule.medicationId,
      date,
      time,
      timezone: timing.timezone,
      scheduledAt,
      windowOpensAt: scheduledAt,
      onTimeUntil: scheduledAt,
      windowClosesAt: scheduledAt,
      strength: schedule.strength,
      doseAmount: schedule.doseAmount,
      doseUnit: schedule.doseUnit,
      compartment: schedule.compartment,
      lidEventId: null,
      openedAt: null,
      openingReceivedAt: null,
      mark: null,
      markedAt: null,
      note: null,
    };
    setSlotWindow(slot, timing, notBefore);
    return slot;
  }

  addSlot(slot: DoseSlot): void {
    this.getDaySlots(toEpochDay(slot.date)).push(slot);
  }

  removeSlot(slot: DoseSlot): void {
    const daySlots = this.getDaySlots(toEpochDay(slot.date));
    daySlots.splice(daySlots.indexOf(slot), 1);
  }

  private generateDay(day: EpochDay): DoseSlot[] {
    if (!this.includesDay(day)) {
      return [];
    }
    const slots = getScheduledTimes(this.schedule, day).map(time =>
      this.createSlot(day, time),
    );
    this.slotsByDay.set(day, slots);
    this.maxGeneratedDay = Math.max(this.maxGeneratedDay, day);
    return slots;
  }
}
