import {useTranslation} from 'react-i18next';

import {useCommand} from '../../features/forms/useCommand';
import type {OnboardingScreenProps} from '../../features/navigation/routes';
import {useAccountState} from '../../features/session/accountState';
import {useServices} from '../../features/session/sessionContext';
import {Button} from '../../shared/ui/Button';
import {StateMessage} from '../../shared/ui/StateMessage';
import {BrandedPage} from '../../widgets/auth/BrandedPage';
import {showErrorToast} from '../../widgets/feedback/ErrorNotice';
import {useFinishOnboarding} from '../../widgets/onboarding/useFinishOnboarding';

export const BluetoothPermissionScreen = ({
  navigation,
}: OnboardingScreenProps) => {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const {patientLinks} = useAccountState();
  const finishOnboarding = useFinishOnboarding();
  const showNextStep = () => navigation.navigate('PillboxOffer');
  const requestPermission = useCommand(() => permissions.request('bluetooth'), {
    isRepeatable: true,
    onSuccess: showNextStep,
    onError: showErrorToast,
  });
  const skipPillbox =
    patientLinks.length > 0
      ? finishOnboarding
      : () => navigation.navigate('InviteCode');
  return (
    <BrandedPage onBack={() => navigation.goBack()}>
      <StateMessage
        icon="bluetooth"
        title={t('onboarding:bluetooth.title')}
        message={t('onboarding:bluetooth.message')}>
        <Button
          label={t('onboarding:bluetooth.allow')}
          isBusy={requestPermission.isPending}
          onPress={requestPermission.run}
        />
        <Button
          variant="tinted"
          label={t('onboarding:onlyFollow')}
          onPress={skipPillbox}
        />
        <Button
          variant="secondary"
          label={t('onboarding:notNow')}
          onPress={showNextStep}
        />
      </StateMessage>
    </BrandedPage>
  );
};
