import {z} from 'zod';

import {isKnownTimezone} from '../time/timezone';
import {createIssue} from './issues';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;
export const MAX_TIMES_PER_DAY = 8;
const MAX_COMPARTMENT = 28;
export const MAX_LEAD_MINUTES = 30;
export const DOSE_UNITS = ['pill', 'tablet', 'capsule', 'ml', 'drop'] as const;
export const REPEAT_MINUTES_OPTIONS = [0, 10, 15, 30] as const;
export const ALL_WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 7];

export type DoseUnit = (typeof DOSE_UNITS)[number];

/** Accepts null or an absent key, and decodes both to null. */
export const allowNull = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullable().default(null);

// PostgreSQL cannot store NUL or an unpaired surrogate.
const isStorableText = (text: string) =>
  !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);

export const createTextField = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine(isStorableText, createIssue('invalidCharacter'));

const hasNoDuplicates = (values: unknown[]) =>
  new Set(values).size === values.length;

/** ISO 8601 on the wire, epoch milliseconds in memory. */
export const instantField = z.codec(
  z.iso.datetime({offset: true}),
  z.int().min(0).max(Date.UTC(9999, 0)),
  {
    decode: isoString => Date.parse(isoString),
    encode: instant => new Date(instant).toISOString(),
  },
);

export const idField = z.guid().toLowerCase();
export const uint32Field = z.int().min(0).max(0xffffffff);
export const dateField = z.iso.date();
export const wallTimeField = z.iso.time({precision: -1});
export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());
export const timezoneField = z
  .string()
  .max(64)
  .refine(isKnownTimezone, createIssue('unknownTimezone'));
export const shortTextField = createTextField(MAX_NAME_LENGTH);
export const nameField = shortTextField.min(1);
export const noteField = createTextField(MAX_NOTE_LENGTH);
export const doseAmountField = z.number().positive().max(100_000);
export const doseUnitField = z.enum(DOSE_UNITS);
export const colourField = z.string().regex(/^#[0-9a-f]{6}$/i);
export const compartmentField = z.int().min(1).max(MAX_COMPARTMENT);

export const timesField = z
  .array(wallTimeField)
  .min(1)
  .max(MAX_TIMES_PER_DAY)
  .refine(hasNoDuplicates, createIssue('duplicateValue'));

export const weekdaysField = z
  .array(z.int().min(1).max(7))
  .min(1)
  .refine(hasNoDuplicates, createIssue('duplicateValue'));

export const dateOrderCheck = z.refine<{
  startDate: string;
  endDate: string | null;
}>(
  ({startDate, endDate}) => endDate === null || endDate >= startDate,
  createIssue('endBeforeStart', 'endDate'),
);

// Rule 18: the limits of the reminder settings and the windows.
export const leadMinutesField = z.int().min(0).max(MAX_LEAD_MINUTES);
export const repeatMinutesField = z.literal(REPEAT_MINUTES_OPTIONS);
export const earlyWindowField = z.int().min(0).max(240);
export const onTimeWindowField = z.int().min(5).max(240);
export const lateWindowField = z.int().max(720);

export const lateWindowCheck = z.refine<{
  onTimeWindowMin: number | null;
  lateWindowMin: number | null;
}>(
  ({onTimeWindowMin, lateWindowMin}) =>
    onTimeWindowMin === null ||
    lateWindowMin === null ||
    lateWindowMin > onTimeWindowMin,
  createIssue('lateNotAboveOnTime', 'lateWindowMin'),
);

export const earlyWindowCheck = z.refine<{
  earlyWindowMin: number;
  leadMinutes: number;
}>(
  ({earlyWindowMin, leadMinutes}) => earlyWindowMin >= leadMinutes,
  createIssue('earlyBelowLead', 'earlyWindowMin'),
);

export const commonRecordFields = {
  id: idField,
  ownerId: idField,
  updatedAt: instantField,
};

export const dosageFields = {
  strength: allowNull(shortTextField),
  doseAmount: doseAmountField,
  doseUnit: doseUnitField,
  compartment: allowNull(compartmentField),
};
