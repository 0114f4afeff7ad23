import {
  addDays,
  HOUR_MS,
  planReminders,
  resolveWallTime,
  type DoseSlot,
  type Instant,
} from '@lidwell/core';
import {uniq} from 'es-toolkit';

import {formatMedicationName, formatTime} from '../localisation/formatters';
import {i18n} from '../localisation/i18n';
import type {ReminderNotification} from './Notifications';
import type {ReminderInputs} from './reminderInputs';

const RECENT_OPENING_MS = 4 * HOUR_MS;

const formatInstant = (instant: Instant, inputs: ReminderInputs): string =>
  formatTime(instant, inputs.settings.timezone, inputs.uses24HourClock);

const formatSlotName = (
  {medicationId, strength}: DoseSlot,
  {medicationNames}: ReminderInputs,
): string =>
  formatMedicationName({
    // A paged pull can deliver a schedule before its medication.
    name:
      medicationNames.get(medicationId) ?? i18n.t('doses:unnamedMedication'),
    strength,
  });

/** One sentence for each dose time: a repeat can coincide with a later dose's first reminder. */
const describeDoses = (
  slots: readonly DoseSlot[],
  inputs: ReminderInputs,
): string[] =>
  uniq(slots.map(slot => slot.scheduledAt)).map(scheduledAt => {
    const names = slots
      .filter(slot => slot.scheduledAt === scheduledAt)
      .map(slot => formatSlotName(slot, inputs));
    return i18n.t('reminders:medicationsAtTime', {
      medications: names.sort().join(', '),
      time: formatInstant(scheduledAt, inputs),
    });
  });

/** Rule 16: names the unresolved medications and an opening of the last four hours. */
export const buildDoseNotification = (
  at: Instant,
  slots: readonly DoseSlot[],
  inputs: ReminderInputs,
): ReminderNotification => {
  const sentences = describeDoses(slots, inputs);
  const {lastOpenedAt, now} = inputs;
  const isOpeningRecent =
    lastOpenedAt !== null &&
    lastOpenedAt >= at - RECENT_OPENING_MS &&
    lastOpenedAt <= Math.max(at, now);
  if (isOpeningRecent) {
    const time = formatInstant(lastOpenedAt, inputs);
    sentences.push(i18n.t('reminders:lastOpening', {time}));
  }
  return {
    id: `dose-${at}`,
    kind: 'dose',
    at,
    title: i18n.t('reminders:doseTitle'),
    body: sentences.join(' '),
    slotIds: slots.map(slot => slot.id),
  };
};

const buildOpenAppNotification = (at: Instant): ReminderNotification => ({
  id: `open-app-${at}`,
  kind: 'openApp',
  at,
  title: i18n.t('reminders:openAppTitle'),
  body: i18n.t('reminders:openAppBody'),
  slotIds: [],
});

/** A course that starts beyond the horizon has no reminders yet, so the notice comes at noon the day before. */
const getCourseNoticeInstant = ({
  nextStartDate,
  settings,
}: ReminderInputs): Instant | null =>
  nextStartDate === null
    ? null
    : resolveWallTime(addDays(nextStartDate, -1), '12:00', settings.timezone);

/** Rule 17: the future notifications that the system should hold, soonest first. */
export const planNotifications = (
  inputs: ReminderInputs,
  maxCount: number,
): ReminderNotification[] => {
  const {doseReminders, openAppNoticeAt} = planReminders(
    inputs.pendingSlots,
    inputs.settings,
    inputs.now,
  );
  const notifications = doseReminders
    .slice(0, maxCount - 1)
    .map(({at, slots}) => buildDoseNotification(at, slots, inputs));
  const noticeAt = openAppNoticeAt ?? getCourseNoticeInstant(inputs);
  if (noticeAt !== null && noticeAt > inputs.now) {
    notifications.push(buildOpenAppNotification(noticeAt));
  }
  return notifications;
};
