import type {LocalDate} from '@lidwell/core';

import {usePatient} from '../patient/patientContext';
import {useLocalQuery} from '../storage/storeHooks';
import {loadDoseDetail} from './doseDetail';
import {loadDoseLog} from './doseQueries';
import {loadTodayLog} from './todayOverview';

export const useDayLogQuery = (date: LocalDate) => {
  const {ownerId, settings} = usePatient();
  return useLocalQuery(['day', ownerId, date, settings.timezone], sql =>
    loadDoseLog(
      sql,
      ownerId,
      {fromDate: date, toDate: date},
      settings.timezone,
    ),
  );
};

export const useTodayLogQuery = () => {
  const {ownerId, settings, today} = usePatient();
  return useLocalQuery(['today', ownerId, today, settings.timezone], sql =>
    loadTodayLog(sql, ownerId, today, settings.timezone),
  );
};

export const useDoseDetailQuery = (slotId: string) => {
  const {ownerId} = usePatient();
  return useLocalQuery(['dose', ownerId, slotId], sql =>
    loadDoseDetail(sql, ownerId, slotId),
  );
};
