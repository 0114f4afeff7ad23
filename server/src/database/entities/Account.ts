import type {Instant, LocalDate} from '@lidwell/core';
import {EntitySchema} from 'typeorm';

import {nullableInstantColumn} from '../columns';

/** Its row lock serializes every write to the account's records and slots. */
export type Account = {
  id: string;
  email: string;
  /** The highest `version` among the account's records. */
  recordVersion: number;
  /** When a push last brought a new fact. */
  factsReceivedAt: Instant | null;
  /** The earliest instant affected by facts that are not replayed yet. */
  staleFrom: Instant | null;
  horizonDate: LocalDate | null;
  /** The patient's next midnight, when `horizonDate` has to advance. */
  horizonExpiresAt: Instant | null;
};

export const AccountEntity = new EntitySchema<Account>({
  name: 'Account',
  tableName: 'accounts',
  columns: {
    id: {type: 'uuid', primary: true},
    email: {type: 'text', unique: true},
    recordVersion: {type: 'bigint'},
    factsReceivedAt: nullableInstantColumn,
    staleFrom: nullableInstantColumn,
    horizonDate: {type: 'text', nullable: true},
    horizonExpiresAt: nullableInstantColumn,
  },
  indices: [
    {
      name: 'accounts_stale_idx',
      columns: ['staleFrom'],
      where: 'stale_from IS NOT NULL',
    },
    {name: 'accounts_horizon_idx', columns: ['horizonExpiresAt']},
  ],
});
