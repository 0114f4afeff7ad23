import {useTranslation} from 'react-i18next';

import type {MainScreenProps} from '../../features/navigation/routes';
import {Screen} from '../../shared/ui/Screen';
import {DoseActions} from '../../widgets/doses/DoseActions';
import {DoseDetailContent} from '../../widgets/doses/DoseDetailContent';
import {DoseExplanationCard} from '../../widgets/doses/DoseExplanationCard';
import {PatientScope} from '../../widgets/patient/PatientScope';

export const DoseDetailScreen = ({
  navigation,
  route,
}: MainScreenProps<'DoseDetail'>) => {
  const {t} = useTranslation();
  return (
    <Screen title={t('doses:detailTitle')} onBack={() => navigation.goBack()}>
      <PatientScope ownerId={route.params.ownerId}>
        <DoseDetailContent slotId={route.params.slotId}>
          {detail => (
            <>
              <DoseExplanationCard detail={detail} />
              <DoseActions detail={detail} />
            </>
          )}
        </DoseDetailContent>
      </PatientScope>
    </Screen>
  );
};
