import type {Instant} from '@lidwell/core';
import {EntitySchema} from 'typeorm';

import {accountIdColumn, instantColumn} from '../columns';

export type AlertMessage = {title: string; body: string};

/** What one caregiver is told about one dose time of one patient. */
export type Alert = {
  id: string;
  patientId: string;
  caregiverId: string;
  scheduledAt: Instant;
  timezone: string;
  missedSlotIds: string[];
  message: AlertMessage;
  correction: AlertMessage | null;
};

export const AlertEntity = new EntitySchema<Alert>({
  name: 'Alert',
  tableName: 'alerts',
  columns: {
    id: {type: 'uuid', primary: true},
    patientId: accountIdColumn,
    caregiverId: accountIdColumn,
    scheduledAt: instantColumn,
    timezone: {type: 'text'},
    missedSlotIds: {type: 'text', array: true},
    message: {type: 'jsonb'},
    correction: {type: 'jsonb', nullable: true},
  },
  indices: [
    {
      name: 'alerts_dose_idx',
      columns: ['patientId', 'scheduledAt', 'caregiverId'],
      unique: true,
    },
    {name: 'alerts_caregiver_idx', columns: ['caregiverId']},
  ],
});
