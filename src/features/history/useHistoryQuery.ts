import {getRecentDateRange, MINUTE_MS} from '@lidwell/core';
import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData} from '@tanstack/react-query';

import {loadDoseLog} from '../doses/doseQueries';
import {usePatient} from '../patient/patientContext';
import {useLocalQuery} from '../storage/storeHooks';
import {summarizeHistory} from './historySummary';

export const useHistoryQuery = (dayCount: number) => {
  const {ownerId, settings, now} = usePatient();
  const range = getRecentDateRange(dayCount, now, settings.timezone);
  const isFocused = useIsFocused();
  return useLocalQuery(
    ['history', ownerId, range, Math.floor(now / MINUTE_MS)],
    async sql =>
      summarizeHistory(
        await loadDoseLog(sql, ownerId, range, settings.timezone),
        range,
        now,
      ),
    // A hidden History tab must not reload 90 days of doses on every lid opening.
    {enabled: isFocused, placeholderData: keepPreviousData},
  );
};
