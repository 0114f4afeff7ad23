import {haveSameUtcOffset, type DoseSlot} from '@lidwell/core';
import {useTranslation} from 'react-i18next';

import {formatTimezone} from '../../features/localisation/formatters';
import {usePatient} from '../../features/patient/patientContext';

/** A dose's times are shown in the zone in which it was scheduled. Names that zone if its clock differs from today's. */
export const useDoseZoneLabel = (slot: DoseSlot): string | null => {
  const {t} = useTranslation();
  const {timezone} = usePatient().settings;
  return haveSameUtcOffset(slot.timezone, timezone, slot.scheduledAt)
    ? null
    : t('doses:zoneTime', {zone: formatTimezone(slot.timezone)});
};
