import {medicationFormSchema} from '@lidwell/core';
import {useWatch} from 'react-hook-form';

import {usePreviewQuery} from '../patient/usePreviewQuery';
import type {MedicationFormControl} from './medicationForm';
import {previewSave} from './medicationPreviews';

/** Previews the next slots that saving the form would give. The data is null while the form is invalid. */
export const useSavePreviewQuery = (
  control: MedicationFormControl,
  medicationId: string,
  skipDroppedSlots: boolean,
) => {
  const draft = medicationFormSchema.safeParse(useWatch({control})).data;
  // Only these fields move a dose, so typing in the others costs no replay.
  const recurrence = draft && [
    draft.times,
    draft.weekdays,
    draft.startDate,
    draft.endDate,
  ];
  return usePreviewQuery(
    ['save', medicationId, recurrence, skipDroppedSlots],
    store =>
      draft
        ? previewSave(store, {medicationId, draft, skipDroppedSlots})
        : Promise.resolve(null),
  );
};
