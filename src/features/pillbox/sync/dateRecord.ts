import {GROSS_CLOCK_ERROR_MS, type Instant} from '@lidwell/core';

import type {LogRecord} from '../PillboxLink';
import {findOffsetMs, type EraOffsets} from './eraOffsets';
import {CLOCK_TOLERANCE_MS} from './measureStatus';

export type DatingContext = {
  offsets: EraOffsets;
  /** The era that the box is in, whose offset has just been measured. */
  currentEra: number;
  /** When the log was last read to its end. Every unread record is newer. */
  lastSeenAt: Instant | null;
};

/** The clock of an ended era cannot be measured again, so `lastSeenAt` is the only check that it did not fall behind. */
const getEarliestInstant = (
  record: LogRecord,
  {currentEra, lastSeenAt}: DatingContext,
  receivedAt: Instant,
): Instant =>
  record.era !== currentEra && lastSeenAt !== null && lastSeenAt <= receivedAt
    ? lastSeenAt - GROSS_CLOCK_ERROR_MS
    : 0;

/** Returns when the lid opened by the phone's clock, or null if that cannot be known. */
export const dateRecord = (
  record: LogRecord,
  context: DatingContext,
  receivedAt: Instant,
): Instant | null => {
  const offsetMs = findOffsetMs(context.offsets, record.era);
  if (offsetMs === null && !record.isClockSet) {
    return null;
  }
  const openedAt = record.boxTime + (offsetMs ?? 0);
  const isPossible =
    openedAt >= getEarliestInstant(record, context, receivedAt) &&
    openedAt <= receivedAt + CLOCK_TOLERANCE_MS;
  return isPossible ? Math.min(openedAt, receivedAt) : null;
};
