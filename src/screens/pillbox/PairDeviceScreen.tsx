import {useTranslation} from 'react-i18next';

import type {MainScreenProps} from '../../features/navigation/routes';
import {Card} from '../../shared/ui/Card';
import {Screen} from '../../shared/ui/Screen';
import {PairingSteps} from '../../widgets/pillbox/PairingSteps';

export const PairDeviceScreen = ({
  navigation,
}: MainScreenProps<'PairDevice'>) => {
  const {t} = useTranslation();
  return (
    <Screen title={t('pillbox:pair')} onBack={() => navigation.goBack()}>
      <Card>
        <PairingSteps onPaired={() => navigation.goBack()} />
      </Card>
    </Screen>
  );
};
