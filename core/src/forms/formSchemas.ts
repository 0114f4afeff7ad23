import {z} from 'zod';

import {
  colourField,
  compartmentField,
  dateField,
  dateOrderCheck,
  doseAmountField,
  doseUnitField,
  earlyWindowCheck,
  earlyWindowField,
  lateWindowCheck,
  lateWindowField,
  leadMinutesField,
  nameField,
  noteField,
  onTimeWindowField,
  repeatMinutesField,
  shortTextField,
  timesField,
  weekdaysField,
} from '../records/fields';
import {createIssue} from '../records/issues';
import {allowBlank, decimalText, integerText, normalizeCode} from './textInput';

export const CODE_LENGTH = 6;

const codeText = z.string().max(64).overwrite(normalizeCode);

export const signInCodeField = codeText.refine(
  code => /^\d{6}$/.test(code),
  createIssue('invalidSignInCode'),
);
export const inviteCodeField = codeText.refine(
  code => /^[A-Z\d]{6}$/.test(code),
  createIssue('invalidInviteCode'),
);

/** Rule 13: a manual mark requires a reason, and a skip takes an optional note. */
export const markFormSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('taken'), note: noteField.min(1)}),
  z.object({kind: z.literal('skipped'), note: allowBlank(noteField)}),
]);

export type Mark = z.output<typeof markFormSchema>;

export const medicationFormSchema = z
  .object({
    name: nameField,
    strength: allowBlank(shortTextField),
    doseAmount: decimalText.pipe(doseAmountField),
    doseUnit: doseUnitField,
    colour: colourField,
    compartment: allowBlank(integerText.pipe(compartmentField)),
    times: timesField,
    weekdays: weekdaysField,
    startDate: dateField,
    endDate: dateField.nullable(),
  })
  .check(dateOrderCheck);

export type MedicationFormValues = z.input<typeof medicationFormSchema>;
export type MedicationDraft = z.output<typeof medicationFormSchema>;

export const settingsFormSchema = z
  .object({
    leadMinutes: integerText.pipe(leadMinutesField),
    repeatMinutes: repeatMinutesField,
    earlyWindowMin: integerText.pipe(earlyWindowField),
    onTimeWindowMin: integerText.pipe(onTimeWindowField),
    lateWindowMin: integerText.pipe(lateWindowField),
  })
  .check(earlyWindowCheck, lateWindowCheck);

export type SettingsFormValues = z.input<typeof settingsFormSchema>;
export type SettingsDraft = z.output<typeof settingsFormSchema>;
