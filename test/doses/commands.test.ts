import {randomUUID} from 'node:crypto';

import {getSlotStatus, medicationFormSchema} from '@lidwell/core';

import {
  buildDoseAction,
  buildLidEvent,
  buildMedication,
  buildSchedule,
  getInstant,
  MEDICATION_ID,
  OWNER_ID,
} from '../../core/test/builders';
import {getSlotId, MONDAY, TUESDAY} from '../../core/test/replayHelpers';
import {markSlots, undoSlots} from '../../src/features/doses/doseCommands';
import {loadDoseLog} from '../../src/features/doses/doseQueries';
import {
  archiveMedication,
  deleteMedication,
  saveMedication,
} from '../../src/features/medications/medicationCommands';
import {createDefaultFormValues} from '../../src/features/medications/medicationForm';
import {previewSave} from '../../src/features/medications/medicationPreviews';
import {listMedications} from '../../src/features/medications/medicationQueries';
import {countOutboxEntries} from '../../src/features/storage/outboxRepository';
import {listSlots} from '../../src/features/storage/slotRepository';
import {createTestStore} from '../support/createTestStore';

let store, clock;

const buildEdit = (overrides = {}, skipDroppedSlots = false) => ({
  medicationId: MEDICATION_ID,
  skipDroppedSlots,
  draft: medicationFormSchema.parse({
    ...createDefaultFormValues(MONDAY, []),
    name: 'Metformin',
    ...overrides,
  }),
});
const runCommand = (command, input) =>
  store.write(transaction => command(transaction, input));
const saveRecord = (type, record) =>
  store.write(transaction => transaction.saveChanges([{type, record}]));
const readSlots = (date = MONDAY) =>
  store.read(sql => listSlots(sql, OWNER_ID, {fromDate: date, toDate: date}));
const readStatuses = async () =>
  (await readSlots()).map(
    slot => `${slot.time} ${getSlotStatus(slot, clock.now())}`,
  );
const readMedications = () => store.read(sql => listMedications(sql, OWNER_ID));
const skipSlot = slotId =>
  runCommand(markSlots, {
    slotIds: [slotId],
    mark: {kind: 'skipped', note: null},
  });

beforeEach(async () => {
  ({store, clock} = await createTestStore());
  await runCommand(saveMedication, buildEdit());
});

describe('rule 5: a due dose that an edit drops', () => {
  test.each([
    [true, ['08:00 skipped', '20:00 upcoming']],
    [false, ['08:00 due']],
  ])(
    'with skipDroppedSlots %s leaves %j',
    async (skipDroppedSlots, expected) => {
      clock.jumpTo(getInstant('07:30'));
      await runCommand(
        saveMedication,
        buildEdit({times: ['20:00']}, skipDroppedSlots),
      );
      expect(await readStatuses()).toEqual(expected);
    },
  );
});

describe('rule 5: an edit with skipDroppedSlots', () => {
  test('removes an upcoming dose without skipping it', async () => {
    await runCommand(saveMedication, buildEdit({times: ['20:00']}, true));
    expect(await readStatuses()).toEqual(['20:00 upcoming']);
  });

  test("does not skip another medication's due dose", async () => {
    clock.jumpTo(getInstant('07:30'));
    await runCommand(saveMedication, {
      ...buildEdit({name: 'Ramipril', times: ['20:00']}, true),
      medicationId: randomUUID(),
    });
    expect(await readStatuses()).toEqual(['08:00 due', '20:00 upcoming']);
  });
});

test('rule 7: saving an archived medication leaves it archived', async () => {
  await runCommand(archiveMedication, MEDICATION_ID);
  await runCommand(saveMedication, buildEdit({name: 'Glucophage'}));
  expect(await readMedications()).toMatchObject([
    {name: 'Glucophage', active: false},
  ]);
});

