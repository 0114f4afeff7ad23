import type {DoseSlot, Instant, SlotStatus} from '@lidwell/core';
import {EntitySchema, type EntitySchemaColumnOptions} from 'typeorm';

import {
  accountIdColumn,
  instantColumn,
  nullableInstantColumn,
} from '../columns';

export type StoredSlot = DoseSlot & {
  status: SlotStatus;
  manual: boolean;
  resolvedAt: Instant | null;
  /** When the sweep has to advance `status`. Null unless it is upcoming or due. */
  statusExpiresAt: Instant | null;
  /** When an unresolved slot is marked missed even though facts are still arriving. */
  missedDeadline: Instant;
};

type Columns<Row> = Record<keyof Row, EntitySchemaColumnOptions>;

export const doseSlotColumns: Columns<DoseSlot> = {
  ownerId: {...accountIdColumn, primary: true},
  date: {type: 'text', primary: true},
  id: {type: 'text', primary: true},
  medicationId: {type: 'uuid'},
  time: {type: 'text'},
  timezone: {type: 'text'},
  scheduledAt: instantColumn,
  windowOpensAt: instantColumn,
  onTimeUntil: instantColumn,
  windowClosesAt: instantColumn,
  strength: {type: 'text', nullable: true},
  doseAmount: {type: 'double precision'},
  doseUnit: {type: 'text'},
  compartment: {type: 'smallint', nullable: true},
  lidEventId: {type: 'uuid', nullable: true},
  openedAt: nullableInstantColumn,
  openingReceivedAt: nullableInstantColumn,
  mark: {type: 'text', nullable: true},
  markedAt: nullableInstantColumn,
  note: {type: 'text', nullable: true},
};

const storedSlotColumns: Columns<StoredSlot> = {
  ...doseSlotColumns,
  status: {type: 'text'},
  manual: {type: 'boolean'},
  resolvedAt: nullableInstantColumn,
  statusExpiresAt: nullableInstantColumn,
  missedDeadline: instantColumn,
};

export const StoredSlotEntity = new EntitySchema<StoredSlot>({
  name: 'StoredSlot',
  tableName: 'dose_slots',
  columns: storedSlotColumns,
  indices: [
    {
      name: 'dose_slots_expiry_idx',
      columns: ['statusExpiresAt'],
      where: 'status_expires_at IS NOT NULL',
    },
    {
      name: 'dose_slots_owner_expiry_idx',
      columns: ['ownerId', 'statusExpiresAt'],
      where: 'status_expires_at IS NOT NULL',
    },
  ],
});
