import {useTranslation} from 'react-i18next';

import {useCommand} from '../../features/forms/useCommand';
import type {OnboardingScreenProps} from '../../features/navigation/routes';
import {useServices, useSession} from '../../features/session/sessionContext';
import {Button} from '../../shared/ui/Button';
import {StateMessage} from '../../shared/ui/StateMessage';
import {BrandedPage} from '../../widgets/auth/BrandedPage';
import {showErrorToast} from '../../widgets/feedback/ErrorNotice';

export const NotificationPermissionScreen = ({
  navigation,
}: OnboardingScreenProps) => {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const {reminders} = useSession();
  const showNextStep = () => navigation.navigate('Bluetooth');
  const requestPermission = useCommand(
    async () => {
      await permissions.request('notifications');
      void reminders.reconcile();
    },
    {isRepeatable: true, onSuccess: showNextStep, onError: showErrorToast},
  );
  return (
    <BrandedPage>
      <StateMessage
        icon="bell"
        title={t('onboarding:notifications.title')}
        message={t('onboarding:notifications.message')}>
        <Button
          label={t('onboarding:notifications.allow')}
          isBusy={requestPermission.isPending}
          onPress={requestPermission.run}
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
