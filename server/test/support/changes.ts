import type {
  Change,
  Device,
  DoseAction,
  LidEvent,
  Medication,
  Schedule,
  TimingChange,
} from '@lidwell/core';

import {
  buildDevice,
  buildDoseAction,
  buildLidEvent,
  buildMedication,
  buildSchedule,
  buildTimingChange,
} from '../../../core/test/builders';

type Owner = {id: string};

export const buildMedicationChange = (
  owner: Owner,
  overrides: Partial<Medication> = {},
): Change => ({
  type: 'medication',
  record: buildMedication({ownerId: owner.id, ...overrides}),
});

export const buildScheduleChange = (
  owner: Owner,
  overrides: Partial<Schedule> = {},
): Change => ({
  type: 'schedule',
  record: buildSchedule({ownerId: owner.id, times: ['08:00'], ...overrides}),
});

export const buildDeviceChange = (
  owner: Owner,
  overrides: Partial<Device> = {},
): Change => ({
  type: 'device',
  record: buildDevice({ownerId: owner.id, ...overrides}),
});

export const buildOpeningChange = (
  owner: Owner,
  openedAt: number,
  overrides: Partial<LidEvent> = {},
): Change => ({
  type: 'lidEvent',
  record: buildLidEvent(openedAt, {ownerId: owner.id, ...overrides}),
});

export const buildActionChange = (
  owner: Owner,
  overrides: Partial<DoseAction> = {},
): Change => ({
  type: 'doseAction',
  record: buildDoseAction({ownerId: owner.id, ...overrides}),
});

export const buildTimezoneChange = (
  owner: Owner,
  overrides: Partial<TimingChange> = {},
): Change => ({
  type: 'timingChange',
  record: buildTimingChange({ownerId: owner.id, ...overrides}),
});

/** Builds `count` openings, one an hour from the start of 2026. */
export const buildOpeningChanges = (owner: Owner, count: number) =>
  Array.from({length: count}, (_, seq) =>
    buildOpeningChange(owner, Date.UTC(2026, 0, 1, seq), {seq}),
  );

export const getRecordIds = (changes: Change[]) =>
  changes.map(({record}) => record.id);

export const filterByOwner = (changes: Change[], owner: Owner) =>
  changes.filter(({record}) => record.ownerId === owner.id);
