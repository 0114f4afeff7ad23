import {z} from 'zod';

import {
  allowNull,
  colourField,
  commonRecordFields,
  createTextField,
  dosageFields,
  earlyWindowCheck,
  earlyWindowField,
  instantField,
  lateWindowCheck,
  lateWindowField,
  leadMinutesField,
  nameField,
  onTimeWindowField,
  repeatMinutesField,
  shortTextField,
  timezoneField,
  uint32Field,
} from './fields';
import {createIssue} from './issues';

const ownerIdCheck = z.refine<{id: string; ownerId: string}>(
  ({id, ownerId}) => id === ownerId,
  createIssue('idNotOwner', 'id'),
);

export const profileSchema = z
  .object({
    ...commonRecordFields,
    email: createTextField(254),
    displayName: shortTextField,
    timezone: timezoneField,
    createdAt: instantField,
    pushEnabled: z.boolean(),
  })
  .check(ownerIdCheck);

export const settingsSchema = z
  .object({
    ...commonRecordFields,
    leadMinutes: leadMinutesField,
    repeatMinutes: repeatMinutesField,
    earlyWindowMin: earlyWindowField,
    onTimeWindowMin: onTimeWindowField,
    lateWindowMin: lateWindowField,
  })
  .check(ownerIdCheck, earlyWindowCheck, lateWindowCheck);

export const deviceSchema = z.object({
  ...commonRecordFields,
  serial: createTextField(128).min(1),
  bleId: allowNull(createTextField(128)),
  nickname: shortTextField,
  firmware: createTextField(128),
  batteryPct: z.int().min(0).max(100),
  lastSeenAt: allowNull(instantField),
  logId: uint32Field,
  lastSeq: uint32Field,
  status: z.enum(['connected', 'syncing', 'offline', 'unpaired']),
});

export const medicationSchema = z.object({
  ...commonRecordFields,
  ...dosageFields,
  name: nameField,
  colour: colourField,
  active: z.boolean(),
  createdAt: instantField,
  deletedAt: allowNull(instantField),
});

export type Profile = z.output<typeof profileSchema>;
export type Settings = z.output<typeof settingsSchema>;
export type Device = z.output<typeof deviceSchema>;
export type Medication = z.output<typeof medicationSchema>;

export type Dosage = Pick<Medication, keyof typeof dosageFields>;
export type DoseWindows = Pick<
  Settings,
  'earlyWindowMin' | 'onTimeWindowMin' | 'lateWindowMin'
>;
export type ReminderSettings = Pick<Settings, 'leadMinutes' | 'repeatMinutes'>;

export const DEFAULT_WINDOWS: DoseWindows = {
  earlyWindowMin: 60,
  onTimeWindowMin: 60,
  lateWindowMin: 180,
};
export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  leadMinutes: 0,
  repeatMinutes: 15,
};

export const pickDosage = ({
  strength,
  doseAmount,
  doseUnit,
  compartment,
}: Dosage): Dosage => ({
  strength,
  doseAmount,
  doseUnit,
  compartment,
});
