import {useTranslation} from 'react-i18next';

import type {MainScreenProps} from '../../features/navigation/routes';
import {Screen} from '../../shared/ui/Screen';
import {DoseDetailContent} from '../../widgets/doses/DoseDetailContent';
import {MarkDoseForm} from '../../widgets/doses/MarkDoseForm';

export const MarkDoseScreen = ({
  navigation,
  route,
}: MainScreenProps<'MarkDose'>) => {
  const {t} = useTranslation();
  const {slotId, kind} = route.params;
  return (
    <Screen
      title={t(`doses:mark.${kind}.title`)}
      onBack={() => navigation.goBack()}>
      <DoseDetailContent slotId={slotId}>
        {detail => <MarkDoseForm detail={detail} kind={kind} />}
      </DoseDetailContent>
    </Screen>
  );
};
