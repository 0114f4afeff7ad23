import type {
  Advertisement,
  PillboxErrorCode,
  PillboxInfo,
  RadioProblem,
} from '../PillboxLink';
import {isRadioProblem} from '../radioProblems';

export type SignalStrength = 'strong' | 'fair' | 'weak';

export type FoundPillbox = Advertisement & {signal: SignalStrength};

export type PairingProblem =
  | RadioProblem
  | 'locationOff'
  | 'notFound'
  /** For example, Android refuses a sixth scan within 30 s. */
  | 'scanFailed'
  /** The prompt was declined, the box is not in pairing mode, or the phone holds a stale bond. */
  | 'bondFailed'
  | 'connectionFailed'
  | 'unsupportedVersion';

export type NamingState = PillboxInfo & {
  step: 'naming';
  /** The account's nickname for this box if it has one, or else the advertised name. */
  suggestedNickname: string;
  /** The nickname of the paired box that saving will unpair. */
  replacedNickname: string | null;
  saveStatus: 'idle' | 'saving' | 'failed';
};

export type PairingState =
  | {step: 'instructions'}
  | {step: 'scanning'; pillboxes: FoundPillbox[]}
  | {step: 'connecting'; pillbox: FoundPillbox}
  | NamingState
  | {step: 'paired'}
  | {step: 'failed'; problem: PairingProblem};

/** Returns null if `code` says no more than that the step failed. */
export const getPairingProblem = (
  code: PillboxErrorCode | null,
): PairingProblem | null =>
  isRadioProblem(code) ||
  code === 'locationOff' ||
  code === 'bondFailed' ||
  code === 'unsupportedVersion'
    ? code
    : null;
