import {z} from 'zod';

import {
  allowNull,
  commonRecordFields,
  dateField,
  dateOrderCheck,
  dosageFields,
  earlyWindowField,
  idField,
  instantField,
  lateWindowCheck,
  lateWindowField,
  noteField,
  onTimeWindowField,
  timesField,
  timezoneField,
  uint32Field,
  wallTimeField,
  weekdaysField,
} from './fields';
import {createIssue} from './issues';

/** Bounds the number of slots that one schedule can generate. */
export const MIN_SCHEDULE_INSTANT = Date.UTC(2015, 0);

export const timingChangeSchema = z
  .object({
    ...commonRecordFields,
    effectiveFrom: instantField,
    timezone: allowNull(timezoneField),
    earlyWindowMin: allowNull(earlyWindowField),
    onTimeWindowMin: allowNull(onTimeWindowField),
    lateWindowMin: allowNull(lateWindowField),
  })
  .check(lateWindowCheck)
  .refine(change => {
    const windows = [
      change.earlyWindowMin,
      change.onTimeWindowMin,
      change.lateWindowMin,
    ];
    const windowCount = windows.filter(minutes => minutes !== null).length;
    return (
      windowCount === windows.length ||
      (windowCount === 0 && change.timezone !== null)
    );
  }, createIssue('incompleteTiming'));

export const scheduleSchema = z
  .object({
    ...commonRecordFields,
    ...dosageFields,
    medicationId: idField,
    effectiveFrom: instantField,
    active: z.boolean(),
    times: timesField,
    weekdays: weekdaysField,
    startDate: dateField,
    endDate: allowNull(dateField),
  })
  .check(dateOrderCheck)
  .refine(
    schedule => schedule.effectiveFrom >= MIN_SCHEDULE_INSTANT,
    createIssue('instantTooEarly', 'effectiveFrom'),
  );

export const lidEventSchema = z.object({
  ...commonRecordFields,
  deviceId: idField,
  logId: uint32Field,
  seq: uint32Field,
  openedAt: instantField,
  boxTime: instantField,
  receivedAt: instantField,
  timeUnknown: z.boolean(),
  // The protocol's full u8 range: an opening is kept even if no medication can name its compartment.
  compartment: allowNull(z.int().min(1).max(255)),
});

const slotIdPartsSchema = z.tuple([idField, dateField, wallTimeField]);

const slotIdField = z
  .string()
  .toLowerCase()
  .refine(
    slotId => slotIdPartsSchema.safeParse(slotId.split('/', 4)).success,
    createIssue('invalidSlotId'),
  );

export const doseActionSchema = z
  .object({
    ...commonRecordFields,
    at: instantField,
    slotId: slotIdField,
    kind: z.enum(['taken', 'skipped', 'unmark', 'unmatch']),
    note: allowNull(noteField),
    lidEventId: allowNull(idField),
  })
  .refine(
    action => action.kind !== 'taken' || Boolean(action.note),
    createIssue('missingReason', 'note'),
  )
  .refine(
    action => action.kind !== 'unmatch' || action.lidEventId !== null,
    createIssue('missingOpening', 'lidEventId'),
  );

export type TimingChange = z.output<typeof timingChangeSchema>;
export type Schedule = z.output<typeof scheduleSchema>;
/** The part of a schedule that decides which slots it names. */
export type Recurrence = Pick<
  Schedule,
  'active' | 'times' | 'weekdays' | 'startDate' | 'endDate'
>;
export type LidEvent = z.output<typeof lidEventSchema>;
export type DoseAction = z.output<typeof doseActionSchema>;
