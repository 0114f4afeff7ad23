import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {useSession} from '../../features/session/sessionContext';
import {Button} from '../../shared/ui/Button';
import {StateMessage} from '../../shared/ui/StateMessage';
import {SignOutButton} from '../../widgets/auth/SignOutButton';
import {StatusPage} from '../../widgets/feedback/StatusPage';

export const RestoreScreen = () => {
  const {t} = useTranslation();
  const {serverSync} = useSession();
  const {hasFailed, isRunning, pulledChangeCount} = useStore(serverSync.state);
  const isReceiving = isRunning && pulledChangeCount > 0;
  return (
    <StatusPage>
      {hasFailed && !isReceiving ? (
        <StateMessage
          icon="cloudOff"
          tone="warning"
          title={t('auth:restore.failedTitle')}
          message={t('auth:restore.failedMessage')}>
          <Button
            label={t('common:retry')}
            isBusy={isRunning}
            onPress={() => void serverSync.sync()}
          />
          <SignOutButton />
        </StateMessage>
      ) : (
        <StateMessage
          icon="spinner"
          title={t('auth:restore.title')}
          message={
            isReceiving
              ? t('auth:restore.progress', {count: pulledChangeCount})
              : undefined
          }
        />
      )}
    </StatusPage>
  );
};
