import {
  ALL_WEEKDAYS,
  type LocalDate,
  type MedicationDraft,
  type MedicationFormValues,
  type WallTime,
} from '@lidwell/core';
import type {Control} from 'react-hook-form';

import {TAG_COLORS} from '../../shared/ui/theme';
import {toMedicationDraft} from './medicationCommands';
import type {ScheduledMedication} from './medicationQueries';

export type MedicationFormControl = Control<
  MedicationFormValues,
  unknown,
  MedicationDraft
>;

const DEFAULT_TIME = '08:00';
const SUGGESTED_TIMES = [
  DEFAULT_TIME,
  '20:00',
  '14:00',
  '12:00',
  '18:00',
  '22:00',
  '10:00',
  '16:00',
];

export const suggestNextTime = (times: readonly WallTime[]): WallTime =>
  SUGGESTED_TIMES.find(time => !times.includes(time)) ?? DEFAULT_TIME;

/** With these values, a name is enough to save a daily medication. */
export const createDefaultFormValues = (
  today: LocalDate,
  medications: readonly ScheduledMedication[],
): MedicationFormValues => ({
  name: '',
  strength: '',
  doseAmount: '1',
  doseUnit: 'tablet',
  colour:
    Object.values(TAG_COLORS).find(
      colour => !medications.some(medication => medication.colour === colour),
    ) ?? TAG_COLORS.blue,
  compartment: '',
  times: [DEFAULT_TIME],
  weekdays: [...ALL_WEEKDAYS],
  startDate: today,
  endDate: null,
});

/** Pads "1.125" to "1.1250", because the form refuses exactly three decimals as ambiguous. */
const formatAmountText = (amount: number): string =>
  String(amount).replace(/^[1-9]\d{0,2}\.\d{3}$/, '$&0');

export const toFormValues = (
  medication: ScheduledMedication,
): MedicationFormValues => ({
  ...toMedicationDraft(medication),
  strength: medication.strength ?? '',
  doseAmount: formatAmountText(medication.doseAmount),
  compartment: String(medication.compartment ?? ''),
});
