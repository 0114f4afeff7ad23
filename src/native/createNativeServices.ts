import {LIDWELL_SERVER_URL} from '@env';
import notifee from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';
import {getTimeZone, uses24HourClock} from 'react-native-localize';

import type {Services} from '../app/services';
import {createBlePlxLink} from '../features/pillbox/blePlx/createBlePlxLink';
import {createNotifeeNotifications} from '../features/reminders/notifeeNotifications';
import {systemClock} from '../shared/clock';
import {createBleManager} from './bleManager';
import {createConnectivity} from './connectivity';
import {AndroidDateTimePicker} from './dateTimePicker/AndroidDateTimePicker';
import {IosDateTimePicker} from './dateTimePicker/IosDateTimePicker';
import {lifecycle} from './lifecycle';
import {logError} from './logError';
import {permissions} from './permissions';
import {shareFile} from './shareFile';
import {sqlDriver} from './sqlDriver';

export const createNativeServices = (
  runBackgroundSync: () => Promise<void>,
): Services => {
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  return {
    serverUrl: LIDWELL_SERVER_URL,
    clock: systemClock,
    pillboxLink: createBlePlxLink({
      createManager: () => createBleManager(() => void runBackgroundSync()),
      clock: systemClock,
    }),
    sqlDriver,
    notifications: createNotifeeNotifications(notifee, {
      platform,
      logError,
      onBackgroundDelivery: runBackgroundSync,
    }),
    permissions,
    keyValueStore: createAsyncStorage('lidwell'),
    lifecycle,
    connectivity: createConnectivity(),
    locale: {getTimezone: getTimeZone, uses24HourClock},
    copyToClipboard: text => Clipboard.setString(text),
    shareFile,
    DateTimePicker:
      platform === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    logError,
  };
};
