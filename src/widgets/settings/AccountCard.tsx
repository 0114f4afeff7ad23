import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCommand} from '../../features/forms/useCommand';
import {useMainNavigation} from '../../features/navigation/routes';
import {usePatient} from '../../features/patient/patientContext';
import {useRuntime} from '../../features/session/sessionContext';
import {Card} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {SignOutSheet} from '../auth/SignOutSheet';
import {ConfirmSheet} from '../feedback/ConfirmSheet';

const DeleteAccountSheet = ({onClose}: {onClose: () => void}) => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const deleteAccount = useCommand(() => runtime.deleteAccount());
  return (
    <ConfirmSheet
      title={t('settings:deleteAccount.title')}
      message={t('settings:deleteAccount.message')}
      command={deleteAccount}
      actions={[
        {
          variant: 'danger',
          label: t('settings:deleteAccount.confirm'),
          onPress: deleteAccount.run,
        },
      ]}
      onClose={onClose}
    />
  );
};

export const AccountCard = () => {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const {profile} = usePatient();
  const [openSheet, setOpenSheet] = useState<
    'signOut' | 'deleteAccount' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Card title={t('settings:account')} isList>
      <ListRow
        icon="user"
        title={t('settings:name')}
        details={[profile.displayName]}
        onPress={() => navigation.navigate('EditName')}
      />
      <ListRow icon="mail" title={t('auth:email')} details={[profile.email]} />
      <ListRow
        icon="logOut"
        title={t('auth:signOut.action')}
        onPress={() => setOpenSheet('signOut')}
      />
      <ListRow
        icon="trash"
        title={t('settings:deleteAccount.action')}
        isDestructive
        onPress={() => setOpenSheet('deleteAccount')}
      />
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && (
        <DeleteAccountSheet onClose={closeSheet} />
      )}
    </Card>
  );
};
