import {randomUUID} from 'node:crypto';

import {HOUR_MS, MINUTE_MS} from '@lidwell/core';
import {range} from 'es-toolkit';

import {
  buildLidEvent,
  buildMedication,
  getInstant,
  MEDICATION_ID,
} from '../../core/test/builders';
import {waitUntil} from '../../server/test/support/waitUntil';
import {endLink} from '../../src/features/caregivers/caregiverCommands';
import {archiveMedication} from '../../src/features/medications/medicationCommands';
import {
  countOutboxEntries,
  listRejectedEntries,
} from '../../src/features/storage/outboxRepository';
import {listRecords} from '../../src/features/storage/recordRepository';
import {isPhoneClockWrong} from '../../src/features/sync/phoneClock';
import {pullStateValue} from '../../src/features/sync/pullState';
import {deliverRequest, dropRequest, setUpSyncHarness} from './syncHarness';

const harness = setUpSyncHarness();

const countOutbox = app => app.session.store.read(countOutboxEntries);
const readPullState = app =>
  app.session.store.read(sql => pullStateValue.read(sql));
const saveChanges = (app, changes) =>
  app.session.store.write(transaction => transaction.saveChanges(changes));
const restoreMedicationNames = async ({email}) =>
  (await harness.signInOnNewPhone({email})).listMedicationNames();

const saveWhileOffline = async app => {
  app.transport = dropRequest;
  await app.saveMedication(MEDICATION_ID);
  await app.syncAll();
  app.transport = deliverRequest;
};

describe('a change is uploaded', () => {
  const toggleSetting = (app, name) =>
    [false, true].forEach(value =>
      app.phone.system.settings.setState({[name]: value}),
    );

  test.each([
    ['after a local edit', app => app.saveMedication(MEDICATION_ID)],
    [
      'on foreground',
      app =>
        saveWhileOffline(app).then(() => toggleSetting(app, 'isForeground')),
    ],
    [
      'on reconnect',
      app => saveWhileOffline(app).then(() => toggleSetting(app, 'isOnline')),
    ],
    [
      'by the retry timer',
      app =>
        saveWhileOffline(app).then(() => harness.clock.advanceBy(MINUTE_MS)),
    ],
  ])('%s', async (_name, causeUpload) => {
    const app = await harness.signInOnNewPhone();
    await causeUpload(app);
    await waitUntil(async () => (await countOutbox(app)) === 0);
    expect(await restoreMedicationNames(app)).toEqual(['Metformin']);
  });
});

test('retries back off', async () => {
  const app = await harness.signInOnNewPhone();
  const attemptSeconds = [];
  const startedAt = harness.clock.now();
  app.transport = () => {
    attemptSeconds.push((harness.clock.now() - startedAt) / 1000);
    return dropRequest();
  };
  await app.session.serverSync.sync();
  await harness.clock.advanceBy(MINUTE_MS);
  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30]);
});

test('an edit made during a push is not lost', async () => {
  const app = await harness.signInOnNewPhone();
  app.transport = async request => {
    app.transport = deliverRequest;
    await app.saveMedication(MEDICATION_ID, {name: 'Edited during push'});
    return deliverRequest(request);
  };
  await app.saveMedication(MEDICATION_ID);
  await app.syncAll();
  expect(await restoreMedicationNames(app)).toEqual(['Edited during push']);
});

test("a rename on an out-of-date phone does not revert another phone's archive", async () => {
  const app = await harness.signInOnNewPhone();
  await app.saveMedication(MEDICATION_ID);
  await app.syncAll();
  const staleApp = await harness.signInOnNewPhone({email: app.email});
  await app.runCommand(archiveMedication, MEDICATION_ID);
  await app.syncAll();
  harness.clock.jumpTo(getInstant('05:00'));

  await staleApp.saveMedication(MEDICATION_ID, {name: 'Renamed'});
  await staleApp.syncAll();

  expect([
    await staleApp.listMedicationNames(),
    await staleApp.listSlots(),
  ]).toEqual([['Renamed'], []]);
});

