import {Linking, Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
} from 'react-native-permissions';

import type {Permissions, PermissionStatus} from '../app/services';
import {combineStatuses} from './permissionStatus';

const ANDROID_12_API_LEVEL = 31;
const ANDROID_13_API_LEVEL = 33;

const listBluetoothPermissions = (): Permission[] => {
  if (Platform.OS !== 'android') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [
        PERMISSIONS.ANDROID.BLUETOOTH_SCAN,
        PERMISSIONS.ANDROID.BLUETOOTH_CONNECT,
      ]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
};

const getBluetoothStatus = async () =>
  combineStatuses(
    Object.values(await checkMultiple(listBluetoothPermissions())),
  );

const requestBluetoothPermission = async () => {
  const statuses = await requestMultiple(listBluetoothPermissions());
  // On iOS a request reports `unavailable` while the radio is off. On Android only a request reports `blocked`.
  return Platform.OS === 'ios'
    ? getBluetoothStatus()
    : combineStatuses(Object.values(statuses));
};

const getNotificationStatus = async (): Promise<PermissionStatus> => {
  const {status} = await checkNotifications();
  const hasPrompt =
    Platform.OS !== 'android' || Platform.Version >= ANDROID_13_API_LEVEL;
  return status === 'denied' && !hasPrompt
    ? 'blocked'
    : combineStatuses([status]);
};

const requestNotificationPermission = async () => {
  const {status} = await requestNotifications(['alert', 'sound']);
  return combineStatuses([status]);
};

export const permissions: Permissions = {
  getStatus: kind =>
    kind === 'bluetooth' ? getBluetoothStatus() : getNotificationStatus(),
  request: kind =>
    kind === 'bluetooth'
      ? requestBluetoothPermission()
      : requestNotificationPermission(),
  // Only Android 11 and older need location services, to scan.
  openSettings: page =>
    page === 'location'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings(page),
};
