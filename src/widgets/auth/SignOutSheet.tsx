import {useTranslation} from 'react-i18next';

import {useCommand} from '../../features/forms/useCommand';
import {useRuntime} from '../../features/session/sessionContext';
import {useOutboxCountQuery} from '../../features/sync/syncHooks';
import {Notice} from '../../shared/ui/Notice';
import {ConfirmSheet} from '../feedback/ConfirmSheet';

export const SignOutSheet = ({onClose}: {onClose: () => void}) => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {data: outboxCount = 0, isPending} = useOutboxCountQuery();
  const signOut = useCommand(() => runtime.signOut());
  return (
    <ConfirmSheet
      title={t('auth:signOut.title')}
      message={t('auth:signOut.message')}
      command={signOut}
      actions={[
        {
          variant: 'danger',
          label: t('auth:signOut.action'),
          isDisabled: isPending,
          onPress: signOut.run,
        },
      ]}
      onClose={onClose}>
      {outboxCount > 0 && (
        <Notice
          tone="warning"
          icon="cloudOff"
          message={t('auth:signOut.notUploaded', {count: outboxCount})}
        />
      )}
    </ConfirmSheet>
  );
};
