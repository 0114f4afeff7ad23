import {useTranslation} from 'react-i18next';

import {useCommand} from '../../features/forms/useCommand';
import type {MainScreenProps} from '../../features/navigation/routes';
import {usePatient} from '../../features/patient/patientContext';
import {useSession} from '../../features/session/sessionContext';
import {Card} from '../../shared/ui/Card';
import {Screen} from '../../shared/ui/Screen';
import {NameForm} from '../../widgets/forms/NameForm';

export const RenamePillboxScreen = ({
  navigation,
}: MainScreenProps<'RenamePillbox'>) => {
  const {t} = useTranslation();
  const {pillbox} = useSession();
  const {device} = usePatient();
  const rename = useCommand((nickname: string) => pillbox.rename(nickname));
  return (
    <Screen title={t('pillbox:rename')} onBack={() => navigation.goBack()}>
      <Card>
        <NameForm
          label={t('pillbox:nickname')}
          initialName={device?.nickname ?? ''}
          submitLabel={t('common:save')}
          command={rename}
          closesScreen
        />
      </Card>
    </Screen>
  );
};
