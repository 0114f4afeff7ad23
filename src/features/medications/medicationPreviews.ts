import type {DoseSlot} from '@lidwell/core';

import type {AccountStore} from '../storage/AccountStore';
import {CommandRefusedError} from '../storage/CommandRefusedError';
import {listPendingSlots} from '../storage/slotRepository';
import type {StoreTransaction} from '../storage/StoreTransaction';
import {
  deleteMedication,
  restoreMedication,
  saveMedication,
  type MedicationEdit,
} from './medicationCommands';

const PREVIEW_SLOT_COUNT = 3;

const listNextSlots = async (
  {sql, ownerId, now}: StoreTransaction,
  medicationId: string,
): Promise<DoseSlot[]> =>
  (await listPendingSlots(sql, ownerId, now))
    .filter(slot => slot.medicationId === medicationId)
    .slice(0, PREVIEW_SLOT_COUNT);

export const previewSave = (
  store: AccountStore,
  edit: MedicationEdit & {skipDroppedSlots: boolean},
): Promise<DoseSlot[]> =>
  store.dryRun(async transaction => {
    await saveMedication(transaction, edit);
    return listNextSlots(transaction, edit.medicationId);
  });

export const previewRestore = (
  store: AccountStore,
  medicationId: string,
): Promise<DoseSlot[]> =>
  store.dryRun(async transaction => {
    await restoreMedication(transaction, medicationId);
    return listNextSlots(transaction, medicationId);
  });

export const canDeleteMedication = async (
  store: AccountStore,
  medicationId: string,
): Promise<boolean> => {
  try {
    await store.dryRun(transaction =>
      deleteMedication(transaction, medicationId),
    );
    return true;
  } catch (error) {
    if (
      error instanceof CommandRefusedError &&
      error.reason === 'medicationHasHistory'
    ) {
      return false;
    }
    throw error;
  }
};
