import {randomUUID} from 'node:crypto';

import {getInstant} from '../../core/test/builders';
import {
  buildActionChange,
  buildDeviceChange,
  buildScheduleChange,
} from './support/changes';
import {createFollowedPatient} from './support/patients';
import {
  START_TIME,
  startTestServer,
  type TestServer,
} from './support/testServer';
import {linkCaregiver, signIn} from './support/users';

let patient;
let caregiver;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.setTime(START_TIME);
  ({patient, caregiver} = await createFollowedPatient(server));
});
afterEach(() => patient.api.fetchJson('DELETE', '/account'));

const pushChangesAt = (time, changes) => {
  server.setTime(getInstant(time));
  return patient.api.pushChanges(changes);
};

describe('what an alert says', () => {
  const getLastAlertAt = async (instant, user = caregiver) => {
    await server.sweepAt(instant);
    return server.listAlerts(user).at(-1);
  };

  const buildUnpairChange = () =>
    buildDeviceChange(patient, {
      status: 'unpaired',
      updatedAt: getInstant('07:30'),
    });

  test('"missed" once the box was read after the close', async () => {
    await pushChangesAt('11:00:05', [
      buildDeviceChange(patient, {lastSeenAt: getInstant('11:00:05')}),
    ]);
    expect(await getLastAlertAt(getInstant('11:01'))).toEqual({
      title: 'Ada missed the 08:00 dose on Monday 11 January',
      body: 'The 08:00 dose was not recorded as taken. The pillbox last synced at 11:00.',
    });
  });

  test('the day of a last sync that was on another day', async () => {
    expect((await getLastAlertAt(getInstant('11:01', 12))).body).toBe(
      'No opening received for the 08:00 dose. The pillbox last synced at 07:12 on Monday 11 January.',
    );
  });

  test('that no pillbox is paired', async () => {
    await patient.api.pushChanges([buildUnpairChange()]);
    expect((await getLastAlertAt(getInstant('11:01'))).body).toBe(
      'The 08:00 dose was not marked as taken. No pillbox is paired.',
    );
  });

  test('that a new pillbox has not synced', async () => {
    await patient.api.pushChanges([
      buildUnpairChange(),
      buildDeviceChange(patient, {id: randomUUID()}),
    ]);
    expect((await getLastAlertAt(getInstant('11:01'))).body).toContain(
      'The pillbox has not synced yet.',
    );
  });

  test('that part of the dose was taken', async () => {
    await pushChangesAt('08:00', [
      buildScheduleChange(patient, {medicationId: randomUUID()}),
      buildActionChange(patient, {kind: 'taken', note: 'At work'}),
    ]);
    expect(await getLastAlertAt(getInstant('11:01'))).toEqual({
      title: 'Ada may have missed part of the 08:00 dose on Monday 11 January',
      body: expect.stringContaining(
        'Other medication due at that time is recorded as taken.',
      ),
    });
  });

  test("times in the patient's zone", async () => {
    const remoteCaregiver = await signIn(server, {timezone: 'Asia/Tokyo'});
    await linkCaregiver(patient, remoteCaregiver);
    expect(
      (await getLastAlertAt(getInstant('11:01'), remoteCaregiver)).title,
    ).toContain('08:00 dose on Monday 11 January');
  });

  test('the e-mail address of a patient without a name', async () => {
    const unnamed = await createFollowedPatient(server, '');
    expect(
      (await getLastAlertAt(getInstant('11:01'), unnamed.caregiver)).title,
    ).toContain(unnamed.patient.email);
  });
});
