import {SECOND_MS, type Instant} from '@lidwell/core';

import type {
  BleFailure,
  BleListener,
  ScannedDevice,
} from '../../src/features/pillbox/blePlx/BleClient';
import type {Unsubscribe} from '../../src/shared/unsubscribe';
import {createBleError, createStateError} from './bleErrors';
import type {VirtualRadio} from './VirtualRadio';
import {LID_LOG_SERVICE} from './wireFormat';

const THROTTLE_WINDOW_MS = 30 * SECOND_MS;
const MAX_SCANS_PER_WINDOW = 5;

/** Reports each box in range when a scan starts, and again whenever the radio or a box changes. */
export class VirtualScanner {
  private readonly radio: VirtualRadio;
  private startInstants: Instant[] = [];

  constructor(radio: VirtualRadio) {
    this.radio = radio;
  }

  startScan(
    serviceUuids: string[],
    listener: BleListener<ScannedDevice>,
  ): Unsubscribe {
    const startError = this.getStartError();
    const reportPillboxes = () => {
      if (!startError && serviceUuids.includes(LID_LOG_SERVICE)) {
        this.listDevices().forEach(device => listener(null, device));
      }
    };
    if (startError) {
      listener(startError, null);
    } else {
      this.startInstants.push(this.radio.clock.now());
    }
    reportPillboxes();
    return this.radio.onChange(reportPillboxes);
  }

  private listDevices(): ScannedDevice[] {
    return this.radio.pillboxes
      .filter(pillbox => this.radio.canReach(pillbox))
      .map(pillbox => {
        const {name, rssi} = pillbox.state.getState();
        const id = this.radio.getBleId(pillbox);
        return {id, name: null, localName: name, rssi};
      });
  }

  private getStartError(): BleFailure | null {
    const stateError = createStateError(this.radio.getBluetoothState());
    if (stateError || this.radio.platform === 'ios') {
      return stateError;
    }
    if (!this.radio.settings.getState().isLocationEnabled) {
      return createBleError('LocationServicesDisabled');
    }
    const windowStart = this.radio.clock.now() - THROTTLE_WINDOW_MS;
    this.startInstants = this.startInstants.filter(
      instant => instant > windowStart,
    );
    return this.startInstants.length >= MAX_SCANS_PER_WINDOW
      ? createBleError('ScanStartFailed')
      : null;
  }
}
