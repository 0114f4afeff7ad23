import {MINUTE_MS, SECOND_MS} from '@lidwell/core';

import type {PillboxErrorCode, RadioProblem} from '../PillboxLink';
import {isRadioProblem} from '../radioProblems';

export type PillboxProblem =
  | RadioProblem
  /** The box must be paired with this phone again. */
  | 'bondLost'
  | 'unsupportedVersion'
  | 'storageFailed'
  | 'invalidPhoneClock'
  /** The box connects, but several runs in a row have failed. */
  | 'syncFailed';

/** Up to this many consecutive failures count as ordinary radio trouble. */
export const MAX_TRANSIENT_FAILURE_COUNT = 3;

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** Returns the problem behind a failure that a retry cannot fix, or null if a retry can. */
export const getBlockingProblem = (
  code: PillboxErrorCode | null,
): PillboxProblem | null => {
  if (isRadioProblem(code) || code === 'unsupportedVersion') {
    return code;
  }
  const needsPairing =
    code === 'bondFailed' ||
    code === 'unknownBleId' ||
    code === 'serialMismatch';
  return needsPairing ? 'bondLost' : null;
};

/** The first retries in the background have no delay, because a timer may not fire there. */
export const getRetryDelayMs = (
  failureCount: number,
  isForeground: boolean,
): number => {
  if (!isForeground && failureCount <= MAX_TRANSIENT_FAILURE_COUNT) {
    return 0;
  }
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1);
  return Math.min(delayMs, MAX_RETRY_DELAY_MS);
};
