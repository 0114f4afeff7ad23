import {
  getLocalDate,
  getSlotStatus,
  isAwaitingSync,
  type Instant,
} from '@lidwell/core';

import {formatDate, formatTime} from '../localisation/formatters';
import {i18n} from '../localisation/i18n';
import type {Patient} from '../patient/patientContext';
import {getPatientName} from '../patient/patientSummary';
import type {DoseDetail, IgnoredOpening} from './doseDetail';
import type {Dose} from './doseQueries';

type InstantFormatter = (instant: Instant) => string;

const describeIgnoredOpening = (
  ignored: IgnoredOpening,
  dose: Dose,
  formatInstant: InstantFormatter,
): string =>
  i18n.t(`doses:why.ignored.${ignored.reason}`, {
    time: formatInstant(ignored.opening.openedAt),
    actual: ignored.opening.compartment,
    expected: dose.compartment,
    otherTime:
      ignored.reason === 'otherDose'
        ? formatInstant(ignored.otherDose.scheduledAt)
        : '',
  });

const describeRecords = (
  {dose, matchedOpening}: DoseDetail,
  patient: Patient,
  formatInstant: InstantFormatter,
): string[] => {
  const sentences: string[] = [];
  if (dose.mark !== null && dose.markedAt !== null) {
    const person = patient.isReadOnly
      ? getPatientName(patient.profile)
      : i18n.t('doses:why.you');
    sentences.push(
      i18n.t(`doses:why.mark.${dose.mark}`, {
        person,
        time: formatInstant(dose.markedAt),
      }),
    );
  }
  if (matchedOpening) {
    const {openedAt, compartment} = matchedOpening;
    sentences.push(
      i18n.t(
        compartment === null
          ? 'doses:why.opened'
          : 'doses:why.openedCompartment',
        {time: formatInstant(openedAt), compartment},
      ),
    );
  }
  return sentences;
};

/** Says in plain sentences why a dose has its status. */
export const explainDose = (
  detail: DoseDetail,
  patient: Patient,
  uses24HourClock: boolean,
): string[] => {
  const {dose, ignoredOpenings} = detail;
  const formatInstant: InstantFormatter = instant => {
    const time = formatTime(instant, dose.timezone, uses24HourClock);
    const date = getLocalDate(instant, dose.timezone);
    return date === dose.date ? time : `${time} (${formatDate(date, 'short')})`;
  };

  const sentences = describeRecords(detail, patient, formatInstant);
  const status = getSlotStatus(dose, patient.now);
  if (status !== 'taken' && status !== 'skipped') {
    sentences.push(
      i18n.t(`doses:why.window.${status}`, {
        from: formatInstant(dose.windowOpensAt),
        onTimeUntil: formatInstant(dose.onTimeUntil),
        until: formatInstant(dose.windowClosesAt),
      }),
    );
  }
  sentences.push(
    ...ignoredOpenings.map(ignored =>
      describeIgnoredOpening(ignored, dose, formatInstant),
    ),
  );
  if (isAwaitingSync(dose, patient.now, patient.pillboxSync)) {
    sentences.push(i18n.t('doses:why.awaitingSync'));
  }
  return sentences;
};
