import {randomUUID} from 'node:crypto';

import type {
  Device,
  DoseAction,
  LidEvent,
  Medication,
  Schedule,
  TimingChange,
} from '../src';

export const OWNER_ID = '00000000-0000-4000-8000-000000000001';
export const MEDICATION_ID = '00000000-0000-4000-8000-0000000000a1';
export const DEVICE_ID = '00000000-0000-4000-8000-0000000000d1';

/** Returns the instant of `time` (`HH:mm` or `HH:mm:ss`) on a day of January 2027 in New York. The 11th is a Monday. */
export const getInstant = (time: string, dayOfMonth = 11) =>
  Date.parse(`2027-01-${String(dayOfMonth).padStart(2, '0')}T${time}-05:00`);

const CREATED_AT = getInstant('05:00');

const buildCommonFields = () => ({
  id: randomUUID(),
  ownerId: OWNER_ID,
  updatedAt: CREATED_AT,
});

const DOSAGE = {
  strength: '500 mg',
  doseAmount: 1,
  doseUnit: 'tablet',
  compartment: null,
} as const;

export const buildTimingChange = (
  overrides: Partial<TimingChange> = {},
): TimingChange => ({
  ...buildCommonFields(),
  effectiveFrom: getInstant('04:00', 1),
  timezone: 'America/New_York',
  earlyWindowMin: null,
  onTimeWindowMin: null,
  lateWindowMin: null,
  ...overrides,
});

export const buildMedication = (
  overrides: Partial<Medication> = {},
): Medication => ({
  ...buildCommonFields(),
  ...DOSAGE,
  id: MEDICATION_ID,
  name: 'Metformin',
  colour: '#0F5FAD',
  active: true,
  createdAt: CREATED_AT,
  deletedAt: null,
  ...overrides,
});

export const buildSchedule = (overrides: Partial<Schedule> = {}): Schedule => ({
  ...buildCommonFields(),
  ...DOSAGE,
  medicationId: MEDICATION_ID,
  effectiveFrom: CREATED_AT,
  active: true,
  times: ['08:00', '20:00'],
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  startDate: '2027-01-01',
  endDate: null,
  ...overrides,
});

export const buildDevice = (overrides: Partial<Device> = {}): Device => ({
  ...buildCommonFields(),
  id: DEVICE_ID,
  serial: 'LW-0001',
  bleId: null,
  nickname: 'Kitchen pillbox',
  firmware: '1.0.0',
  batteryPct: 80,
  lastSeenAt: null,
  logId: 1,
  lastSeq: 0,
  status: 'offline',
  ...overrides,
});

export const buildLidEvent = (
  openedAt: number,
  overrides: Partial<LidEvent> = {},
): LidEvent => ({
  ...buildCommonFields(),
  deviceId: DEVICE_ID,
  logId: 1,
  seq: 1,
  openedAt,
  boxTime: openedAt,
  receivedAt: openedAt,
  timeUnknown: false,
  compartment: null,
  ...overrides,
});

export const buildDoseAction = (
  overrides: Partial<DoseAction> = {},
): DoseAction => ({
  ...buildCommonFields(),
  at: getInstant('08:00'),
  slotId: `${MEDICATION_ID}/2027-01-11/08:00`,
  kind: 'skipped',
  note: null,
  lidEventId: null,
  ...overrides,
});
