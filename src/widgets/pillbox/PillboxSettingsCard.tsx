import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCommand} from '../../features/forms/useCommand';
import {useMainNavigation} from '../../features/navigation/routes';
import {usePatient, useTimeFormat} from '../../features/patient/patientContext';
import {usePillboxState} from '../../features/pillbox/pillboxHooks';
import {useSession} from '../../features/session/sessionContext';
import {Card} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {ConfirmSheet} from '../feedback/ConfirmSheet';

const UnpairSheet = ({onClose}: {onClose: () => void}) => {
  const {t} = useTranslation();
  const {pillbox} = useSession();
  const unpair = useCommand(() => pillbox.unpair(), {onSuccess: onClose});
  return (
    <ConfirmSheet
      title={t('pillbox:unpair.title')}
      message={t('pillbox:unpair.message')}
      command={unpair}
      actions={[
        {
          variant: 'danger',
          label: t('pillbox:unpair.confirm'),
          onPress: unpair.run,
        },
      ]}
      onClose={onClose}
    />
  );
};

export const PillboxSettingsCard = () => {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const {device} = usePatient();
  const {status} = usePillboxState();
  const {formatDateTime} = useTimeFormat();
  const [isUnpairing, setIsUnpairing] = useState(false);
  const pairedDeviceAction = t(
    status === 'needsConnection'
      ? 'pillbox:connectThisPhone'
      : 'pillbox:pairAnother',
  );

  return (
    <Card title={t('pillbox:title')} isList>
      {device && (
        <ListRow
          icon="packageOpen"
          title={device.nickname}
          details={[
            t(`pillbox:status.${status}`),
            t('pillbox:battery', {percent: device.batteryPct}),
            device.lastSeenAt === null
              ? t('pillbox:neverSynced')
              : t('pillbox:lastSync', {
                  when: formatDateTime(device.lastSeenAt),
                }),
            t('pillbox:firmware', {version: device.firmware}),
            t('pillbox:serial', {serial: device.serial}),
          ]}
        />
      )}
      {device && (
        <ListRow
          icon="pencil"
          title={t('pillbox:rename')}
          onPress={() => navigation.navigate('RenamePillbox')}
        />
      )}
      <ListRow
        icon="bluetooth"
        title={device ? pairedDeviceAction : t('pillbox:pair')}
        onPress={() => navigation.navigate('PairDevice')}
      />
      {device && (
        <ListRow
          icon="bluetoothOff"
          title={t('pillbox:unpair.action')}
          isDestructive
          onPress={() => setIsUnpairing(true)}
        />
      )}
      {isUnpairing && <UnpairSheet onClose={() => setIsUnpairing(false)} />}
    </Card>
  );
};
