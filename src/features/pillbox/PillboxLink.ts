import type {Instant} from '@lidwell/core';

import type {Unsubscribe} from '../../shared/unsubscribe';

export type RadioProblem =
  'bluetoothOff' | 'bluetoothUnsupported' | 'permissionDenied';

export type RadioState = 'ready' | RadioProblem;

export type PillboxErrorCode =
  | RadioProblem
  | 'locationOff'
  | 'scanFailed'
  /** The system does not know the `bleId`, as after a restore onto another iPhone. */
  | 'unknownBleId'
  /** The user or the box refused the bond, or one side has lost its key. */
  | 'bondFailed'
  | 'disconnected'
  | 'timeout'
  | 'cancelled'
  | 'operationFailed'
  | 'invalidData'
  | 'unsupportedVersion'
  | 'serialMismatch'
  | 'invalidPhoneClock';

export class PillboxError extends Error {
  override readonly name = 'PillboxError';
  readonly code: PillboxErrorCode;

  constructor(code: PillboxErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export const getErrorCode = (error: unknown): PillboxErrorCode | null =>
  error instanceof PillboxError ? error.code : null;

export type Advertisement = {
  bleId: string;
  name: string | null;
  rssi: number | null;
};

export type PillboxInfo = {
  serial: string;
  firmware: string;
  batteryPct: number;
};

/** A reading of the box's clock. `era` changes whenever that clock is set or restarts. */
export type BoxTimestamp = {boxTime: Instant; era: number; isClockSet: boolean};

/** `oldestSeq` and `newestSeq` are 0 while the log is empty. */
export type LogStatus = BoxTimestamp & {
  logId: number;
  oldestSeq: number;
  newestSeq: number;
};

export type LogRecord = BoxTimestamp & {
  seq: number;
  compartment: number | null;
};

/** A `direct` request is fast and times out. A `standing` one waits until the box is in range. */
export type ConnectMode = 'direct' | 'standing';

export type PillboxLinkEvents = {
  status: (status: LogStatus) => void;
  battery: (batteryPct: number) => void;
  /** Fires once when a connection or a connection request ends, for any reason. */
  disconnect: (reason: PillboxError) => void;
};

/** The transport to one box at a time. Every failure is a `PillboxError`. */
export type PillboxLink = {
  /** Reports changes only. The first use of the link can raise iOS's permission prompt. */
  onRadioChange(listener: (state: RadioState) => void): Unsubscribe;
  /** Scans until unsubscribed or failed. A box may be reported many times. */
  scan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: PillboxError) => void,
  ): Unsubscribe;
  /** Aborting `signal` ends the request or its connection. Call `disconnect` afterwards, also after a failure. */
  connect(
    bleId: string,
    options: {mode: ConnectMode; signal: AbortSignal},
  ): Promise<void>;
  /** Rejects the pending operations, and resolves once the radio is released. Never rejects. */
  disconnect(): Promise<void>;
  readInfo(): Promise<PillboxInfo>;
  /** The first call on a connection can raise the system's pairing prompt. */
  readStatus(): Promise<LogStatus>;
  /** Enables the `status` and `battery` events for this connection. */
  startNotifications(): Promise<void>;
  /** Returns one page of the records after `seq`, as the box sent them. */
  eventsAfter(seq: number): Promise<LogRecord[]>;
  setClock(instant: Instant): Promise<void>;
  subscribe(listeners: PillboxLinkEvents): Unsubscribe;
};
