import type {Device, DoseSlot, Instant} from '@lidwell/core';
import {uniq} from 'es-toolkit';
import moment from 'moment-timezone';

import type {AlertMessage} from '../database/entities/Alert';

// No text here names a medication: it appears on lock screens and in e-mail.

type Dose = {patientName: string; scheduledAt: Instant; timezone: string};
type MissedDose = Dose & {windowClosesAt: Instant; isDosePartlyTaken: boolean};

const formatTime = (instant: Instant, timezone: string) =>
  moment.tz(instant, timezone).format('HH:mm');

const formatDay = (instant: Instant, timezone: string) =>
  moment.tz(instant, timezone).format('dddd D MMMM');

/** Adds the day only if it is not the dose's day. */
const formatEventTime = (
  instant: Instant,
  {scheduledAt, timezone}: Pick<Dose, 'scheduledAt' | 'timezone'>,
): string => {
  const time = formatTime(instant, timezone);
  const day = formatDay(instant, timezone);
  return day === formatDay(scheduledAt, timezone) ? time : `${time} on ${day}`;
};

const formatDose = ({scheduledAt, timezone}: Dose) =>
  `${formatTime(scheduledAt, timezone)} dose`;

const formatDatedDose = (dose: Dose) =>
  `${formatDose(dose)} on ${formatDay(dose.scheduledAt, dose.timezone)}`;

/** Keeps a name on one line, and stops it from reversing the direction of the text after it. */
const formatName = ({patientName}: Dose) =>
  patientName.replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, ' ');

const isReadAfterClose = (pillbox: Device, dose: MissedDose) =>
  (pillbox.lastSeenAt ?? 0) >= dose.windowClosesAt;

const describeEvidence = (
  dose: MissedDose,
  pillbox: Device | undefined,
): string => {
  if (!pillbox) {
    return `The ${formatDose(dose)} was not marked as taken. No pillbox is paired.`;
  }
  const lastSync =
    pillbox.lastSeenAt === null
      ? 'The pillbox has not synced yet.'
      : `The pillbox last synced at ${formatEventTime(pillbox.lastSeenAt, dose)}.`;
  return isReadAfterClose(pillbox, dose)
    ? `The ${formatDose(dose)} was not recorded as taken. ${lastSync}`
    : `No opening received for the ${formatDose(dose)}. ${lastSync}`;
};

/** Says "missed" only if the pillbox was read after the window closed. `pillbox` is undefined if none is paired. */
export const composeAlert = (
  dose: MissedDose,
  pillbox: Device | undefined,
): AlertMessage => {
  const verb =
    pillbox && isReadAfterClose(pillbox, dose) ? 'missed' : 'may have missed';
  const evidence = describeEvidence(dose, pillbox);
  if (dose.isDosePartlyTaken) {
    return {
      title: `${formatName(dose)} ${verb} part of the ${formatDatedDose(dose)}`,
      body: `${evidence} Other medication due at that time is recorded as taken.`,
    };
  }
  return {
    title: `${formatName(dose)} ${verb} the ${formatDatedDose(dose)}`,
    body: evidence,
  };
};

const describeResolution = (
  slot: DoseSlot,
  dose: Dose,
  subject: string,
): string => {
  if (slot.mark === null && slot.openedAt !== null) {
    return `The pillbox was opened at ${formatEventTime(slot.openedAt, slot)} for ${subject}.`;
  }
  return slot.mark === 'skipped'
    ? `${formatName(dose)} skipped ${subject}.`
    : `${formatName(dose)} marked ${subject} as taken.`;
};

/** `resolvedSlots` is empty if a change of plan that synced late removed the dose. */
export const composeCorrection = (
  dose: Dose,
  resolvedSlots: readonly DoseSlot[],
): AlertMessage => {
  const title = `Update on ${formatName(dose)}: the ${formatDatedDose(dose)}`;
  if (resolvedSlots.length === 0) {
    return {
      title,
      body: `The schedule had changed, so the ${formatDose(dose)} was not due.`,
    };
  }
  const hasMixedOutcomes =
    uniq(resolvedSlots.map(slot => slot.mark)).length > 1;
  const subject = `${hasMixedOutcomes ? 'part of the' : 'the'} ${formatDose(dose)}`;
  const sentences = resolvedSlots.map(slot =>
    describeResolution(slot, dose, subject),
  );
  return {title, body: uniq(sentences).join(' ')};
};
