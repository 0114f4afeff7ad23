import {useTranslation} from 'react-i18next';

import type {MainScreenProps} from '../../features/navigation/routes';
import {Card} from '../../shared/ui/Card';
import {Screen} from '../../shared/ui/Screen';
import {DisplayNameForm} from '../../widgets/settings/DisplayNameForm';

export const EditNameScreen = ({navigation}: MainScreenProps<'EditName'>) => {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings:name')} onBack={() => navigation.goBack()}>
      <Card>
        <DisplayNameForm />
      </Card>
    </Screen>
  );
};
