import {
  medicationFormSchema,
  type DoseSlot,
  type MedicationDraft,
} from '@lidwell/core';
import {useState} from 'react';
import {v4 as uuidV4} from 'uuid';

import {useCommand} from '../forms/useCommand';
import {useSchemaForm} from '../forms/useSchemaForm';
import {usePatient} from '../patient/patientContext';
import {useSession} from '../session/sessionContext';
import {useStoreCommand} from '../storage/storeHooks';
import {listDroppedDueSlots, saveMedication} from './medicationCommands';
import {createDefaultFormValues, toFormValues} from './medicationForm';

/** A save that waits for the user's decision about the due doses that it drops. */
type PendingSave = {draft: MedicationDraft; droppedDueSlots: DoseSlot[]};

export const useMedicationEditor = (existingId: string | undefined) => {
  const {store} = useSession();
  const {medications, today} = usePatient();
  const [medicationId] = useState(() => existingId ?? uuidV4());
  // Captured once: a delete removes the medication from the list before the editor closes.
  const [medication] = useState(() =>
    medications.find(({id}) => id === existingId),
  );
  const [pendingSave, setPendingSave] = useState<PendingSave | null>(null);
  const form = useSchemaForm(
    medicationFormSchema,
    medication
      ? toFormValues(medication)
      : createDefaultFormValues(today, medications),
  );

  const save = useStoreCommand(saveMedication);
  const startSave = useCommand(
    (draft: MedicationDraft) =>
      store.dryRun(transaction =>
        listDroppedDueSlots(transaction, {medicationId, draft}),
      ),
    {
      isRepeatable: true,
      onSuccess: (droppedDueSlots, draft) => {
        if (droppedDueSlots.length > 0) {
          setPendingSave({draft, droppedDueSlots});
        } else {
          save.run({medicationId, draft, skipDroppedSlots: false});
        }
      },
    },
  );

  const finishPendingSave = (skipDroppedSlots: boolean) => {
    setPendingSave(null);
    if (pendingSave) {
      save.run({medicationId, draft: pendingSave.draft, skipDroppedSlots});
    }
  };

  return {
    form,
    medication,
    medicationId,
    submitForm: () => void form.handleSubmit(draft => startSave.run(draft))(),
    droppedDueSlots: pendingSave?.droppedDueSlots,
    finishPendingSave,
    cancelPendingSave: () => setPendingSave(null),
    isSaving: startSave.isPending || save.isPending,
    isSaved: save.isSuccess,
    saveError: startSave.error ?? save.error,
  };
};
