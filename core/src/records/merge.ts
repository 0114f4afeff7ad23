import {GROSS_CLOCK_ERROR_MS} from '../time/durations';
import type {Instant} from '../time/localDate';
import type {Change} from './changes';
import type {Device} from './mutableRecords';

/** User edits merge by `updatedAt` and readings by `lastSeenAt`, so a box sync never reverts a rename. */
const mergeDevices = (stored: Device, incoming: Device): Device => {
  const edits = incoming.updatedAt > stored.updatedAt ? incoming : stored;
  const readings =
    (incoming.lastSeenAt ?? 0) > (stored.lastSeenAt ?? 0) ? incoming : stored;
  const {lastSeenAt, batteryPct, firmware, logId, lastSeq} = readings;
  return {...edits, lastSeenAt, batteryPct, firmware, logId, lastSeq};
};

/**
 * Resolves two versions of one record. `stored` is the server's version and
 * wins ties, on the server and on the phone alike.
 */
export const mergeChanges = (stored: Change, incoming: Change): Change => {
  if (stored.type === 'device' && incoming.type === 'device') {
    return {
      type: 'device',
      record: mergeDevices(stored.record, incoming.record),
    };
  }
  if (stored.type === 'lidEvent' && incoming.type === 'lidEvent') {
    return stored.record.timeUnknown && !incoming.record.timeUnknown
      ? incoming
      : stored;
  }
  if (
    stored.type === 'profile' ||
    stored.type === 'settings' ||
    stored.type === 'medication'
  ) {
    return incoming.record.updatedAt > stored.record.updatedAt
      ? incoming
      : stored;
  }
  return stored;
};

/**
 * Prepares the copy of a record that this side holds for `mergeChanges`. A `lastSeenAt` from a clock
 * that ran far ahead would outrank every true reading until that date, so it yields to a plausible one.
 */
export const discardFutureReading = (
  held: Change,
  received: Change,
  now: Instant,
): Change => {
  if (held.type !== 'device' || received.type !== 'device') {
    return held;
  }
  const isInFuture = ({lastSeenAt}: Device) =>
    (lastSeenAt ?? 0) > now + GROSS_CLOCK_ERROR_MS;
  return isInFuture(held.record) && !isInFuture(received.record)
    ? {type: 'device', record: {...held.record, lastSeenAt: null}}
    : held;
};
