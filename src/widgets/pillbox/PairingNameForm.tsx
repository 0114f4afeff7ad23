import {useTranslation} from 'react-i18next';

import type {NamingState} from '../../features/pillbox/pairing/pairingState';
import {Notice} from '../../shared/ui/Notice';
import {StateMessage} from '../../shared/ui/StateMessage';
import {NameForm} from '../forms/NameForm';

export const PairingNameForm = ({
  state,
  onSave,
}: {
  state: NamingState;
  onSave: (nickname: string) => void;
}) => {
  const {t} = useTranslation();
  const {serial, batteryPct, suggestedNickname, replacedNickname, saveStatus} =
    state;
  return (
    <>
      <StateMessage
        icon="bluetoothConnected"
        tone="success"
        title={t('pillbox:pairing.found')}
        message={`${t('pillbox:serial', {serial})}\n${t('pillbox:battery', {percent: batteryPct})}`}
      />
      {replacedNickname !== null && (
        <Notice
          tone="warning"
          message={t('pillbox:pairing.replaces', {nickname: replacedNickname})}
        />
      )}
      {saveStatus === 'failed' && (
        <Notice
          tone="danger"
          icon="circleAlert"
          message={t('common:errors.unexpected')}
        />
      )}
      <NameForm
        label={t('pillbox:nickname')}
        initialName={suggestedNickname}
        submitLabel={t('pillbox:pairing.save')}
        command={{run: onSave, isPending: saveStatus === 'saving'}}
      />
    </>
  );
};
