import {DAY_MS, HOUR_MS, MINUTE_MS} from '@lidwell/core';

import {getInstant, MEDICATION_ID} from '../../core/test/builders';
import {VirtualPillbox} from '../../dev/pillbox/VirtualPillbox';
import {pairPillbox} from '../../dev/replay/pairPillbox';
import {loadPatientSummary} from '../../src/features/patient/patientSummary';
import {deliverRequest, dropRequest, setUpSyncHarness} from './syncHarness';

const harness = setUpSyncHarness();
let app, pillbox;

const readSummary = (reader = app) =>
  reader.session.store.read(sql => loadPatientSummary(sql, app.ownerId));
const listOpeningInstants = async () =>
  (await app.listSlots()).slice(0, 2).map(slot => slot.openedAt);

const openLid = async () => {
  pillbox.openLid();
  await app.syncAll();
};

beforeEach(async () => {
  pillbox = new VirtualPillbox(harness.clock);
  app = await harness.signInOnNewPhone({pillboxes: [pillbox]});
  await pairPillbox(app.session, app.phone, pillbox);
  await app.saveMedication(MEDICATION_ID, {times: ['08:00', '20:00']});
  harness.clock.jumpTo(getInstant('08:05'));
  await harness.clock.flush();
  await app.syncAll();
});

describe.each([
  ['12 hours fast, as a pull has measured', 12 * HOUR_MS, deliverRequest],
  ['reset by years while offline', -900 * DAY_MS, dropRequest],
])('with a clock that is %s', (_name, errorMs, transport) => {
  beforeEach(async () => {
    app.transport = transport;
    app.clock.errorMs = errorMs;
    await app.session.serverSync.sync();
    await openLid();
  });

  test('the user is told that openings are waiting', () => {
    expect(app.session.pillbox.state.getState().problem).toBe(
      'invalidPhoneClock',
    );
  });

  test('an opening gets its true time once the clock is corrected, even offline', async () => {
    app.transport = dropRequest;
    app.clock.errorMs = 0;
    await harness.clock.advanceBy(2 * MINUTE_MS);

    expect(await listOpeningInstants()).toEqual([getInstant('08:05'), null]);
  });
});

test('a clock that is 10 minutes fast still records doses', async () => {
  app.clock.errorMs = 10 * MINUTE_MS;
  await app.syncAll();
  await openLid();

  expect(await listOpeningInstants()).toEqual([getInstant('08:15'), null]);
});

test('a clock reset into the past cancels no reminder', async () => {
  app.clock.errorMs = -900 * DAY_MS;
  await app.syncAll();

  expect(app.listPendingNotifications().map(({at}) => at)).toContain(
    getInstant('20:00'),
  );
});

test("a reading dated in the future does not freeze the box's battery", async () => {
  const caregiver = await harness.signInOnNewPhone();
  app.clock.errorMs = 30 * DAY_MS;
  await app.syncAll();
  await caregiver.followPatient(app);

  app.clock.errorMs = 0;
  pillbox.setBatteryLevel(5);
  await app.syncAll();
  await caregiver.syncAll();

  expect((await readSummary(caregiver)).device).toMatchObject({
    batteryPct: 5,
    lastSeenAt: getInstant('08:05'),
  });
});

test.each([
  [false, true],
  [true, false],
])(
  'with a dated opening after an undated one: %s, the last opening is unknown: %s',
  async (opensAgain, expected) => {
    await openLid();
    app.phone.radio.setInRange(pillbox, false);
    pillbox.losePower();
    pillbox.openLid();
    pillbox.losePower();
    if (opensAgain) {
      pillbox.openLid();
    }
    await harness.clock.advanceBy(HOUR_MS);
    app.phone.radio.setInRange(pillbox, true);
    await app.syncAll();

    expect((await readSummary()).hasLaterUndatedOpening).toBe(expected);
  },
);
