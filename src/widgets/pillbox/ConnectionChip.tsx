import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useMainNavigation} from '../../features/navigation/routes';
import {usePatient, useTimeFormat} from '../../features/patient/patientContext';
import {isBatteryLow} from '../../features/pillbox/battery';
import type {PillboxStatus} from '../../features/pillbox/PillboxController';
import {usePillboxState} from '../../features/pillbox/pillboxHooks';
import {useSession} from '../../features/session/sessionContext';
import {AppText} from '../../shared/ui/AppText';
import {Icon, type IconName} from '../../shared/ui/Icon';
import {Row} from '../../shared/ui/layout';
import {radii, spacing} from '../../shared/ui/theme';
import {createThemedStyles, useColors} from '../../shared/ui/themeHooks';
import {Touchable} from '../../shared/ui/Touchable';

const STATUS_ICONS: Record<PillboxStatus, IconName> = {
  unpaired: 'bluetooth',
  needsConnection: 'bluetooth',
  offline: 'bluetoothOff',
  syncing: 'refreshCw',
  connected: 'bluetoothConnected',
};

const ChipItem = ({icon, text}: {icon: IconName; text: string}) => (
  <Row gap="xs">
    <Icon name={icon} size={20} color={useColors().onFill} />
    <AppText variant="label" color="onFill">
      {text}
    </AppText>
  </Row>
);

/** The box's connection and battery. A tap syncs, or pairs if this phone has no box. */
export const ConnectionChip = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useMainNavigation();
  const session = useSession();
  const {device} = usePatient();
  const {status} = usePillboxState();
  const {formatDateTime} = useTimeFormat();

  const needsPairing = status === 'unpaired' || status === 'needsConnection';
  const statusText = t(`pillbox:status.${status}`);
  const batteryText = t('pillbox:battery', {percent: device?.batteryPct});
  const lastSeenText =
    status === 'offline' && device?.lastSeenAt
      ? t('pillbox:lastSeen', {when: formatDateTime(device.lastSeenAt)})
      : null;

  return (
    <Touchable
      aria-label={compact([
        statusText,
        device && batteryText,
        lastSeenText,
      ]).join(', ')}
      accessibilityHint={t(needsPairing ? 'pillbox:pair' : 'pillbox:syncNow')}
      onPress={() =>
        needsPairing
          ? navigation.navigate('PairDevice')
          : void session.syncAll()
      }
      style={styles.chip}>
      <View style={styles.items}>
        <ChipItem icon={STATUS_ICONS[status]} text={statusText} />
        {device && (
          <ChipItem
            icon={isBatteryLow(device) ? 'batteryLow' : 'batteryMedium'}
            text={batteryText}
          />
        )}
      </View>
      {lastSeenText !== null && (
        <AppText variant="small" color="onFill">
          {lastSeenText}
        </AppText>
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.headerChip,
  },
  items: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