describe('rule 9: delete', () => {
  test('removes a medication whose only doses are due or upcoming', async () => {
    clock.jumpTo(getInstant('08:30'));
    await runCommand(deleteMedication, MEDICATION_ID);
    expect(await readMedications()).toEqual([]);
  });

  test.each([
    ['missed', () => clock.jumpTo(getInstant('12:00'))],
    ['skipped in advance', () => skipSlot(getSlotId('08:00', '2027-01-24'))],
  ])(
    'is refused, and changes nothing, once a dose is %s',
    async (_name, createHistory) => {
      await createHistory();
      await expect(
        runCommand(deleteMedication, MEDICATION_ID),
      ).rejects.toMatchObject({reason: 'medicationHasHistory'});
      expect(await readMedications()).toMatchObject([
        {active: true, deletedAt: null},
      ]);
    },
  );

  test('turns into an archive when a sync brings an earlier dose', async () => {
    clock.jumpTo(getInstant('08:30'));
    await runCommand(deleteMedication, MEDICATION_ID);
    await saveRecord('lidEvent', buildLidEvent(getInstant('08:05')));
    expect(await readMedications()).toMatchObject([
      {name: 'Metformin', active: false},
    ]);
  });
});

test("rule 12: an opening that the previous date's slot holds is not unscheduled", async () => {
  await runCommand(saveMedication, buildEdit({times: ['23:30']}));
  await saveRecord('lidEvent', buildLidEvent(getInstant('00:10', 12)));
  const log = await store.read(sql =>
    loadDoseLog(
      sql,
      OWNER_ID,
      {fromDate: TUESDAY, toDate: TUESDAY},
      'America/New_York',
    ),
  );
  expect(log.unscheduledOpenings).toEqual([]);
});

test('rule 13: a resolved slot refuses a mark', async () => {
  await saveRecord('lidEvent', buildLidEvent(getInstant('08:05')));
  await expect(skipSlot(getSlotId('08:00'))).rejects.toMatchObject({
    reason: 'slotAlreadyResolved',
  });
});

test('rule 14: undo on a slot with a mark and an opening clears the mark', async () => {
  clock.jumpTo(getInstant('08:30'));
  await skipSlot(getSlotId('08:00'));
  await saveRecord('lidEvent', buildLidEvent(getInstant('08:05')));
  await runCommand(undoSlots, [getSlotId('08:00')]);
  expect(await readStatuses()).toEqual(['08:00 taken']);
});

test('actions in one millisecond get increasing timestamps', async () => {
  const createTimestamp = () =>
    store.write(transaction => transaction.createTimestamp());
  expect([await createTimestamp(), await createTimestamp()]).toEqual([
    clock.now() + 1,
    clock.now() + 2,
  ]);
});

test('a phone whose date was reset to 2000 refuses a save', async () => {
  clock.jumpTo(Date.UTC(2000, 0));
  await expect(runCommand(saveMedication, buildEdit())).rejects.toMatchObject({
    reason: 'invalidClock',
  });
});

describe('after a write from a phone whose clock runs ahead', () => {
  test('an edit applies at once and is not reverted later', async () => {
    await saveRecord(
      'medication',
      buildMedication({updatedAt: getInstant('15:00')}),
    );
    await saveRecord(
      'schedule',
      buildSchedule({
        effectiveFrom: getInstant('15:00'),
        times: ['08:00'],
        doseAmount: 3,
      }),
    );
    await runCommand(saveMedication, buildEdit({doseAmount: '2'}));
    expect(
      [...(await readSlots(MONDAY)), ...(await readSlots(TUESDAY))].map(
        slot => slot.doseAmount,
      ),
    ).toEqual([2, 2]);
  });

  test('an undo clears the mark', async () => {
    await saveRecord('doseAction', buildDoseAction({at: getInstant('06:00')}));
    await runCommand(undoSlots, [getSlotId('08:00')]);
    expect(await readStatuses()).toEqual(['08:00 upcoming']);
  });
});

describe('a preview', () => {
  test('shows that a moved dose that was taken starts tomorrow', async () => {
    clock.jumpTo(getInstant('08:20'));
    await saveRecord('lidEvent', buildLidEvent(getInstant('08:05')));
    expect(
      (await previewSave(store, buildEdit({times: ['09:00']})))[0].scheduledAt,
    ).toBe(getInstant('09:00', 12));
  });

  test('stores nothing', async () => {
    const readState = async () => [
      await readSlots(),
      await store.read(countOutboxEntries),
    ];
    const stateBefore = await readState();
    await previewSave(store, buildEdit({times: ['09:00']}));
    expect(await readState()).toEqual(stateBefore);
  });
});
