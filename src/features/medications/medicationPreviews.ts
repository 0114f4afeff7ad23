import type {DoseSlot} from '@lidwell/core';

import type {AccountStore} from '../storage/AccountStore';
import {listPendingSlots} from '../storage/slotRepository';
import type {StoreTransaction} from '../storage/StoreTransaction';
import {
  listDroppedDueSlots,
  restoreMedication,
  saveMedication,
  type MedicationEdit,
} from './medicationCommands';

const PREVIEW_SLOT_COUNT = 3;

export type SavePreview = {droppedDueSlots: DoseSlot[]; nextSlots: DoseSlot[]};

const listNextSlots = async (
  {sql, ownerId, now}: StoreTransaction,
  medicationId: string,
): Promise<DoseSlot[]> =>
  (await listPendingSlots(sql, ownerId, now))
    .filter(slot => slot.medicationId === medicationId)
    .slice(0, PREVIEW_SLOT_COUNT);

/** `nextSlots` assumes that the dropped due slots are skipped, which is the editor's default. */
export const previewSave = (
  store: AccountStore,
  edit: MedicationEdit,
): Promise<SavePreview> =>
  store.dryRun(async transaction => {
    const droppedDueSlots = await listDroppedDueSlots(transaction, edit);
    await saveMedication(transaction, {...edit, skipDroppedSlots: true});
    return {
      droppedDueSlots,
      nextSlots: await listNextSlots(transaction, edit.medicationId),
    };
  });

export const previewRestore = (
  store: AccountStore,
  medicationId: string,
): Promise<DoseSlot[]> =>
  store.dryRun(async transaction => {
    await restoreMedication(transaction, medicationId);
    return listNextSlots(transaction, medicationId);
  });
