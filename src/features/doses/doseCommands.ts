import {
  canMarkSlot,
  canUndoSlot,
  getUtcMidnight,
  type Change,
  type DoseAction,
  type DoseSlot,
  type Mark,
} from '@lidwell/core';

import {CommandRefusedError} from '../storage/CommandRefusedError';
import {listFactsBetween} from '../storage/recordRepository';
import {findSlot} from '../storage/slotRepository';
import type {StoreTransaction} from '../storage/StoreTransaction';

const getSlot = async (
  {sql, ownerId}: StoreTransaction,
  slotId: string,
): Promise<DoseSlot> => {
  const slot = await findSlot(sql, ownerId, slotId);
  if (!slot) {
    throw new CommandRefusedError('slotNotFound');
  }
  return slot;
};

const createDoseAction = async (
  transaction: StoreTransaction,
  slot: DoseSlot,
  fields: Pick<DoseAction, 'kind' | 'note' | 'lidEventId'>,
): Promise<Change> => {
  const recentActions = await listFactsBetween(
    transaction.sql,
    transaction.ownerId,
    'doseAction',
    getUtcMidnight(slot.date),
  );
  // It must replay after the slot's earlier actions, even those from a clock that runs ahead.
  const at = Math.max(
    await transaction.createTimestamp(),
    ...recentActions
      .filter(action => action.slotId === slot.id)
      .map(action => action.at + 1),
  );
  return {
    type: 'doseAction',
    record: {
      ...transaction.createRecordFields(at),
      ...fields,
      at,
      slotId: slot.id,
    },
  };
};

/** Rule 13. */
export const markSlots = async (
  transaction: StoreTransaction,
  {slotIds, mark}: {slotIds: readonly string[]; mark: Mark},
): Promise<void> => {
  const changes: Change[] = [];
  for (const slotId of slotIds) {
    const slot = await getSlot(transaction, slotId);
    if (!canMarkSlot(slot)) {
      throw new CommandRefusedError('slotAlreadyResolved');
    }
    changes.push(
      await createDoseAction(transaction, slot, {...mark, lidEventId: null}),
    );
  }
  await transaction.saveChanges(changes);
};

/** Skips as part of a plan change. A slot that was resolved or removed since the preview is left alone. */
export const skipUnresolvedSlots = async (
  transaction: StoreTransaction,
  slotIds: readonly string[],
): Promise<void> => {
  const changes: Change[] = [];
  for (const slotId of slotIds) {
    const slot = await findSlot(transaction.sql, transaction.ownerId, slotId);
    if (slot && canMarkSlot(slot)) {
      changes.push(
        await createDoseAction(transaction, slot, {
          kind: 'skipped',
          note: null,
          lidEventId: null,
        }),
      );
    }
  }
  await transaction.saveChanges(changes);
};

/** Rule 14: clears the slot's mark or, if it has none, unmatches its opening. */
export const undoSlots = async (
  transaction: StoreTransaction,
  slotIds: readonly string[],
): Promise<void> => {
  const changes: Change[] = [];
  for (const slotId of slotIds) {
    const slot = await getSlot(transaction, slotId);
    if (!canUndoSlot(slot, transaction.now)) {
      throw new CommandRefusedError('undoUnavailable');
    }
    if (slot.mark === null) {
      changes.push(
        await createDoseAction(transaction, slot, {
          kind: 'unmatch',
          note: null,
          lidEventId: slot.lidEventId,
        }),
      );
    } else {
      changes.push(
        await createDoseAction(transaction, slot, {
          kind: 'unmark',
          note: null,
          lidEventId: null,
        }),
      );
    }
  }
  await transaction.saveChanges(changes);
};
