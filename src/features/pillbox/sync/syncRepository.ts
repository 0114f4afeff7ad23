import {
  deriveLidEventId,
  type Change,
  type Device,
  type Instant,
  type LidEvent,
} from '@lidwell/core';
import {differenceBy} from 'es-toolkit';

import {listRecordsByIds} from '../../storage/recordRepository';
import type {SqlExecutor} from '../../storage/sql';
import type {StoreTransaction} from '../../storage/StoreTransaction';
import {pullStateValue} from '../../sync/pullState';
import {findPairedDevice} from '../deviceRepository';
import {
  getEraOffsetsValue,
  hasLostOpeningsValue,
  isClockSetPendingValue,
} from '../localState';
import {PillboxError, type LogRecord, type PillboxInfo} from '../PillboxLink';
import {dateRecord, type DatingContext} from './dateRecord';
import {getLastSeq, type LogCursor} from './logCursor';

/** Each transaction reads the device again, because the user or the server sync may have changed it since the last. */
const loadPairedDevice = async (
  {sql, ownerId}: {sql: SqlExecutor; ownerId: string},
  deviceId: string,
): Promise<Device> => {
  const device = await findPairedDevice(sql, ownerId);
  if (device?.id !== deviceId) {
    throw new PillboxError('cancelled', `device ${deviceId} is not paired`);
  }
  return device;
};

/** Keeps the stored `lastSeq` if another phone has read further. */
const advanceDevice = (device: Device, cursor: LogCursor): Device => ({
  ...device,
  logId: cursor.logId,
  lastSeq: Math.max(cursor.lastSeq, getLastSeq(device, cursor.logId)),
});

export const loadSyncState = async (
  sql: SqlExecutor,
  ownerId: string,
  deviceId: string,
) => ({
  device: await loadPairedDevice({sql, ownerId}, deviceId),
  offsets: await getEraOffsetsValue(deviceId).read(sql),
  pullState: await pullStateValue.read(sql),
  isClockSetPending: await isClockSetPendingValue.read(sql),
});

/** Stores a `cursor` that moved without a page: to a new log, or past overwritten records. */
export const saveAlignedCursor = async (
  transaction: StoreTransaction,
  deviceId: string,
  cursor: LogCursor,
): Promise<void> => {
  const device = await loadPairedDevice(transaction, deviceId);
  if (cursor.lastSeq > getLastSeq(device, cursor.logId)) {
    await hasLostOpeningsValue.write(transaction.sql, true);
  }
  await transaction.saveChanges([
    {type: 'device', record: advanceDevice(device, cursor)},
  ]);
};

const createLidEvent = (
  device: Device,
  record: LogRecord,
  context: DatingContext,
  receivedAt: Instant,
): LidEvent => {
  const openedAt = dateRecord(record, context, receivedAt);
  return {
    id: deriveLidEventId(device.id, device.logId, record.seq),
    ownerId: device.ownerId,
    updatedAt: receivedAt,
    deviceId: device.id,
    logId: device.logId,
    seq: record.seq,
    openedAt: openedAt ?? receivedAt,
    boxTime: record.boxTime,
    receivedAt,
    timeUnknown: openedAt === null,
    compartment: record.compartment,
  };
};

/** Stores `records` together with `cursor`, which points at the last of them. */
export const savePage = async (
  transaction: StoreTransaction,
  deviceId: string,
  cursor: LogCursor,
  records: readonly LogRecord[],
  context: DatingContext,
): Promise<void> => {
  const {sql, ownerId, now} = transaction;
  const storedDevice = await loadPairedDevice(transaction, deviceId);
  const device = advanceDevice(storedDevice, cursor);
  const events = records.map(record =>
    createLidEvent(device, record, context, now),
  );
  // A stored event is never dated again: a timestamp rejected as being in the future looks valid a day later.
  const eventIds = events.map(event => event.id);
  const storedEvents = await listRecordsByIds(
    sql,
    ownerId,
    'lidEvent',
    eventIds,
  );
  const newEvents = differenceBy(events, storedEvents, event => event.id);
  // The device comes last, so that its `lastSeq` is never uploaded ahead of its events.
  await transaction.saveChanges([
    ...newEvents.map((record): Change => ({type: 'lidEvent', record})),
    {type: 'device', record: device},
  ]);
};

/** Records that the log ended at `cursor` at `lastSeenAt`. */
export const saveCompletion = async (
  transaction: StoreTransaction,
  deviceId: string,
  cursor: LogCursor,
  {firmware, batteryPct}: PillboxInfo,
  lastSeenAt: Instant,
): Promise<void> => {
  const storedDevice = await loadPairedDevice(transaction, deviceId);
  const device = advanceDevice(storedDevice, cursor);
  await transaction.saveChanges([
    {type: 'device', record: {...device, firmware, batteryPct, lastSeenAt}},
  ]);
};
