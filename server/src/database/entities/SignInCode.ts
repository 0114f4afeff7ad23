import type {Instant} from '@lidwell/core';
import {EntitySchema} from 'typeorm';

import {instantColumn} from '../columns';

type SignInCode = {
  id: string;
  email: string;
  codeHash: string;
  expiresAt: Instant;
  failedAttemptCount: number;
};

export const SignInCodeEntity = new EntitySchema<SignInCode>({
  name: 'SignInCode',
  tableName: 'sign_in_codes',
  columns: {
    id: {type: 'uuid', primary: true},
    email: {type: 'text'},
    codeHash: {type: 'text'},
    expiresAt: instantColumn,
    failedAttemptCount: {type: 'integer'},
  },
  indices: [{name: 'sign_in_codes_email_idx', columns: ['email']}],
});
