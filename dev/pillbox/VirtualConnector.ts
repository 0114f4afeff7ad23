import EventEmitter from 'eventemitter3';
import type {ConnectionOptions} from 'react-native-ble-plx';

import type {BleFailure} from '../../src/features/pillbox/blePlx/BleClient';
import type {Unsubscribe} from '../../src/shared/unsubscribe';
import {
  createBleError,
  createConnectError,
  createStateError,
} from './bleErrors';
import {VirtualConnection} from './VirtualConnection';
import type {VirtualRadio} from './VirtualRadio';

// Android abandons a request that has no `autoConnect`.
const ANDROID_DIRECT_TIMEOUT_MS = 30_000;

type SettleRequest = (error: BleFailure | null) => void;

/** A phone's connections and pending connection requests, by `bleId`. */
export class VirtualConnector {
  readonly connections = new Map<string, VirtualConnection>();
  readonly requests = new Map<string, SettleRequest>();
  private readonly radio: VirtualRadio;
  private readonly disconnections = new EventEmitter<string>();

  constructor(radio: VirtualRadio) {
    this.radio = radio;
    radio.onChange(() => this.applyRadioChange());
  }

  onDisconnected(bleId: string, listener: () => void): Unsubscribe {
    this.disconnections.on(bleId, listener);
    return () => this.disconnections.off(bleId, listener);
  }

  getConnection(bleId: string): VirtualConnection {
    const connection = this.connections.get(bleId);
    if (!connection) {
      throw createBleError('DeviceNotConnected');
    }
    return connection;
  }

  async connect(bleId: string, options: ConnectionOptions): Promise<void> {
    this.radio.counters.connectCount++;
    if (this.requests.size > 0 || this.connections.size > 0) {
      this.radio.counters.overlappingConnectCount++;
    }
    if (this.requests.has(bleId)) {
      throw createBleError('DeviceAlreadyConnected');
    }
    if (this.radio.platform === 'android') {
      this.connections.get(bleId)?.close();
    }
    const error =
      this.takeImmediateError(bleId) ??
      (await this.waitForPillbox(bleId, options));
    if (error) {
      this.disconnections.emit(bleId);
      throw error;
    }
  }

  cancelConnection(bleId: string): void {
    const connection = this.connections.get(bleId);
    const settleRequest = this.requests.get(bleId);
    connection?.close();
    settleRequest?.(createBleError('OperationCancelled'));
    // iOS rejects even when it has cancelled a pending request.
    if (!connection && this.radio.platform === 'ios') {
      throw createBleError('OperationCancelled');
    }
    if (!connection && !settleRequest) {
      throw createBleError('DeviceNotConnected');
    }
  }

  cancelRequests(): void {
    this.requests.forEach(settleRequest =>
      settleRequest(createBleError('OperationCancelled')),
    );
  }

  private takeImmediateError(bleId: string): BleFailure | null {
    const {platform, failingConnectCount} = this.radio.settings.getState();
    if (platform === 'ios' && !this.radio.findPillbox(bleId)) {
      return createBleError('DeviceNotFound');
    }
    if (failingConnectCount > 0) {
      this.radio.settings.setState({
        failingConnectCount: failingConnectCount - 1,
      });
      return createConnectError(platform);
    }
    return null;
  }

  private waitForPillbox(
    bleId: string,
    {timeout, autoConnect}: ConnectionOptions,
  ): Promise<BleFailure | null> {
    const hasSystemTimeout = this.radio.platform === 'android' && !autoConnect;
    const timeoutMs =
      timeout ?? (hasSystemTimeout ? ANDROID_DIRECT_TIMEOUT_MS : null);
    return new Promise(resolve => {
      const settleRequest: SettleRequest = error => {
        cancelTimer?.();
        this.requests.delete(bleId);
        resolve(error);
      };
      const handleTimeout = () =>
        settleRequest(createBleError('OperationTimedOut'));
      const cancelTimer =
        timeoutMs === null
          ? null
          : this.radio.clock.startTimer(handleTimeout, timeoutMs);
      this.requests.set(bleId, settleRequest);
      this.applyRadioChange();
    });
  }

  private applyRadioChange(): void {
    for (const connection of this.connections.values()) {
      if (!this.radio.canReach(connection.pillbox)) {
        connection.close();
      }
    }
    for (const [bleId, settleRequest] of this.requests) {
      const stateError = createStateError(this.radio.getBluetoothState());
      if (stateError || this.tryOpenConnection(bleId)) {
        settleRequest(stateError);
      }
    }
  }

  private tryOpenConnection(bleId: string): boolean {
    const pillbox = this.radio.findPillbox(bleId);
    if (
      !this.connections.has(bleId) &&
      pillbox &&
      this.radio.canReach(pillbox)
    ) {
      const connection = new VirtualConnection(this.radio, pillbox);
      this.connections.set(bleId, connection);
      connection.events.on('close', () => {
        this.connections.delete(bleId);
        this.disconnections.emit(bleId);
      });
    }
    return this.connections.has(bleId);
  }
}
