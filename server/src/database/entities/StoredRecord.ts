import type {Instant, RecordType, WireChange} from '@lidwell/core';
import {EntitySchema} from 'typeorm';

import {accountIdColumn, nullableInstantColumn} from '../columns';

/** The key includes the owner, so no id can collide with or refer to another owner's record. */
export type StoredRecord = {
  ownerId: string;
  type: RecordType;
  id: string;
  /** Increases in commit order among one owner's records. */
  version: number;
  indexInstant: Instant | null;
  /** In wire format, so that a pull returns it without conversion. */
  body: WireChange['record'];
};

export const StoredRecordEntity = new EntitySchema<StoredRecord>({
  name: 'StoredRecord',
  tableName: 'records',
  columns: {
    ownerId: {...accountIdColumn, primary: true},
    type: {type: 'text', primary: true},
    id: {type: 'uuid', primary: true},
    version: {type: 'bigint'},
    indexInstant: nullableInstantColumn,
    body: {type: 'jsonb'},
  },
  indices: [
    {
      name: 'records_version_idx',
      columns: ['ownerId', 'version'],
      unique: true,
    },
    {
      name: 'records_instant_idx',
      columns: ['ownerId', 'type', 'indexInstant'],
      where: 'index_instant IS NOT NULL',
    },
  ],
});
