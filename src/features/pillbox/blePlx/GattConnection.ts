import {SECOND_MS} from '@lidwell/core';
import {noop, once} from 'es-toolkit';

import type {Clock} from '../../../shared/clock';
import {PillboxError, type ConnectMode} from '../PillboxLink';
import {waitWithTimeout} from '../waitWithTimeout';
import type {BleClient} from './BleClient';
import {toPillboxError} from './errorMapping';
import {
  CHARACTERISTICS,
  LID_LOG_SERVICE,
  type CharacteristicName,
} from './gattProfile';
import {OperationScope} from './OperationScope';
import {waitForRadio} from './waitForRadio';

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
// Applies only if the native timeout, which also runs in the background, does not fire.
const CONNECT_FALLBACK_TIMEOUT_MS = 15 * SECOND_MS;
const OPERATION_TIMEOUT_MS = 10 * SECOND_MS;
// Longer than the 30 s after which Bluetooth itself abandons a pairing prompt.
const BONDING_TIMEOUT_MS = 40 * SECOND_MS;
const RELEASE_TIMEOUT_MS = 2 * SECOND_MS;

/** One connection to one box, from its request to its release. Values are base64. */
export class GattConnection {
  private readonly manager: BleClient;
  private readonly clock: Clock;
  private readonly bleId: string;
  private readonly scope: OperationScope;
  private isEncrypted = false;
  private pendingRelease = Promise.resolve();

  constructor(manager: BleClient, clock: Clock, bleId: string) {
    this.manager = manager;
    this.clock = clock;
    this.bleId = bleId;
    this.scope = new OperationScope(clock);
  }

  async open(mode: ConnectMode): Promise<void> {
    const {manager, scope, bleId} = this;
    await waitForRadio(manager, scope);
    // iOS can restore a connection from an earlier process, and on Android a second connect would drop the first.
    const isConnected = await scope.runOperation(
      'check connection',
      OPERATION_TIMEOUT_MS,
      () => manager.isDeviceConnected(bleId),
    );
    scope.onClose(() => {
      this.pendingRelease = this.releaseRadio();
    });
    if (!isConnected) {
      await this.requestConnection(mode);
    }
    // Subscribed only now, because the event also fires for failed and cancelled requests.
    scope.addSubscription(
      manager.onDeviceDisconnected(bleId, () =>
        scope.close(new PillboxError('disconnected', 'the connection dropped')),
      ),
    );
  }

  onClose(handler: (reason: PillboxError) => void): void {
    this.scope.onClose(handler);
  }

  close(reason: PillboxError): Promise<void> {
    this.scope.close(reason);
    return this.pendingRelease;
  }

  async readValue(name: CharacteristicName): Promise<string> {
    await this.discoverServices();
    const {service, uuid} = CHARACTERISTICS[name];
    const startsEncryption = service === LID_LOG_SERVICE && !this.isEncrypted;
    const {value} = await this.scope.runOperation(
      `read ${name}`,
      startsEncryption ? BONDING_TIMEOUT_MS : OPERATION_TIMEOUT_MS,
      () => this.manager.readCharacteristicForDevice(this.bleId, service, uuid),
    );
    this.isEncrypted ||= startsEncryption;
    return value ?? '';
  }

  async writeValue(name: CharacteristicName, value: string): Promise<void> {
    await this.discoverServices();
    const {service, uuid} = CHARACTERISTICS[name];
    await this.scope.runOperation(`write ${name}`, OPERATION_TIMEOUT_MS, () =>
      this.manager.writeCharacteristicWithResponseForDevice(
        this.bleId,
        service,
        uuid,
        value,
      ),
    );
  }

  /** `onError` receives what `onValue` throws, and is also called when the connection closes. */
  async monitorValue(
    name: CharacteristicName,
    onValue: (value: string) => void,
    onError: (error: PillboxError) => void,
  ): Promise<void> {
    await this.discoverServices();
    const {service, uuid} = CHARACTERISTICS[name];
    const reportError = (error: unknown) =>
      onError(toPillboxError(`monitor ${name}`, error));
    const subscription = this.manager.monitorCharacteristicForDevice(
      this.bleId,
      service,
      uuid,
      (monitorError, characteristic) => {
        if (monitorError) {
          reportError(monitorError);
          return;
        }
        try {
          onValue(characteristic?.value ?? '');
        } catch (error) {
          reportError(error);
        }
      },
    );
    this.scope.addSubscription(subscription);
  }

  // Both platforms discard the discovered services with each connection.
  private readonly discoverServices = once(() =>
    this.scope.runOperation('discover services', OPERATION_TIMEOUT_MS, () =>
      this.manager.discoverAllServicesAndCharacteristicsForDevice(this.bleId),
    ),
  );

  private requestConnection(mode: ConnectMode): Promise<unknown> {
    const isDirect = mode === 'direct';
    // iOS ignores `autoConnect`; there, a request with no timeout is a standing one.
    const options = isDirect
      ? {timeout: CONNECT_TIMEOUT_MS}
      : {autoConnect: true};
    return this.scope.runOperation(
      'connect',
      isDirect ? CONNECT_FALLBACK_TIMEOUT_MS : null,
      () => this.manager.connectToDevice(this.bleId, options),
    );
  }

  // Cancelling rejects when nothing is connected, and on iOS it waits for a callback that may not come.
  private releaseRadio(): Promise<void> {
    return waitWithTimeout(
      this.manager.cancelDeviceConnection(this.bleId).catch(noop),
      this.clock,
      RELEASE_TIMEOUT_MS,
    );
  }
}
