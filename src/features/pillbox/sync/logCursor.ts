import type {Device} from '@lidwell/core';
import {uniqBy} from 'es-toolkit';

import {PillboxError, type LogRecord, type LogStatus} from '../PillboxLink';

/** How far one log has been stored. */
export type LogCursor = Pick<Device, 'logId' | 'lastSeq'>;

export const getLastSeq = (cursor: LogCursor, logId: number): number =>
  cursor.logId === logId ? cursor.lastSeq : 0;

/** Moves `cursor` to the box's current log and past any overwritten records. `cursor` must predate `status`. */
export const alignCursor = (
  cursor: LogCursor,
  {logId, oldestSeq, newestSeq}: LogStatus,
): LogCursor => {
  const lastSeq = getLastSeq(cursor, logId);
  if (lastSeq > newestSeq) {
    // The next openings would reuse stored ids and be ignored, so the box must not appear to be in sync.
    throw new PillboxError(
      'invalidData',
      `newestSeq ${newestSeq} is below lastSeq ${lastSeq} in log ${logId}`,
    );
  }
  return {logId, lastSeq: Math.max(lastSeq, oldestSeq - 1)};
};

/** Returns the records of `page` that follow `lastSeq`, once each. Throws if there is none, or a gap. */
export const selectNewRecords = (
  page: readonly LogRecord[],
  lastSeq: number,
): LogRecord[] => {
  const records = uniqBy(
    page.filter(record => record.seq > lastSeq),
    record => record.seq,
  );
  if (records.length === 0) {
    throw new PillboxError(
      'invalidData',
      `Page has no record after seq ${lastSeq}`,
    );
  }
  for (const [index, {seq}] of records.entries()) {
    const expectedSeq = lastSeq + 1 + index;
    if (seq !== expectedSeq) {
      throw new PillboxError(
        'invalidData',
        `Page has seq ${seq}, expected ${expectedSeq}`,
      );
    }
  }
  return records;
};
