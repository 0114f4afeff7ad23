import type {Instant} from '@lidwell/core';
import {EntitySchema} from 'typeorm';

import {accountIdColumn, instantColumn} from '../columns';

export type Session = {
  tokenHash: string;
  accountId: string;
  lastUsedAt: Instant;
};

export const SessionEntity = new EntitySchema<Session>({
  name: 'Session',
  tableName: 'sessions',
  columns: {
    tokenHash: {type: 'text', primary: true},
    accountId: accountIdColumn,
    lastUsedAt: instantColumn,
  },
  indices: [{name: 'sessions_account_idx', columns: ['accountId']}],
});
