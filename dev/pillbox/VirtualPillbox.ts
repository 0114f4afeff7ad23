import {SECOND_MS} from '@lidwell/core';
import {randomInt, takeRight} from 'es-toolkit';
import EventEmitter from 'eventemitter3';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Clock} from '../../src/shared/clock';
import type {Unsubscribe} from '../../src/shared/unsubscribe';

const POWER_ON_SECONDS = Date.UTC(2000, 0, 1) / SECOND_MS;
const UINT16_RANGE = 2 ** 16;
const UINT32_RANGE = 2 ** 32;

export type VirtualRecord = {
  seq: number;
  timeSeconds: number;
  era: number;
  compartment: number | null;
  isClockSet: boolean;
};

/** JSON-serialisable. Pass a saved copy to the constructor to restore a box. */
export type VirtualPillboxState = {
  serial: string;
  name: string;
  firmware: string;
  protocolVersion: number;
  batteryPct: number;
  rssi: number;
  isPairingMode: boolean;
  bondedPhoneIds: string[];
  /** Box time minus true time. */
  clockErrorSeconds: number;
  isClockSet: boolean;
  era: number;
  logId: number;
  logCapacity: number;
  nextSeq: number;
  records: VirtualRecord[];
};

/** A box's firmware. A new one has just got power, and is in pairing mode until its first bond. */
export class VirtualPillbox {
  readonly state: StoreApi<VirtualPillboxState>;
  private readonly clock: Clock;
  private readonly events = new EventEmitter<'reset'>();

  constructor(clock: Clock, initialState: Partial<VirtualPillboxState> = {}) {
    this.clock = clock;
    const serial = initialState.serial ?? 'LW-0001';
    this.state = createStore<VirtualPillboxState>(() => ({
      serial,
      name: `Pillbox ${serial.slice(-4)}`,
      firmware: '1.0.0',
      protocolVersion: 1,
      batteryPct: 87,
      rssi: -55,
      isPairingMode: true,
      bondedPhoneIds: [],
      clockErrorSeconds: POWER_ON_SECONDS - this.getTrueSeconds(),
      isClockSet: false,
      era: 1,
      logId: randomInt(UINT32_RANGE),
      logCapacity: 1024,
      nextSeq: 1,
      records: [],
      ...initialState,
    }));
  }

  get serial(): string {
    return this.state.getState().serial;
  }

  getClockSeconds(): number {
    return this.getTrueSeconds() + this.state.getState().clockErrorSeconds;
  }

  openLid(compartment: number | null = null): void {
    const {nextSeq, era, isClockSet, records, logCapacity} =
      this.state.getState();
    const timeSeconds = this.getClockSeconds();
    const record = {seq: nextSeq, timeSeconds, era, compartment, isClockSet};
    this.state.setState({
      nextSeq: nextSeq + 1,
      records: takeRight([...records, record], logCapacity),
    });
  }

  setBatteryLevel(batteryPct: number): void {
    this.state.setState({batteryPct});
  }

  setPairingMode(isPairingMode: boolean): void {
    this.state.setState({isPairingMode});
  }

  /** Drift: the clock gains `seconds`, or loses them if negative, within its era. */
  shiftClock(seconds: number): void {
    this.state.setState(({clockErrorSeconds}) => ({
      clockErrorSeconds: clockErrorSeconds + seconds,
    }));
  }

  setClock(timeSeconds: number): void {
    this.startEra(timeSeconds, true);
  }

  /** The battery is taken out and put back. */
  losePower(): void {
    this.events.emit('reset');
    this.startEra(POWER_ON_SECONDS, false);
  }

  eraseLog(): void {
    this.events.emit('reset');
    this.state.setState(({logId}) => ({
      // A full-period linear congruential step: reproducible, and no id comes back.
      logId: (logId * 1_664_525 + 1_013_904_223) % UINT32_RANGE,
      nextSeq: 1,
      records: [],
    }));
  }

  forgetBonds(): void {
    this.events.emit('reset');
    this.state.setState({bondedPhoneIds: []});
  }

  /** A firmware update, which ends the connections. */
  setProtocolVersion(protocolVersion: number): void {
    this.events.emit('reset');
    this.state.setState({protocolVersion});
  }

  hasBond(phoneId: string): boolean {
    return this.state.getState().bondedPhoneIds.includes(phoneId);
  }

  /** Has no effect outside pairing mode. A new bond ends pairing mode. */
  requestBond(phoneId: string): void {
    const {isPairingMode, bondedPhoneIds} = this.state.getState();
    if (isPairingMode) {
      this.state.setState({
        isPairingMode: false,
        bondedPhoneIds: [...bondedPhoneIds, phoneId],
      });
    }
  }

  /** Calls `listener` whenever the box ends its connections. */
  onReset(listener: () => void): Unsubscribe {
    this.events.on('reset', listener);
    return () => this.events.off('reset', listener);
  }

  private getTrueSeconds(): number {
    return Math.floor(this.clock.now() / SECOND_MS);
  }

  private startEra(timeSeconds: number, isClockSet: boolean): void {
    this.state.setState(({era}) => ({
      era: (era + 1) % UINT16_RANGE,
      clockErrorSeconds: timeSeconds - this.getTrueSeconds(),
      isClockSet,
    }));
  }
}
