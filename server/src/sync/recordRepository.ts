import {
  changeSchema,
  encodeChange,
  getIndexInstant,
  type Change,
  type Instant,
  type RecordOfType,
  type RecordType,
  type WireChange,
} from '@lidwell/core';
import type {EntityManager} from 'typeorm';

import {AccountEntity, type Account} from '../database/entities/Account';
import type {StoredRecord} from '../database/entities/StoredRecord';
import {serializeRows} from '../database/serializeRows';

const decodeChanges = (rows: readonly WireChange[]): Change[] =>
  rows.map(row => changeSchema.parse(row));

const selectChanges = async (
  manager: EntityManager,
  condition: string,
  parameters: unknown[],
): Promise<Change[]> => {
  const rows = await manager.query<WireChange[]>(
    `SELECT type, body AS record FROM records WHERE ${condition}`,
    parameters,
  );
  return decodeChanges(rows);
};

export const listRecords = async <Type extends RecordType>(
  manager: EntityManager,
  ownerIds: readonly string[],
  type: Type,
): Promise<RecordOfType<Type>[]> => {
  const changes = await selectChanges(
    manager,
    'owner_id = ANY($1) AND type = $2',
    [ownerIds, type],
  );
  return changes.map(({record}) => record as RecordOfType<Type>);
};

export const listFactsSince = async <Type extends 'lidEvent' | 'doseAction'>(
  manager: EntityManager,
  ownerId: string,
  type: Type,
  since: Instant,
): Promise<RecordOfType<Type>[]> => {
  const changes = await selectChanges(
    manager,
    'owner_id = $1 AND type = $2 AND index_instant >= $3',
    [ownerId, type, since],
  );
  return changes.map(({record}) => record as RecordOfType<Type>);
};

/** Lists the stored records that have the type and id of one of `changes`. */
export const listStoredChanges = async (
  manager: EntityManager,
  ownerId: string,
  changes: readonly Change[],
): Promise<Change[]> =>
  decodeChanges(
    // LIMIT forces one key lookup per change. As a plain join, it can be planned as a scan of the owner's history.
    await manager.query(
      `SELECT stored.* FROM unnest($2::text[], $3::uuid[]) AS pushed (type, id), LATERAL (
         SELECT type, body AS record FROM records
         WHERE owner_id = $1 AND type = pushed.type AND id = pushed.id LIMIT 1
       ) stored`,
      [
        ownerId,
        changes.map(({type}) => type),
        changes.map(({record}) => record.id),
      ],
    ),
  );

export const listChangesAfterVersion = (
  manager: EntityManager,
  ownerId: string,
  version: number,
  limit: number,
): Promise<(WireChange & {version: number})[]> =>
  manager.query(
    `SELECT type, body AS record, version FROM records
     WHERE owner_id = $1 AND version > $2 ORDER BY version LIMIT $3`,
    [ownerId, version, limit],
  );

/**
 * Stores `changes`, which must be distinct records, under the account's next versions.
 * The caller holds the account's row lock, which puts the versions in commit order.
 */
export const saveRecords = async (
  manager: EntityManager,
  account: Account,
  changes: readonly Change[],
): Promise<void> => {
  const rows = changes.map((change, index): StoredRecord => ({
    ownerId: account.id,
    type: change.type,
    id: change.record.id,
    version: account.recordVersion + index + 1,
    indexInstant: getIndexInstant(change),
    body: encodeChange(change).record,
  }));
  await manager.query(
    `INSERT INTO records SELECT * FROM json_populate_recordset(NULL::records, $1)
     ON CONFLICT (owner_id, type, id) DO UPDATE
     SET version = excluded.version, index_instant = excluded.index_instant, body = excluded.body`,
    [serializeRows(rows)],
  );
  await manager.update(
    AccountEntity,
    {id: account.id},
    {recordVersion: account.recordVersion + rows.length},
  );
};
