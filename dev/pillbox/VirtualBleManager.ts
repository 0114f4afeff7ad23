import {Buffer} from 'buffer';
import {noop} from 'es-toolkit';
import type {
  ConnectionOptions,
  ScanOptions,
  Subscription,
} from 'react-native-ble-plx';

import type {
  BleClient,
  BleFailure,
  BleListener,
  BleState,
  CharacteristicValue,
  ScannedDevice,
} from '../../src/features/pillbox/blePlx/BleClient';
import type {Unsubscribe} from '../../src/shared/unsubscribe';
import {createBleError} from './bleErrors';
import type {VirtualConnector} from './VirtualConnector';
import type {VirtualRadio} from './VirtualRadio';
import {VirtualScanner} from './VirtualScanner';
import type {Attribute} from './wireFormat';

/** The `BleManager` of one app process. As on a phone, every result and event arrives asynchronously. */
export class VirtualBleManager implements BleClient {
  readonly subscriptions = new Set<Subscription>();
  private readonly radio: VirtualRadio;
  private readonly connector: VirtualConnector;
  private readonly scanner: VirtualScanner;
  private scanSubscription: Subscription | null = null;
  private isTerminated = false;

  constructor(radio: VirtualRadio, connector: VirtualConnector) {
    this.radio = radio;
    this.connector = connector;
    this.scanner = new VirtualScanner(radio);
  }

  /** From now on no call settles and no listener is called, so the process's code stops where it is. */
  terminate(): void {
    this.isTerminated = true;
    this.subscriptions.forEach(subscription => subscription.remove());
  }

  onStateChange(
    listener: (state: BleState) => void,
    emitCurrentState: boolean,
  ) {
    let lastState = this.radio.getBluetoothState();
    const reportState = this.deferListener((state: BleState) => {
      if (this.subscriptions.has(subscription)) {
        listener(state);
      }
    });
    const subscription = this.addSubscription(() =>
      this.radio.onChange(() => {
        if (lastState !== this.radio.getBluetoothState()) {
          lastState = this.radio.getBluetoothState();
          reportState(lastState);
        }
      }),
    );
    if (emitCurrentState) {
      reportState(lastState);
    }
    return subscription;
  }

  /** Like ble-plx, it leaks the listener of a scan that was not stopped. */
  async startDeviceScan(
    serviceUuids: string[],
    _options: ScanOptions,
    listener: BleListener<ScannedDevice>,
  ) {
    const reportResult: BleListener<ScannedDevice> = (error, device) => {
      if (this.subscriptions.has(subscription)) {
        listener(error, device);
      }
    };
    const subscription = this.addSubscription(() =>
      this.scanner.startScan(serviceUuids, this.deferListener(reportResult)),
    );
    this.scanSubscription = subscription;
  }

  async stopDeviceScan() {
    this.scanSubscription?.remove();
    this.scanSubscription = null;
  }

  get isScanning(): boolean {
    return this.scanSubscription !== null;
  }

  connectToDevice(bleId: string, options: ConnectionOptions = {}) {
    return this.callNative(() => this.connector.connect(bleId, options));
  }

  cancelDeviceConnection(bleId: string) {
    return this.callNative(async () => this.connector.cancelConnection(bleId));
  }

  isDeviceConnected(bleId: string) {
    return this.callNative(async () => this.connector.connections.has(bleId));
  }

  onDeviceDisconnected(bleId: string, listener: () => void) {
    return this.addSubscription(() =>
      this.connector.onDisconnected(bleId, this.deferListener(listener)),
    );
  }

  discoverAllServicesAndCharacteristicsForDevice(bleId: string) {
    return this.callNative(async () => {
      this.connector.getConnection(bleId).hasDiscoveredServices = true;
    });
  }

  readCharacteristicForDevice(bleId: string, service: string, uuid: string) {
    return this.callNative(async () => {
      const connection = this.connector.getConnection(bleId);
      const bytes = await connection.readAttribute(
        connection.accessAttribute(service, uuid, 'CharacteristicReadFailed'),
      );
      return {value: bytes.length > 0 ? bytes.toString('base64') : null};
    });
  }

  writeCharacteristicWithResponseForDevice(
    bleId: string,
    service: string,
    uuid: string,
    value: string,
  ) {
    return this.callNative(async () => {
      const connection = this.connector.getConnection(bleId);
      await connection.writeAttribute(
        connection.accessAttribute(service, uuid, 'CharacteristicWriteFailed'),
        Buffer.from(value, 'base64'),
      );
    });
  }

  monitorCharacteristicForDevice(
    bleId: string,
    service: string,
    uuid: string,
    listener: BleListener<CharacteristicValue>,
  ) {
    const deferredListener = this.deferListener(listener);
    return this.addSubscription(() => {
      try {
        return this.startMonitor(bleId, service, uuid, deferredListener);
      } catch (error) {
        deferredListener(error as BleFailure, null);
        return noop;
      }
    });
  }

  private startMonitor(
    bleId: string,
    service: string,
    uuid: string,
    listener: BleListener<CharacteristicValue>,
  ): Unsubscribe {
    const connection = this.connector.getConnection(bleId);
    const attribute = connection.accessAttribute(
      service,
      uuid,
      'CharacteristicNotifyChangeFailed',
    );
    const handleNotification = (source: Attribute, bytes: Buffer) => {
      if (source === attribute) {
        listener(null, {value: bytes.toString('base64')});
      }
    };
    const handleClose = (error: BleFailure) => {
      listener(error, null);
      // iOS can report one link loss twice.
      if (this.radio.platform === 'ios') {
        listener(error, null);
      }
    };
    connection.events.on('notification', handleNotification);
    connection.events.on('close', handleClose);
    connection.enableNotifications(attribute);
    return () => {
      connection.events.off('notification', handleNotification);
      connection.events.off('close', handleClose);
      listener(createBleError('OperationCancelled'), null);
    };
  }

  private addSubscription(subscribe: () => Unsubscribe): Subscription {
    if (this.isTerminated) {
      return {remove: noop};
    }
    const unsubscribe = subscribe();
    const subscription = {
      remove: () => {
        if (this.subscriptions.delete(subscription)) {
          unsubscribe();
        }
      },
    };
    this.subscriptions.add(subscription);
    return subscription;
  }

  private deferListener<Values extends unknown[]>(
    listener: (...values: Values) => void,
  ) {
    return (...values: Values): void => {
      void Promise.resolve().then(() => {
        if (!this.isTerminated) {
          listener(...values);
        }
      });
    };
  }

  private callNative<Result>(operation: () => Promise<Result>) {
    return new Promise<Result>((resolve, reject) => {
      if (!this.isTerminated) {
        operation().then(
          this.deferListener(resolve),
          this.deferListener(reject),
        );
      }
    });
  }
}
