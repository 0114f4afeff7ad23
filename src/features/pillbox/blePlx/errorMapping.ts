import {
  PillboxError,
  type PillboxErrorCode,
  type RadioState,
} from '../PillboxLink';
import type {BleFailure, BleState} from './BleClient';

/** `Unknown` and `Resetting` are transient, and another state follows them. */
export const RADIO_STATES: Record<BleState, RadioState | null> = {
  PoweredOn: 'ready',
  PoweredOff: 'bluetoothOff',
  Unsupported: 'bluetoothUnsupported',
  Unauthorized: 'permissionDenied',
  Unknown: null,
  Resetting: null,
};

// The keys are `BleErrorCode` values. Importing that enum would load the native module.
const ERROR_CODES: Record<number, PillboxErrorCode> = {
  3: 'timeout',
  100: 'bluetoothUnsupported',
  101: 'permissionDenied',
  102: 'bluetoothOff',
  201: 'disconnected',
  204: 'unknownBleId',
  205: 'disconnected',
  600: 'scanFailed',
  601: 'locationOff',
};

// Insufficient authentication, encryption key size and encryption.
const ATT_BOND_ERRORS = new Set<number | null>([0x05, 0x0c, 0x0f]);
// Authentication failure and missing key.
const HCI_BOND_ERRORS = new Set<number | null>([0x05, 0x06]);
const ANDROID_AUTHENTICATION_FAILED = 0x89;
const IOS_PEER_REMOVED_PAIRING = 14;

const isBleFailure = (error: unknown): error is BleFailure =>
  error instanceof Error && 'errorCode' in error;

const getFailureCode = (failure: BleFailure): PillboxErrorCode => {
  const code = ERROR_CODES[failure.errorCode] ?? 'operationFailed';
  // For a disconnection, Android reports the HCI reason in `attErrorCode`.
  const bondErrors =
    code === 'disconnected' ? HCI_BOND_ERRORS : ATT_BOND_ERRORS;
  const isBondFailure =
    bondErrors.has(failure.attErrorCode) ||
    failure.androidErrorCode === ANDROID_AUTHENTICATION_FAILED ||
    failure.iosErrorCode === IOS_PEER_REMOVED_PAIRING;
  return isBondFailure ? 'bondFailed' : code;
};

export const toPillboxError = (
  operationName: string,
  error: unknown,
): PillboxError => {
  if (error instanceof PillboxError) {
    return error;
  }
  return new PillboxError(
    isBleFailure(error) ? getFailureCode(error) : 'operationFailed',
    `${operationName} failed: ${String(error)}`,
    {cause: error},
  );
};
