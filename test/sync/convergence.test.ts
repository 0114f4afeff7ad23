import {
  canMarkSlot,
  canUndoSlot,
  compareIds,
  DAY_MS,
  MINUTE_MS,
} from '@lidwell/core';
import {camelCase, mapKeys, mapValues, pick} from 'es-toolkit';

import {MEDICATION_ID} from '../../core/test/builders';
import {createSeededRandom} from '../../dev/demo/doseOutcomes';
import {VirtualPillbox} from '../../dev/pillbox/VirtualPillbox';
import {pairPillbox} from '../../dev/replay/pairPillbox';
import {markSlots, undoSlots} from '../../src/features/doses/doseCommands';
import {
  archiveMedication,
  restoreMedication,
} from '../../src/features/medications/medicationCommands';
import {saveTimezone} from '../../src/features/settings/settingsCommands';
import {
  deliverRequest,
  dropRequest,
  dropResponse,
  setUpSyncHarness,
} from './syncHarness';

const STEP_COUNT = 40;
const MEDICATION_IDS = [MEDICATION_ID, '00000000-0000-4000-8000-0000000000a2'];

const harness = setUpSyncHarness();

const listNearbySlots = async app =>
  (await app.listSlots()).filter(
    slot => Math.abs(slot.scheduledAt - harness.clock.now()) < DAY_MS,
  );

const createActions = (choose, pillbox) => {
  const chooseSlotIds = async (app, predicate) => {
    const slot = choose((await listNearbySlots(app)).filter(predicate));
    return slot ? [slot.id] : [];
  };
  return [
    () => pillbox.openLid(),
    () => pillbox.openLid(1),
    app => app.phone.radio.setInRange(pillbox, choose([true, false])),
    app =>
      app.saveMedication(choose(MEDICATION_IDS), {
        times: choose([
          ['08:00'],
          ['09:00', '21:00'],
          ['02:00', '12:00', '14:00'],
        ]),
        doseAmount: choose(['1', '2']),
      }),
    app =>
      app.runCommand(
        choose([archiveMedication, restoreMedication]),
        MEDICATION_ID,
      ),
    app =>
      app.runCommand(
        saveTimezone,
        choose(['America/New_York', 'Europe/London']),
      ),
    async app =>
      app.runCommand(markSlots, {
        slotIds: await chooseSlotIds(app, canMarkSlot),
        mark: {kind: choose(['taken', 'skipped']), note: 'Away'},
      }),
    async app =>
      app.runCommand(
        undoSlots,
        await chooseSlotIds(app, slot =>
          canUndoSlot(slot, app.session.store.clock.now()),
        ),
      ),
  ];
};

const readServerSlots = async (ownerId, fields) => {
  await harness.server.sweep();
  const rows = await harness.server.runSql(
    'SELECT * FROM dose_slots WHERE owner_id = $1',
    [ownerId],
  );
  return rows
    .map(row =>
      pick(
        mapKeys(row, (_value, column) => camelCase(column)),
        fields,
      ),
    )
    .map(row =>
      mapValues(row, (value, field) =>
        value !== null && /(At|Until)$/.test(field) ? Number(value) : value,
      ),
    )
    .sort(compareIds);
};

test.each([1, 2, 3])(
  'two phones and a caregiver converge on the slots of the server (seed %i)',
  async seed => {
    const random = createSeededRandom(seed);
    const choose = values => values[Math.floor(random() * values.length)];
    const pillbox = new VirtualPillbox(harness.clock);
    const firstApp = await harness.signInOnNewPhone({pillboxes: [pillbox]});
    await pairPillbox(firstApp.session, firstApp.phone, pillbox);
    for (const medicationId of MEDICATION_IDS) {
      await firstApp.saveMedication(medicationId, {
        times: ['05:00', '11:00', '17:00', '23:00'],
      });
    }
    await firstApp.syncAll();
    const secondApp = await harness.signInOnNewPhone({
      email: firstApp.email,
      pillboxes: [pillbox],
      clockErrorMs: MINUTE_MS,
    });
    await pairPillbox(secondApp.session, secondApp.phone, pillbox);
    const caregiverApp = await harness.signInOnNewPhone();
    await caregiverApp.followPatient(firstApp);
    const apps = [firstApp, secondApp, caregiverApp];
    const syncApps = async () => {
      await harness.clock.flush();
      await Promise.all(apps.map(app => app.session.serverSync.sync()));
    };

    const actions = createActions(choose, pillbox);
    for (let step = 0; step < STEP_COUNT; step += 1) {
      apps.forEach(
        app =>
          (app.transport = choose([deliverRequest, dropRequest, dropResponse])),
      );
      await harness.clock.advanceBy(choose([2, 40, 180]) * MINUTE_MS);
      await syncApps();
      await choose(actions)(choose([firstApp, secondApp]));
    }

    for (const app of apps) {
      app.transport = deliverRequest;
      app.phone.radio.setInRange(pillbox, true);
    }
    await syncApps();
    await syncApps();

    const phoneSlots = await Promise.all(
      apps.map(async app =>
        (await app.listSlots(firstApp.ownerId)).sort(compareIds),
      ),
    );
    const serverSlots = await readServerSlots(
      firstApp.ownerId,
      Object.keys(phoneSlots[0][0]),
    );
    expect(serverSlots.some(slot => slot.lidEventId !== null)).toBe(true);
    expect(phoneSlots).toEqual([serverSlots, serverSlots, serverSlots]);
  },
);
