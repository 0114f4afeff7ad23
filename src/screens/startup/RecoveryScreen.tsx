import {useTranslation} from 'react-i18next';

import {Button} from '../../shared/ui/Button';
import {StateMessage} from '../../shared/ui/StateMessage';
import {StatusPage} from '../../widgets/feedback/StatusPage';

export const RecoveryScreen = ({onRetry}: {onRetry: () => void}) => {
  const {t} = useTranslation();
  return (
    <StatusPage>
      <StateMessage
        icon="triangleAlert"
        tone="danger"
        title={t('common:crash.title')}
        message={t('common:crash.message')}>
        <Button label={t('common:retry')} onPress={onRetry} />
      </StateMessage>
    </StatusPage>
  );
};
