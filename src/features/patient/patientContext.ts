import {
  getLocalDate,
  type Instant,
  type LocalDate,
  type PillboxSyncState,
} from '@lidwell/core';
import {createContext} from 'react';

import {useRequiredContext} from '../../shared/useRequiredContext';
import {formatRelativeDate, formatTime} from '../localisation/formatters';
import {i18n} from '../localisation/i18n';
import {useServices} from '../session/sessionContext';
import {useLocalQuery} from '../storage/storeHooks';
import {loadPatientSummary, type PatientSummary} from './patientSummary';

/** The person whose doses a screen shows: the account itself, or a patient that it follows. */
export type Patient = PatientSummary & {
  isReadOnly: boolean;
  /** Phone time for the account itself, and server time for a followed patient. */
  now: Instant;
  today: LocalDate;
  pillboxSync: PillboxSyncState | null;
};

export const PatientContext = createContext<Patient | null>(null);

export const usePatient = () =>
  useRequiredContext(PatientContext, 'PatientContext');

export const usePatientSummaryQuery = (ownerId: string) => {
  const {clock} = useServices();
  return useLocalQuery(
    ['patient', ownerId],
    async sql => {
      const summary = await loadPatientSummary(sql, ownerId);
      return summary && {...summary, loadedAt: clock.now()};
    },
    {throwOnError: true},
  );
};

/** Formats instants in the patient's zone and the phone's 12- or 24-hour clock. */
export const useTimeFormat = () => {
  const {settings, today} = usePatient();
  const uses24HourClock = useServices().locale.uses24HourClock();
  const formatClockTime = (instant: Instant, timezone = settings.timezone) =>
    formatTime(instant, timezone, uses24HourClock);
  const formatDateTime = (
    instant: Instant,
    timezone = settings.timezone,
    referenceDate = today,
  ) =>
    i18n.t('common:dateAtTime', {
      date: formatRelativeDate(getLocalDate(instant, timezone), referenceDate),
      time: formatClockTime(instant, timezone),
    });
  return {uses24HourClock, formatClockTime, formatDateTime};
};