test('a phone whose clock runs ahead cannot block a later edit', async () => {
  const fastApp = await harness.signInOnNewPhone({clockErrorMs: HOUR_MS});
  await fastApp.saveMedication(MEDICATION_ID);
  await fastApp.syncAll();
  const otherApp = await harness.signInOnNewPhone({email: fastApp.email});

  await otherApp.saveMedication(MEDICATION_ID, {name: 'Later edit'});
  await otherApp.syncAll();
  await fastApp.syncAll();

  expect(await fastApp.listMedicationNames()).toEqual(['Later edit']);
});

test.each([
  [4, false],
  [6, true],
  [-6, true],
])('a clock error of %i minutes is reported: %s', async (minutes, expected) => {
  const app = await harness.signInOnNewPhone({
    clockErrorMs: minutes * MINUTE_MS,
  });
  expect(
    isPhoneClockWrong(await readPullState(app), app.session.store.clock.now()),
  ).toBe(expected);
});

test.each([
  ['by the server', '#ABCDEF'],
  ['by the schema', 'red'],
])(
  'a record rejected %s is kept and does not block the outbox',
  async (_name, colour) => {
    const app = await harness.signInOnNewPhone();
    app.transport = request =>
      deliverRequest({
        ...request,
        data: request.data?.replace('#ABCDEF', 'red'),
      });
    const change = {
      type: 'medication',
      record: buildMedication({colour, ownerId: app.ownerId}),
    };

    await saveChanges(app, [change]);
    await app.saveMedication(randomUUID(), {name: 'Accepted'});
    await app.syncAll();

    expect(await app.session.store.read(listRejectedEntries)).toMatchObject([
      {change, rejectionMessage: expect.any(String)},
    ]);
    expect(await restoreMedicationNames(app)).toEqual(['Accepted']);
  },
);

test('a restore that is cut between pages stays unfinished, then resumes', async () => {
  const app = await harness.signInOnNewPhone();
  await saveChanges(
    app,
    range(2500).map(seq => ({
      type: 'lidEvent',
      record: buildLidEvent(getInstant('03:00'), {ownerId: app.ownerId, seq}),
    })),
  );
  await app.syncAll();
  const newApp = await harness.signInOnNewPhone();
  await newApp.runtime.signOut();
  newApp.email = app.email;
  newApp.transport = request =>
    request.params?.since ? dropRequest() : deliverRequest(request);

  await newApp.signIn();
  expect(await readPullState(newApp)).toMatchObject({
    isRestored: false,
    cursor: expect.any(String),
  });

  newApp.transport = deliverRequest;
  await newApp.syncAll();
  expect(
    await newApp.session.store.read(sql =>
      listRecords(sql, app.ownerId, 'lidEvent'),
    ),
  ).toHaveLength(2500);
});

describe("a caregiver's phone", () => {
  let patient, caregiver, link;

  beforeEach(async () => {
    patient = await harness.signInOnNewPhone();
    await patient.saveMedication(MEDICATION_ID);
    await patient.syncAll();
    caregiver = await harness.signInOnNewPhone();
    link = await caregiver.followPatient(patient);
    await caregiver.syncAll();
  });

  test("schedules no reminders for the patient's doses", async () => {
    expect(await caregiver.listSlots(patient.ownerId)).toHaveLength(15);
    expect(caregiver.listPendingNotifications()).toEqual([]);
  });

  test('erases the patient once the link is removed', async () => {
    await endLink(patient.session, link.id);
    await caregiver.syncAll();
    expect([
      await caregiver.listSlots(patient.ownerId),
      await caregiver.listMedicationNames(patient.ownerId),
    ]).toEqual([[], []]);
  });

  test('erases the patient on "stop following" even if the next pull fails', async () => {
    caregiver.transport = request =>
      request.method === 'delete' ? deliverRequest(request) : dropRequest();
    await endLink(caregiver.session, link.id);
    expect(await caregiver.listSlots(patient.ownerId)).toEqual([]);
  });

  test('gets the whole history again after a new link', async () => {
    await endLink(caregiver.session, link.id);
    await caregiver.followPatient(patient);
    expect(await caregiver.listSlots(patient.ownerId)).toEqual(
      await patient.listSlots(),
    );
  });
});
