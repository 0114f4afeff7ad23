import type {Change, RecordType} from '@lidwell/core';

import {replaceRows, type SqlExecutor} from './sql';

export type OutboxEntry = {
  sequence: number;
  change: Change;
  rejectionMessage: string | null;
};

type OutboxRow = Omit<OutboxEntry, 'change'> & {type: RecordType; body: string};

const selectEntries = async (
  sql: SqlExecutor,
  condition: string,
  limit: number,
): Promise<OutboxEntry[]> => {
  const rows = await sql.execute<OutboxRow>(
    `SELECT sequence, type, body, rejection_message AS rejectionMessage
     FROM outbox CROSS JOIN records USING (owner_id, type, id)
     WHERE ${condition} ORDER BY sequence LIMIT ?`,
    [limit],
  );
  return rows.map(({type, body, ...entry}) => ({
    ...entry,
    change: {type, record: JSON.parse(body) as unknown} as Change,
  }));
};

/**
 * A record that is already queued moves to the end under a new sequence, so an
 * acknowledgement of its earlier version cannot remove it.
 */
export const enqueueChanges = (
  sql: SqlExecutor,
  changes: readonly Change[],
): Promise<void> =>
  replaceRows(
    sql,
    'outbox',
    ['owner_id', 'type', 'id'],
    changes.map(({type, record}) => [record.ownerId, type, record.id]),
  );

export const listPendingEntries = (
  sql: SqlExecutor,
  limit: number,
): Promise<OutboxEntry[]> =>
  selectEntries(sql, 'rejection_message IS NULL', limit);

const NO_LIMIT = -1;

export const listRejectedEntries = (sql: SqlExecutor): Promise<OutboxEntry[]> =>
  selectEntries(sql, 'rejection_message IS NOT NULL', NO_LIMIT);

export const countOutboxEntries = async (sql: SqlExecutor): Promise<number> => {
  const [row] = await sql.execute<{entryCount: number}>(
    'SELECT count(*) AS entryCount FROM outbox',
  );
  return row?.entryCount ?? 0;
};

export const deleteEntries = async (
  sql: SqlExecutor,
  sequences: readonly number[],
): Promise<void> => {
  await sql.execute(
    'DELETE FROM outbox WHERE sequence IN (SELECT value FROM json_each(?))',
    [JSON.stringify(sequences)],
  );
};

export const markEntryRejected = async (
  sql: SqlExecutor,
  sequence: number,
  message: string,
): Promise<void> => {
  await sql.execute(
    'UPDATE outbox SET rejection_message = ? WHERE sequence = ?',
    [message, sequence],
  );
};

export const requeueRejectedEntries = async (
  sql: SqlExecutor,
): Promise<void> => {
  await sql.execute('UPDATE outbox SET rejection_message = NULL');
};
