import {union, without} from 'es-toolkit';
import EventEmitter from 'eventemitter3';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {
  BleClient,
  BleState,
} from '../../src/features/pillbox/blePlx/BleClient';
import type {Clock} from '../../src/shared/clock';
import type {Unsubscribe} from '../../src/shared/unsubscribe';
import {DEFAULT_RADIO_SETTINGS, type RadioSettings} from './radioSettings';
import {VirtualBleManager} from './VirtualBleManager';
import {VirtualConnector} from './VirtualConnector';
import type {VirtualPillbox} from './VirtualPillbox';
import type {Attribute} from './wireFormat';

/** A read or write, reported before the box handles it (`request`) and after (`response`). */
export type GattOperation = {
  attribute: Attribute;
  phase: 'request' | 'response';
};

type RadioEvents = {change: []; operation: [GattOperation]};

/** One phone's Bluetooth, as ble-plx presents it. Hand `createManager` to the link, and change `settings` to cause faults. */
export class VirtualRadio {
  readonly clock: Clock;
  readonly settings: StoreApi<RadioSettings>;
  readonly pillboxes: VirtualPillbox[] = [];
  readonly counters = {
    managerCount: 0,
    connectCount: 0,
    /** Requests made while another request or connection existed. */
    overlappingConnectCount: 0,
    /** Reads and writes. */
    gattOperationCount: 0,
  };

  private readonly events = new EventEmitter<RadioEvents>();
  private readonly connector = new VirtualConnector(this);
  private manager: VirtualBleManager | null = null;
  private isManagerStarting = false;

  constructor(
    clock: Clock,
    pillboxes: readonly VirtualPillbox[] = [],
    initialSettings: Partial<RadioSettings> = {},
  ) {
    this.clock = clock;
    this.settings = createStore(() => ({
      ...DEFAULT_RADIO_SETTINGS,
      ...initialSettings,
    }));
    this.settings.subscribe(() => this.events.emit('change'));
    pillboxes.forEach(pillbox => this.addPillbox(pillbox));
  }

  /** Like `new BleManager()`, it returns one instance for the life of the app's process. */
  readonly createManager = (): BleClient => {
    if (!this.manager) {
      this.counters.managerCount++;
      this.manager = new VirtualBleManager(this, this.connector);
      this.isManagerStarting = this.platform === 'ios';
      void Promise.resolve().then(() => {
        this.isManagerStarting = false;
        this.events.emit('change');
      });
    }
    return this.manager;
  };

  get platform(): RadioSettings['platform'] {
    return this.settings.getState().platform;
  }

  get listenerCount(): number {
    return this.manager?.subscriptions.size ?? 0;
  }

  get isScanning(): boolean {
    return this.manager?.isScanning ?? false;
  }

  get connectionCount(): number {
    return this.connector.connections.size;
  }

  get pendingConnectCount(): number {
    return this.connector.requests.size;
  }

  addPillbox(pillbox: VirtualPillbox): void {
    this.pillboxes.push(pillbox);
    pillbox.state.subscribe(() => this.events.emit('change'));
    this.events.emit('change');
  }

  setInRange(pillbox: VirtualPillbox, isInRange: boolean): void {
    this.settings.setState(({outOfRangeSerials}) => ({
      outOfRangeSerials: isInRange
        ? without(outOfRangeSerials, pillbox.serial)
        : union(outOfRangeSerials, [pillbox.serial]),
    }));
  }

  /** The link drops although the box stays in range. */
  dropConnections(): void {
    this.connector.connections.forEach(connection => connection.close());
  }

  /** Ends the app's process; the next one needs a new link. iOS keeps the connections for state restoration. */
  terminateApp(): void {
    this.manager?.terminate();
    this.manager = null;
    this.connector.cancelRequests();
    if (this.platform === 'android') {
      this.dropConnections();
    }
  }

  /** On iOS, a new manager's state is `Unknown` at first. */
  getBluetoothState(): BleState {
    return this.isManagerStarting
      ? 'Unknown'
      : this.settings.getState().bluetoothState;
  }

  /** Android identifies a box by its address; iOS by an id that differs from phone to phone. */
  getBleId(pillbox: VirtualPillbox): string {
    const {platform, phoneId} = this.settings.getState();
    const index = this.pillboxes.indexOf(pillbox);
    const address = `C0:4C:57:00:00:${String(index + 1).padStart(2, '0')}`;
    return platform === 'android' ? address : `${phoneId}/${address}`;
  }

  findPillbox(bleId: string): VirtualPillbox | undefined {
    return this.pillboxes.find(pillbox => this.getBleId(pillbox) === bleId);
  }

  canReach(pillbox: VirtualPillbox): boolean {
    const {bluetoothState, outOfRangeSerials} = this.settings.getState();
    return (
      bluetoothState === 'PoweredOn' &&
      !outOfRangeSerials.includes(pillbox.serial)
    );
  }

  /** Calls `listener` when the settings or a box change. */
  onChange(listener: () => void): Unsubscribe {
    this.events.on('change', listener);
    return () => this.events.off('change', listener);
  }

  /** `listener` runs synchronously, so that a test can act at an exact point of a sync. */
  onOperation(listener: (operation: GattOperation) => void): Unsubscribe {
    this.events.on('operation', listener);
    return () => this.events.off('operation', listener);
  }

  reportOperation(operation: GattOperation): void {
    if (operation.phase === 'request') {
      this.counters.gattOperationCount++;
    }
    this.events.emit('operation', operation);
  }
}
