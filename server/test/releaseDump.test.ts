import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {getInstant} from '../../core/test/builders';
import {createTemporaryDatabase} from '../../dev/server/databases';
import release from './fixtures/release-1.0.0.json';
import {buildOpeningChange} from './support/changes';
import {connectSqlClient} from './support/sqlClient';
import {startTestServer, type TestServer} from './support/testServer';
import {signIn} from './support/users';

// In the dump, Ada opened the box on 11 January, marked the dose of the 12th and missed
// that of the 13th, whose alert to Ben is still queued. Cy is a removed caregiver.
const DUMP_PATH = path.join(__dirname, 'fixtures/release-1.0.0.sql');

let server: TestServer;
let patient;
let caregiver;

beforeEach(async () => {
  const database = await createTemporaryDatabase();
  const sqlClient = await connectSqlClient(database.url);
  await sqlClient.runSql(await readFile(DUMP_PATH, 'utf8'));
  await sqlClient.close();
  server = await startTestServer({
    database,
    now: () => getInstant('12:00', 13),
  });
  patient = await signIn(server, {email: 'ada@example.com'});
  caregiver = await signIn(server, {email: 'ben@example.com'});
  await server.sweep();
});
afterEach(() => server.stop());

test('every record and link is read back', async () => {
  const {changes, links} = release.caregiverPull;
  expect(await caregiver.api.fetchJson('GET', '/sync/pull')).toMatchObject({
    changes,
    links,
  });
});

test('a cursor of the release continues where it stopped', async () => {
  const opening = buildOpeningChange(patient, getInstant('11:30', 13));
  await patient.api.pushChanges([opening]);
  expect(
    (await caregiver.api.pullPage({since: release.caregiverPull.cursor}))
      .changes,
  ).toEqual([opening]);
});

test('slots keep their statuses', async () => {
  const slots = await server.runSql(
    'SELECT status FROM dose_slots ORDER BY scheduled_at LIMIT 4',
  );
  expect(slots.map(({status}) => status)).toEqual([
    'taken',
    'taken',
    'missed',
    'upcoming',
  ]);
});

test('the queued alert is delivered and can be corrected', async () => {
  await patient.api.pushChanges([
    buildOpeningChange(patient, getInstant('08:05', 13)),
  ]);
  await server.sweep();
  expect(server.listAlerts(caregiver).map(({title}) => title)).toEqual([
    'Ada may have missed the 08:00 dose on Wednesday 13 January',
    'Update on Ada: the 08:00 dose on Wednesday 13 January',
  ]);
});

test('a removed caregiver stays removed', async () => {
  const removedCaregiver = await signIn(server, {email: 'cy@example.com'});
  expect((await removedCaregiver.api.pullPage()).links).toEqual([]);
});

test('an unused invite still works', async () => {
  const invitee = await signIn(server);
  expect(
    await invitee.api.fetchJson('POST', '/links', {code: release.inviteCode}),
  ).toMatchObject({patientName: 'Ada'});
});
