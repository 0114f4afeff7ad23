import {
  getIndexInstant,
  type Change,
  type Instant,
  type LidEvent,
  type RecordOfType,
  type RecordType,
} from '@lidwell/core';

import {replaceRows, type SqlExecutor, type SqlValue} from './sql';

const selectRecords = async <Type extends RecordType>(
  sql: SqlExecutor,
  ownerId: string,
  type: Type,
  clause: string,
  clauseParams: SqlValue[] = [],
): Promise<RecordOfType<Type>[]> => {
  const rows = await sql.execute<{body: string}>(
    `SELECT body FROM records WHERE owner_id = ? AND type = ? ${clause}`,
    [ownerId, type, ...clauseParams],
  );
  return rows.map(row => JSON.parse(row.body) as RecordOfType<Type>);
};

export const listRecords = <Type extends RecordType>(
  sql: SqlExecutor,
  ownerId: string,
  type: Type,
) => selectRecords(sql, ownerId, type, '');

export const listRecordsByIds = <Type extends RecordType>(
  sql: SqlExecutor,
  ownerId: string,
  type: Type,
  ids: readonly string[],
) =>
  selectRecords(
    sql,
    ownerId,
    type,
    'AND id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );

export const findRecord = async <Type extends RecordType>(
  sql: SqlExecutor,
  ownerId: string,
  type: Type,
  id: string,
): Promise<RecordOfType<Type> | null> => {
  const [record] = await selectRecords(sql, ownerId, type, 'AND id = ?', [id]);
  return record ?? null;
};

/** Lists facts by ascending index instant, from `since` (inclusive) to `until` (exclusive). */
export const listFactsBetween = <Type extends 'lidEvent' | 'doseAction'>(
  sql: SqlExecutor,
  ownerId: string,
  type: Type,
  since: Instant,
  until: Instant = Number.MAX_SAFE_INTEGER,
) =>
  selectRecords(
    sql,
    ownerId,
    type,
    'AND index_instant >= ? AND index_instant < ? ORDER BY index_instant',
    [since, until],
  );

export const findLastDatedOpening = async (
  sql: SqlExecutor,
  ownerId: string,
): Promise<LidEvent | null> => {
  const [opening] = await selectRecords(
    sql,
    ownerId,
    'lidEvent',
    "AND NOT json_extract(body, '$.timeUnknown') ORDER BY index_instant DESC LIMIT 1",
  );
  return opening ?? null;
};

/** Whether the box logged an opening of unknown time after `datedOpening`. */
export const hasLaterUndatedOpening = async (
  sql: SqlExecutor,
  ownerId: string,
  datedOpening: LidEvent | null,
): Promise<boolean> => {
  const openings = await listFactsBetween(
    sql,
    ownerId,
    'lidEvent',
    datedOpening?.openedAt ?? 0,
  );
  return openings.some(
    ({timeUnknown, logId, seq}) =>
      timeUnknown && (logId !== datedOpening?.logId || seq > datedOpening.seq),
  );
};

export const replaceRecords = (
  sql: SqlExecutor,
  changes: readonly Change[],
): Promise<void> =>
  replaceRows(
    sql,
    'records',
    ['owner_id', 'type', 'id', 'index_instant', 'body'],
    changes.map(change => [
      change.record.ownerId,
      change.type,
      change.record.id,
      getIndexInstant(change),
      JSON.stringify(change.record),
    ]),
  );

export const deleteOwnerData = async (
  sql: SqlExecutor,
  ownerId: string,
): Promise<void> => {
  for (const table of ['records', 'slot_days', 'replay_states']) {
    await sql.execute(`DELETE FROM ${table} WHERE owner_id = ?`, [ownerId]);
  }
};

/** Returns the earliest instant of a schedule or an opening, or null if there is neither. */
export const findHistoryStart = async (
  sql: SqlExecutor,
  ownerId: string,
): Promise<Instant | null> => {
  const [row] = await sql.execute<{instant: Instant | null}>(
    "SELECT min(index_instant) AS instant FROM records WHERE owner_id = ? AND type IN ('schedule', 'lidEvent')",
    [ownerId],
  );
  return row?.instant ?? null;
};
