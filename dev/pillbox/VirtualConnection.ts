import {Buffer} from 'buffer';
import EventEmitter from 'eventemitter3';

import type {BleFailure} from '../../src/features/pillbox/blePlx/BleClient';
import type {Unsubscribe} from '../../src/shared/unsubscribe';
import {
  createBleError,
  createBondError,
  createLinkLossError,
  type BleErrorName,
} from './bleErrors';
import type {VirtualPillbox} from './VirtualPillbox';
import type {VirtualRadio} from './VirtualRadio';
import {
  encodePage,
  encodeStatus,
  findAttribute,
  LID_LOG_SERVICE,
  MAX_PAGE_RECORD_COUNT,
  RECORD_BYTE_COUNT,
  type Attribute,
} from './wireFormat';

type ConnectionEvents = {
  notification: [attribute: Attribute, value: Buffer];
  close: [error: BleFailure];
};

const repeatLastRecord = (page: Buffer) => {
  const bytes = [...page].slice(
    0,
    (MAX_PAGE_RECORD_COUNT - 1) * RECORD_BYTE_COUNT,
  );
  return Buffer.from([...bytes, ...bytes.slice(-RECORD_BYTE_COUNT)]);
};

/** One GATT connection between a phone and a box. */
export class VirtualConnection {
  readonly events = new EventEmitter<ConnectionEvents>();
  readonly pillbox: VirtualPillbox;
  hasDiscoveredServices = false;
  private readonly radio: VirtualRadio;
  private readonly subscriptions: Unsubscribe[];
  private readonly pendingReads = new Set<Attribute>();
  private page: Buffer = Buffer.alloc(0);
  private isStatusSubscribed = false;
  private closeError: BleFailure | null = null;

  constructor(radio: VirtualRadio, pillbox: VirtualPillbox) {
    this.radio = radio;
    this.pillbox = pillbox;
    this.subscriptions = [
      pillbox.onReset(() => this.close()),
      pillbox.state.subscribe((current, previous) => {
        if (current.nextSeq !== previous.nextSeq) {
          this.sendNotification('status');
        }
        if (current.batteryPct !== previous.batteryPct) {
          this.sendNotification('battery');
        }
      }),
    ];
  }

  close(): void {
    if (!this.closeError) {
      this.closeError = createLinkLossError(this.radio.platform);
      this.subscriptions.forEach(unsubscribe => unsubscribe());
      this.events.emit('close', this.closeError);
    }
  }

  /** Looks up a characteristic, and bonds if it needs encryption. A refused bond throws `errorName`. */
  accessAttribute(
    serviceUuid: string,
    characteristicUuid: string,
    errorName: BleErrorName,
  ): Attribute {
    if (!this.hasDiscoveredServices) {
      throw createBleError('ServiceNotFound');
    }
    const attribute = findAttribute(serviceUuid, characteristicUuid);
    if (!attribute) {
      throw createBleError('CharacteristicNotFound');
    }
    if (serviceUuid === LID_LOG_SERVICE && !this.ensureBond()) {
      throw createBondError(this.radio.platform, errorName);
    }
    return attribute;
  }

  async readAttribute(attribute: Attribute): Promise<Buffer> {
    this.pendingReads.add(attribute);
    try {
      await this.sendRequest(attribute);
      const value = await this.applyFault(attribute, this.getValue(attribute));
      this.sendResponse(attribute);
      return value;
    } finally {
      this.pendingReads.delete(attribute);
    }
  }

  async writeAttribute(attribute: Attribute, value: Buffer): Promise<void> {
    await this.sendRequest(attribute);
    if (attribute === 'cursor' && value.length === 4) {
      this.page = encodePage(this.pillbox, value.readUInt32LE(0));
    } else if (attribute === 'clock' && value.length === 4) {
      this.pillbox.setClock(value.readUInt32LE(0));
    } else {
      throw createBleError('CharacteristicWriteFailed');
    }
    this.sendResponse(attribute);
  }

  /** A connection that iOS restored is still subscribed, so the box does not notify again. */
  enableNotifications(attribute: Attribute): void {
    if (attribute === 'status' && !this.isStatusSubscribed) {
      this.isStatusSubscribed = true;
      this.sendNotification('status');
    }
  }

  private ensureBond(): boolean {
    const {phoneId, acceptsBondPrompt} = this.radio.settings.getState();
    if (!this.pillbox.hasBond(phoneId) && acceptsBondPrompt) {
      this.pillbox.requestBond(phoneId);
    }
    return this.pillbox.hasBond(phoneId);
  }

  private getValue(attribute: Attribute): Buffer {
    const state = this.pillbox.state.getState();
    switch (attribute) {
      case 'serial':
      case 'firmware':
        return Buffer.from(state[attribute], 'utf8');
      case 'battery':
        return Buffer.from([state.batteryPct]);
      case 'status':
        return encodeStatus(this.pillbox);
      case 'page':
        return this.page;
      default:
        throw createBleError('CharacteristicReadFailed');
    }
  }

  private sendNotification(attribute: Attribute): void {
    const isDropped =
      this.radio.platform === 'ios' && this.pendingReads.has(attribute);
    if (!isDropped) {
      this.events.emit('notification', attribute, this.getValue(attribute));
    }
  }

  private async sendRequest(attribute: Attribute): Promise<void> {
    this.radio.reportOperation({attribute, phase: 'request'});
    const {latencyMs} = this.radio.settings.getState();
    if (latencyMs > 0) {
      await this.waitWhileOpen(latencyMs);
    }
    this.throwIfClosed();
  }

  private sendResponse(attribute: Attribute): void {
    this.throwIfClosed();
    this.radio.reportOperation({attribute, phase: 'response'});
    // An operation listener may have dropped the link.
    this.throwIfClosed();
  }

  private async applyFault(
    attribute: Attribute,
    value: Buffer,
  ): Promise<Buffer> {
    const {settings} = this.radio;
    const {pageFault, dropsAtNextStatusRead} = settings.getState();
    if (attribute === 'status' && dropsAtNextStatusRead) {
      settings.setState({dropsAtNextStatusRead: false});
      this.close();
    }
    if (attribute !== 'page' || pageFault === null) {
      return value;
    }
    settings.setState({pageFault: null});
    switch (pageFault) {
      case 'repeat':
        return repeatLastRecord(value);
      case 'garbage':
        return Buffer.from([...value].slice(0, -RECORD_BYTE_COUNT / 2));
      case 'drop':
        this.close();
        return value;
      case 'hang':
        await this.waitWhileOpen(null);
        return value;
    }
  }

  /** Waits for `durationMs` (null for no limit), or until the connection closes. */
  private async waitWhileOpen(durationMs: number | null): Promise<void> {
    this.throwIfClosed();
    await new Promise<void>(resolve => {
      const finishWait = () => {
        cancelTimer?.();
        this.events.off('close', finishWait);
        resolve();
      };
      const cancelTimer =
        durationMs === null
          ? null
          : this.radio.clock.startTimer(finishWait, durationMs);
      this.events.on('close', finishWait);
    });
  }

  private throwIfClosed(): void {
    if (this.closeError) {
      throw this.closeError;
    }
  }
}
