import {randomUUID} from 'node:crypto';

import {getInstant} from '../../core/test/builders';
import {buildOpeningChange, buildScheduleChange} from './support/changes';
import {createFollowedPatient} from './support/patients';
import {
  startTestServer,
  START_TIME,
  type TestServer,
} from './support/testServer';

let faulty;
let healthy;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.setTime(START_TIME);
  faulty = await createFollowedPatient(server);
  healthy = await createFollowedPatient(server);
});
afterEach(() => faulty.patient.api.fetchJson('DELETE', '/account'));

const sweepAndCountAlerts = async () => {
  await server.sweepAt(getInstant('11:01'));
  return {
    faulty: server.listAlerts(faulty.caregiver).length,
    healthy: server.listAlerts(healthy.caregiver).length,
  };
};

test('a patient whose alert cannot be stored delays nobody else, and is retried', async () => {
  await server.runSql(
    `ALTER TABLE alerts ADD CONSTRAINT injected_fault CHECK (patient_id <> '${faulty.patient.id}')`,
  );
  expect(await sweepAndCountAlerts()).toEqual({faulty: 0, healthy: 1});

  await server.runSql('ALTER TABLE alerts DROP CONSTRAINT injected_fault');
  expect(await sweepAndCountAlerts()).toEqual({faulty: 1, healthy: 1});
});

test('a locked account delays nobody else, and is retried', async () => {
  await server.runSql('BEGIN');
  await server.runSql('SELECT FROM accounts WHERE id = $1 FOR UPDATE', [
    faulty.patient.id,
  ]);
  const countsWhileLocked = await sweepAndCountAlerts();
  await server.runSql('ROLLBACK');

  expect(countsWhileLocked).toEqual({faulty: 0, healthy: 1});
  expect(await sweepAndCountAlerts()).toEqual({faulty: 1, healthy: 1});
});

test('a patient whose replay fails still raises alerts from the stored slots', async () => {
  await server.runSql(
    "UPDATE records SET body = '{}' WHERE owner_id = $1 AND type = 'schedule'",
    [faulty.patient.id],
  );
  await faulty.patient.api.pushChanges([
    buildOpeningChange(faulty.patient, START_TIME),
  ]);

  expect(await sweepAndCountAlerts()).toEqual({faulty: 1, healthy: 1});
  expect(server.logLines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      msg: 'slot replay failed',
      accountId: faulty.patient.id,
    }),
  );
});

test('schedules that would generate millions of slots are not replayed', async () => {
  const schedules = Array.from({length: 300}, () =>
    buildScheduleChange(faulty.patient, {
      medicationId: randomUUID(),
      effectiveFrom: Date.UTC(2015, 0),
      startDate: '2015-01-01',
      times: ['00:00', '06:00', '12:00', '18:00'],
    }),
  );
  await faulty.patient.api.pushChanges(schedules);

  expect(await sweepAndCountAlerts()).toMatchObject({healthy: 1});
  expect(server.logLines.join('')).toContain('ReplayLimitError');
});
