import {isEqual, pick} from 'es-toolkit';

import type {AccountStore} from '../../storage/AccountStore';
import {hasGrossClockError} from '../../sync/phoneClock';
import {getEraOffsetsValue, isClockSetPendingValue} from '../localState';
import {PillboxError, type PillboxInfo, type PillboxLink} from '../PillboxLink';
import type {DatingContext} from './dateRecord';
import {addMeasurement, type EraOffsets} from './eraOffsets';
import {alignCursor, selectNewRecords, type LogCursor} from './logCursor';
import {measureStatus, type MeasuredStatus} from './measureStatus';
import {
  loadSyncState,
  saveAlignedCursor,
  saveCompletion,
  savePage,
} from './syncRepository';

type SyncContext = {store: AccountStore; link: PillboxLink; deviceId: string};

const updateOffsets = async (
  {store, deviceId}: SyncContext,
  storedOffsets: EraOffsets | null,
  status: MeasuredStatus,
): Promise<EraOffsets> => {
  const offsets = addMeasurement(storedOffsets, status);
  if (!isEqual(offsets, storedOffsets)) {
    await store.write(({sql}) =>
      getEraOffsetsValue(deviceId).write(sql, offsets),
    );
  }
  return offsets;
};

/** Stores the records from `startCursor` to `status.newestSeq`, one transaction a page. */
const transferRecords = async (
  {store, link, deviceId}: SyncContext,
  startCursor: LogCursor,
  status: MeasuredStatus,
  datingContext: DatingContext,
): Promise<LogCursor> => {
  let cursor = alignCursor(startCursor, status);
  if (!isEqual(cursor, startCursor)) {
    await store.write(transaction =>
      saveAlignedCursor(transaction, deviceId, cursor),
    );
  }
  while (cursor.lastSeq < status.newestSeq) {
    const page = await link.eventsAfter(cursor.lastSeq);
    const records = selectNewRecords(page, cursor.lastSeq);
    cursor = {...cursor, lastSeq: cursor.lastSeq + records.length};
    await store.write(transaction =>
      savePage(transaction, deviceId, cursor, records, datingContext),
    );
  }
  return cursor;
};

/**
 * Reads the connected box to the end of its log and returns that position.
 * It can be interrupted at any point and run again.
 */
export const syncPillbox = async (
  context: SyncContext,
  info: PillboxInfo,
): Promise<LogCursor> => {
  const {store, link, deviceId} = context;
  const storedState = await store.read(sql =>
    loadSyncState(sql, store.ownerId, deviceId),
  );
  const {device, isClockSetPending, pullState} = storedState;
  const now = store.clock.now();
  // An opening is dated for good, so the backlog stays on the box until the phone's clock is corrected.
  if (hasGrossClockError(pullState, now)) {
    throw new PillboxError(
      'invalidPhoneClock',
      `phone time ${now} cannot be correct`,
    );
  }
  let {offsets} = storedState;
  let cursor: LogCursor = pick(device, ['logId', 'lastSeq']);

  const readNewRecords = async () => {
    const status = await measureStatus(link, store.clock);
    const previousCursor = cursor;
    offsets = await updateOffsets(context, offsets, status);
    cursor = await transferRecords(context, cursor, status, {
      offsets,
      currentEra: status.era,
      lastSeenAt: device.lastSeenAt,
    });
    return {status, hasMovedCursor: !isEqual(cursor, previousCursor)};
  };

  let pass = await readNewRecords();
  // Setting the clock ends the era, so its offset must already be stored.
  if (pass.status.offsetMs !== 0 || isClockSetPending) {
    await link.setClock(store.clock.now());
  }
  // iOS drops a notification during a read of Status, so only a read that shows nothing new ends the run.
  do {
    pass = await readNewRecords();
  } while (pass.hasMovedCursor);

  const lastSeenAt = pass.status.requestedAt;
  await store.write(async transaction => {
    await saveCompletion(transaction, deviceId, cursor, info, lastSeenAt);
    if (isClockSetPending) {
      await isClockSetPendingValue.write(transaction.sql, false);
    }
  });
  return cursor;
};
