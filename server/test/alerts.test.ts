import {randomUUID} from 'node:crypto';

import {DAY_MS} from '@lidwell/core';

import {getInstant} from '../../core/test/builders';
import {
  buildActionChange,
  buildOpeningChange,
  buildOpeningChanges,
  buildScheduleChange,
} from './support/changes';
import {createFollowedPatient} from './support/patients';
import {
  START_TIME,
  startTestServer,
  type TestServer,
} from './support/testServer';
import {linkCaregiver, signIn} from './support/users';
import {waitUntil} from './support/waitUntil';

let patient;
let caregiver;
let link;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.setTime(START_TIME);
  ({patient, caregiver, link} = await createFollowedPatient(server));
});
afterEach(() => patient.api.fetchJson('DELETE', '/account'));

const pushChangesAt = (time, changes) => {
  server.setTime(getInstant(time));
  return patient.api.pushChanges(changes);
};

const countAlertsAt = async time => {
  await server.sweepAt(getInstant(time));
  return server.listAlerts(caregiver).length;
};

const buildSecondSchedule = (overrides = {}) =>
  buildScheduleChange(patient, {medicationId: randomUUID(), ...overrides});

describe('when an alert is raised', () => {
  test('20 s after the window closes, and not before', async () => {
    expect(await countAlertsAt('11:00:19')).toBe(0);
    expect(await countAlertsAt('11:00:20')).toBe(1);
  });

  test('by the timers alone', async () => {
    server.setTime(getInstant('11:01'));
    await waitUntil(() => server.listAlerts(caregiver).length > 0);
    expect(server.listAlerts(caregiver)).toHaveLength(1);
  });

  test('not if the opening is pushed just after the close', async () => {
    await pushChangesAt('11:00:10', [
      buildOpeningChange(patient, getInstant('10:59')),
    ]);
    expect(await countAlertsAt('11:01')).toBe(0);
  });

  test('not for a skipped dose', async () => {
    await pushChangesAt('08:00', [buildActionChange(patient)]);
    expect(await countAlertsAt('11:01')).toBe(0);
  });

  test('not for an archived medication', async () => {
    await pushChangesAt('09:00', [
      buildScheduleChange(patient, {
        active: false,
        effectiveFrom: getInstant('09:00'),
      }),
    ]);
    expect(await countAlertsAt('11:01')).toBe(0);
  });

  test('every day of a month in which the phone is off', async () => {
    for (let day = 0; day < 31; day += 1) {
      await server.sweepAt(getInstant('11:01') + day * DAY_MS);
    }
    const alerts = server.listAlerts(caregiver);
    expect(alerts).toHaveLength(31);
    expect(alerts[30].title).toContain('Wednesday 10 February');
  });

  test('only for the last 24 hours after a month without a sweep', async () => {
    await server.sweepAt(getInstant('11:01') + 30 * DAY_MS);
    expect(server.listAlerts(caregiver)).toMatchObject([
      {title: expect.stringContaining('Wednesday 10 February')},
    ]);
  });

  test('after Undo clears a mark on a closed slot', async () => {
    await pushChangesAt('08:00', [buildActionChange(patient)]);
    await server.sweepAt(getInstant('11:01'));
    await pushChangesAt('13:00', [
      buildActionChange(patient, {kind: 'unmark', at: getInstant('13:00')}),
    ]);
    expect(await countAlertsAt('13:00:20')).toBe(1);
  });

  test('after Undo unmatches the opening of a closed slot', async () => {
    const opening = buildOpeningChange(patient, getInstant('08:05'));
    await pushChangesAt('08:05', [opening]);
    await server.sweepAt(getInstant('11:01'));
    await pushChangesAt('13:00', [
      buildActionChange(patient, {
        kind: 'unmatch',
        at: getInstant('13:00'),
        lidEventId: opening.record.id,
      }),
    ]);
    expect(await countAlertsAt('13:00:20')).toBe(1);
  });
});

describe('while a backlog arrives in several pushes', () => {
  test('a slot that closes waits for the next push', async () => {
    await pushChangesAt('11:00:15', buildOpeningChanges(patient, 1));
    await server.sweepAt(getInstant('11:00:30'));
    await pushChangesAt('11:00:30', [
      buildOpeningChange(patient, getInstant('08:05')),
    ]);
    expect(await countAlertsAt('11:02')).toBe(0);
  });

  test('a slot that closes waits no longer than 45 s', async () => {
    for (const time of ['11:00:15', '11:00:30', '11:00:44']) {
      await pushChangesAt(time, buildOpeningChanges(patient, 1));
    }
    expect(await countAlertsAt('11:00:45')).toBe(1);
  });

  test('a schedule that arrives before its openings raises no alert', async () => {
    await pushChangesAt('10:00', [buildSecondSchedule({times: ['06:00']})]);
    for (const time of ['10:00:15', '10:00:30', '10:00:45', '10:01:00']) {
      await server.sweepAt(getInstant(time));
      await pushChangesAt(time, buildOpeningChanges(patient, 1));
    }
    await pushChangesAt('10:01:15', [
      buildOpeningChange(patient, getInstant('06:05')),
    ]);
    expect(await countAlertsAt('10:30')).toBe(0);
  });
});

describe('who is alerted', () => {
  test('each caregiver once per dose time, whatever the number of medications or sweeps', async () => {
    const secondCaregiver = await signIn(server);
    await linkCaregiver(patient, secondCaregiver);
    await patient.api.pushChanges([
      buildSecondSchedule(),
      buildSecondSchedule(),
    ]);
    await server.sweepAt(getInstant('11:01'));
    await server.sweepAt(getInstant('11:02'));
    expect(
      [caregiver, secondCaregiver, patient].map(
        user => server.listAlerts(user).length,
      ),
    ).toEqual([1, 1, 0]);
  });

  test('nobody again when another medication of the same dose time syncs late', async () => {
    await server.sweepAt(getInstant('11:01'));
    await pushChangesAt('12:00', [buildSecondSchedule()]);
    expect(await countAlertsAt('12:01')).toBe(1);
  });

  test('a caregiver of two patients once for each', async () => {
    const other = await createFollowedPatient(server, 'Cy');
    await linkCaregiver(other.patient, caregiver);
    expect(await countAlertsAt('11:01')).toBe(2);
  });

  test('not a removed caregiver', async () => {
    await patient.api.fetchJson('DELETE', `/links/${link.id}`);
    expect(await countAlertsAt('11:01')).toBe(0);
  });

  test('not a caregiver who was linked after the window closed', async () => {
    const lateCaregiver = await signIn(server);
    server.setTime(getInstant('11:00:05'));
    await linkCaregiver(patient, lateCaregiver);
    await server.sweepAt(getInstant('11:01'));
    expect(server.listAlerts(lateCaregiver)).toEqual([]);
  });
});
