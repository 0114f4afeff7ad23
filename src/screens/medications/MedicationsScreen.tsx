import {partition} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useMainNavigation} from '../../features/navigation/routes';
import {usePatient} from '../../features/patient/patientContext';
import {Card} from '../../shared/ui/Card';
import {IconButton} from '../../shared/ui/IconButton';
import {ListRow} from '../../shared/ui/ListRow';
import {Screen} from '../../shared/ui/Screen';
import {ArchivedMedications} from '../../widgets/medications/ArchivedMedications';
import {FirstMedicationCard} from '../../widgets/medications/FirstMedicationCard';
import {MedicationRow} from '../../widgets/medications/MedicationRow';

export const MedicationsScreen = () => {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const {medications} = usePatient();
  const [activeMedications, archivedMedications] = partition(
    medications,
    medication => medication.active,
  );
  return (
    <Screen
      title={t('common:tabs.Medications')}
      floatingButton={
        <IconButton
          icon="plus"
          label={t('medications:add')}
          isFloating
          onPress={() => navigation.navigate('MedicationEditor')}
        />
      }>
      {medications.length === 0 ? (
        <FirstMedicationCard />
      ) : (
        <Card isList>
          {activeMedications.length === 0 && (
            <ListRow icon="pill" title={t('medications:noneActive')} />
          )}
          {activeMedications.map(medication => (
            <MedicationRow key={medication.id} medication={medication} />
          ))}
        </Card>
      )}
      {archivedMedications.length > 0 && (
        <ArchivedMedications medications={archivedMedications} />
      )}
    </Screen>
  );
};
