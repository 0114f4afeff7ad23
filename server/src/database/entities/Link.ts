import type {Instant} from '@lidwell/core';
import {EntitySchema} from 'typeorm';

import {
  accountIdColumn,
  instantColumn,
  nullableInstantColumn,
} from '../columns';

export type Link = {
  id: string;
  /** Identifies the link in pull cursors, where a UUID per patient would make the URL too long. */
  serialNumber: number;
  patientId: string;
  caregiverId: string;
  createdAt: Instant;
  revokedAt: Instant | null;
};

export const LinkEntity = new EntitySchema<Link>({
  name: 'Link',
  tableName: 'caregiver_links',
  columns: {
    id: {type: 'uuid', primary: true},
    serialNumber: {type: 'integer', generated: 'increment'},
    patientId: accountIdColumn,
    caregiverId: accountIdColumn,
    createdAt: instantColumn,
    revokedAt: nullableInstantColumn,
  },
  indices: [
    {
      name: 'caregiver_links_active_pair_idx',
      columns: ['patientId', 'caregiverId'],
      unique: true,
      where: 'revoked_at IS NULL',
    },
    {name: 'caregiver_links_patient_idx', columns: ['patientId']},
    {name: 'caregiver_links_caregiver_idx', columns: ['caregiverId']},
  ],
});
