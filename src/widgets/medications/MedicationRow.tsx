import type {LocalDate} from '@lidwell/core';
import {memo} from 'react';

import {formatMedicationName} from '../../features/localisation/formatters';
import type {ScheduledMedication} from '../../features/medications/medicationQueries';
import {describeSchedule} from '../../features/medications/scheduleDescription';
import {useMainNavigation} from '../../features/navigation/routes';
import {usePatient, useTimeFormat} from '../../features/patient/patientContext';
import {ListRow} from '../../shared/ui/ListRow';
import {MedicationEmblem} from './MedicationEmblem';

type MedicationRowProps = {medication: ScheduledMedication};

// Memoised, because the Medications tab stays mounted while each lid opening updates the patient.
const MedicationRowView = memo(
  ({
    medication,
    today,
    uses24HourClock,
  }: MedicationRowProps & {today: LocalDate; uses24HourClock: boolean}) => {
    const navigation = useMainNavigation();
    return (
      <ListRow
        leading={
          <MedicationEmblem
            doseUnit={medication.doseUnit}
            colour={medication.colour}
          />
        }
        title={formatMedicationName(medication)}
        details={describeSchedule(medication.schedule, today, uses24HourClock)}
        onPress={() =>
          navigation.navigate('MedicationEditor', {medicationId: medication.id})
        }
      />
    );
  },
);

export const MedicationRow = ({medication}: MedicationRowProps) => {
  const {today} = usePatient();
  const {uses24HourClock} = useTimeFormat();
  return (
    <MedicationRowView
      medication={medication}
      today={today}
      uses24HourClock={uses24HourClock}
    />
  );
};
