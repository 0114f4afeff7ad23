import {useTranslation} from 'react-i18next';

import type {OnboardingScreenProps} from '../../features/navigation/routes';
import {usePatient} from '../../features/patient/patientContext';
import {Button} from '../../shared/ui/Button';
import {StateMessage} from '../../shared/ui/StateMessage';
import {BrandedPage} from '../../widgets/auth/BrandedPage';
import {useFinishOnboarding} from '../../widgets/onboarding/useFinishOnboarding';

export const PillboxOfferScreen = ({navigation}: OnboardingScreenProps) => {
  const {t} = useTranslation();
  const {device} = usePatient();
  const finishOnboarding = useFinishOnboarding();
  return (
    <BrandedPage onBack={() => navigation.goBack()}>
      <StateMessage
        icon="packageOpen"
        title={t('onboarding:pillbox.title')}
        message={
          device
            ? t('pillbox:needsConnection', {nickname: device.nickname})
            : t('onboarding:pillbox.message')
        }>
        <Button
          label={t(device ? 'pillbox:connectThisPhone' : 'pillbox:pair')}
          onPress={() => navigation.navigate('Pairing')}
        />
        <Button
          variant="secondary"
          label={t('onboarding:skip')}
          onPress={finishOnboarding}
        />
      </StateMessage>
    </BrandedPage>
  );
};
