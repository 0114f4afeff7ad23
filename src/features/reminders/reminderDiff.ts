import {
  MAX_PENDING_NOTIFICATIONS,
  MINUTE_MS,
  type Instant,
} from '@lidwell/core';
import {isEqual, partition} from 'es-toolkit';

import type {ReminderNotification} from './Notifications';
import {buildDoseNotification, planNotifications} from './reminderContent';
import type {ReminderInputs} from './reminderInputs';

/** How long the system may take to display a reminder before the app displays it itself. */
const DELIVERY_TIMEOUT_MS = MINUTE_MS;

export type SystemNotifications = {
  pending: readonly ReminderNotification[];
  displayed: readonly ReminderNotification[];
  /** The pending notifications that are known to have a correct alarm. */
  armedIds: ReadonlySet<string>;
};

export type ReminderDiff = {
  pendingIdsToCancel: string[];
  displayedIdsToCancel: string[];
  /** Displayed reminders whose text changed. */
  toUpdate: ReminderNotification[];
  /** Overdue reminders that the system did not display. */
  toDisplay: ReminderNotification[];
  /** Soonest first. */
  toSchedule: ReminderNotification[];
  /** When the passing of time next changes the diff. Infinity if it never does. */
  expiresAt: Instant;
};

type NotificationList = readonly ReminderNotification[];

const includesId = (list: NotificationList, {id}: ReminderNotification) =>
  list.some(candidate => candidate.id === id);

const includesEqual = (
  list: NotificationList,
  expected: ReminderNotification,
) =>
  isEqual(
    list.find(candidate => candidate.id === expected.id),
    expected,
  );

const listObsoleteIds = (
  actual: NotificationList,
  expected: NotificationList,
) => actual.filter(item => !includesId(expected, item)).map(({id}) => id);

/**
 * Returns what should be on display, given the reminders whose instant has passed.
 * A pending slot stays only in its latest reminder, so that repeats do not read as more doses.
 */
const listCurrentReminders = (
  pastReminders: NotificationList,
  inputs: ReminderInputs,
): ReminderNotification[] => {
  const currentReminders: ReminderNotification[] = [];
  const latestFirst = [...pastReminders].sort(
    (first, second) => second.at - first.at,
  );
  let unassignedSlots = inputs.pendingSlots;
  for (const {at, slotIds} of latestFirst) {
    const [slots, otherSlots] = partition(unassignedSlots, slot =>
      slotIds.includes(slot.id),
    );
    unassignedSlots = otherSlots;
    if (slots.length > 0) {
      currentReminders.push(buildDoseNotification(at, slots, inputs));
    }
  }
  return currentReminders;
};

/** Rule 17: compares the plan with what the system holds. */
export const diffReminders = (
  inputs: ReminderInputs,
  {pending, displayed, armedIds}: SystemNotifications,
): ReminderDiff => {
  const {now, pendingSlots} = inputs;
  // The plan holds only the future. Cancelling an overdue reminder for that reason would lose it.
  const overdue = pending.filter(({at}) => at <= now);
  const current = listCurrentReminders([...displayed, ...overdue], inputs);
  const [delivered, undelivered] = partition(current, reminder =>
    includesId(displayed, reminder),
  );
  const [awaitingDelivery, toDisplay] = partition(
    undelivered,
    reminder =>
      now < reminder.at + DELIVERY_TIMEOUT_MS &&
      includesEqual(pending, reminder),
  );
  // An overdue reminder counts against the cap until it is delivered.
  const planned = planNotifications(
    inputs,
    MAX_PENDING_NOTIFICATIONS - awaitingDelivery.length,
  );
  const currentSlotIds = new Set(current.flatMap(({slotIds}) => slotIds));

  return {
    pendingIdsToCancel: listObsoleteIds(pending, [...planned, ...undelivered]),
    displayedIdsToCancel: listObsoleteIds(displayed, delivered),
    toUpdate: delivered.filter(reminder => !includesEqual(displayed, reminder)),
    toDisplay,
    toSchedule: planned.filter(
      reminder =>
        !armedIds.has(reminder.id) || !includesEqual(pending, reminder),
    ),
    expiresAt: Math.min(
      planned[0]?.at ?? Infinity,
      ...awaitingDelivery.map(({at}) => at + DELIVERY_TIMEOUT_MS),
      ...pendingSlots
        .filter(slot => currentSlotIds.has(slot.id))
        .map(slot => slot.windowClosesAt + 1),
    ),
  };
};
