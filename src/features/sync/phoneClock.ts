import {
  GROSS_CLOCK_ERROR_MS,
  HOUR_MS,
  MIN_SCHEDULE_INSTANT,
  MINUTE_MS,
  type Instant,
} from '@lidwell/core';

import type {PullState} from './pullState';

const REPORTED_CLOCK_ERROR_MS = 5 * MINUTE_MS;
// After this long without a pull, the user may have corrected the clock while offline.
const MEASUREMENT_LIFETIME_MS = HOUR_MS;

const isBeforeLastPull = (
  {lastPulledAt}: PullState,
  now: Instant,
  toleranceMs: number,
): boolean => lastPulledAt !== null && now < lastPulledAt - toleranceMs;

export const isPhoneClockWrong = (
  pullState: PullState,
  now: Instant,
): boolean =>
  Math.abs(pullState.serverClockOffsetMs) > REPORTED_CLOCK_ERROR_MS ||
  isBeforeLastPull(pullState, now, REPORTED_CLOCK_ERROR_MS);

/** Whether `now` is known to be so wrong that it could date an opening into another dose's window. */
export const hasGrossClockError = (
  pullState: PullState,
  now: Instant,
): boolean => {
  const {lastPulledAt, serverClockOffsetMs} = pullState;
  const measurementAgeMs =
    now + serverClockOffsetMs - (lastPulledAt ?? -Infinity);
  const isMeasuredFast =
    serverClockOffsetMs < -GROSS_CLOCK_ERROR_MS &&
    Math.abs(measurementAgeMs) < MEASUREMENT_LIFETIME_MS;
  return (
    now < MIN_SCHEDULE_INSTANT ||
    isMeasuredFast ||
    isBeforeLastPull(pullState, now, GROSS_CLOCK_ERROR_MS)
  );
};
