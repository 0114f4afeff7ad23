import {
  getSlotStatus,
  isNamedBySchedule,
  pickDosage,
  type Change,
  type MedicationDraft,
} from '@lidwell/core';
import {isEqual} from 'es-toolkit';

import {skipUnresolvedSlots} from '../doses/doseCommands';
import {CommandRefusedError} from '../storage/CommandRefusedError';
import {findRecord, listRecords} from '../storage/recordRepository';
import {listPendingSlots} from '../storage/slotRepository';
import {
  getEditTimestamp,
  listEffectiveInstants,
  type StoreTransaction,
} from '../storage/StoreTransaction';
import {listMedications, type ScheduledMedication} from './medicationQueries';

type MedicationState = 'active' | 'archived' | 'deleted';

export type MedicationEdit = {medicationId: string; draft: MedicationDraft};

export const toMedicationDraft = ({
  name,
  colour,
  schedule,
}: ScheduledMedication): MedicationDraft => {
  const {times, weekdays, startDate, endDate} = schedule;
  return {
    ...pickDosage(schedule),
    name,
    colour,
    times: [...times].sort(),
    weekdays,
    startDate,
    endDate,
  };
};

const findMedication = async (
  {sql, ownerId}: StoreTransaction,
  medicationId: string,
) =>
  (await listMedications(sql, ownerId)).find(
    medication => medication.id === medicationId,
  );

/** Such an edit appends no Schedule, which on an out-of-date phone would revert another phone's archive or new dosage. */
const changesOnlyNameOrColour = (
  medication: ScheduledMedication,
  draft: MedicationDraft,
): boolean => {
  const {name, colour} = medication;
  const storedDraft = toMedicationDraft(medication);
  return (
    !isEqual(draft, storedDraft) &&
    isEqual({...draft, name, colour}, storedDraft)
  );
};

/** Writes the Medication record and appends its Schedule fact. */
const writeMedication = async (
  transaction: StoreTransaction,
  {medicationId, draft}: MedicationEdit,
  state: MedicationState,
  {appendsSchedule = true} = {},
): Promise<void> => {
  const {sql, ownerId} = transaction;
  const {name, colour, ...scheduleFields} = draft;
  const active = state === 'active';
  const timestamp = await transaction.createTimestamp();

  const storedMedication = await findRecord(
    sql,
    ownerId,
    'medication',
    medicationId,
  );
  const medicationChange: Change = {
    type: 'medication',
    record: {
      ...pickDosage(draft),
      id: medicationId,
      ownerId,
      name,
      colour,
      active,
      createdAt: storedMedication?.createdAt ?? timestamp,
      updatedAt: getEditTimestamp(timestamp, storedMedication),
      deletedAt: state === 'deleted' ? timestamp : null,
    },
  };

  const storedSchedules = (await listRecords(sql, ownerId, 'schedule')).filter(
    schedule => schedule.medicationId === medicationId,
  );
  const scheduleChanges = listEffectiveInstants(timestamp, storedSchedules).map(
    (effectiveFrom): Change => ({
      type: 'schedule',
      record: {
        ...transaction.createRecordFields(effectiveFrom),
        ...scheduleFields,
        medicationId,
        active,
        effectiveFrom,
      },
    }),
  );
  await transaction.saveChanges([
    medicationChange,
    ...(appendsSchedule ? scheduleChanges : []),
  ]);
};

const setMedicationState = async (
  transaction: StoreTransaction,
  medicationId: string,
  state: MedicationState,
): Promise<void> => {
  const medication = await findMedication(transaction, medicationId);
  if (!medication) {
    throw new CommandRefusedError('medicationNotFound');
  }
  await writeMedication(
    transaction,
    {medicationId, draft: toMedicationDraft(medication)},
    state,
  );
};

/** Rule 5: the due slots that would stay although the edited schedule no longer names them. */
export const listDroppedDueSlots = async (
  {sql, ownerId, now}: StoreTransaction,
  {medicationId, draft}: MedicationEdit,
) =>
  (await listPendingSlots(sql, ownerId, now)).filter(
    slot =>
      slot.medicationId === medicationId &&
      getSlotStatus(slot, now) === 'due' &&
      !isNamedBySchedule(slot, {...draft, active: true}),
  );

/** Adds or edits a medication. Rule 7: an archived one stays archived. */
export const saveMedication = async (
  transaction: StoreTransaction,
  edit: MedicationEdit & {skipDroppedSlots: boolean},
): Promise<void> => {
  if (edit.skipDroppedSlots) {
    const droppedSlots = await listDroppedDueSlots(transaction, edit);
    await skipUnresolvedSlots(
      transaction,
      droppedSlots.map(slot => slot.id),
    );
  }
  const medication = await findMedication(transaction, edit.medicationId);
  await writeMedication(
    transaction,
    edit,
    medication?.active === false ? 'archived' : 'active',
    {
      appendsSchedule:
        !medication || !changesOnlyNameOrColour(medication, edit.draft),
    },
  );
};

export const archiveMedication = (
  transaction: StoreTransaction,
  medicationId: string,
): Promise<void> => setMedicationState(transaction, medicationId, 'archived');

export const restoreMedication = (
  transaction: StoreTransaction,
  medicationId: string,
): Promise<void> => setMedicationState(transaction, medicationId, 'active');

/** Rule 9: a medication with history is still listed after a delete, so the delete is refused and rolled back. */
export const deleteMedication = async (
  transaction: StoreTransaction,
  medicationId: string,
): Promise<void> => {
  await setMedicationState(transaction, medicationId, 'deleted');
  if (await findMedication(transaction, medicationId)) {
    throw new CommandRefusedError('medicationHasHistory');
  }
};
