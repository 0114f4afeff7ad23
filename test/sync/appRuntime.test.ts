import {DAY_MS} from '@lidwell/core';

import {getInstant, MEDICATION_ID} from '../../core/test/builders';
import {VirtualPillbox} from '../../dev/pillbox/VirtualPillbox';
import {pairPillbox} from '../../dev/replay/pairPillbox';
import {generateEmail} from '../../server/test/support/users';
import {waitUntil} from '../../server/test/support/waitUntil';
import {deleteCredentials} from '../../src/features/auth/credentials';
import {getDatabaseName} from '../../src/features/storage/AccountStore';
import {
  deliverRequest,
  dropRequest,
  dropResponse,
  setUpSyncHarness,
} from './syncHarness';

const harness = setUpSyncHarness();
let app, pillbox;

const getStatus = () => app.runtime.state.getState().status;
const restoreMedicationNames = async () =>
  (await harness.signInOnNewPhone({email: app.email})).listMedicationNames();

beforeEach(async () => {
  pillbox = new VirtualPillbox(harness.clock);
  app = await harness.signInOnNewPhone({pillboxes: [pillbox]});
  await pairPillbox(app.session, app.phone, pillbox);
  await app.saveMedication(MEDICATION_ID);
  await app.syncAll();
});

describe('a background wake-up', () => {
  const wakeAfterOpening = async () => {
    app.phone.terminateApp();
    app.phone.system.settings.setState({isForeground: false});
    await harness.clock.advanceTo(getInstant('08:05'));
    pillbox.openLid();
    await app.launch();
    await app.runtime.runBackgroundSync();
  };

  test('cancels the repeats of a dose taken while the app was closed', async () => {
    await wakeAfterOpening();
    expect(app.listPendingNotifications()[0].at).toBe(getInstant('08:00', 12));
  });

  test('uploads the opening before it resolves', async () => {
    await wakeAfterOpening();
    app.transport = dropRequest;
    const otherApp = await harness.signInOnNewPhone({email: app.email});
    expect((await otherApp.listSlots())[0].openedAt).toBe(getInstant('08:05'));
  });

  test("shares the running app's connection", async () => {
    const {connectCount} = app.phone.radio.counters;
    await Promise.all([
      app.runtime.runBackgroundSync(),
      app.runtime.runBackgroundSync(),
    ]);
    expect(app.phone.radio.counters.connectCount).toBe(connectCount);
  });

  test('extends slots and reminders by the clock when no timer has run', async () => {
    harness.clock.jumpTo(harness.clock.now() + 20 * DAY_MS);
    await app.runtime.runBackgroundSync();
    expect(app.listPendingNotifications()[0].at).toBe(getInstant('08:00', 31));
  });
});

test('the app starts and records a dose with the server down', async () => {
  app.phone.terminateApp();
  app.transport = dropRequest;
  await app.launch();
  await harness.clock.advanceTo(getInstant('08:05'));
  pillbox.openLid();
  await harness.clock.flush();
  expect([getStatus(), (await app.listSlots())[0].openedAt]).toEqual([
    'signedIn',
    getInstant('08:05'),
  ]);
});

describe('after a 401', () => {
  beforeEach(async () => {
    await harness.server.runSql('DELETE FROM sessions');
    await app.saveMedication(MEDICATION_ID, {name: 'Not uploaded'});
    await app.syncAll();
  });

  test('the user must sign in, also after a restart', async () => {
    await app.runtime.stop();
    await app.launch();
    expect(getStatus()).toBe('expired');
  });

  test('reminders continue', () => {
    expect(app.listPendingNotifications()[0].at).toBe(getInstant('08:00'));
  });

  test('signing in again uploads the outbox', async () => {
    await app.signIn();
    expect(await restoreMedicationNames()).toEqual(['Not uploaded']);
  });

  test("another account gets neither the first one's records nor its reminders", async () => {
    app.email = generateEmail();
    await app.signIn();
    expect([
      await app.listMedicationNames(),
      app.listPendingNotifications(),
    ]).toEqual([[], []]);
  });
});

describe('signing out', () => {
  test('ends reminders and the pillbox connection', async () => {
    await app.runtime.signOut();
    expect([
      getStatus(),
      app.listPendingNotifications(),
      app.phone.radio.connectionCount,
    ]).toEqual(['signedOut', [], 0]);
  });

  test('ends reminders at the next start if the app died first', async () => {
    await deleteCredentials(app.runtime.services.keyValueStore);
    app.phone.terminateApp();
    await app.launch();
    expect(app.listPendingNotifications()).toEqual([]);
  });

  test('keeps changes that are not uploaded until the next sign-in', async () => {
    app.transport = dropRequest;
    await app.saveMedication(MEDICATION_ID, {name: 'Not uploaded'});
    await app.runtime.signOut();
    app.transport = deliverRequest;
    await app.signIn();
    expect(await restoreMedicationNames()).toEqual(['Not uploaded']);
  });
});

describe('deleting the account', () => {
  test('erases it from the phone and the server', async () => {
    const databaseName = getDatabaseName(app.ownerId);
    await app.runtime.deleteAccount();
    expect([
      app.phone.sqlDriver.exportFile(databaseName),
      await restoreMedicationNames(),
    ]).toEqual([undefined, []]);
  });

  test('finishes at the next request if the response was lost', async () => {
    const databaseName = getDatabaseName(app.ownerId);
    app.transport = dropResponse;
    await expect(app.runtime.deleteAccount()).rejects.toThrow(
      'simulated network failure',
    );

    app.transport = deliverRequest;
    await app.session.serverSync.sync();

    await waitUntil(
      async () => app.phone.sqlDriver.exportFile(databaseName) === undefined,
    );
    expect([getStatus(), app.listPendingNotifications()]).toEqual([
      'signedOut',
      [],
    ]);
  });

  test('changes nothing while offline', async () => {
    app.transport = dropRequest;
    await expect(app.runtime.deleteAccount()).rejects.toThrow(
      'simulated network failure',
    );
    expect(await app.listMedicationNames()).toEqual(['Metformin']);
  });
});
