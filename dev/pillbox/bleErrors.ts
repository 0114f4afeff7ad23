import type {
  BleFailure,
  BleState,
} from '../../src/features/pillbox/blePlx/BleClient';
import type {RadioSettings} from './radioSettings';

// Names and values of ble-plx's `BleErrorCode`.
const ERROR_CODES = {
  OperationCancelled: 2,
  OperationTimedOut: 3,
  BluetoothUnsupported: 100,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  BluetoothInUnknownState: 103,
  BluetoothResetting: 104,
  DeviceConnectionFailed: 200,
  DeviceDisconnected: 201,
  DeviceAlreadyConnected: 203,
  DeviceNotFound: 204,
  DeviceNotConnected: 205,
  ServiceNotFound: 302,
  CharacteristicWriteFailed: 401,
  CharacteristicReadFailed: 402,
  CharacteristicNotifyChangeFailed: 403,
  CharacteristicNotFound: 404,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601,
};

export type BleErrorName = keyof typeof ERROR_CODES;

type Platform = RadioSettings['platform'];

const ATT_INSUFFICIENT_ENCRYPTION = 0x0f;
const HCI_CONNECTION_TIMEOUT = 0x08;
const ANDROID_GATT_ERROR = 0x85;
const ANDROID_AUTHENTICATION_FAILED = 0x89;

const STATE_ERRORS: Record<BleState, BleErrorName | null> = {
  PoweredOn: null,
  PoweredOff: 'BluetoothPoweredOff',
  Unsupported: 'BluetoothUnsupported',
  Unauthorized: 'BluetoothUnauthorized',
  Unknown: 'BluetoothInUnknownState',
  Resetting: 'BluetoothResetting',
};

export const createBleError = (
  name: BleErrorName,
  platformCodes: Partial<BleFailure> = {},
): BleFailure =>
  Object.assign(new Error(name), {
    errorCode: ERROR_CODES[name],
    attErrorCode: null,
    iosErrorCode: null,
    androidErrorCode: null,
    ...platformCodes,
  });

export const createStateError = (state: BleState): BleFailure | null => {
  const name = STATE_ERRORS[state];
  return name && createBleError(name);
};

/** On Android the HCI reason arrives as `attErrorCode`, where 8 reads as "insufficient authorization". */
export const createLinkLossError = (platform: Platform): BleFailure =>
  createBleError(
    'DeviceDisconnected',
    platform === 'android' ? {attErrorCode: HCI_CONNECTION_TIMEOUT} : {},
  );

export const createConnectError = (platform: Platform): BleFailure =>
  platform === 'android'
    ? createBleError('DeviceDisconnected', {
        androidErrorCode: ANDROID_GATT_ERROR,
      })
    : createBleError('DeviceConnectionFailed');

export const createBondError = (
  platform: Platform,
  name: BleErrorName,
): BleFailure =>
  createBleError(
    name,
    platform === 'android'
      ? {androidErrorCode: ANDROID_AUTHENTICATION_FAILED}
      : {attErrorCode: ATT_INSUFFICIENT_ENCRYPTION},
  );
