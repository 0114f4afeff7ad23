import type {
  BleManager,
  Characteristic,
  Device,
  ScanOptions,
  State,
  Subscription,
} from 'react-native-ble-plx';

export type BleState = `${State}`;
export type ScannedDevice = Pick<Device, 'id' | 'name' | 'localName' | 'rssi'>;
export type CharacteristicValue = Pick<Characteristic, 'value'>;

/** A `BleError`. The platforms also report codes that its enums do not list. */
export type BleFailure = Error & {
  errorCode: number;
  attErrorCode: number | null;
  iosErrorCode: number | null;
  androidErrorCode: number | null;
};

export type BleListener<Value> = (
  error: BleFailure | null,
  value: Value | null,
) => void;

type AsyncMethod<Name extends keyof BleManager, Result = unknown> = (
  ...parameters: Parameters<BleManager[Name]>
) => Promise<Result>;

/** The part of `BleManager` that the link uses, with results narrowed to the fields that it reads. */
export type BleClient = {
  onStateChange(
    listener: (state: BleState) => void,
    emitCurrentState: boolean,
  ): Subscription;
  startDeviceScan(
    serviceUuids: string[],
    options: ScanOptions,
    listener: BleListener<ScannedDevice>,
  ): Promise<void>;
  stopDeviceScan: AsyncMethod<'stopDeviceScan'>;
  connectToDevice: AsyncMethod<'connectToDevice'>;
  cancelDeviceConnection: AsyncMethod<'cancelDeviceConnection'>;
  isDeviceConnected: AsyncMethod<'isDeviceConnected', boolean>;
  onDeviceDisconnected(bleId: string, listener: () => void): Subscription;
  discoverAllServicesAndCharacteristicsForDevice: AsyncMethod<'discoverAllServicesAndCharacteristicsForDevice'>;
  readCharacteristicForDevice: AsyncMethod<
    'readCharacteristicForDevice',
    CharacteristicValue
  >;
  writeCharacteristicWithResponseForDevice: AsyncMethod<'writeCharacteristicWithResponseForDevice'>;
  monitorCharacteristicForDevice(
    bleId: string,
    serviceUuid: string,
    characteristicUuid: string,
    listener: BleListener<CharacteristicValue>,
  ): Subscription;
};
