import {useTranslation} from 'react-i18next';

import {usePatient} from '../../features/patient/patientContext';
import {updateProfile} from '../../features/settings/settingsCommands';
import {useStoreCommand} from '../../features/storage/storeHooks';
import {NameForm} from '../forms/NameForm';

/** With `onContinue` the form is a step of a flow; without it, saving closes the screen. */
export const DisplayNameForm = ({onContinue}: {onContinue?: () => void}) => {
  const {t} = useTranslation();
  const {profile} = usePatient();
  const saveName = useStoreCommand(
    (transaction, displayName: string) =>
      updateProfile(transaction, {displayName}),
    {isRepeatable: true, onSuccess: onContinue},
  );
  return (
    <NameForm
      label={t('settings:yourName')}
      hint={t('settings:nameHint')}
      autoComplete="name"
      initialName={profile.displayName}
      submitLabel={t(onContinue ? 'common:continue' : 'common:save')}
      command={saveName}
      closesScreen={!onContinue}
    />
  );
};
