import {useTranslation} from 'react-i18next';

import type {PairingProblem} from '../../features/pillbox/pairing/pairingState';
import {useServices} from '../../features/session/sessionContext';
import {Button} from '../../shared/ui/Button';
import type {IconName} from '../../shared/ui/Icon';
import {StateMessage} from '../../shared/ui/StateMessage';
import {showErrorToast} from '../feedback/ErrorNotice';

type Presentation = {
  icon: IconName;
  canRetry?: boolean;
  settingsPage?: 'application' | 'location';
};

const PRESENTATIONS: Record<PairingProblem, Presentation> = {
  bluetoothOff: {icon: 'bluetoothOff'},
  bluetoothUnsupported: {icon: 'bluetoothOff'},
  permissionDenied: {
    icon: 'bluetoothOff',
    canRetry: true,
    settingsPage: 'application',
  },
  locationOff: {icon: 'mapPin', canRetry: true, settingsPage: 'location'},
  notFound: {icon: 'bluetoothSearching', canRetry: true},
  scanFailed: {icon: 'bluetoothSearching', canRetry: true},
  bondFailed: {icon: 'triangleAlert', canRetry: true},
  connectionFailed: {icon: 'triangleAlert', canRetry: true},
  unsupportedVersion: {icon: 'triangleAlert', canRetry: true},
};

export const PairingFailure = ({
  problem,
  onRetry,
}: {
  problem: PairingProblem;
  onRetry: () => void;
}) => {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const {icon, canRetry, settingsPage} = PRESENTATIONS[problem];
  return (
    <StateMessage
      icon={icon}
      tone="warning"
      title={t(`pillbox:problem.${problem}.title`)}
      message={t(`pillbox:problem.${problem}.message`)}>
      {canRetry && (
        <>
          {settingsPage && (
            <Button
              label={t('common:openSettings')}
              onPress={() =>
                void permissions
                  .openSettings(settingsPage)
                  .catch(showErrorToast)
              }
            />
          )}
          <Button
            variant={settingsPage ? 'secondary' : 'primary'}
            label={t('common:retry')}
            onPress={onRetry}
          />
        </>
      )}
    </StateMessage>
  );
};
