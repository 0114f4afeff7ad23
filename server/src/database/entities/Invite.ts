import type {Invite} from '@lidwell/core';
import {EntitySchema} from 'typeorm';

import {accountIdColumn, instantColumn} from '../columns';

type StoredInvite = Invite & {patientId: string; usedBy: string | null};

export const InviteEntity = new EntitySchema<StoredInvite>({
  name: 'Invite',
  tableName: 'invites',
  columns: {
    code: {type: 'text', primary: true},
    patientId: accountIdColumn,
    expiresAt: instantColumn,
    usedBy: {...accountIdColumn, nullable: true},
  },
});
