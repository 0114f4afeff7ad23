import {useTranslation} from 'react-i18next';

import type {OnboardingScreenProps} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/Button';
import {BrandedPage} from '../../widgets/auth/BrandedPage';
import {InviteCodeForm} from '../../widgets/caregivers/InviteCodeForm';
import {useFinishOnboarding} from '../../widgets/onboarding/useFinishOnboarding';

export const InviteCodeScreen = ({navigation}: OnboardingScreenProps) => {
  const {t} = useTranslation();
  const finishOnboarding = useFinishOnboarding();
  return (
    <BrandedPage
      title={t('caregivers:follow.title')}
      onBack={() => navigation.goBack()}>
      <InviteCodeForm onLinked={finishOnboarding} />
      <Button
        variant="secondary"
        label={t('onboarding:noCode')}
        onPress={finishOnboarding}
      />
    </BrandedPage>
  );
};
