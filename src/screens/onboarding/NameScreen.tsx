import {useTranslation} from 'react-i18next';

import type {OnboardingScreenProps} from '../../features/navigation/routes';
import {BrandedPage} from '../../widgets/auth/BrandedPage';
import {DisplayNameForm} from '../../widgets/settings/DisplayNameForm';

export const NameScreen = ({navigation}: OnboardingScreenProps) => {
  const {t} = useTranslation();
  return (
    <BrandedPage title={t('onboarding:name.title')}>
      <DisplayNameForm
        onContinue={() => navigation.navigate('Notifications')}
      />
    </BrandedPage>
  );
};
