import {SECOND_MS, type Instant} from '@lidwell/core';

import type {Clock} from '../../../shared/clock';
import {PillboxError, type LogStatus, type PillboxLink} from '../PillboxLink';

/** The box's clock counts as correct while it is this close to the phone's. */
export const CLOCK_TOLERANCE_MS = 120 * SECOND_MS;

const MAX_READ_DURATION_MS = 5 * SECOND_MS;
const MAX_READ_COUNT = 3;

export type MeasuredStatus = LogStatus & {
  /** When the read started. The status covers every opening before this instant. */
  requestedAt: Instant;
  /** Phone time minus box time in whole seconds, or 0 within the tolerance. */
  offsetMs: number;
};

const computeOffsetMs = (phoneTime: Instant, boxTime: Instant) => {
  const offsetMs = Math.floor(phoneTime / SECOND_MS) * SECOND_MS - boxTime;
  return Math.abs(offsetMs) > CLOCK_TOLERANCE_MS ? offsetMs : 0;
};

/** Reads Status and compares the two clocks. A read that spans a suspension or a change of the phone's clock is repeated. */
export const measureStatus = async (
  link: PillboxLink,
  clock: Clock,
): Promise<MeasuredStatus> => {
  for (let readCount = 0; readCount < MAX_READ_COUNT; readCount++) {
    const requestedAt = clock.now();
    const status = await link.readStatus();
    const durationMs = clock.now() - requestedAt;
    if (durationMs >= 0 && durationMs <= MAX_READ_DURATION_MS) {
      const phoneTime = requestedAt + durationMs / 2;
      const offsetMs = computeOffsetMs(phoneTime, status.boxTime);
      return {...status, requestedAt, offsetMs};
    }
  }
  throw new PillboxError(
    'timeout',
    `${MAX_READ_COUNT} Status reads each took more than ${MAX_READ_DURATION_MS} ms`,
  );
};
