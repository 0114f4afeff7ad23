import {getSlotStatus, isAwaitingSync} from '@lidwell/core';
import {compact, upperFirst} from 'es-toolkit';

import type {Dose} from '../../features/doses/doseQueries';
import {formatRelativeDate} from '../../features/localisation/formatters';
import {usePatient, useTimeFormat} from '../../features/patient/patientContext';
import {DoseRowView} from './DoseRowView';
import {useDoseZoneLabel} from './useDoseZoneLabel';

export const DoseRow = ({
  dose,
  showsDate,
}: {
  dose: Dose;
  showsDate: boolean;
}) => {
  const {now, today, pillboxSync} = usePatient();
  const {formatClockTime} = useTimeFormat();
  const zoneLabel = useDoseZoneLabel(dose);
  return (
    <DoseRowView
      dose={dose}
      time={formatClockTime(dose.scheduledAt, dose.timezone)}
      timeContext={compact([
        showsDate && upperFirst(formatRelativeDate(dose.date, today)),
        zoneLabel,
      ]).join(', ')}
      status={getSlotStatus(dose, now)}
      isAwaitingSync={isAwaitingSync(dose, now, pillboxSync)}
    />
  );
};
