import {formatMedicationName} from '../../features/localisation/formatters';
import type {ScheduledMedication} from '../../features/medications/medicationQueries';
import {describeSchedule} from '../../features/medications/scheduleDescription';
import {useMainNavigation} from '../../features/navigation/routes';
import {usePatient, useTimeFormat} from '../../features/patient/patientContext';
import {ListRow} from '../../shared/ui/ListRow';
import {MedicationEmblem} from './MedicationEmblem';

export const MedicationRow = ({
  medication,
}: {
  medication: ScheduledMedication;
}) => {
  const navigation = useMainNavigation();
  const {today} = usePatient();
  const {uses24HourClock} = useTimeFormat();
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
};
