import type {OnboardingScreenProps} from '../../features/navigation/routes';
import {BrandedPage} from '../../widgets/auth/BrandedPage';
import {useFinishOnboarding} from '../../widgets/onboarding/useFinishOnboarding';
import {PairingSteps} from '../../widgets/pillbox/PairingSteps';

export const FirstPairingScreen = ({navigation}: OnboardingScreenProps) => {
  const finishOnboarding = useFinishOnboarding();
  return (
    <BrandedPage onBack={() => navigation.goBack()}>
      <PairingSteps onPaired={finishOnboarding} />
    </BrandedPage>
  );
};
