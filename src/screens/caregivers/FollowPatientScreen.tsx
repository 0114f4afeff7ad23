import {useTranslation} from 'react-i18next';

import type {MainScreenProps} from '../../features/navigation/routes';
import {Card} from '../../shared/ui/Card';
import {Screen} from '../../shared/ui/Screen';
import {InviteCodeForm} from '../../widgets/caregivers/InviteCodeForm';

export const FollowPatientScreen = ({
  navigation,
}: MainScreenProps<'FollowPatient'>) => {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('caregivers:follow.title')}
      onBack={() => navigation.goBack()}>
      <Card>
        <InviteCodeForm onLinked={() => navigation.goBack()} />
      </Card>
    </Screen>
  );
};
