import {groupBy} from 'es-toolkit';

import {compareSlots, isSlotResolved, type DoseSlot} from '../doses/slot';
import type {ReminderSettings} from '../records/mutableRecords';
import {MINUTE_MS} from '../time/durations';
import type {Instant} from '../time/localDate';

const MAX_REPEATS = 6;
export const MAX_PENDING_NOTIFICATIONS = 50;
const SOONEST_REMINDER_COUNT = 21;

/** One notification, for every slot that is reminded at `at`. */
export type DoseReminder = {
  at: Instant;
  slots: DoseSlot[];
  includesFirstReminder: boolean;
};

export type ReminderPlan = {
  doseReminders: DoseReminder[];
  /** When to show the notice to open the app, after the last dose reminder. */
  openAppNoticeAt: Instant | null;
};

/** Rule 16: at the lead time, then at most 6 repeats, none after the window closes. */
const listReminderInstants = (
  slot: DoseSlot,
  {leadMinutes, repeatMinutes}: ReminderSettings,
): Instant[] => {
  const firstAt = slot.scheduledAt - leadMinutes * MINUTE_MS;
  const repeatCount = repeatMinutes === 0 ? 0 : MAX_REPEATS;
  const instants: Instant[] = [];
  for (let index = 0; index <= repeatCount; index += 1) {
    instants.push(firstAt + index * repeatMinutes * MINUTE_MS);
  }
  const inWindow = instants.filter(at => at <= slot.windowClosesAt);
  // A dose that was added within its lead time would otherwise get no reminder at all.
  return inWindow.some(at => at >= slot.windowOpensAt)
    ? inWindow
    : [slot.scheduledAt];
};

/** Rule 16: the reminders of one instant are one notification. */
const listFutureReminders = (
  slots: readonly DoseSlot[],
  settings: ReminderSettings,
  now: Instant,
): DoseReminder[] => {
  const remindersByInstant = new Map<Instant, DoseReminder>();
  const unresolvedSlots = slots
    .filter(slot => !isSlotResolved(slot))
    .sort(compareSlots);
  // Slots with the same time and window have the same reminders.
  const slotGroups = groupBy(
    unresolvedSlots,
    slot => `${slot.scheduledAt}/${slot.windowClosesAt}`,
  );
  for (const slotGroup of Object.values(slotGroups) as [
    DoseSlot,
    ...DoseSlot[],
  ][]) {
    listReminderInstants(slotGroup[0], settings).forEach((at, index) => {
      const reminder = remindersByInstant.get(at) ?? {
        at,
        slots: [],
        includesFirstReminder: false,
      };
      reminder.slots.push(...slotGroup);
      reminder.includesFirstReminder ||= index === 0;
      remindersByInstant.set(at, reminder);
    });
  }
  return [...remindersByInstant.values()]
    .filter(reminder => reminder.at > now)
    .sort((first, second) => first.at - second.at);
};

/** Rule 17: the soonest 21 notifications, then first reminders as far as they fit, then a notice to open the app. */
export const planReminders = (
  slots: readonly DoseSlot[],
  settings: ReminderSettings,
  now: Instant,
): ReminderPlan => {
  const doseReminders = listFutureReminders(slots, settings, now)
    .filter(
      (reminder, index) =>
        index < SOONEST_REMINDER_COUNT || reminder.includesFirstReminder,
    )
    .slice(0, MAX_PENDING_NOTIFICATIONS - 1);
  const lastReminder = doseReminders.at(-1);
  return {
    doseReminders,
    openAppNoticeAt: lastReminder ? lastReminder.at + MINUTE_MS : null,
  };
};
